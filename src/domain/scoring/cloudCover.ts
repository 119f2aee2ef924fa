import type { ScorablePlace } from './types';
import { countNightsAhead } from '../astronomy/tonight';
import type { Night } from '../astronomy/types';
import { memoize } from '../memoize';
import { getUtcMidnightMs } from '../time/nightDate';
import type { NightDate } from '../time/types';
import { DAY_MS } from '../time/units';

export const MAX_CLOUD_PCT = 100;
const LAST_FULL_WEIGHT_LEAD = 3;
const FIRST_ZERO_WEIGHT_LEAD = 9;
const MAX_CACHED_DATE_COUNT = 512;

/** The month whose midpoint precedes the night, and the night's progress towards the next midpoint, from 0 to 1. */
const getMonthPosition = memoize((nightDate: NightDate): { monthIndex: number; progress: number } => {
  const timeMs = getUtcMidnightMs(nightDate) + DAY_MS / 2;
  const date = new Date(timeMs);
  const year = date.getUTCFullYear();
  const getMonthMidpointMs = (month: number): number =>
    (Date.UTC(year, month) + Date.UTC(year, month + 1)) / 2;
  const month = date.getUTCMonth() - (timeMs < getMonthMidpointMs(date.getUTCMonth()) ? 1 : 0);
  const progress =
    (timeMs - getMonthMidpointMs(month)) / (getMonthMidpointMs(month + 1) - getMonthMidpointMs(month));
  return { monthIndex: (month + 12) % 12, progress };
}, MAX_CACHED_DATE_COUNT);

/** Usual cloud cover, interpolated between the midpoints of months so that scores do not jump on the 1st. */
export function getUsualCloudPct(
  place: Pick<ScorablePlace, 'usualCloudByMonth'>,
  nightDate: NightDate,
): number {
  const { monthIndex, progress } = getMonthPosition(nightDate);
  const before = place.usualCloudByMonth[monthIndex]!;
  const after = place.usualCloudByMonth[(monthIndex + 1) % 12]!;
  return before + (after - before) * progress;
}

/** 1 up to three nights after the night of `fetchedAtMs`, then falling linearly to 0 on the ninth. */
export function computeLeadWeight(place: ScorablePlace, night: Night, fetchedAtMs: number): number {
  // The lead in nights is `leadDays` rounded up or down. Which one takes a sunrise search, so skip it where both agree.
  const leadDays = (night.span.startMs - fetchedAtMs) / DAY_MS;
  if (leadDays <= LAST_FULL_WEIGHT_LEAD) return 1;
  if (leadDays > FIRST_ZERO_WEIGHT_LEAD) return 0;
  const leadNights = countNightsAhead(place, night.span, fetchedAtMs);
  return (FIRST_ZERO_WEIGHT_LEAD - leadNights) / (FIRST_ZERO_WEIGHT_LEAD - LAST_FULL_WEIGHT_LEAD);
}

export function blendCloudPct(forecastPct: number | null, usualPct: number, forecastWeight: number): number {
  return forecastPct === null ? usualPct : forecastWeight * forecastPct + (1 - forecastWeight) * usualPct;
}
