import { applyPartCap, computeGlowPart, MAX_PART } from './parts';
import type { ScorablePlace } from './types';

/** Zenith brightness without artificial light, in mag/arcsec². */
export const NATURAL_SKY_MAG = 22;
/** Land counts as dark from this sky brightness, in mag/arcsec²; larger is darker. */
export const DARK_LAND_GLOW_MAG = 21.5;
/** The magnitudes of the Little Dipper's seven stars, brightest first. */
const DIPPER_STAR_MAGS: readonly number[] = [2.0, 2.1, 3.0, 4.2, 4.3, 4.4, 4.9];

const MIN_DIPPER_LAT = 5;
const GLOW_TO_LIMITING_MAG = 16;
const MAX_MOON_PENALTY_MAG = 1.5;
/** In floating point 20.9 − 16 is just below 4.9. */
const MAG_TOLERANCE = 1e-9;
/** The lowest sky brightness of Bortle classes 1 to 8, in mag/arcsec². */
const BORTLE_MIN_GLOW_MAGS = [21.99, 21.89, 21.69, 20.49, 19.5, 18.94, 18.38, 17.8];

/** From 1 (darkest) to 9. The classes describe what an observer sees, so zenith brightness only approximates them. */
export function estimateBortleClass(glowMag: number): number {
  return 1 + BORTLE_MIN_GLOW_MAGS.filter((minGlowMag) => glowMag < minGlowMag).length;
}

/** The faintest visible magnitude under a clear sky. `moonlight` is illumination × Moon-up fraction. */
export function computeLimitingMag(glowMag: number, moonlight: number): number {
  return glowMag - GLOW_TO_LIMITING_MAG - MAX_MOON_PENALTY_MAG * moonlight;
}

export function countDipperStars(limitingMag: number): number {
  let starCount = DIPPER_STAR_MAGS.length;
  while (starCount > 0 && DIPPER_STAR_MAGS[starCount - 1]! > limitingMag + MAG_TOLERANCE) starCount--;
  return starCount;
}

export function isDipperVisibleFrom(lat: number): boolean {
  return lat >= MIN_DIPPER_LAT;
}

/** The total of a long, clear, moonless night at `place`. */
export function computeBestPossibleTotal(place: Pick<ScorablePlace, 'glowMag'>): number {
  const glowPart = computeGlowPart(place.glowMag);
  return applyPartCap(3 * MAX_PART + Math.round(glowPart), glowPart);
}
