import { splitWords } from '@/data/catalog/searchText';
import type { Place } from '@/domain/place';
import type { Localizer } from '@/i18n/localizer';
import { describePlaceName } from '@/i18n/placeText';

/** Matches the places whose shown name contains every word of `query`, ignoring case and accents. */
export function createPlaceNameFilter(localizer: Localizer, query: string): (place: Place) => boolean {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return () => true;
  return (place) => {
    const name = splitWords(describePlaceName(localizer, place)).join(' ');
    return queryWords.every((word) => name.includes(word));
  };
}
