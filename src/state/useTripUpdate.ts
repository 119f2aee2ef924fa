import { selectClosures } from '@/domain/closures';
import type { Place } from '@/domain/place';
import { findTripChanges, type Trip, type TripChanges } from '@/domain/trip';

import { useAlerts, useForecastState } from './feeds/useFeeds';
import { useRuntime } from './RuntimeContext';
import { useNightScore } from './useScores';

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
