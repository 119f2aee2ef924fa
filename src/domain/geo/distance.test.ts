import fc from 'fast-check';

import { coordinatesArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import {
  computeBearingDegrees,
  computeDestination,
  computeDistanceKm,
  getBoundingBoxes,
  getCompassIndex,
} from './distance';

const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const distanceArbitrary = fc.integer({ min: 1, max: 5000 });

test('a degree of latitude is 111 km', () => {
  expect(computeDistanceKm({ lat: 48, lon: 11 }, { lat: 49, lon: 11 })).toBeCloseTo(111.19, 1);
});

test('distance and bearing take the short way across the antimeridian', () => {
  const [west, east] = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];
  expect(computeDistanceKm(west, east)).toBeCloseTo(111.19, 1);
  expect(computeBearingDegrees(west, east)).toBeCloseTo(90);
  expect(computeBearingDegrees(east, west)).toBeCloseTo(270);
});

test.each([
  [0, 0],
  [11, 0],
  [12, 1],
  [90, 4],
  [348, 15],
  [355, 0],
  [-90, 12],
])('bearing %d° is compass point %d', (bearingDegrees, expected) => {
  expect(getCompassIndex(bearingDegrees)).toBe(expected);
});

test('a destination lies at the given distance and bearing', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, bearingArbitrary, distanceArbitrary, (origin, bearing, distanceKm) => {
      const destination = computeDestination(origin, bearing, distanceKm);
      const bearingError = ((computeBearingDegrees(origin, destination) - bearing + 540) % 360) - 180;
      expect(computeDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 2);
      expect(bearingError).toBeCloseTo(0, 2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a radius around the Chatham Islands needs a box on each side of the antimeridian', () => {
  expect(getBoundingBoxes({ lat: -44, lon: -176.583 }, 500)).toMatchObject([
    { maxLon: 180 },
    { minLon: -180 },
  ]);
});

test('bounding boxes contain every point within the radius', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, bearingArbitrary, distanceArbitrary, (center, bearing, radiusKm) => {
      const { lat, lon } = computeDestination(center, bearing, radiusKm * 0.999);
      return getBoundingBoxes(center, radiusKm).some(
        (box) => lat >= box.minLat && lat <= box.maxLat && lon >= box.minLon && lon <= box.maxLon,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
