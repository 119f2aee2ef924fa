import { MakeTime, RotateVector, Rotation_EQJ_EQD, SiderealTime, Vector } from 'astronomy-engine';

import { createObserver } from '../astronomy/altitude';
import { evaluateQuadratic, getEphemerisSegment, type Quadratic, type Track } from '../astronomy/ephemeris';
import { normalizeLongitude, RADIANS_PER_DEGREE } from '../geo/angle';
import { memoize } from '../memoize';
import type { Coordinates } from '../place';
import type { EquatorialPosition } from './catalog';
import { convertVectorToEquatorial, type Vector3 } from './coordinates';
import { DAY_MS } from '../time/units';

const SIDEREAL_DEGREES_PER_DAY = 360.98564737;
const DEGREES_PER_HOUR = 15;
const MAX_CACHED_FRAME_COUNT = 16;

const getFrameOfDate = memoize((epochMs: number) => {
  const time = MakeTime(new Date(epochMs));
  return { time, rotation: Rotation_EQJ_EQD(time), siderealDegrees: SiderealTime(time) * DEGREES_PER_HOUR };
}, MAX_CACHED_FRAME_COUNT);

function convertToEquatorOfDate(epochMs: number, direction: Vector3): EquatorialPosition {
  const { time, rotation } = getFrameOfDate(epochMs);
  const { x, y, z } = RotateVector(rotation, new Vector(...direction, time));
  return convertVectorToEquatorial([x, y, z]);
}

function fitLine(before: number, after: number): Quadratic {
  return { value: (before + after) / 2, slope: after - before, curvature: 0 };
}

/** The track of a body that moves evenly between its J2000 directions 12 hours before and after `epochMs`. */
export function createTrack(epochMs: number, before: Vector3, after: Vector3 = before): Track {
  const start = convertToEquatorOfDate(epochMs, before);
  const end = after === before ? start : convertToEquatorOfDate(epochMs, after);
  const raChange = normalizeLongitude(end.raDeg - start.raDeg);
  const startDeclination = start.decDeg * RADIANS_PER_DEGREE;
  const endDeclination = end.decDeg * RADIANS_PER_DEGREE;
  return {
    epochMs,
    hourAngle: {
      value: (getFrameOfDate(epochMs).siderealDegrees - start.raDeg - raChange / 2) * RADIANS_PER_DEGREE,
      slope: (SIDEREAL_DEGREES_PER_DAY - raChange) * RADIANS_PER_DEGREE,
      curvature: 0,
    },
    sinDeclination: fitLine(Math.sin(startDeclination), Math.sin(endDeclination)),
    cosDeclination: fitLine(Math.cos(startDeclination), Math.cos(endDeclination)),
  };
}

/** The body's geocentric direction in the horizon frame. */
export function getTrackDirection(track: Track, location: Coordinates, timeMs: number): Vector3 {
  const { sinLat, cosLat, lonRadians } = createObserver(location);
  const days = (timeMs - track.epochMs) / DAY_MS;
  const hourAngle = evaluateQuadratic(track.hourAngle, days) + lonRadians;
  const sinDeclination = evaluateQuadratic(track.sinDeclination, days);
  const cosDeclination = evaluateQuadratic(track.cosDeclination, days);
  const meridian = cosDeclination * Math.cos(hourAngle);
  return [
    -cosDeclination * Math.sin(hourAngle),
    cosLat * sinDeclination - sinLat * meridian,
    sinLat * sinDeclination + cosLat * meridian,
  ];
}

/** The Moon's topocentric direction in the horizon frame. `epochMs` selects the ephemeris row. */
export function getMoonDirection(location: Coordinates, timeMs: number, epochMs = timeMs): Vector3 {
  const { moon, moonParallax } = getEphemerisSegment(epochMs);
  const [east, north, up] = getTrackDirection(moon, location, timeMs);
  return [east, north, up - Math.sin(moonParallax)];
}
