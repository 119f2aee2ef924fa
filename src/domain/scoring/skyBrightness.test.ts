import {
  computeBestPossibleTotal,
  computeLimitingMag,
  countDipperStars,
  estimateBortleClass,
  isDipperVisibleFrom,
} from './skyBrightness';

test.each([
  [20.9, 0, 7],
  [20.89, 0, 6],
  [20.9, 1, 3],
  [18, 0, 1],
  [17, 0, 0],
])('glowMag %d with moonlight %d shows %d Little Dipper stars', (glowMag, moonlight, expected) => {
  expect(countDipperStars(computeLimitingMag(glowMag, moonlight))).toBe(expected);
});

test('the Little Dipper is too low south of 5° N', () => {
  expect([5, 4.9, -44].map(isDipperVisibleFrom)).toEqual([true, false, false]);
});

test.each([
  [22, 1],
  [21.9, 2],
  [21.7, 3],
  [21, 4],
  [20, 5],
  [19, 6],
  [18.5, 7],
  [18, 8],
  [17, 9],
])('glowMag %d is Bortle class %d', (glowMag, expected) => {
  expect(estimateBortleClass(glowMag)).toBe(expected);
});

test.each([
  [22.1, 100],
  [20, 88],
  [19, 35],
  [17, 10],
])('glowMag %d allows a total of at most %d', (glowMag, expected) => {
  expect(computeBestPossibleTotal({ glowMag })).toBe(expected);
});
