import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import {
  addHeading,
  convertAttitudeToOrientation,
  createLevelOrientation,
  getViewAxes,
  getViewPosition,
  smoothOrientation,
} from './orientation';
import { computeRotationDegrees, interpolateQuaternions } from './quaternion';
import { normalizeLongitude, RADIANS_PER_DEGREE } from '../geo/angle';

const lookAt = (azimuthDegrees: number, altitudeDegrees = 20) =>
  createLevelOrientation({ azimuthDegrees, altitudeDegrees });

function convertDegrees(alpha: number, beta: number, gamma: number) {
  const angles = {
    alpha: alpha * RADIANS_PER_DEGREE,
    beta: beta * RADIANS_PER_DEGREE,
    gamma: gamma * RADIANS_PER_DEGREE,
  };
  return convertAttitudeToOrientation(angles, 'y');
}

test('a magnetic heading of 350° with a declination of +24° is 14°', () => {
  expect(getViewPosition(addHeading(lookAt(350), 24)).azimuthDegrees).toBeCloseTo(14);
});

test('smoothing 359° and 1° gives 0°', () => {
  const { azimuthDegrees } = getViewPosition(interpolateQuaternions(lookAt(359), lookAt(1), 0.5));

  expect(normalizeLongitude(azimuthDegrees)).toBeCloseTo(0);
});

test('smoothing covers the same angle in one long frame as in two short ones', () => {
  const [start, goal] = [lookAt(0), lookAt(10)];

  const afterShortFrames = smoothOrientation(smoothOrientation(start, goal, 16), goal, 16);

  expect(computeRotationDegrees(afterShortFrames, smoothOrientation(start, goal, 32))).toBeLessThan(0.01);
});

test('the view does not flip when the phone is raised from the ground through the zenith', () => {
  let orientation = convertDegrees(0, 60, 0);

  for (let tilt = 61; tilt <= 220; tilt++) {
    // Sensors limit beta to ±90°, so alpha and gamma jump by 180° at the horizon, and the azimuth at the zenith.
    const reading = tilt <= 90 ? convertDegrees(0, tilt, 0) : convertDegrees(180, 180 - tilt, 180);
    const next = smoothOrientation(orientation, reading, 16);

    expect(computeRotationDegrees(orientation, next)).toBeLessThan(1.01);
    expect(getViewAxes(next)[0][0]).toBeCloseTo(1);
    orientation = next;
  }
  expect(getViewPosition(orientation).azimuthDegrees).toBeCloseTo(180);
});

test('a level orientation looks at its position and keeps the horizon level', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 359 }), fc.integer({ min: -89, max: 89 }), (azimuth, altitude) => {
      const orientation = lookAt(azimuth, altitude);
      const [right, up] = getViewAxes(orientation);

      expect(getViewPosition(orientation)).toEqual({
        azimuthDegrees: expect.closeTo(azimuth),
        altitudeDegrees: expect.closeTo(altitude),
      });
      expect(right[2]).toBeCloseTo(0);
      expect(up[2]).toBeGreaterThan(0);
    }),
    PROPERTY_OPTIONS,
  );
});
