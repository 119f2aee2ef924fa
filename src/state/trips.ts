import { getTonightDate } from '@/domain/astronomy/tonight';
import { selectClosures } from '@/domain/closures';
import type { Place } from '@/domain/place';
import { findTripChanges, type Trip, type TripChanges } from '@/domain/trip';

import { useAlerts, useForecastState } from './feeds/useFeeds';
import { useRuntime } from './RuntimeContext';
import type { SavedPlace } from './savedPlaces';
import { useNightScore } from './useScores';

export type SavedTrip = SavedPlace & { trip: Trip };

/** The places with a trip: the coming ones by date, then the past ones. */
export function listTrips(savedPlaces: readonly SavedPlace[], nowMs: number): SavedTrip[] {
  const trips = savedPlaces
    .filter((saved): saved is SavedTrip => saved.trip !== null)
    .sort((first, second) => first.trip.nightDate.localeCompare(second.trip.nightDate));
  const isPast = ({ place, trip }: SavedTrip): boolean => trip.nightDate < getTonightDate(place, nowMs);
  return [...trips.filter((saved) => !isPast(saved)), ...trips.filter(isPast)];
}

interface TripUpdate extends TripChanges {
  newClosureTitles: string[];
  /** Stores the current conditions as seen. */
  acknowledge(): Promise<void>;
}

/** What has changed since the user last saw the trip's conditions; null when nothing has. Loads the park's alerts. */
export function useTripUpdate(place: Place, trip: Trip): TripUpdate | null {
  const { saved } = useRuntime();
  const { total } = useNightScore(place, trip.nightDate);
  const isForecastMissing = useForecastState(place).status.state === 'missing';
  const alerts = useAlerts(place.usParkCode).data;
  const closures = alerts && selectClosures(alerts);
  const current = {
    // Until the forecast is loaded the total rests on usual clouds, which is no change in the conditions.
    seenTotal: isForecastMissing ? trip.seenTotal : total,
    seenClosureIds: closures?.map(({ id }) => id) ?? trip.seenClosureIds,
  };
  const changes = findTripChanges(trip, current);
  if (!changes) return null;
  return {
    ...changes,
    newClosureTitles: (closures ?? [])
      .filter(({ id }) => changes.newClosureIds.includes(id))
      .map(({ title }) => title),
    acknowledge: () => saved.save(place, { trip: { ...trip, ...current } }),
  };
}
