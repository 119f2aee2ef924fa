import type { NightScore } from './types';

function findHighest(scores: readonly NightScore[], field: 'total' | 'moon'): NightScore | null {
  return scores.reduce<NightScore | null>((best, score) => {
    if (best === null || score[field] > best[field]) return score;
    return score[field] === best[field] && score.nightDate < best.nightDate ? score : best;
  }, null);
}

/** The night with the highest total, the earliest on a tie. Null if `scores` is empty. */
export function findBestNight(scores: readonly NightScore[]): NightScore | null {
  return findHighest(scores, 'total');
}

/** The night with the highest Moon part, the earliest on a tie. Null if `scores` is empty. */
export function findBestMoonNight(scores: readonly NightScore[]): NightScore | null {
  return findHighest(scores, 'moon');
}
