import { findDarknessReturn } from '@/domain/astronomy/tonight';
import type { FeedStatus } from '@/domain/feedStatus';
import type { Place } from '@/domain/place';
import { HEAVY_SMOKE_MAX_TOTAL } from '@/domain/scoring/nightScore';
import type { BestHours, HourlyForecast, NightScore, ScorePart } from '@/domain/scoring/types';
import { countNightsBetween } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import { HOUR_MS } from '@/domain/time/units';

import type { DateStyle } from './dateFormat';
import type { Localizer } from './localizer';

/** Names what caps the score; null when nothing does. */
export function describeCap({ t }: Localizer, score: NightScore): string | null {
  if (score.smokeCapped && (score.capPart === null || score.total >= HEAVY_SMOKE_MAX_TOTAL))
    return t('score.cap.smoke');
  if (score.capPart === null) return null;
  const cloudKey = score.cloudSource === 'usual' ? 'usualCloud' : 'cloud';
  const darknessKey = score.night.darkness ? 'darkHours' : 'noDarkness';
  const capKeys = { moon: 'moon', glow: 'glow', cloud: cloudKey, darkHours: darknessKey } as const;
  const cap = t(`score.cap.${capKeys[score.capPart]}`);
  return score.smokeCapped ? t('score.cap.withSmoke', { cap }) : cap;
}

/** States a part that is weak but does not cap, such as "About 55% cloud"; null when there is none. */
export function describeWeakPart(
  { t, formatPercent, formatDuration }: Localizer,
  score: NightScore,
): string | null {
  if (score.weakPart === null) return null;
  const facts: Record<ScorePart, string> = {
    cloud: t(score.cloudSource === 'usual' ? 'score.weak.usualCloud' : 'score.weak.cloud', {
      percent: formatPercent(Math.round(score.cloudPct / 5) * 5),
    }),
    moon: t('score.weak.moon', { percent: formatPercent(100 * score.night.moonIllumination) }),
    glow: t('score.weak.glow'),
    darkHours: t('score.weak.darkHours', { duration: formatDuration(score.night.darknessHours * HOUR_MS) }),
  };
  return facts[score.weakPart];
}

/** The cap, or without one the weak part; null when nothing limits the night. */
export function describeLimit(localizer: Localizer, score: NightScore): string | null {
  return describeCap(localizer, score) ?? describeWeakPart(localizer, score);
}

/** Names the feeds that are missing or switched off; null when both have data. */
export function describeUnknownFeeds({ t }: Localizer, forecast: HourlyForecast | null): string | null {
  const hasClouds = forecast?.cloudPct.some((value) => value !== null);
  const hasSmoke = forecast?.pm25.some((value) => value !== null);
  if (hasClouds) return hasSmoke ? null : t('score.unknown.smoke');
  return t(hasSmoke ? 'score.unknown.forecast' : 'score.unknown.both');
}

export function describeWeather({ t }: Localizer, { weatherFlags }: NightScore): string | null {
  if (weatherFlags.length === 0) return null;
  const conditions = weatherFlags.map((flag) => t(`score.weather.${flag}`)).join(t('format.listSeparator'));
  return t('score.weatherForecast', { conditions });
}

/** Says when true darkness comes back; null on a night that has it. */
export function describeDarknessReturn(
  { t, formatDate }: Localizer,
  place: Place,
  score: NightScore,
): string | null {
  const returnDate = score.night.darkness ? null : findDarknessReturn(place, score.nightDate);
  return returnDate && t('score.darknessReturns', { date: formatDate(returnDate, 'dayMonth') });
}

export function describeForecastStatus({ t, formatAge }: Localizer, status: FeedStatus): string {
  switch (status.state) {
    case 'off':
      return t('score.forecast.off');
    case 'missing':
      return t(status.isOffline ? 'score.forecast.missingOffline' : 'score.forecast.missing');
    case 'fresh':
      return t('score.forecast.fresh', { age: formatAge(status.ageMs) });
    case 'stale':
      return t(status.isOffline ? 'score.forecast.staleOffline' : 'score.forecast.stale', {
        age: formatAge(status.ageMs),
      });
  }
}

/** "Tonight" for `tonightDate`, otherwise the date in `style`. */
export function describeNight(
  { t, formatDate }: Localizer,
  nightDate: NightDate,
  tonightDate: NightDate,
  style: DateStyle = 'short',
): string {
  return nightDate === tonightDate ? t('score.tonight') : formatDate(nightDate, style);
}

/** "Tonight · Fri, Apr 9" or "Sat, Apr 17 · in 8 nights". */
export function describeNightHeading(
  { t, formatDate }: Localizer,
  nightDate: NightDate,
  tonightDate: NightDate,
): string {
  const date = formatDate(nightDate, 'short');
  const count = countNightsBetween(tonightDate, nightDate);
  if (count < 0) return date;
  if (count === 0) return t('score.heading.tonight', { date });
  return count === 1 ? t('score.heading.tomorrow', { date }) : t('score.heading.later', { date, count });
}

/** "Best this week: Sat, 96". `score` is the best of the seven nights from `tonightDate`. */
export function describeBestThisWeek(
  { t, formatDate }: Localizer,
  score: NightScore,
  tonightDate: NightDate,
): string {
  return score.nightDate === tonightDate
    ? t('score.bestThisWeekTonight', { total: score.total })
    : t('score.bestThisWeek', { day: formatDate(score.nightDate, 'weekdayShort'), total: score.total });
}

/** "93 out of 100, Excellent", for screen readers. */
export function describeScore({ t }: Localizer, score: NightScore): string {
  return t('score.spoken', { total: score.total, rating: t(`score.rating.${score.rating}`) });
}

/** "Best hours 10:40 PM – 3:35 AM"; null when the night has none. */
export function describeBestHours(
  { t, formatTimeRange }: Localizer,
  bestHours: BestHours | null,
  timeZone: string,
): string | null {
  return bestHours && t('score.bestHours', { range: formatTimeRange(bestHours, timeZone) });
}
