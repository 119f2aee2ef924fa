import type { Interval } from './types';

/** The common part of two intervals, or null if it is empty. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** The parts of `interval` outside `excluded`, which must be sorted and disjoint. */
export function subtractIntervals(interval: Interval, excluded: readonly Interval[]): Interval[] {
  const remaining: Interval[] = [];
  let startMs = interval.startMs;
  for (const exclusion of excluded) {
    const endMs = Math.min(exclusion.startMs, interval.endMs);
    if (startMs < endMs) remaining.push({ startMs, endMs });
    startMs = Math.max(startMs, exclusion.endMs);
  }
  if (startMs < interval.endMs) remaining.push({ startMs, endMs: interval.endMs });
  return remaining;
}

/** The time that the disjoint `intervals` share with `window`. */
export function computeOverlapMs(intervals: readonly Interval[], window: Interval): number {
  let overlapMs = 0;
  for (let index = 0; index < intervals.length; index++) {
    const { startMs, endMs } = intervals[index]!;
    const sharedMs =
      (endMs < window.endMs ? endMs : window.endMs) - (startMs > window.startMs ? startMs : window.startMs);
    if (sharedMs > 0) overlapMs += sharedMs;
  }
  return overlapMs;
}

/** The start is inclusive and the end exclusive. */
export function containsTime(interval: Interval, timeMs: number): boolean {
  return interval.startMs <= timeMs && timeMs < interval.endMs;
}

export function getDurationMs(interval: Interval): number {
  return interval.endMs - interval.startMs;
}

export function getMidpointMs(interval: Interval): number {
  return (interval.startMs + interval.endMs) / 2;
}

/** The longest interval, the first on a tie, or null if there is none. */
export function findLongestInterval(intervals: readonly Interval[]): Interval | null {
  let longest = intervals[0] ?? null;
  for (let index = 1; index < intervals.length; index++) {
    if (getDurationMs(intervals[index]!) > getDurationMs(longest!)) longest = intervals[index]!;
  }
  return longest;
}
