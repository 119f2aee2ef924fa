import { getScoreBand } from './rating';

test.each([
  [80, 'excellent'],
  [79, 'good'],
  [60, 'good'],
  [59, 'fair'],
  [40, 'fair'],
  [39, 'poor'],
])('a total of %d is %s', (total, expected) => {
  expect(getScoreBand(total)).toBe(expected);
});
