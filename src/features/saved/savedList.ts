import type { Localizer } from '@/i18n/localizer';
import { createPlaceNameFilter } from '@/state/placeNameFilter';
import type { SavedPlace } from '@/state/savedPlaces';
import { listTrips } from '@/state/trips';

/** Trips first, then the other places from the newest to the oldest. */
export function sortSavedPlaces(savedPlaces: readonly SavedPlace[], nowMs: number): SavedPlace[] {
  return [...listTrips(savedPlaces, nowMs), ...savedPlaces.filter(({ trip }) => trip === null).reverse()];
}

export function filterSavedPlaces(
  localizer: Localizer,
  savedPlaces: SavedPlace[],
  query: string,
): SavedPlace[] {
  const matchesQuery = createPlaceNameFilter(localizer, query);
  return savedPlaces.filter(({ place }) => matchesQuery(place));
}
