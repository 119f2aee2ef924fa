import {
  Body,
  EquatorFromVector,
  GeoMoon,
  GeoVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  Spherical,
  type Vector,
  VectorFromSphere,
} from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '../geo/angle';
import { memoize } from '../memoize';
import { DAY_MS, HOUR_MS } from '../time/units';

const SAMPLE_STEP_MS = 3 * HOUR_MS;
/** A segment is fitted through its central sample and the samples 12 hours before and after it. */
const SAMPLES_PER_HALF_DAY = DAY_MS / 2 / SAMPLE_STEP_MS;
/** 256 days for the whole world, or several years for one place. */
const MAX_CACHED_ROW_COUNT = 2048;
const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const RADIANS_PER_HOUR = Math.PI / 12;
/** The galactic centre in J2000 coordinates: declination, then right ascension, in degrees. */
const MILKY_WAY_CORE = new Spherical(-29.008, 266.417, 1);

/** `value + slope × days + curvature × days²`, where `days` counts from the segment's epoch. */
export interface Quadratic {
  value: number;
  slope: number;
  curvature: number;
}

/** The geocentric path of one body around `epochMs`, referred to the true equator of date. */
export interface Track {
  epochMs: number;
  /** Greenwich hour angle in radians, increasing without wrapping. */
  hourAngle: Quadratic;
  sinDeclination: Quadratic;
  cosDeclination: Quadratic;
}

/** Positions within about 0.01° of astronomy-engine's for 13.5 hours on either side of the epoch. */
export interface EphemerisSegment {
  sun: Track;
  moon: Track;
  milkyWayCore: Track;
  moonIllumination: Quadratic;
  /** The Moon's horizontal parallax at the epoch, in radians. */
  moonParallax: number;
}

interface Position {
  hourAngle: number;
  declination: number;
}

interface Sample {
  sun: Position;
  moon: Position;
  milkyWayCore: Position;
  moonIllumination: number;
  moonParallax: number;
}

/** The illuminated fraction, from the angle at the Moon between the Sun and the Earth. */
function computeIllumination(sun: Vector, moon: Vector): number {
  const [x, y, z] = [moon.x - sun.x, moon.y - sun.y, moon.z - sun.z];
  const cosPhaseAngle = (x * moon.x + y * moon.y + z * moon.z) / (Math.hypot(x, y, z) * moon.Length());
  return (1 + cosPhaseAngle) / 2;
}

const getSample = memoize((sampleIndex: number): Sample => {
  const time = MakeTime(new Date(sampleIndex * SAMPLE_STEP_MS));
  const rotation = Rotation_EQJ_EQD(time);
  const siderealHours = SiderealTime(time);
  const getPosition = (vector: Vector): Position => {
    const { ra, dec } = EquatorFromVector(RotateVector(rotation, vector));
    return { hourAngle: (siderealHours - ra) * RADIANS_PER_HOUR, declination: dec * RADIANS_PER_DEGREE };
  };
  const sun = GeoVector(Body.Sun, time, true);
  const moon = GeoMoon(time);
  return {
    sun: getPosition(sun),
    moon: getPosition(moon),
    milkyWayCore: getPosition(VectorFromSphere(MILKY_WAY_CORE, time)),
    moonIllumination: computeIllumination(sun, moon),
    moonParallax: Math.asin(EARTH_EQUATORIAL_RADIUS_KM / (moon.Length() * KM_PER_AU)),
  };
}, MAX_CACHED_ROW_COUNT);

/** The quadratic through values at −0.5, 0 and +0.5 days. */
function fitQuadratic(before: number, value: number, after: number): Quadratic {
  return { value, slope: after - before, curvature: 2 * (before + after - 2 * value) };
}

/** The hour angle gained between two positions half a day apart, which is close to π. */
function computeRotation(from: Position, to: Position): number {
  const turnCount = (to.hourAngle - from.hourAngle) / (2 * Math.PI);
  return (turnCount - Math.floor(turnCount)) * 2 * Math.PI;
}

function fitTrack(epochMs: number, before: Position, center: Position, after: Position): Track {
  return {
    epochMs,
    hourAngle: fitQuadratic(
      center.hourAngle - computeRotation(before, center),
      center.hourAngle,
      center.hourAngle + computeRotation(center, after),
    ),
    sinDeclination: fitQuadratic(
      Math.sin(before.declination),
      Math.sin(center.declination),
      Math.sin(after.declination),
    ),
    cosDeclination: fitQuadratic(
      Math.cos(before.declination),
      Math.cos(center.declination),
      Math.cos(after.declination),
    ),
  };
}

const getSegmentByIndex = memoize((sampleIndex: number): EphemerisSegment => {
  const epochMs = sampleIndex * SAMPLE_STEP_MS;
  const before = getSample(sampleIndex - SAMPLES_PER_HALF_DAY);
  const center = getSample(sampleIndex);
  const after = getSample(sampleIndex + SAMPLES_PER_HALF_DAY);
  return {
    sun: fitTrack(epochMs, before.sun, center.sun, after.sun),
    moon: fitTrack(epochMs, before.moon, center.moon, after.moon),
    milkyWayCore: fitTrack(epochMs, before.milkyWayCore, center.milkyWayCore, after.milkyWayCore),
    moonIllumination: fitQuadratic(before.moonIllumination, center.moonIllumination, after.moonIllumination),
    moonParallax: center.moonParallax,
  };
}, MAX_CACHED_ROW_COUNT);

/** The row of the shared ephemeris table that is valid for 12 hours on either side of `timeMs`. */
export function getEphemerisSegment(timeMs: number): EphemerisSegment {
  return getSegmentByIndex(Math.round(timeMs / SAMPLE_STEP_MS));
}

export function evaluateQuadratic({ value, slope, curvature }: Quadratic, days: number): number {
  return value + (slope + curvature * days) * days;
}
