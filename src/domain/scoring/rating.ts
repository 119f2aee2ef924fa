import type { Rating } from './types';

/** The band of `total` alone. `NightScore.rating` can be lower, because a weak part limits it. */
export function getScoreBand(total: number): Rating {
  if (total >= 80) return 'excellent';
  if (total >= 60) return 'good';
  return total >= 40 ? 'fair' : 'poor';
}

export function getRating(total: number, hasWeakPart: boolean): Rating {
  const band = getScoreBand(total);
  return hasWeakPart && band !== 'poor' ? 'fair' : band;
}
