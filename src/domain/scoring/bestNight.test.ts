import { createScorablePlace } from '@test/support/scoring';

import { findBestMoonNight, findBestNight } from './bestNight';
import { computeNightScore } from './nightScore';

const SCORES = [
  { nightDate: '2027-01-09', total: 30, moon: 25 },
  { nightDate: '2027-01-08', total: 40, moon: 20 },
  { nightDate: '2027-01-07', total: 40, moon: 15 },
].map((fields) => ({ ...computeNightScore(createScorablePlace(), fields.nightDate, null), ...fields }));

test('the best night has the highest total, and is the earliest on a tie', () => {
  expect(findBestNight(SCORES)?.nightDate).toBe('2027-01-07');
});

test('the best Moon night ignores the total', () => {
  expect(findBestMoonNight(SCORES)?.nightDate).toBe('2027-01-09');
});

test('an empty list has no best night', () => {
  expect(findBestNight([])).toBeNull();
});
