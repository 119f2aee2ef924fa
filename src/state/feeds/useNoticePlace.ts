import { useMemo } from 'react';

import { getFeedStatus } from '@/domain/feedStatus';
import type { Place } from '@/domain/place';

import { useEnvironment, useNowMs } from '../RuntimeContext';
import { useScorer } from '../useScores';

/**
 * The place whose forecast notice represents all of `places`. The oldest stale forecast comes first, because a notice
 * about a missing one would claim that every score uses usual clouds. Then comes a place without a forecast.
 */
export function useNoticePlace(places: readonly Place[]): Place | undefined {
  const scorer = useScorer();
  const nowMs = useNowMs();
  const isOnline = useEnvironment((state) => state.isOnline);

  return useMemo(() => {
    const entries = places.map((place) => ({
      place,
      fetchedAtMs: scorer.getForecast(place)?.fetchedAtMs ?? null,
    }));
    const [oldestStale] = entries
      .filter(
        ({ fetchedAtMs }) =>
          getFeedStatus({ isSwitchedOn: true, isOnline, fetchedAtMs, nowMs }).state === 'stale',
      )
      .sort((first, second) => first.fetchedAtMs! - second.fetchedAtMs!);
    return (oldestStale ?? entries.find(({ fetchedAtMs }) => fetchedAtMs === null) ?? entries[0])?.place;
  }, [places, scorer, isOnline, nowMs]);
}
