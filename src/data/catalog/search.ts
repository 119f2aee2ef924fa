import type { SqlDatabase } from '@/data/sql';
import type { Place, PlaceKind } from '@/domain/place';

import { selectPlaces, type StoredKind } from './placeQueries';
import { splitWords } from './searchText';

const DEFAULT_LIMIT = 20;
/** No name with its qualifiers comes near these limits, so a longer query matches nothing. */
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 16;

const STORED_KINDS: Record<PlaceKind, StoredKind[]> = {
  nationalPark: ['nationalPark', 'protectedArea'],
  darkSite: ['darkSite'],
  town: ['town'],
  userSpot: [],
};

export interface SearchOptions {
  kinds?: readonly PlaceKind[];
  limit?: number;
}

/**
 * Ranks by tier, then by prominence:
 * 0. the query is a whole name;
 * 1. it starts a name, or is a whole word of one;
 * 2. each of its words starts a word of a name;
 * 3. the same, but some words name the place's region, country or kind instead.
 */
export async function searchPlaces(
  database: SqlDatabase,
  query: string,
  { kinds = ['nationalPark', 'darkSite', 'town'], limit = DEFAULT_LIMIT }: SearchOptions = {},
): Promise<Place[]> {
  const words = query.length > MAX_QUERY_LENGTH ? [] : splitWords(query);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) return [];

  const storedKinds = JSON.stringify(kinds.flatMap((kind) => STORED_KINDS[kind]));
  const wordParameters = words.length > 1 ? words : [];
  const wordPlaceholders = wordParameters.map((_, index) => `?${index + 4}`);
  const matches = [buildWholeQuerySql('?3'), ...(words.length > 1 ? [buildWordsSql(wordPlaceholders)] : [])];
  return selectPlaces(
    database,
    `JOIN (
       SELECT rank, min(tier) AS best_tier FROM (${matches.join(' UNION ALL ')}) JOIN places USING (rank)
       WHERE kind IN (SELECT value FROM json_each(?1))
       GROUP BY rank
       ORDER BY best_tier, rank LIMIT ?2
     ) USING (rank) ORDER BY best_tier, rank`,
    [storedKinds, limit, words.join(''), ...wordParameters],
  );
}

/** A range rather than LIKE: it uses the index, and gives `%` and `_` no meaning. */
function buildPrefixCondition(placeholder: string): string {
  return `term >= ${placeholder} AND term < ${placeholder} || char(0x10FFFF)`;
}

function buildWholeQuerySql(placeholder: string): string {
  return `SELECT rank, 2 - is_whole_name - (term = ${placeholder}) AS tier
    FROM name_terms WHERE ${buildPrefixCondition(placeholder)}`;
}

function buildWordsSql(placeholders: string[]): string {
  const conditions = placeholders.map((placeholder) => {
    const prefixCondition = buildPrefixCondition(placeholder);
    const codes = `(SELECT code FROM qualifier_terms WHERE ${prefixCondition})`;
    return {
      ranks: `SELECT rank FROM name_terms WHERE ${prefixCondition}`,
      isQualifier: `region_code IN ${codes} OR country_code IN ${codes} OR kind IN ${codes}`,
    };
  });
  return `SELECT rank, 3 - (${conditions.map(({ ranks }) => `+rank IN (${ranks})`).join(' AND ')}) AS tier
    FROM places
    WHERE rank IN (${conditions.map(({ ranks }) => ranks).join(' UNION ALL ')})
      AND ${conditions.map(({ ranks, isQualifier }) => `(+rank IN (${ranks}) OR ${isQualifier})`).join(' AND ')}`;
}
