import { clamp } from '../clamp';
import { computeLimitingMag } from '../scoring/skyBrightness';

export interface SkyLight {
  /** The faintest magnitude that the chart draws. */
  limitingMag: number;
  /** Each from 0 to 1. */
  milkyWayVisibility: number;
  twilight: number;
  daylight: number;
}

/** The brightest stars are drawn even by day or in a city, so that the chart can still be read. */
const MIN_LIMITING_MAG = 2;
/** Twilight's limit falls from magnitude 6 at this Sun altitude to 2 at −6°. */
const DARK_SUN_DEGREES = -15;
const CIVIL_SUN_DEGREES = -6;
const DARK_LIMITING_MAG = 6;
const MILKY_WAY_HIDDEN_MAG = 3;

/** 0 at `start`, 1 at `end`, and constant beyond them. */
function computeRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

/** `moonlight` is the Moon's illuminated fraction while it is up, and otherwise 0. */
export function computeSkyLight(glowMag: number, sunAltitudeDegrees: number, moonlight: number): SkyLight {
  const twilight = computeRamp(sunAltitudeDegrees, DARK_SUN_DEGREES, CIVIL_SUN_DEGREES);
  const twilightMag = DARK_LIMITING_MAG - twilight * (DARK_LIMITING_MAG - MIN_LIMITING_MAG);
  const limitingMag = clamp(computeLimitingMag(glowMag, moonlight), MIN_LIMITING_MAG, twilightMag);
  return {
    limitingMag,
    milkyWayVisibility: computeRamp(limitingMag, MILKY_WAY_HIDDEN_MAG, DARK_LIMITING_MAG),
    twilight,
    daylight: computeRamp(sunAltitudeDegrees, CIVIL_SUN_DEGREES, -CIVIL_SUN_DEGREES),
  };
}
