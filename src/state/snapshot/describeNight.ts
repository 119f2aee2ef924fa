import type { Night } from '@/domain/astronomy/types';
import { STALE_AGE_MS } from '@/domain/feedStatus';
import { isPointId } from '@/domain/geo/pointId';
import type { Place } from '@/domain/place';
import { UPCOMING_NIGHT_COUNT } from '@/domain/planningHorizon';
import { getScoreBand } from '@/domain/scoring/rating';
import type { NightScore } from '@/domain/scoring/types';
import { getScrubWindow } from '@/domain/skyChart/chartTime';
import type { PlaceNight } from '@/domain/snapshot/bestNights';
import type { OutlookNight } from '@/domain/snapshot/schema';
import type { Step } from '@/domain/snapshot/timeline';
import { getDurationMs, intersectIntervals } from '@/domain/time/interval';
import type { Interval } from '@/domain/time/types';
import { DAY_MS, HOUR_MS } from '@/domain/time/units';
import { joinSpoken } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describePlaceName } from '@/i18n/placeText';
import {
  describeBestHours,
  describeCap,
  describeLimit,
  describeScore,
  describeUnknownFeeds,
} from '@/i18n/scoreText';

import type { Scorer } from '../scorer';

export const SAVED_TAB_URL = 'duskline://saved';

const PARTS = ['moon', 'cloud', 'glow', 'darkHours'] as const;
const ARC_PRECISION = 1000;

/** A point's id spells out its coordinates, so its link opens the list that holds it. */
function createNightUrl({ placeId, nightDate }: NightScore): string {
  if (isPointId(placeId)) return SAVED_TAB_URL;
  return `duskline://place/${encodeURIComponent(placeId)}?nightDate=${nightDate}`;
}

function convertToArc(night: Night, interval: Interval | null): OutlookNight['darknessArc'] {
  const window = getScrubWindow(night);
  const visible = interval && intersectIntervals(interval, window);
  const getFraction = (timeMs: number): number =>
    Math.round((ARC_PRECISION * (timeMs - window.startMs)) / getDurationMs(window)) / ARC_PRECISION;
  return visible && { start: getFraction(visible.startMs), end: getFraction(visible.endMs) };
}

export function describeOutlookNight(
  localizer: Localizer,
  scorer: Scorer,
  { place, score }: PlaceNight<Place>,
): OutlookNight {
  const { t, formatDate, formatTimeRange } = localizer;
  const { night, nightDate, total } = score;
  const bestInterval = scorer.getBestHours(place, nightDate);
  const placeName = describePlaceName(localizer, place);
  const bestHours = describeBestHours(localizer, bestInterval, place.timeZone) ?? t('devices.noBestHours');
  const limit = describeLimit(localizer, score);
  const source =
    describeUnknownFeeds(localizer, scorer.getForecast(place)) ??
    t(score.cloudSource === 'usual' ? 'score.source.usual' : 'devices.weatherCredit');

  return {
    nightDate,
    dateLabel: formatDate(nightDate, 'short'),
    placeName,
    url: createNightUrl(score),
    total,
    band: getScoreBand(total),
    rating: t(`score.rating.${score.rating}`),
    parts: PARTS.map((part) => ({ label: t(`score.part.${part}`), value: score[part] })),
    bestHours,
    bestHoursShort: bestInterval ? formatTimeRange(bestInterval, place.timeZone) : bestHours,
    limit,
    isCapped: describeCap(localizer, score) !== null,
    source,
    spokenSummary: joinSpoken(placeName, describeScore(localizer, score), limit, bestHours, source),
    darknessArc: convertToArc(night, night.darkness),
    bestHoursArc: convertToArc(night, bestInterval),
    moonArcs: night.moonUpIntervals.flatMap((interval) => convertToArc(night, interval) ?? []),
  };
}

/** The notices of a forecast by its age, which is in `startMs`. Each stays true until the next, without an update. */
export function listAgeNotices({ t }: Localizer): Step<string>[] {
  return [
    { startMs: STALE_AGE_MS, value: t('devices.forecastOverHours', { hours: STALE_AGE_MS / HOUR_MS }) },
    ...Array.from({ length: UPCOMING_NIGHT_COUNT }, (_, index) => ({
      startMs: (index + 1) * DAY_MS,
      value: t('devices.forecastOverDays', { count: index + 1 }),
    })),
  ];
}
