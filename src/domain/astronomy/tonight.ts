import type { Coordinates } from '../place';
import { getNightSpan } from './nightSpan';
import { computeSunBelow, SUN_THRESHOLDS } from './twilight';
import type { Night, NightLocation } from './types';
import { addNights, formatUtcDate } from '../time/nightDate';
import type { Interval, NightDate } from '../time/types';
import { DAY_MS } from '../time/units';

const NIGHTS_PER_YEAR = 366;
/** Far shorter than any season with darkness, which lasts 11 weeks even at the poles. */
const DARKNESS_SEARCH_STEP = 10;

/** When `night` stops being tonight: at sunrise, or at the end of its span if the Sun does not rise. */
export function getRolloverMs(night: Night): number {
  return night.sunriseMs ?? night.span.endMs;
}

/** How many nights the night with `span` comes after the one that is tonight at `timeMs`; negative if it is past. */
export function countNightsAhead(location: Coordinates, span: Interval, timeMs: number): number {
  const spanCount = Math.ceil((span.startMs - timeMs) / DAY_MS);
  const startMs = span.startMs - spanCount * DAY_MS;
  const sunDown = computeSunBelow(location, { startMs, endMs: startMs + DAY_MS }, SUN_THRESHOLDS.horizon);
  return sunDown && timeMs >= sunDown.endMs ? spanCount - 1 : spanCount;
}

/** The night in progress at `nowMs`, or after sunrise the coming night. */
export function getTonightDate(location: NightLocation, nowMs: number): NightDate {
  const utcDate = formatUtcDate(nowMs);
  return addNights(utcDate, -countNightsAhead(location, getNightSpan(location, utcDate), nowMs));
}

/** The first night after `nightDate` with true darkness, or null if there is none within a year. */
export function findDarknessReturn(location: NightLocation, nightDate: NightDate): NightDate | null {
  const hasDarkness = (offset: number): boolean => {
    const span = getNightSpan(location, addNights(nightDate, offset));
    return computeSunBelow(location, span, SUN_THRESHOLDS.astronomical) !== null;
  };
  for (let offset = 1; offset <= NIGHTS_PER_YEAR; offset += DARKNESS_SEARCH_STEP) {
    if (!hasDarkness(offset)) continue;
    while (offset > 1 && hasDarkness(offset - 1)) offset--;
    return addNights(nightDate, offset);
  }
  return null;
}
