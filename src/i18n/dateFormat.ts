import type { TFunction } from 'i18next';

import { memoize } from '@/domain/memoize';
import { getUtcMidnightMs } from '@/domain/time/nightDate';
import { getUtcOffsetMs } from '@/domain/time/timeZone';
import type { Interval, NightDate } from '@/domain/time/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  monthNarrow: { month: 'narrow' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormat {
  /** The time of day in `timeZone`, to the nearest minute: "7:18 PM" or "19:18". */
  formatTime(timeMs: number, timeZone: string): string;
  formatTimeRange(interval: Interval, timeZone: string): string;
  /** The shortest label of an hour, for axes: "8p" or "20". */
  formatHour(timeMs: number, timeZone: string): string;
  formatDate(date: NightDate, style: DateStyle): string;
  /** "8 h 06" or "45 min". */
  formatDuration(durationMs: number): string;
  /** "35 min ago". */
  formatAge(ageMs: number): string;
}

const MAX_CACHED_LABELS = 2_000;

export function createDateFormat(
  t: TFunction,
  locale: string,
  systemUses24Hours: boolean | null,
): DateFormat {
  // Intl always formats in UTC, on times shifted by the zone's offset: Hermes rejects some valid zone names.
  const createFormatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const uses24Hours =
    systemUses24Hours ??
    createFormatter({ hour: 'numeric' })
      .format(13 * HOUR_MS)
      .includes('13');
  const timeFormatter = createFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24Hours ? 'h23' : 'h12',
  });
  const getDateFormatter = memoize(
    (style: DateStyle) => createFormatter(DATE_STYLES[style]),
    MAX_CACHED_LABELS,
  );
  const getWallClockMs = (timeMs: number, timeZone: string): number =>
    timeMs + getUtcOffsetMs(timeZone, timeMs);

  function formatTime(timeMs: number, timeZone: string): string {
    const wallClockMs = getWallClockMs(Math.round(timeMs / MINUTE_MS) * MINUTE_MS, timeZone);
    // A non-breaking space keeps "PM" on the line of its time.
    return timeFormatter.format(wallClockMs).replace(/\s/g, '\u00a0');
  }

  return {
    formatTime,
    formatTimeRange: ({ startMs, endMs }, timeZone) =>
      t('format.range', { start: formatTime(startMs, timeZone), end: formatTime(endMs, timeZone) }),

    formatHour(timeMs, timeZone) {
      const hour = new Date(getWallClockMs(timeMs, timeZone)).getUTCHours();
      if (uses24Hours) return String(hour).padStart(2, '0');
      return t(hour < 12 ? 'format.hourAm' : 'format.hourPm', { hour: hour % 12 || 12 });
    },

    formatDate: (date, style) => getDateFormatter(style).format(getUtcMidnightMs(date)),

    formatDuration(durationMs) {
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('format.minutes', { minutes });
      return minutes === 0
        ? t('format.hours', { hours })
        : t('format.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
    },

    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('format.justNow');
      if (ageMs < HOUR_MS) return t('format.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('format.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
      return t('format.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}
