import { memoize } from '../memoize';
import type { NightDate } from './types';
import { DAY_MS } from './units';

const MAX_CACHED_DATE_COUNT = 1024;

const formatDayIndex = memoize(
  (dayIndex: number) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10),
  MAX_CACHED_DATE_COUNT,
);

/** The UTC calendar date of `timeMs`, as `YYYY-MM-DD`. */
export function formatUtcDate(timeMs: number): string {
  return formatDayIndex(Math.floor(timeMs / DAY_MS));
}

/** 00:00 UTC on `nightDate`. Throws a RangeError for a malformed or nonexistent date. */
export const getUtcMidnightMs = memoize((nightDate: NightDate): number => {
  const timeMs = Date.parse(`${nightDate}T00:00:00Z`);
  if (Number.isNaN(timeMs) || formatUtcDate(timeMs) !== nightDate) {
    throw new RangeError(`nightDate must be a calendar date as YYYY-MM-DD, got "${nightDate}"`);
  }
  return timeMs;
}, MAX_CACHED_DATE_COUNT);

export function addNights(nightDate: NightDate, count: number): NightDate {
  return formatUtcDate(getUtcMidnightMs(nightDate) + count * DAY_MS);
}

/** Negative when `to` is before `from`. */
export function countNightsBetween(from: NightDate, to: NightDate): number {
  return (getUtcMidnightMs(to) - getUtcMidnightMs(from)) / DAY_MS;
}

export function listNightDates(first: NightDate, count: number): NightDate[] {
  return Array.from({ length: count }, (_, index) => addNights(first, index));
}

/** 0 is Sunday. */
export function getWeekday(nightDate: NightDate): number {
  return new Date(getUtcMidnightMs(nightDate)).getUTCDay();
}
