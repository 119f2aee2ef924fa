import { computeOverlapMs, findLongestInterval, intersectIntervals, subtractIntervals } from './interval';

const createInterval = (startMs: number, endMs: number) => ({ startMs, endMs });

test('intersects overlapping intervals', () => {
  expect(intersectIntervals(createInterval(0, 10), createInterval(5, 20))).toEqual(createInterval(5, 10));
});

test('intervals that only touch have no intersection', () => {
  expect(intersectIntervals(createInterval(0, 10), createInterval(10, 20))).toBeNull();
});

test('subtracts intervals before, inside and after another', () => {
  const excluded = [createInterval(0, 12), createInterval(14, 16), createInterval(25, 30)];
  expect(subtractIntervals(createInterval(10, 20), excluded)).toEqual([
    createInterval(12, 14),
    createInterval(16, 20),
  ]);
});

test('counts only the overlap within the window', () => {
  const intervals = [createInterval(0, 5), createInterval(8, 12), createInterval(19, 30)];
  expect(computeOverlapMs(intervals, createInterval(10, 20))).toBe(3);
});

test('the first of two equally long intervals is the longest', () => {
  const intervals = [createInterval(0, 1), createInterval(2, 5), createInterval(6, 9)];
  expect(findLongestInterval(intervals)).toBe(intervals[1]);
});
