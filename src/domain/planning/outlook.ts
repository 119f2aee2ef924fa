import { findBestMoonNight, findBestNight } from '../scoring/bestNight';
import { getScoreBand } from '../scoring/rating';
import type { NightScore } from '../scoring/types';

/** The nights among which a place's best night is chosen, counting tonight. */
export const OUTLOOK_NIGHT_COUNT = 30;

export interface Outlook {
  best: NightScore;
  worst: NightScore;
  /** The night with the highest Moon part, when usual clouds cap `best` and it is another night. */
  bestMoon: NightScore | null;
  /** The nights with a total of 60 or more. */
  goodNightCount: number;
}

export function summarizeOutlook(scores: readonly NightScore[]): Outlook {
  const best = findBestNight(scores);
  if (!best) throw new RangeError('scores must hold at least one night');
  const isCappedByUsualClouds = best.capPart === 'cloud' && best.cloudSource !== 'forecast';
  const bestMoon = isCappedByUsualClouds ? findBestMoonNight(scores) : null;
  return {
    best,
    worst: scores.reduce((worst, score) => (score.total < worst.total ? score : worst)),
    bestMoon: bestMoon === best ? null : bestMoon,
    goodNightCount: scores.filter(({ total }) => ['excellent', 'good'].includes(getScoreBand(total))).length,
  };
}
