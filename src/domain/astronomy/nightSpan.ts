import { memoize } from '../memoize';
import type { NightLocation } from './types';
import { getUtcMidnightMs } from '../time/nightDate';
import { getUtcOffsetMs } from '../time/timeZone';
import type { Interval, NightDate } from '../time/types';
import { DAY_MS, HOUR_MS } from '../time/units';

const SOLAR_OFFSET_MS_PER_DEGREE = DAY_MS / 360;
const MAX_CACHED_ZONE_COUNT = 512;

/** Every zone of these IANA areas has a UTC offset within 5 hours of the area's value. */
const CENTRAL_OFFSET_HOURS_BY_AREA: Readonly<Record<string, number>> = {
  Africa: 1,
  America: -5,
  Asia: 7,
  Atlantic: -1,
  Australia: 9,
  Europe: 2,
  Indian: 5,
};
/** Within this distance of its area's central offset, solar time is less than 12 hours from the zone's time. */
const SAME_DATE_LIMIT_MS = 7 * HOUR_MS;

const findCentralOffsetMs = memoize((timeZone: string): number | null => {
  const offsetHours = CENTRAL_OFFSET_HOURS_BY_AREA[timeZone.split('/')[0]!];
  return offsetHours === undefined ? null : offsetHours * HOUR_MS;
}, MAX_CACHED_ZONE_COUNT);

/**
 * The whole days by which the calendar of `timeZone` trails solar time: nonzero only near the date line.
 * Most zones need no offset lookup, which saves constructing an `Intl.DateTimeFormat` for each zone on the map.
 */
function getDateLineShiftMs(timeZone: string, solarOffsetMs: number, utcNoonMs: number): number {
  const centralOffsetMs = findCentralOffsetMs(timeZone);
  if (centralOffsetMs !== null && Math.abs(solarOffsetMs - centralOffsetMs) < SAME_DATE_LIMIT_MS) return 0;
  return Math.round((solarOffsetMs - getUtcOffsetMs(timeZone, utcNoonMs)) / DAY_MS) * DAY_MS;
}

/** 24 hours from the mean solar noon that is nearest to 12:00 local time on `nightDate`. */
export function getNightSpan(location: NightLocation, nightDate: NightDate): Interval {
  const utcNoonMs = getUtcMidnightMs(nightDate) + DAY_MS / 2;
  const solarOffsetMs = Math.round(location.lon * SOLAR_OFFSET_MS_PER_DEGREE);
  const startMs = utcNoonMs - solarOffsetMs + getDateLineShiftMs(location.timeZone, solarOffsetMs, utcNoonMs);
  return { startMs, endMs: startMs + DAY_MS };
}
