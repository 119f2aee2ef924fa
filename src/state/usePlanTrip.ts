import { useMemo } from 'react';

import { selectClosures } from '@/domain/closures';
import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';

import { requestNotificationPermission } from './reminders/permission';
import type { Runtime } from './runtime';
import { useRuntime } from './RuntimeContext';

interface TripActions {
  /** Saves `place` with the trip and the conditions known now, then asks for notification permission. */
  planTrip(place: Place, nightDate: NightDate): Promise<void>;
  /** Removes the trip. The place stays saved. */
  cancelTrip(place: Place): Promise<void>;
}

function getClosureIds({ feeds, settings }: Runtime, { usParkCode }: Place): string[] | null {
  if (usParkCode === null || !settings.store.getState().feeds.alerts) return null;
  const alerts = feeds.alerts.store.getState().records.get(usParkCode)?.data;
  return alerts ? selectClosures(alerts).map(({ id }) => id) : null;
}

export function usePlanTrip(): TripActions {
  const runtime = useRuntime();
  return useMemo(
    () => ({
      async planTrip(place, nightDate) {
        const seenTotal = runtime.scorer.getState().getScore(place, nightDate).total;
        await runtime.saved.save(place, {
          trip: { nightDate, seenTotal, seenClosureIds: getClosureIds(runtime, place) },
        });
        // The trip is stored whatever the prompt's outcome, so a failed prompt must not report a failed save.
        await Promise.allSettled([requestNotificationPermission(runtime)]);
      },
      cancelTrip: (place) => runtime.saved.save(place, { trip: null }),
    }),
    [runtime],
  );
}
