import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { coordinatesArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { getMoonAltitudeDegrees, getMoonPhaseName, isMoonLitOnRight, listNewMoons } from './moon';
import { computeNight } from './night';
import { listNightDates } from '../time/nightDate';

test('the nights of a year pass through all eight phase names in order', () => {
  const cycle = [
    'new',
    'waxingCrescent',
    'firstQuarter',
    'waxingGibbous',
    'full',
    'waningGibbous',
    'lastQuarter',
    'waningCrescent',
  ];
  const names = listNightDates('2027-01-07', 365)
    .map((nightDate) => computeNight({ lat: 48, lon: 11, timeZone: 'Europe/Berlin' }, nightDate))
    .map((night) => getMoonPhaseName(night.moonIllumination, night.isMoonWaxing))
    .filter((name, index, allNames) => name !== allNames[index - 1]);
  expect(names).toEqual(names.map((_, index) => cycle[index % cycle.length]));
  expect(names.length).toBeGreaterThan(12 * cycle.length);
});

test.each([
  [true, 44.43, true],
  [true, -44, false],
  [false, 44.43, false],
  [false, -44, true],
])('waxing %s at latitude %d: lit on the right is %s', (isWaxing, lat, expected) => {
  expect(isMoonLitOnRight(isWaxing, lat)).toBe(expected);
});

test('lists consecutive new Moons', () => {
  const dates = listNewMoons(Date.parse('2027-01-01'), 3).map((timeMs) =>
    new Date(timeMs).toISOString().slice(0, 10),
  );
  expect(dates).toEqual(['2027-01-07', '2027-02-06', '2027-03-08']);
});

test('the altitude matches the topocentric altitude of astronomy-engine', () => {
  const dateArbitrary = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(coordinatesArbitrary, dateArbitrary, (coordinates, date) => {
      const observer = new Observer(coordinates.lat, coordinates.lon, 0);
      const { ra, dec } = Equator(Body.Moon, date, observer, true, true);
      expect(getMoonAltitudeDegrees(coordinates, date.getTime())).toBeCloseTo(
        Horizon(date, observer, ra, dec).altitude,
        1,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
