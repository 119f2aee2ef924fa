import { clamp } from '../clamp';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import { computeAltitude, createObserver, findAltitudeIntervals, type Observer } from './altitude';
import { getEphemerisSegment, type Track } from './ephemeris';
import type { Night } from './types';
import { computeOverlapMs, getMidpointMs, subtractIntervals } from '../time/interval';
import type { Interval } from '../time/types';
import { DAY_MS, HOUR_MS } from '../time/units';

const MIN_ALTITUDE_DEGREES = 10;

export interface CoreWindow {
  /** False at latitudes where the core stays below 10° on every night of the year. */
  canReachMinAltitude: boolean;
  /** The core is at least 10° high in true darkness, with or without the Moon. */
  visibleIntervals: Interval[];
  /** The parts of `visibleIntervals` with the Moon down. */
  moonFreeIntervals: Interval[];
  moonFreeHours: number;
  /** When the core is highest within the night's scoring window. */
  highestAtMs: number;
  /** The altitude at `highestAtMs`; negative if the core stays below the horizon. */
  highestAltitudeDegrees: number;
}

/** The time within `window` that is nearest to an upper meridian transit. */
function findHighestTimeMs(track: Track, observer: Observer, window: Interval): number {
  const { value, slope } = track.hourAngle;
  const midpointMs = getMidpointMs(window);
  const turns =
    (value + observer.lonRadians + (slope * (midpointMs - track.epochMs)) / DAY_MS) / (2 * Math.PI);
  const transitMs = midpointMs + (((Math.round(turns) - turns) * 2 * Math.PI) / slope) * DAY_MS;
  return clamp(Math.round(transitMs), window.startMs, window.endMs);
}

export function computeCoreWindow(location: Coordinates, night: Night): CoreWindow {
  const track = getEphemerisSegment(getMidpointMs(night.span)).milkyWayCore;
  const observer = createObserver(location);
  const sinThreshold = Math.sin(MIN_ALTITUDE_DEGREES * RADIANS_PER_DEGREE);
  const visibleIntervals = night.darkness
    ? findAltitudeIntervals(track, observer, night.darkness, 'above', sinThreshold)
    : [];
  const moonFreeIntervals = visibleIntervals.flatMap((interval) =>
    subtractIntervals(interval, night.moonUpIntervals),
  );
  const highestAtMs = findHighestTimeMs(track, observer, night.scoringWindow);
  const sinTransitAltitude =
    observer.sinLat * track.sinDeclination.value + observer.cosLat * track.cosDeclination.value;
  return {
    canReachMinAltitude: sinTransitAltitude >= sinThreshold,
    visibleIntervals,
    moonFreeIntervals,
    moonFreeHours: computeOverlapMs(moonFreeIntervals, night.span) / HOUR_MS,
    highestAtMs,
    highestAltitudeDegrees: computeAltitude(track, observer, highestAtMs) / RADIANS_PER_DEGREE,
  };
}
