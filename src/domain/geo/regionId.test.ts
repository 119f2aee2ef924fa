import fc from 'fast-check';

import { coordinatesArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { getRegionId } from './regionId';

test.each([
  [44.4287, -110.5885, 0.1, 'r-44.4--110.6'],
  [48.137, 11.575, 0.5, 'r-48.0-11.5'],
  [-0.04, 179.96, 0.1, 'r-0.0--180.0'],
  [0.25, -0.25, 0.5, 'r-0.5-0.0'],
] as const)('%d, %d in steps of %d° is %s', (lat, lon, stepDegrees, expected) => {
  expect(getRegionId({ lat, lon }, stepDegrees)).toBe(expected);
});

test('an id has one decimal, no negative zero and no longitude of +180', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, fc.constantFrom(0.1, 0.5), (coordinates, stepDegrees) => {
      const [, lat, lon] = /^r-(-?\d+\.\d)-(-?\d+\.\d)$/.exec(getRegionId(coordinates, stepDegrees))!;
      expect([lat, lon]).not.toContain('-0.0');
      expect(Number(lon)).toBeLessThan(180);
      expect(Math.abs(Number(lat) - coordinates.lat)).toBeLessThanOrEqual(stepDegrees / 2 + 1e-9);
    }),
    PROPERTY_OPTIONS,
  );
});
