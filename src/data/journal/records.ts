import type { JournalDraft, JournalEntry } from '@/domain/journal/entry';

import { splitWords } from '../catalog/searchText';
import type { SqlDatabase, SqlValue } from '../sql';

type Reader = Pick<SqlDatabase, 'getAllAsync'>;

/** A record as a row, with its list fields as JSON text. */
export type Row<Value> = { [Key in keyof Value]: Value[Key] extends string[] ? string : Value[Key] };

export const SUMMARY_COLUMNS = `id, night_date AS nightDate, place_id AS placeId, place_name AS placeName,
  photo_names AS photoNames, updated_at AS updatedAt`;

export function parseDraftRow(row: Row<JournalDraft>): JournalDraft {
  return { ...row, photoNames: JSON.parse(row.photoNames) as string[] };
}

/** `text` in the form in which the words of a query are looked for. */
export function toSearchText(text: string): string {
  return splitWords(text).join(' ');
}

const getIdFilter = (id?: string): [string, SqlValue[]] =>
  id === undefined ? ['', []] : ['WHERE id = ?', [id]];

/** Reads all entries, oldest night first, or only the one with `id`. */
export async function readEntries(database: Reader, id?: string): Promise<JournalEntry[]> {
  const [filter, parameters] = getIdFilter(id);
  const rows = await database.getAllAsync<Row<JournalEntry>>(
    `SELECT ${SUMMARY_COLUMNS}, notes, created_at AS createdAt, revision_ids AS revisionIds
     FROM journal_entries ${filter} ORDER BY night_date, created_at, id`,
    parameters,
  );
  return rows.map((row) => ({
    ...parseDraftRow(row),
    createdAt: row.createdAt,
    revisionIds: JSON.parse(row.revisionIds) as string[],
  }));
}

/** Reads all drafts, most recently changed first, or only the one with `id`. */
export async function readDrafts(database: Reader, id?: string): Promise<JournalDraft[]> {
  const [filter, parameters] = getIdFilter(id);
  const rows = await database.getAllAsync<Row<JournalDraft>>(
    `SELECT ${SUMMARY_COLUMNS}, notes FROM journal_drafts ${filter} ORDER BY updated_at DESC, id`,
    parameters,
  );
  return rows.map(parseDraftRow);
}

/** The photos that any entry or draft refers to, or only those of the entry and draft with `id`. */
export async function readPhotoNames(database: Reader, id?: string): Promise<Set<string>> {
  const [filter, parameters] = getIdFilter(id);
  const rows = await database.getAllAsync<{ value: string }>(
    `SELECT value FROM (
       SELECT photo_names FROM journal_entries ${filter} UNION ALL SELECT photo_names FROM journal_drafts ${filter}
     ), json_each(photo_names)`,
    [...parameters, ...parameters],
  );
  return new Set(rows.map(({ value }) => value));
}

const DRAFT_COLUMN_NAMES = 'id, night_date, place_id, place_name, photo_names, updated_at, notes';

function listDraftValues(draft: JournalDraft): SqlValue[] {
  const { id, nightDate, placeId, placeName, photoNames, updatedAt, notes } = draft;
  return [id, nightDate, placeId, placeName, JSON.stringify(photoNames), updatedAt, notes];
}

export async function writeEntry(transaction: SqlDatabase, entry: JournalEntry): Promise<void> {
  const searchText = toSearchText(`${entry.nightDate} ${entry.placeName ?? ''} ${entry.notes}`);
  await transaction.runAsync(
    `INSERT OR REPLACE INTO journal_entries (${DRAFT_COLUMN_NAMES}, created_at, revision_ids, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listDraftValues(entry), entry.createdAt, JSON.stringify(entry.revisionIds), searchText],
  );
}

export async function writeDraft(transaction: SqlDatabase, draft: JournalDraft): Promise<void> {
  await transaction.runAsync(
    `INSERT OR REPLACE INTO journal_drafts (${DRAFT_COLUMN_NAMES}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    listDraftValues(draft),
  );
}

export async function deleteEntry(transaction: SqlDatabase, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM journal_entries WHERE id = ?', [id]);
}

export async function deleteDraft(transaction: SqlDatabase, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM journal_drafts WHERE id = ?', [id]);
}
