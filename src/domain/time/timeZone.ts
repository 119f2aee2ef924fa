import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

import { memoize } from '../memoize';
import { formatUtcDate } from './nightDate';
import { findTimeZoneAlias } from './timeZoneAliases';
import type { Interval } from './types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

const MAX_CACHED_ZONE_COUNT = 512;
const MAX_CACHED_OFFSETS_PER_ZONE = 512;
/** Every offset in use, and every change of offset, falls on a quarter hour. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

export function isTimeZoneSupported(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone, 0));
}

function resolveTimeZone(timeZone: string): string {
  if (isTimeZoneSupported(timeZone)) return timeZone;
  const alias = findTimeZoneAlias(timeZone);
  if (alias !== null && isTimeZoneSupported(alias)) return alias;
  throw new RangeError(`timeZone must be an IANA time zone name, got "${timeZone}"`);
}

const getOffsetReader = memoize((timeZone: string) => {
  const supportedName = resolveTimeZone(timeZone);
  // Given a zone name, `getTimezoneOffset` reads its date as wall-clock time, which is wrong for hours around a DST
  // change. The `xxx` token reads the date as an instant.
  return memoize(
    (timeMs: number) => getTimezoneOffset(formatInTimeZone(timeMs, supportedName, 'xxx')) || 0,
    MAX_CACHED_OFFSETS_PER_ZONE,
  );
}, MAX_CACHED_ZONE_COUNT);

/** Local time minus UTC at the instant `timeMs`. Throws a RangeError for an unknown `timeZone`. */
export function getUtcOffsetMs(timeZone: string, timeMs: number): number {
  const readOffsetMs = getOffsetReader(timeZone);
  const dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const offsetMs = readOffsetMs(dayStartMs);
  const isConstantAllDay = offsetMs === readOffsetMs(dayStartMs + DAY_MS);
  return isConstantAllDay ? offsetMs : readOffsetMs(Math.floor(timeMs / OFFSET_STEP_MS) * OFFSET_STEP_MS);
}

/** The calendar date in `timeZone` at the instant `timeMs`, as `YYYY-MM-DD`. */
export function getLocalDate(timeZone: string, timeMs: number): string {
  return formatUtcDate(timeMs + getUtcOffsetMs(timeZone, timeMs));
}

/** The instants within `interval`, both ends included, at which a clock in `timeZone` shows a whole hour. */
export function listLocalHours(timeZone: string, interval: Interval): number[] {
  const hours: number[] = [];
  const firstMs = Math.ceil(interval.startMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  for (let timeMs = firstMs; timeMs <= interval.endMs; timeMs += OFFSET_STEP_MS) {
    if ((timeMs + getUtcOffsetMs(timeZone, timeMs)) % HOUR_MS === 0) hours.push(timeMs);
  }
  return hours;
}
