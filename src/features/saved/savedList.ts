import { splitWords } from '@/data/catalog/searchText';
import type { Localizer } from '@/i18n/localizer';
import { describePlaceName } from '@/i18n/placeText';
import type { SavedPlace } from '@/state/savedPlaces';
import { listTrips } from '@/state/trips';

/** Trips first, then the other places from the newest to the oldest. */
export function sortSavedPlaces(savedPlaces: readonly SavedPlace[], nowMs: number): SavedPlace[] {
  return [...listTrips(savedPlaces, nowMs), ...savedPlaces.filter(({ trip }) => trip === null).reverse()];
}

/** Keeps the places whose shown name contains every word of `query`, whatever the case and accents. */
export function filterSavedPlaces(
  localizer: Localizer,
  savedPlaces: SavedPlace[],
  query: string,
): SavedPlace[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return savedPlaces;
  return savedPlaces.filter(({ place }) => {
    const name = splitWords(describePlaceName(localizer, place)).join(' ');
    return queryWords.every((word) => name.includes(word));
  });
}
