import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createHourlyForecast, createScorablePlace } from '@test/support/scoring';

import { findThresholdLimit } from './threshold';
import { computeNightScore } from '../scoring/nightScore';

test('a dark place can reach the default threshold', () => {
  expect(findThresholdLimit(createScorablePlace(), 70, true)).toBeNull();
});

test('a suburb is limited by the glow cap', () => {
  expect(findThresholdLimit(createScorablePlace({ glowMag: 19.2 }), 70, true)).toEqual({
    cause: 'glowCap',
    maxTotal: 40,
    reachableThreshold: 40,
  });
});

test('glow that does not cap still rules out the highest thresholds', () => {
  expect(findThresholdLimit(createScorablePlace({ glowMag: 20 }), 95, true)).toEqual({
    cause: 'glow',
    maxTotal: 88,
    reachableThreshold: 85,
  });
});

test('usual clouds limit a place only while the forecast is off', () => {
  const place = createScorablePlace({ usualCloudByMonth: Array<number>(12).fill(72) });

  expect(findThresholdLimit(place, 70, true)).toBeNull();
  expect(findThresholdLimit(place, 70, false)).toEqual({
    cause: 'usualCloud',
    maxTotal: 38,
    reachableThreshold: 35,
  });
});

test('the stated maximum is the score of a clear winter night at new Moon', () => {
  const forecast = createHourlyForecast('2027-01-07T18:00:00Z');
  fc.assert(
    fc.property(fc.integer({ min: 1600, max: 2180 }), (centimagnitudes) => {
      const place = createScorablePlace({ glowMag: centimagnitudes / 100 });
      const { total } = computeNightScore(place, '2027-01-07', forecast);
      expect(findThresholdLimit(place, 100, true)?.maxTotal).toBe(total);
    }),
    PROPERTY_OPTIONS,
  );
});
