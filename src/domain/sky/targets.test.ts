import { Body, DefineStar, Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { coordinatesArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { BERLIN } from '@test/support/sky';

import {
  computeHorizonRotation,
  computeSeparationDegrees,
  convertEquatorialToVector,
  rotateVector,
} from './coordinates';
import { getTargetPosition } from './targets';

const TIME_MS = Date.parse('2027-01-08T21:00:00Z');
const catalog = getSkyCatalog();

DefineStar(Body.Star1, 6.7525, -16.716, 1000);
DefineStar(Body.Star2, 266.417 / 15, -29.008, 1000);

test.each([
  ['sun', Body.Sun],
  ['moon', Body.Moon],
  ['planet:mars', Body.Mars],
  ['star:32349', Body.Star1],
  ['core', Body.Star2],
])("%s is within 0.02° of astronomy-engine's topocentric position", (targetId, body) => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) }),
      ({ lat, lon }, timeMs) => {
        const observer = new Observer(lat, lon, 0);
        const { ra, dec } = Equator(body, new Date(timeMs), observer, true, true);
        const expected = Horizon(new Date(timeMs), observer, ra, dec);
        const actual = getTargetPosition(targetId, { lat, lon }, timeMs, catalog)!;

        const separation = computeSeparationDegrees(
          convertEquatorialToVector({ raDeg: expected.azimuth, decDeg: expected.altitude }),
          convertEquatorialToVector({ raDeg: actual.azimuthDegrees, decDeg: actual.altitudeDegrees }),
        );
        expect(separation).toBeLessThan(0.02);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the horizon frame is east, north, up', () => {
  const [east, north, up] = rotateVector(computeHorizonRotation({ lat: 30, lon: 0 }, TIME_MS), [0, 0, 1]);

  expect([east, north, up]).toEqual([0, Math.sqrt(3) / 2, 0.5].map((value) => expect.closeTo(value, 2)));
});

test('resolves a constellation to its label', () => {
  expect(getTargetPosition('constellation:Ori', BERLIN, TIME_MS, catalog)?.azimuthDegrees).toBeCloseTo(
    170,
    -2,
  );
});

test('points to the south for the southern aurora', () => {
  expect(getTargetPosition('aurora', { lat: -46, lon: 168 }, TIME_MS, catalog)?.azimuthDegrees).toBe(180);
});

test.each(['', 'planet:pluto', 'sight:', 'star:pleiades', 'constructor'])(
  'the unknown id "%s" gives null',
  (targetId) => {
    expect(getTargetPosition(targetId, BERLIN, TIME_MS, catalog)).toBeNull();
  },
);
