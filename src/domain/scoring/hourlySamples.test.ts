import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { averageSamples, interpolateSamples } from './hourlySamples';
import { MINUTE_MS } from '../time/units';

test('interpolates linearly between hours', () => {
  expect(interpolateSamples([0, 100], 0, 15 * MINUTE_MS, 100)).toBe(25);
});

test.each([-1, 61, 121])('minute %d is before the column, beside a null or after the column', (minute) => {
  expect(interpolateSamples([0, 100, null], 0, minute * MINUTE_MS, 100)).toBeNull();
});

test('the average equals the mean of the interpolation at each minute', () => {
  const columnArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 13, maxLength: 13 });
  const minutesArbitrary = fc.integer({ min: 1, max: 360 });
  fc.assert(
    fc.property(columnArbitrary, minutesArbitrary, minutesArbitrary, (column, startMinute, minuteCount) => {
      const window = { startMs: startMinute * MINUTE_MS, endMs: (startMinute + minuteCount) * MINUTE_MS };
      const values = Array.from({ length: minuteCount }, (_, minute) =>
        interpolateSamples(column, 0, window.startMs + (minute + 0.5) * MINUTE_MS, 100)!,
      );
      const expected = values.reduce((sum, value) => sum + value) / minuteCount;
      expect(averageSamples(column, 0, window, 100)).toBeCloseTo(expected, 4);
    }),
    PROPERTY_OPTIONS,
  );
});
