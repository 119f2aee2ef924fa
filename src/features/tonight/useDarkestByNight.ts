import { useEffect, useState } from 'react';

import type { NightDate } from '@/domain/time/types';
import { mapInSlices } from '@/state/timeSlicer';
import { useScorer } from '@/state/useScores';

import { type Candidate, rankCandidates, type ScoredCandidate } from './ranking';

/** The darkest candidate of each night, computed after the first paint. It keeps the last result meanwhile. */
export function useDarkestByNight(
  candidates: readonly Candidate[],
  nightDates: readonly NightDate[],
): ReadonlyMap<NightDate, ScoredCandidate> {
  const scorer = useScorer();
  const [darkestByNight, setDarkestByNight] = useState<ReadonlyMap<NightDate, ScoredCandidate>>(new Map());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Clearing the timer leaves its promise pending, which abandons the remaining nights.
    const pause = (): Promise<void> => new Promise((resolve) => (timer = setTimeout(resolve)));
    const findDarkest = (nightDate: NightDate): ScoredCandidate[] =>
      rankCandidates(scorer, candidates, nightDate).slice(0, 1);

    void pause()
      .then(() => mapInSlices(nightDates, findDarkest, pause))
      .then((results) =>
        setDarkestByNight(new Map(results.flat().map((darkest) => [darkest.score.nightDate, darkest]))),
      );

    return () => clearTimeout(timer);
  }, [scorer, candidates, nightDates]);

  return darkestByNight;
}
