import fc from 'fast-check';

import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { computeNight } from './night';
import { findDarknessReturn, getRolloverMs, getTonightDate } from './tonight';
import { addNights, listNightDates } from '../time/nightDate';

const YELLOWSTONE = { lat: 44.4287, lon: -110.5885, timeZone: 'America/Denver' };
const TROMSO = { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' };
const CHATHAM = { lat: -44, lon: -176.583, timeZone: 'Pacific/Chatham' };

test.each([
  ['2027-01-08T20:00-07:00', YELLOWSTONE, '2027-01-08'],
  ['2027-01-09T01:00-07:00', YELLOWSTONE, '2027-01-08'],
  ['2027-01-09T07:45-07:00', YELLOWSTONE, '2027-01-08'],
  ['2027-01-09T08:10-07:00', YELLOWSTONE, '2027-01-09'],
  ['2026-12-22T11:30+01:00', TROMSO, '2026-12-21'],
  ['2026-12-22T12:00+01:00', TROMSO, '2026-12-22'],
  ['2024-06-13T02:00+12:45', CHATHAM, '2024-06-12'],
])('tonight at %s', (now, location, expected) => {
  expect(getTonightDate(location, Date.parse(now))).toBe(expected);
});

test('tonight changes exactly at the rollover', () => {
  fc.assert(
    fc.property(locationArbitrary, nightDateArbitrary, (location, nightDate) => {
      const rolloverMs = getRolloverMs(computeNight(location, nightDate));
      expect(getTonightDate(location, rolloverMs - 1)).toBe(nightDate);
      expect(getTonightDate(location, rolloverMs)).toBe(addNights(nightDate, 1));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [52.52, '2027-06-07'],
  [69.649, '2027-04-01'],
  [-90, '2027-08-15'],
  [20, '2027-06-07'],
])('darkness returns at latitude %d on the first dark night after %s', (lat, nightDate) => {
  const location = { lat, lon: 15, timeZone: 'Europe/Berlin' };
  const expected = listNightDates(addNights(nightDate, 1), 366).find(
    (date) => computeNight(location, date).darkness,
  );
  expect(findDarknessReturn(location, nightDate)).toBe(expected);
});
