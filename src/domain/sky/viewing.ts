import { clamp } from '../clamp';
import { convertVectorToHorizontal, type Vector3 } from './coordinates';
import { getTrackDirection } from './tracks';
import type { NightContext, SkyPlace, Viewing } from './types';
import { computeAltitude, createObserver, findAltitudeIntervals } from '../astronomy/altitude';
import type { Track } from '../astronomy/ephemeris';
import { computeSunBelow } from '../astronomy/twilight';
import type { Night } from '../astronomy/types';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import { getMidpointMs, intersectIntervals } from '../time/interval';
import type { Interval } from '../time/types';
import { MINUTE_MS } from '../time/units';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
export const NAUTICAL_SUN_DEGREES = -12;

export function findSunBelowDegrees(location: Coordinates, night: Night, degrees: number): Interval | null {
  return computeSunBelow(location, night.span, Math.sin(degrees * RADIANS_PER_DEGREE));
}

export function createNightContext(place: SkyPlace, night: Night): NightContext {
  return {
    place,
    night,
    epochMs: getMidpointMs(night.span),
    nauticalNight: findSunBelowDegrees(place, night, NAUTICAL_SUN_DEGREES),
  };
}

/** The parts of `window` in which the body is at least `degrees` high. */
export function findTimesAbove(
  track: Track,
  location: Coordinates,
  window: Interval | null,
  degrees: number,
): Interval[] {
  const sinThreshold = Math.sin(degrees * RADIANS_PER_DEGREE);
  return window ? findAltitudeIntervals(track, createObserver(location), window, 'above', sinThreshold) : [];
}

/** Both lists must be sorted and disjoint, and so is the result. */
export function intersectIntervalLists(first: readonly Interval[], second: readonly Interval[]): Interval[] {
  return first.flatMap((interval) => second.flatMap((other) => intersectIntervals(interval, other) ?? []));
}

/**
 * Picks the time with the highest `getQuality` among the ends of the intervals and the whole 10 minutes inside them.
 * `getDirection` returns a vector in the horizon frame. The result is null without intervals.
 */
export function findBestViewing(
  visibleIntervals: Interval[],
  getQuality: (timeMs: number) => number,
  getDirection: (timeMs: number) => Vector3,
): Viewing | null {
  let best: { interval: Interval; timeMs: number; quality: number } | null = null;
  for (const interval of visibleIntervals) {
    const lastStep = Math.ceil(interval.endMs / SAMPLE_STEP_MS);
    for (let step = Math.floor(interval.startMs / SAMPLE_STEP_MS); step <= lastStep; step++) {
      const timeMs = clamp(step * SAMPLE_STEP_MS, interval.startMs, interval.endMs);
      const quality = getQuality(timeMs);
      if (!best || quality > best.quality) best = { interval, timeMs, quality };
    }
  }
  return (
    best && {
      visibleIntervals,
      bestInterval: best.interval,
      bestTimeMs: best.timeMs,
      ...convertVectorToHorizontal(getDirection(best.timeMs)),
    }
  );
}

/** `findBestViewing` for a body that is best when it is highest. */
export function findHighestViewing(
  track: Track,
  location: Coordinates,
  visibleIntervals: Interval[],
): Viewing | null {
  const observer = createObserver(location);
  return findBestViewing(
    visibleIntervals,
    (timeMs) => computeAltitude(track, observer, timeMs),
    (timeMs) => getTrackDirection(track, location, timeMs),
  );
}
