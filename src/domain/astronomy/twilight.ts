import { RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import { computeAltitude, createObserver, findAltitudeIntervals, type Observer } from './altitude';
import { getEphemerisSegment, type Track } from './ephemeris';
import { getNightSpan } from './nightSpan';
import type { NightLocation } from './types';
import { findLongestInterval, getMidpointMs } from '../time/interval';
import type { Interval, NightDate } from '../time/types';

/** The Sun stands 8.8″ lower for an observer on the surface than for one at the Earth's centre. */
const SOLAR_PARALLAX_DEGREES = 8.8 / 3600;

function getSinThreshold(altitudeDegrees: number): number {
  return Math.sin((altitudeDegrees + SOLAR_PARALLAX_DEGREES) * RADIANS_PER_DEGREE);
}

/** Sines of the altitudes of the Sun's centre that define each event, at sea level. */
export const SUN_THRESHOLDS = {
  /** 34′ of refraction plus the Sun's radius of 16′. */
  horizon: getSinThreshold(-0.833),
  civil: getSinThreshold(-6),
  astronomical: getSinThreshold(-18),
};

/**
 * The time within `span` when the Sun is below `sinThreshold`. Where the Sun only grazes the threshold at noon, a few
 * minutes at one end of the span belong to the adjacent night, so the longest interval is the night's own.
 */
export function findSunBelow(
  sun: Track,
  observer: Observer,
  span: Interval,
  sinThreshold: number,
): Interval | null {
  return findLongestInterval(findAltitudeIntervals(sun, observer, span, 'below', sinThreshold));
}

/** `findSunBelow` for a caller that needs one threshold and no Moon. */
export function computeSunBelow(
  location: Coordinates,
  span: Interval,
  sinThreshold: number,
): Interval | null {
  return findSunBelow(
    getEphemerisSegment(getMidpointMs(span)).sun,
    createObserver(location),
    span,
    sinThreshold,
  );
}

/** Civil dusk to civil dawn, or null if the Sun stays above −6°. */
export function computeCivilNight(location: NightLocation, nightDate: NightDate): Interval | null {
  return computeSunBelow(location, getNightSpan(location, nightDate), SUN_THRESHOLDS.civil);
}

/** The altitude of the Sun's centre, without refraction. */
export function getSunAltitudeDegrees(location: Coordinates, timeMs: number): number {
  return (
    computeAltitude(getEphemerisSegment(timeMs).sun, createObserver(location), timeMs) / RADIANS_PER_DEGREE
  );
}
