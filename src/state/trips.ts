import { getTonightDate } from '@/domain/astronomy/tonight';
import type { Trip } from '@/domain/trip';

import type { SavedPlace } from './savedPlaces';

export type SavedTrip = SavedPlace & { trip: Trip };

/** The places with a trip: the coming ones by date, then the past ones. */
export function listTrips(savedPlaces: readonly SavedPlace[], nowMs: number): SavedTrip[] {
  const trips = savedPlaces
    .filter((saved): saved is SavedTrip => saved.trip !== null)
    .sort((first, second) => first.trip.nightDate.localeCompare(second.trip.nightDate));
  const isPast = ({ place, trip }: SavedTrip): boolean => trip.nightDate < getTonightDate(place, nowMs);
  return [...trips.filter((saved) => !isPast(saved)), ...trips.filter(isPast)];
}
