import type { Country } from '@/data/catalog/catalog';
import { splitWords } from '@/data/catalog/searchText';
import type { Language } from '@/domain/language';

export function sortCountries(countries: readonly Country[], language: Language): Country[] {
  const { compare } = new Intl.Collator(language);
  return [...countries].sort((first, second) => compare(first.names[language], second.names[language]));
}

/**
 * Returns a function that finds a country if each typed word starts a word of its name, in `language` or English,
 * or if the whole query is one of its `searchTerms`.
 */
export function createCountrySearch(
  countries: readonly Country[],
  language: Language,
): (query: string) => Country[] {
  const entries = countries.map((country) => ({
    country,
    words: splitWords(`${country.names[language]} ${country.names.en}`),
  }));
  return (query) => {
    const prefixes = splitWords(query);
    if (prefixes.length === 0) return [];
    return entries
      .filter(
        ({ country, words }) =>
          country.searchTerms.includes(prefixes.join('')) ||
          prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
      )
      .map(({ country }) => country)
      .sort((first, second) => second.parkCount - first.parkCount);
  };
}
