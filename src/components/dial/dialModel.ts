import { getSunDownInterval } from '@/domain/astronomy/nightSchedule';
import { getSunAltitudeDegrees } from '@/domain/astronomy/twilight';
import type { Place } from '@/domain/place';
import { getCloudPctAt } from '@/domain/scoring/bestHours';
import type { BestHours, HourlyForecast, NightScore } from '@/domain/scoring/types';
import { containsTime, getDurationMs, intersectIntervals } from '@/domain/time/interval';
import { getUtcOffsetMs, listLocalHours } from '@/domain/time/timeZone';
import type { Interval } from '@/domain/time/types';
import { HOUR_MS } from '@/domain/time/units';

/** A stretch of the dial's sweep, as fractions from 0 to 1. */
export interface DialArc {
  start: number;
  end: number;
}

export interface DialModel {
  interval: Interval;
  darkness: DialArc | null;
  bestHours: DialArc | null;
  moonUp: DialArc[];
  moonlitDarkness: DialArc[];
  twilightSegments: (DialArc & { sunAltitudeDegrees: number })[];
  cloudBars: { fraction: number; cloudPct: number }[];
  /** Quarter hours, of which `isHour` marks the whole ones. */
  ticks: { fraction: number; isHour: boolean }[];
  hourLabels: { fraction: number; timeMs: number }[];
}

const SEGMENT_COUNT = 90;
const CLOUD_BAR_COUNT = 44;
const QUARTER_HOUR_OFFSETS = [0, 0.25, 0.5, 0.75];
/** A longer dial labels every third hour instead of every second. */
const MAX_TWO_HOURLY_DURATION_MS = 17 * HOUR_MS;

export function getDialFraction(interval: Interval, timeMs: number): number {
  return (timeMs - interval.startMs) / getDurationMs(interval);
}

export function buildDialModel(
  place: Place,
  score: NightScore,
  bestHours: BestHours | null,
  forecast: HourlyForecast | null,
): DialModel {
  const { darkness, moonUpIntervals } = score.night;
  const interval = getSunDownInterval(score.night);
  const getTimeMs = (fraction: number): number => interval.startMs + fraction * getDurationMs(interval);
  const getArc = ({ startMs, endMs }: Interval): DialArc => ({
    start: getDialFraction(interval, startMs),
    end: getDialFraction(interval, endMs),
  });
  const listMoonArcs = (window: Interval): DialArc[] =>
    moonUpIntervals.flatMap((moonUp) => intersectIntervals(moonUp, window) ?? []).map(getArc);

  const hours = listLocalHours(place.timeZone, { ...interval, startMs: interval.startMs - HOUR_MS });
  const labelStepHours = getDurationMs(interval) > MAX_TWO_HOURLY_DURATION_MS ? 3 : 2;
  const isLabelled = (timeMs: number): boolean =>
    timeMs >= interval.startMs &&
    (timeMs + getUtcOffsetMs(place.timeZone, timeMs)) % (labelStepHours * HOUR_MS) === 0;

  return {
    interval,
    darkness: darkness && getArc(darkness),
    bestHours: bestHours && getArc(bestHours),
    moonUp: listMoonArcs(interval),
    moonlitDarkness: darkness ? listMoonArcs(darkness) : [],
    twilightSegments: Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
      start: index / SEGMENT_COUNT,
      end: (index + 1) / SEGMENT_COUNT,
    }))
      .filter(
        ({ start, end }) =>
          !darkness || ![start, end].every((edge) => containsTime(darkness, getTimeMs(edge))),
      )
      .map((arc) => ({
        ...arc,
        sunAltitudeDegrees: getSunAltitudeDegrees(place, getTimeMs((arc.start + arc.end) / 2)),
      })),
    cloudBars: Array.from({ length: CLOUD_BAR_COUNT }, (_, index) => {
      const fraction = (index + 0.5) / CLOUD_BAR_COUNT;
      return { fraction, cloudPct: getCloudPctAt(score, place, forecast, getTimeMs(fraction)) };
    }),
    ticks: hours
      .flatMap((hourMs) =>
        QUARTER_HOUR_OFFSETS.map((offset) => ({
          fraction: getDialFraction(interval, hourMs + offset * HOUR_MS),
          isHour: offset === 0,
        })),
      )
      .filter(({ fraction }) => fraction >= 0 && fraction <= 1),
    hourLabels: hours
      .filter(isLabelled)
      .map((timeMs) => ({ timeMs, fraction: getDialFraction(interval, timeMs) })),
  };
}
