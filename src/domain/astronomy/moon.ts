import { SearchMoonPhase } from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import { computeAltitude, createObserver, findAltitudeIntervals, type Observer } from './altitude';
import { type EphemerisSegment, getEphemerisSegment } from './ephemeris';
import type { Interval } from '../time/types';
import { DAY_MS } from '../time/units';

export type MoonPhaseName =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

const HORIZON_REFRACTION = (34 / 60) * RADIANS_PER_DEGREE;
const MOON_RADIUS_IN_EARTH_RADII = 0.2725;
/** Illumination limits that give each principal phase its name for at least one night of every month. */
const NEW_OR_FULL_TOLERANCE = 0.01;
const QUARTER_TOLERANCE = 0.065;
const NEW_MOON_SEARCH_DAYS = 31;

/** The times within `span` when the Moon's topocentric upper limb is above −34′. */
export function findMoonUpIntervals(
  segment: EphemerisSegment,
  observer: Observer,
  span: Interval,
): Interval[] {
  // The angle is below 0.2°, so it equals its sine.
  const threshold = segment.moonParallax * (1 - MOON_RADIUS_IN_EARTH_RADII) - HORIZON_REFRACTION;
  return findAltitudeIntervals(segment.moon, observer, span, 'above', threshold);
}

/** The topocentric altitude of the Moon's centre, without refraction. */
export function getMoonAltitudeDegrees(location: Coordinates, timeMs: number): number {
  const { moon, moonParallax } = getEphemerisSegment(timeMs);
  const altitude = computeAltitude(moon, createObserver(location), timeMs);
  return Math.atan2(Math.sin(altitude) - Math.sin(moonParallax), Math.cos(altitude)) / RADIANS_PER_DEGREE;
}

export function getMoonPhaseName(illumination: number, isWaxing: boolean): MoonPhaseName {
  if (illumination < NEW_OR_FULL_TOLERANCE) return 'new';
  if (illumination > 1 - NEW_OR_FULL_TOLERANCE) return 'full';
  if (Math.abs(illumination - 0.5) <= QUARTER_TOLERANCE) return isWaxing ? 'firstQuarter' : 'lastQuarter';
  if (illumination < 0.5) return isWaxing ? 'waxingCrescent' : 'waningCrescent';
  return isWaxing ? 'waxingGibbous' : 'waningGibbous';
}

/** A waxing Moon is lit on the right in the northern hemisphere, and on the left in the southern. */
export function isMoonLitOnRight(isWaxing: boolean, lat: number): boolean {
  return isWaxing === lat >= 0;
}

/** The instants of the first `count` new Moons after `fromMs`. */
export function listNewMoons(fromMs: number, count: number): number[] {
  const newMoons: number[] = [];
  let searchStartMs = fromMs;
  while (newMoons.length < count) {
    // A lunar month is shorter than the search range, so the search cannot fail.
    const newMoonMs = SearchMoonPhase(0, new Date(searchStartMs), NEW_MOON_SEARCH_DAYS)!.date.getTime();
    newMoons.push(newMoonMs);
    searchStartMs = newMoonMs + DAY_MS;
  }
  return newMoons;
}
