import {
  createAxisRotation,
  getRotatedAxes,
  interpolateQuaternions,
  multiplyQuaternions,
  type Quaternion,
} from './quaternion';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import {
  convertEquatorialToVector,
  convertVectorToHorizontal,
  type HorizontalPosition,
  type Matrix3,
  type Vector3,
} from '../sky/coordinates';

/**
 * The rotation from the device frame (x right, y to the top edge, z out of the screen) to the horizon frame.
 * The chart looks along −z, out of the back of the device.
 */
export type Orientation = Quaternion;

/** Intrinsic rotations in radians, about z, then x, then y. */
export interface AttitudeAngles {
  alpha: number;
  beta: number;
  gamma: number;
}

const SMOOTHING_TIME_CONSTANT_MS = 90;

/** `northAxis` is the device axis that points north when all three angles are 0. */
export function convertAttitudeToOrientation(
  { alpha, beta, gamma }: AttitudeAngles,
  northAxis: 'x' | 'y',
): Orientation {
  const yaw = createAxisRotation('z', northAxis === 'x' ? alpha + Math.PI / 2 : alpha);
  const tilt = multiplyQuaternions(createAxisRotation('x', beta), createAxisRotation('y', gamma));
  return multiplyQuaternions(yaw, tilt);
}

/** Adds `degrees` to the azimuth. Adding the magnetic declination turns a magnetic heading into a true one. */
export function addHeading(orientation: Orientation, degrees: number): Orientation {
  return multiplyQuaternions(createAxisRotation('z', -degrees * RADIANS_PER_DEGREE), orientation);
}

/** The orientation that looks at `position` with a level horizon. */
export function createLevelOrientation({ altitudeDegrees, azimuthDegrees }: HorizontalPosition): Orientation {
  return addHeading(createAxisRotation('x', (90 + altitudeDegrees) * RADIANS_PER_DEGREE), azimuthDegrees);
}

/** The screen's right, the screen's up and the line of sight, in the horizon frame. */
export function getViewAxes(orientation: Orientation): Matrix3 {
  const [right, up, [x, y, z]] = getRotatedAxes(orientation);
  return [right, up, [-x, -y, -z]];
}

export function getViewPosition(orientation: Orientation): HorizontalPosition {
  return convertVectorToHorizontal(getViewAxes(orientation)[2]);
}

/** One step of an exponential low-pass filter. Its lag does not depend on the frame rate. */
export function smoothOrientation(current: Orientation, goal: Orientation, elapsedMs: number): Orientation {
  return interpolateQuaternions(current, goal, 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS));
}

export function convertHorizontalToVector({ altitudeDegrees, azimuthDegrees }: HorizontalPosition): Vector3 {
  const [north, east, up] = convertEquatorialToVector({ raDeg: azimuthDegrees, decDeg: altitudeDegrees });
  return [east, north, up];
}
