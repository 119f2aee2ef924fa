import { Observer, Rotation_EQJ_HOR } from 'astronomy-engine';

import { clampToUnit, normalizeDegrees, RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';
import type { EquatorialPosition } from './catalog';

/**
 * In the J2000 frame, x points to right ascension 0 and z to the north celestial pole.
 * In the horizon frame, x points east, y north and z up.
 */
export type Vector3 = readonly [x: number, y: number, z: number];

/** Three rows. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

/** Without refraction. */
export interface HorizontalPosition {
  altitudeDegrees: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDegrees: number;
}

export function convertEquatorialToVector({ raDeg, decDeg }: EquatorialPosition): Vector3 {
  const ra = raDeg * RADIANS_PER_DEGREE;
  const dec = decDeg * RADIANS_PER_DEGREE;
  return [Math.cos(dec) * Math.cos(ra), Math.cos(dec) * Math.sin(ra), Math.sin(dec)];
}

export function convertVectorToEquatorial([x, y, z]: Vector3): EquatorialPosition {
  return {
    raDeg: normalizeDegrees(Math.atan2(y, x) / RADIANS_PER_DEGREE),
    decDeg: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
  };
}

export function convertVectorToHorizontal([east, north, up]: Vector3): HorizontalPosition {
  const { raDeg, decDeg } = convertVectorToEquatorial([north, east, up]);
  return { altitudeDegrees: decDeg, azimuthDegrees: raDeg };
}

/** The rotation from the J2000 frame to the horizon frame, with precession and nutation. */
export function computeHorizonRotation({ lat, lon }: Coordinates, timeMs: number): Matrix3 {
  // astronomy-engine stores columns, and its horizon axes are north, west and up.
  const columns = Rotation_EQJ_HOR(new Date(timeMs), new Observer(lat, lon, 0)).rot;
  const getRow = (index: number, sign: number): Vector3 => [
    sign * columns[0]![index]!,
    sign * columns[1]![index]!,
    sign * columns[2]![index]!,
  ];
  return [getRow(1, -1), getRow(0, 1), getRow(2, 1)];
}

function computeDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function rotateVector(rotation: Matrix3, vector: Vector3): Vector3 {
  return [
    computeDotProduct(rotation[0], vector),
    computeDotProduct(rotation[1], vector),
    computeDotProduct(rotation[2], vector),
  ];
}

/** The vectors need not have unit length. */
export function computeSeparationDegrees(first: Vector3, second: Vector3): number {
  const lengthProduct = Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second));
  return Math.acos(clampToUnit(computeDotProduct(first, second) / lengthProduct)) / RADIANS_PER_DEGREE;
}
