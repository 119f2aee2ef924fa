import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getTonightDate } from '@/domain/astronomy/tonight';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { listNightDates } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';

import { useEnvironment, useRuntime } from './RuntimeContext';
import type { Scorer } from './scorer';

export function useScorer(): Scorer {
  return useStore(useRuntime().scorer);
}

/** The date of tonight at `place`. It rolls over at sunrise while the screen is open. */
export function useTonightDate(place: Pick<Place, 'lat' | 'lon' | 'timeZone'>): NightDate {
  return useEnvironment((state) => getTonightDate(place, state.nowMs));
}

export function useNightScore(place: Place, nightDate: NightDate): NightScore {
  return useScorer().getScore(place, nightDate);
}

/** The scores of `nightCount` nights, starting with tonight. */
export function useUpcomingScores(place: Place, nightCount: number): NightScore[] {
  const scorer = useScorer();
  const tonightDate = useTonightDate(place);
  return useMemo(
    () => listNightDates(tonightDate, nightCount).map((nightDate) => scorer.getScore(place, nightDate)),
    [scorer, place, tonightDate, nightCount],
  );
}
