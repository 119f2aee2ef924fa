import fc from 'fast-check';

import { addNights } from '@/domain/time/nightDate';

/** A fixed seed, so that a property test fails the same way on every machine. */
export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };

/** Evenly distributed over the globe; `fc.double` would cluster around zero. */
export const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90_000, max: 90_000 }).map((millidegrees) => millidegrees / 1000),
  lon: fc.integer({ min: -180_000, max: 180_000 }).map((millidegrees) => millidegrees / 1000),
});

export const locationArbitrary = coordinatesArbitrary.map((coordinates) => ({
  ...coordinates,
  timeZone: 'UTC',
}));

export const nightDateArbitrary = fc
  .integer({ min: 0, max: 7300 })
  .map((offset) => addNights('2020-01-01', offset));
