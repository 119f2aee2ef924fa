import fc from 'fast-check';

import { nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { addNights, countNightsBetween, getWeekday, listNightDates } from './nightDate';

test('lists consecutive dates across a leap day', () => {
  expect(listNightDates('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each(['2027-02-30', '2027-1-5', ''])('rejects the date "%s"', (nightDate) => {
  expect(() => addNights(nightDate, 1)).toThrow(
    `nightDate must be a calendar date as YYYY-MM-DD, got "${nightDate}"`,
  );
});

test('countNightsBetween inverts addNights', () => {
  fc.assert(
    fc.property(nightDateArbitrary, fc.integer({ min: -1000, max: 1000 }), (nightDate, count) => {
      expect(countNightsBetween(nightDate, addNights(nightDate, count))).toBe(count);
    }),
    PROPERTY_OPTIONS,
  );
});
