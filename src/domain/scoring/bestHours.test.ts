import { createHourlyForecast, createScorablePlace } from '@test/support/scoring';

import { findBestHours, getCloudPctAt } from './bestHours';
import { computeNightScore } from './nightScore';
import { HOUR_MS, MINUTE_MS } from '../time/units';

const PLACE = createScorablePlace();

function planNight(nightDate: string, samples?: Parameters<typeof createHourlyForecast>[1], place = PLACE) {
  const forecast = createHourlyForecast(`${nightDate}T20:00Z`, samples);
  const score = computeNightScore(place, nightDate, forecast);
  return { night: score.night, bestHours: findBestHours(score, place, forecast) };
}

test('a clear, moonless night is best throughout', () => {
  const { night, bestHours } = planNight('2027-01-07');
  expect(bestHours).toEqual({ ...night.darkness, isMoonlit: false });
});

test('the longer of two clear spells is best', () => {
  const cloudyAtMs = Date.parse('2027-01-07T21:00-07:00');
  const { night, bestHours } = planNight('2027-01-07', {
    cloudPct: (timeMs) => (timeMs === cloudyAtMs ? 100 : 0),
  });
  expect(Math.abs(bestHours!.startMs - (cloudyAtMs + 0.85 * HOUR_MS))).toBeLessThanOrEqual(5 * MINUTE_MS);
  expect(bestHours!.endMs).toBe(night.darkness!.endMs);
});

test.each(['2027-01-16', '2027-01-17', '2027-01-18'])(
  'on %s they start when the gibbous Moon sets',
  (nightDate) => {
    const { night, bestHours } = planNight(nightDate);
    expect(Math.abs(bestHours!.startMs - night.moonUpIntervals[0]!.endMs)).toBeLessThanOrEqual(5 * MINUTE_MS);
    expect(bestHours!.isMoonlit).toBe(false);
  },
);

test('they are moonlit when a full Moon is up all night', () => {
  expect(planNight('2027-01-21').bestHours!.isMoonlit).toBe(true);
});

test('there are none when cloud stays at 90%', () => {
  expect(planNight('2027-01-07', { cloudPct: 90 }).bestHours).toBeNull();
});

test('there are none without true darkness', () => {
  expect(planNight('2027-06-21', {}, createScorablePlace({ lat: 55 })).bestHours).toBeNull();
});

test.each([
  ['2027-01-07', 100],
  ['2027-01-13', 70],
  ['2027-01-17', 40],
])('cloud during the night of %s is blended as in its score', (nightDate, expected) => {
  const forecast = createHourlyForecast('2027-01-07T20:00Z', { cloudPct: 100 });
  const score = computeNightScore(PLACE, nightDate, forecast);
  expect(getCloudPctAt(score, PLACE, forecast, score.night.scoringWindow.startMs)).toBe(expected);
});
