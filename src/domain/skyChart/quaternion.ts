import { clampToUnit, RADIANS_PER_DEGREE } from '../geo/angle';
import type { Matrix3 } from '../sky/coordinates';

/** A rotation, with unit length. A quaternion and its negative are the same rotation. */
export type Quaternion = readonly [x: number, y: number, z: number, w: number];

/** Counterclockwise when seen from the positive end of `axis`. */
export function createAxisRotation(axis: 'x' | 'y' | 'z', radians: number): Quaternion {
  const sine = Math.sin(radians / 2);
  return [axis === 'x' ? sine : 0, axis === 'y' ? sine : 0, axis === 'z' ? sine : 0, Math.cos(radians / 2)];
}

/** The rotation that applies `inner` first and `outer` second. */
export function multiplyQuaternions(outer: Quaternion, inner: Quaternion): Quaternion {
  const [ax, ay, az, aw] = outer;
  const [bx, by, bz, bw] = inner;
  return [
    aw * bx + ax * bw + ay * bz - az * by,
    aw * by - ax * bz + ay * bw + az * bx,
    aw * bz + ax * by - ay * bx + az * bw,
    aw * bw - ax * bx - ay * by - az * bz,
  ];
}

function computeQuaternionDot(first: Quaternion, second: Quaternion): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2] + first[3] * second[3];
}

/** The angle of the shortest rotation from one orientation to the other. */
export function computeRotationDegrees(first: Quaternion, second: Quaternion): number {
  return (2 * Math.acos(clampToUnit(Math.abs(computeQuaternionDot(first, second))))) / RADIANS_PER_DEGREE;
}

/** Normalized linear interpolation along the shortest rotation. `fraction` is from 0 to 1. */
export function interpolateQuaternions(from: Quaternion, to: Quaternion, fraction: number): Quaternion {
  const toWeight = computeQuaternionDot(from, to) < 0 ? -fraction : fraction;
  const blend = (index: 0 | 1 | 2 | 3): number => (1 - fraction) * from[index] + toWeight * to[index];
  const [x, y, z, w] = [blend(0), blend(1), blend(2), blend(3)];
  const length = Math.hypot(x, y, z, w);
  return [x / length, y / length, z / length, w / length];
}

/** The images of the x, y and z axes under the rotation. */
export function getRotatedAxes([x, y, z, w]: Quaternion): Matrix3 {
  return [
    [1 - 2 * (y * y + z * z), 2 * (x * y + z * w), 2 * (x * z - y * w)],
    [2 * (x * y - z * w), 1 - 2 * (x * x + z * z), 2 * (y * z + x * w)],
    [2 * (x * z + y * w), 2 * (y * z - x * w), 1 - 2 * (x * x + y * y)],
  ];
}
