import { useEffect, useState } from 'react';

import type { NightDate } from '@/domain/time/types';
import { useScorer } from '@/state/useScores';

import { type Candidate, rankCandidates, type ScoredCandidate } from './ranking';

/** Scoring pauses after this long, so that a large radius never blocks a frame. */
const MAX_SLICE_MS = 8;

/** The darkest candidate of each night, computed after the first paint. It keeps the last result meanwhile. */
export function useDarkestByNight(
  candidates: readonly Candidate[],
  nightDates: readonly NightDate[],
): ReadonlyMap<NightDate, ScoredCandidate> {
  const scorer = useScorer();
  const [darkestByNight, setDarkestByNight] = useState<ReadonlyMap<NightDate, ScoredCandidate>>(new Map());

  useEffect(() => {
    const results = new Map<NightDate, ScoredCandidate>();
    let timer = setTimeout(rankRemainingNights);

    function rankRemainingNights(): void {
      const deadlineMs = performance.now() + MAX_SLICE_MS;
      for (const nightDate of nightDates.slice(results.size)) {
        const [darkest] = rankCandidates(scorer, candidates, nightDate);
        if (darkest) results.set(nightDate, darkest);
        if (performance.now() > deadlineMs) {
          timer = setTimeout(rankRemainingNights);
          return;
        }
      }
      setDarkestByNight(results);
    }

    return () => clearTimeout(timer);
  }, [scorer, candidates, nightDates]);

  return darkestByNight;
}
