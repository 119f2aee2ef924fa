import type { JournalDraft } from '@/domain/journal/entry';

import { splitWords } from '../catalog/searchText';
import type { SqlDatabase } from '../sql';
import { parseDraftRow, type Row, SUMMARY_COLUMNS, toSearchText } from './records';

export const PAGE_SIZE = 100;
const EXCERPT_LENGTH = 200;
/** Keeps a pasted text far below SQLite's limit on expression depth. Further words are ignored. */
const MAX_WORD_COUNT = 20;

/** An entry with only the start of its `notes`. */
export type EntrySummary = JournalDraft;

export interface EntrySearch {
  /** Each word must occur in the notes, place name or ISO date, ignoring case and accents. Blank matches all. */
  query: string;
  /** Current names of places, which match in addition to the name stored with an entry. */
  places: { id: string; name: string }[];
  offset: number;
}

/** One page of the matching entries, latest night first. */
export async function searchEntries(
  database: Pick<SqlDatabase, 'getAllAsync'>,
  { query, places, offset }: EntrySearch,
): Promise<EntrySummary[]> {
  const words = splitWords(query).slice(0, MAX_WORD_COUNT);
  const placeTexts =
    words.length === 0 ? [] : places.map(({ id, name }) => ({ id, text: toSearchText(name) }));
  const listPlaceIds = (word: string): string[] =>
    placeTexts.filter(({ text }) => text.includes(word)).map(({ id }) => id);
  const conditions = words.map(
    () => 'AND (instr(search_text, ?) OR place_id IN (SELECT value FROM json_each(?)))',
  );
  const rows = await database.getAllAsync<Row<EntrySummary>>(
    `SELECT ${SUMMARY_COLUMNS}, substr(notes, 1, ${EXCERPT_LENGTH}) AS notes FROM journal_entries
     WHERE TRUE ${conditions.join(' ')}
     ORDER BY night_date DESC, created_at DESC, id DESC LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...words.flatMap((word) => [word, JSON.stringify(listPlaceIds(word))]), offset],
  );
  return rows.map(parseDraftRow);
}

export async function countEntries(database: Pick<SqlDatabase, 'getFirstAsync'>): Promise<number> {
  const row = await database.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM journal_entries',
    [],
  );
  return row?.count ?? 0;
}
