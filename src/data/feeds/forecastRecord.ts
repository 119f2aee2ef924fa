import type { HourlyForecast } from '@/domain/scoring/types';
import { parseUtcTime } from '@/domain/time/parseUtcTime';

import type { CompactForecast, ForecastCache, WeatherFeed } from '../api/types';

/** The one record per `regionId` that feeds every score. */
export interface ForecastRecord extends HourlyForecast {
  smokeFetchedAtMs: number | null;
  /** The feeds that the request asked for. */
  feeds: WeatherFeed[];
  /** The full hourly rows and model comparison; null when the record came from a batch. */
  details: Pick<ForecastCache, 'hourly' | 'models'> | null;
}

function parseOptionalTime(time: string | null): number | null {
  return time === null ? null : parseUtcTime(time);
}

export function parseCompactForecast(cell: CompactForecast, feeds: WeatherFeed[]): ForecastRecord | null {
  if (cell.status !== 'ok' || cell.startTime === null || cell.cloudPct.length + cell.pm25.length === 0)
    return null;
  return {
    startMs: parseUtcTime(cell.startTime),
    fetchedAtMs: parseOptionalTime(cell.fetchedAt),
    smokeFetchedAtMs: parseOptionalTime(cell.smokeFetchedAt),
    cloudPct: cell.cloudPct,
    weatherCode: cell.weatherCode,
    pm25: cell.pm25,
    feeds,
    details: null,
  };
}

export function parseDetailedForecast(response: ForecastCache, feeds: WeatherFeed[]): ForecastRecord | null {
  const { hourly, models } = response;
  const record = parseCompactForecast(
    {
      ...response,
      status: 'ok',
      startTime: hourly[0]?.time ?? null,
      cloudPct: hourly.map((hour) => hour.cloudPct),
      weatherCode: hourly.map((hour) => hour.weatherCode),
      pm25: hourly.map((hour) => hour.pm25),
    },
    feeds,
  );
  return record && { ...record, details: { hourly, models } };
}

/** Returns the record to keep. A response never replaces newer clouds, or details of the same forecast. */
export function chooseForecastRecord(cached: ForecastRecord, received: ForecastRecord): ForecastRecord {
  const hasOlderClouds =
    received.feeds.includes('forecast') && (received.fetchedAtMs ?? 0) < (cached.fetchedAtMs ?? 0);
  const isSameForecast =
    received.fetchedAtMs === cached.fetchedAtMs &&
    received.smokeFetchedAtMs === cached.smokeFetchedAtMs &&
    received.feeds.join() === cached.feeds.join();
  return hasOlderClouds || (isSameForecast && received.details === null) ? cached : received;
}

/** Returns `record` without the columns of feeds that are switched off. */
export function applyFeedSwitches(
  record: ForecastRecord,
  switches: Record<WeatherFeed, boolean>,
): HourlyForecast {
  return {
    startMs: record.startMs,
    fetchedAtMs: switches.forecast ? record.fetchedAtMs : null,
    cloudPct: switches.forecast ? record.cloudPct : [],
    weatherCode: switches.forecast ? record.weatherCode : [],
    pm25: switches.smoke ? record.pm25 : [],
  };
}
