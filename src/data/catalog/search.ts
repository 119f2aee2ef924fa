import type { SqlDatabase } from '@/data/sql';
import type { Place, PlaceKind } from '@/domain/place';

import { selectPlaces, type StoredKind } from './placeQueries';
import { splitWords } from './searchText';

const DEFAULT_LIMIT = 20;
/** No name with its qualifiers comes near these limits, so a longer query matches nothing. */
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 16;
/** A shorter word starts thousands of terms, so after the first word it only filters candidates. */
const MIN_SELECTIVE_WORD_LENGTH = 3;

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
  // Initials alone, such as "s m", would match thousands of places and identify none.
  const isMatchedByWord = words.length > 1 && words.some((word) => word.length > 1);
  const wordParameters = isMatchedByWord ? words : [];
  const wordsSql = isMatchedByWord ? `UNION ALL ${buildWordsSql(words, 4)}` : '';
  // Sorting inside the subquery lets SQLite stop reading `places` once it has `limit` rows.
  return selectPlaces(
    database,
    `(SELECT rank, min(tier) AS best_tier FROM (${buildWholeQuerySql('?3')} ${wordsSql})
      GROUP BY rank ORDER BY best_tier, rank LIMIT -1) AS matches
     CROSS JOIN places USING (rank)
     WHERE kind IN (SELECT value FROM json_each(?1))
     ORDER BY best_tier, matches.rank LIMIT ?2`,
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

function buildWordsSql(words: string[], firstParameterNumber: number): string {
  const conditions = words.map((word, index) => {
    const prefixCondition = buildPrefixCondition(`?${firstParameterNumber + index}`);
    const ranks = `SELECT rank FROM name_terms WHERE ${prefixCondition}`;
    const codes = `(SELECT code FROM qualifier_terms WHERE ${prefixCondition})`;
    return {
      candidateRanks: index === 0 || word.length >= MIN_SELECTIVE_WORD_LENGTH ? [ranks] : [],
      // The unary plus keeps SQLite from looking candidates up by this condition.
      isInName: `+rank IN (${ranks})`,
      isQualifier: `region_code IN ${codes} OR country_code IN ${codes} OR kind IN ${codes}`,
    };
  });
  return `SELECT rank, 3 - (${conditions.map(({ isInName }) => isInName).join(' AND ')}) AS tier
    FROM places
    WHERE rank IN (${conditions.flatMap(({ candidateRanks }) => candidateRanks).join(' UNION ALL ')})
      AND ${conditions.map(({ isInName, isQualifier }) => `(${isInName} OR ${isQualifier})`).join(' AND ')}`;
}
