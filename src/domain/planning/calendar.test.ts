import fc from 'fast-check';

import { nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { getMonthStart, isWeekPast, listCalendarWeeks, listMonthDates } from './calendar';
import { getWeekday } from '../time/nightDate';

test('a month offset crosses the year', () => {
  expect(getMonthStart('2027-12-31', 2)).toBe('2028-02-01');
});

test('a leap February has 29 dates', () => {
  expect(listMonthDates('2028-02-01')).toHaveLength(29);
});

test('the weeks hold each date of the month once, under its weekday', () => {
  fc.assert(
    fc.property(nightDateArbitrary, fc.integer({ min: 0, max: 6 }), (date, firstWeekday) => {
      const monthStart = getMonthStart(date);
      const cells = listCalendarWeeks(monthStart, firstWeekday).flat();

      expect(cells.filter(Boolean)).toEqual(listMonthDates(monthStart));
      expect(cells.every((cell, index) => !cell || getWeekday(cell) === (firstWeekday + index) % 7)).toBe(
        true,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the week that ends with tonight is not past', () => {
  const weeks = listCalendarWeeks('2027-04-01', 0);

  expect(weeks.map((week) => isWeekPast(week, '2027-04-10'))).toEqual([true, false, false, false, false]);
});
