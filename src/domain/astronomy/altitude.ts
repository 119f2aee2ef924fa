import { clampToUnit, RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import { evaluateQuadratic, type Track } from './ephemeris';
import type { Interval } from '../time/types';
import { DAY_MS } from '../time/units';

const { abs, acos, asin, cos, floor, PI, round, sin } = Math;

/** A Newton step below 30 s leaves an error of about 0.1 s, because the error is squared in each step. */
const CONVERGED_STEP_DAYS = 30_000 / DAY_MS;
const MAX_ITERATION_COUNT = 16;

export interface Observer {
  sinLat: number;
  cosLat: number;
  lonRadians: number;
}

export function createObserver({ lat, lon }: Coordinates): Observer {
  const latRadians = lat * RADIANS_PER_DEGREE;
  return { sinLat: sin(latRadians), cosLat: cos(latRadians), lonRadians: lon * RADIANS_PER_DEGREE };
}

/** Geocentric altitude in radians, without refraction. */
export function computeAltitude(track: Track, observer: Observer, timeMs: number): number {
  const days = (timeMs - track.epochMs) / DAY_MS;
  const hourAngle = evaluateQuadratic(track.hourAngle, days) + observer.lonRadians;
  const mean = observer.sinLat * evaluateQuadratic(track.sinDeclination, days);
  const amplitude = observer.cosLat * evaluateQuadratic(track.cosDeclination, days);
  return asin(clampToUnit(mean + amplitude * cos(hourAngle)));
}

/**
 * The sorted parts of `span` in which the body's geocentric altitude is on `side` of `asin(sinThreshold)`.
 *
 * sin(altitude) − sinThreshold = mean + amplitude × cos(hourAngle), and all three are quadratics in time. That is
 * monotonic between two culminations, so each such bracket holds at most one crossing. This also covers a body that
 * never rises or never sets.
 */
export function findAltitudeIntervals(
  track: Track,
  observer: Observer,
  span: Interval,
  side: 'above' | 'below',
  sinThreshold: number,
): Interval[] {
  const { epochMs, hourAngle, sinDeclination, cosDeclination } = track;
  const { sinLat, cosLat } = observer;
  const mean0 = sinLat * sinDeclination.value - sinThreshold;
  const mean1 = sinLat * sinDeclination.slope;
  const mean2 = sinLat * sinDeclination.curvature;
  const amplitude0 = cosLat * cosDeclination.value;
  const amplitude1 = cosLat * cosDeclination.slope;
  const amplitude2 = cosLat * cosDeclination.curvature;
  const angle0 = hourAngle.value + observer.lonRadians;
  const angle1 = hourAngle.slope;
  const angle2 = hourAngle.curvature;

  const computeExcess = (days: number): number =>
    mean0 +
    (mean1 + mean2 * days) * days +
    (amplitude0 + (amplitude1 + amplitude2 * days) * days) * cos(angle0 + (angle1 + angle2 * days) * days);

  /** Newton's method from the solution for a fixed declination, with bisection when a step leaves the bracket. */
  const solveCrossing = (low: number, high: number, halfTurn: number, isSetting: boolean): number => {
    const arc = acos(clampToUnit(-(mean0 + (mean1 * (low + high)) / 2) / amplitude0));
    let days = (halfTurn * PI + (isSetting ? arc : PI - arc) - angle0) / angle1;
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      if (!(days > low && days < high)) days = (low + high) / 2;
      const excess = computeExcess(days);
      if (excess > 0 === isSetting) low = days;
      else high = days;
      const step = excess / (mean1 - amplitude0 * angle1 * sin(angle0 + angle1 * days));
      days -= step;
      if (step < CONVERGED_STEP_DAYS && step > -CONVERGED_STEP_DAYS) break;
    }
    return days < low ? low : days > high ? high : days;
  };

  // A changing declination moves the highest and lowest altitudes off the meridian by this hour angle.
  const culminationShift = asin(clampToUnit(mean1 / (amplitude0 * angle1)));
  const endDays = (span.endMs - epochMs) / DAY_MS;
  const intervals: Interval[] = [];
  const isSideAbove = side === 'above';
  let low = (span.startMs - epochMs) / DAY_MS;
  let isAbove = computeExcess(low) > 0;
  let startMs = span.startMs;

  for (
    let halfTurn = floor((angle0 + angle1 * low - abs(culminationShift)) / PI);
    low < endDays;
    halfTurn++
  ) {
    const shift = halfTurn % 2 === 0 ? -culminationShift : culminationShift;
    const culminationDays = ((halfTurn + 1) * PI + shift - angle0) / angle1;
    if (culminationDays <= low) continue;
    const high = culminationDays < endDays ? culminationDays : endDays;
    if (computeExcess(high) > 0 !== isAbove) {
      const crossingMs = round(epochMs + solveCrossing(low, high, halfTurn, isAbove) * DAY_MS);
      if (isAbove === isSideAbove) intervals.push({ startMs, endMs: crossingMs });
      startMs = crossingMs;
      isAbove = !isAbove;
    }
    low = high;
  }
  if (isAbove === isSideAbove) intervals.push({ startMs, endMs: span.endMs });
  return intervals;
}
