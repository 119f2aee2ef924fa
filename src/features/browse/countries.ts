import type { Country } from '@/data/catalog/catalog';
import { splitWords } from '@/data/catalog/searchText';
import type { Language } from '@/domain/language';

export function sortCountries(countries: readonly Country[], language: Language): Country[] {
  const { compare } = new Intl.Collator(language);
  return [...countries].sort((first, second) => compare(first.names[language], second.names[language]));
}

/** Returns a function that finds the countries in whose name, in `language` or English, each typed word starts a word. */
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
      .filter(({ words }) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))))
      .map(({ country }) => country)
      .sort((first, second) => second.parkCount - first.parkCount);
  };
}
