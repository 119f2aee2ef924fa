import { createScorablePlace } from '@test/support/scoring';

import { OUTLOOK_NIGHT_COUNT, summarizeOutlook } from './outlook';
import { computeNightScore } from '../scoring/nightScore';
import { listNightDates } from '../time/nightDate';

function computeScores(usualCloudPct: number) {
  const place = createScorablePlace({ usualCloudByMonth: Array(12).fill(usualCloudPct) });
  return listNightDates('2027-01-20', OUTLOOK_NIGHT_COUNT).map((date) =>
    computeNightScore(place, date, null),
  );
}

test('when usual clouds cap the best night, the night with the best Moon part is named too', () => {
  const { best, bestMoon } = summarizeOutlook(computeScores(75));

  expect(best.capPart).toBe('cloud');
  expect(best.moon).toBeLessThan(25);
  expect(bestMoon?.moon).toBe(25);
});

test('an uncapped best night is named alone', () => {
  expect(summarizeOutlook(computeScores(20)).bestMoon).toBeNull();
});

test('the summary gives the lowest total and counts the totals from 60', () => {
  const scores = computeScores(20)
    .slice(0, 4)
    .map((score, index) => ({ ...score, total: [59, 60, 12, 95][index]! }));

  expect(summarizeOutlook(scores)).toMatchObject({
    best: { total: 95 },
    worst: { total: 12 },
    goodNightCount: 2,
  });
});
