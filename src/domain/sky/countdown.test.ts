import fc from 'fast-check';

import { locationArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { TROMSO } from '@test/support/sky';

import { getCountdown } from './countdown';
import { DAY_MS } from '../time/units';

test('on a polar-night morning the next event is the coming darkness', () => {
  const { kind, night } = getCountdown(TROMSO, Date.parse('2026-12-11T07:00:00Z'));

  expect([kind, night.nightDate]).toEqual(['darknessStart', '2026-12-11']);
});

test('darkness at the South Pole in June has no end to count down to', () => {
  const southPole = { lat: -90, lon: 0, timeZone: 'UTC' };

  expect(getCountdown(southPole, Date.parse('2027-06-21T00:00:00Z')).kind).toBe('continuousDarkness');
});

test('the event is always in the next 24 hours', () => {
  const timeArbitrary = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  fc.assert(
    fc.property(locationArbitrary, timeArbitrary, (location, nowMs) => {
      const { interval } = getCountdown(location, nowMs);
      fc.pre(interval !== null);
      expect(interval.endMs).toBeGreaterThan(nowMs);
      expect(interval.endMs).toBeLessThan(nowMs + DAY_MS);
    }),
    PROPERTY_OPTIONS,
  );
});
