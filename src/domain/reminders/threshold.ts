import { applyPartCap, CAP_THRESHOLD, computeCloudPart, computeGlowPart, MAX_PART } from '../scoring/parts';
import type { ScorablePlace } from '../scoring/types';

/** The lowest total that a cap can produce. */
export const MIN_THRESHOLD = 10;
export const MAX_THRESHOLD = 100;
export const THRESHOLD_STEP = 5;

export interface ThresholdLimit {
  /** Under `glowCap` the total hardly varies, so a reachable threshold is reached on most nights. */
  cause: 'glow' | 'glowCap' | 'usualCloud';
  maxTotal: number;
  /** The highest step of the threshold slider that the place can reach. */
  reachableThreshold: number;
}

/** The total of a moonless night with full darkness, which every latitude has in some season. */
function computeMaxTotal(glowMag: number, cloudPct: number): number {
  const glowPart = computeGlowPart(glowMag);
  const cloudPart = computeCloudPart(cloudPct);
  const sum = 2 * MAX_PART + Math.round(glowPart) + Math.round(cloudPart);
  return applyPartCap(sum, Math.min(glowPart, cloudPart));
}

/** Explains why no night at `place` can reach `threshold`. Returns null when one can. */
export function findThresholdLimit(
  place: Pick<ScorablePlace, 'glowMag' | 'usualCloudByMonth'>,
  threshold: number,
  isForecastOn: boolean,
): ThresholdLimit | null {
  const clearSkyTotal = computeMaxTotal(place.glowMag, 0);
  const maxTotal = isForecastOn
    ? clearSkyTotal
    : computeMaxTotal(place.glowMag, Math.min(...place.usualCloudByMonth));
  if (maxTotal >= threshold) return null;
  const glowCause = computeGlowPart(place.glowMag) < CAP_THRESHOLD ? 'glowCap' : 'glow';
  return {
    cause: clearSkyTotal < threshold ? glowCause : 'usualCloud',
    maxTotal,
    reachableThreshold: Math.floor(maxTotal / THRESHOLD_STEP) * THRESHOLD_STEP,
  };
}
