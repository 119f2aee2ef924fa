import type { Alert, ApiResult, AuroraGrid, UsParkInfo, WeatherFeed } from '@/data/api/types';
import type { CachedRecord, FeedCache } from '@/data/feeds/feedCache';
import {
  chooseForecastRecord,
  type ForecastRecord,
  parseCompactForecast,
  parseDetailedForecast,
} from '@/data/feeds/forecastRecord';
import type { FeedSwitch } from '@/data/user/settings';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import type { Services } from '@/services/services';

import type { Environment } from '../environment';
import type { SettingsController } from '../settings';
import { createFeed, type Feed, type FeedSource } from './feed';

/** The aurora feed has one record, the whole grid. */
export const AURORA_KEY = 'grid';

const MAX_CELLS_PER_REQUEST = 100;
const WEATHER_FEEDS: WeatherFeed[] = ['forecast', 'smoke'];
const SERVER_TTL_MS: Record<WeatherFeed, number> = { forecast: 6 * HOUR_MS, smoke: 12 * HOUR_MS };

export interface Feeds {
  cache: FeedCache;
  /** By `regionId`. */
  forecasts: Feed<ForecastRecord>;
  /** Pass as `source` to `forecasts.load` for the full hourly rows. */
  detailedForecastSource: FeedSource<ForecastRecord>;
  /** By park code. */
  alerts: Feed<Alert[]>;
  /** By park code. */
  parkInfo: Feed<UsParkInfo>;
  aurora: Feed<AuroraGrid>;
}

/**
 * The server answers at once with expired or partial data while it refreshes that cell, so such a response is
 * requested again at the next minute instead of after an hour.
 */
function getForecastMaxAgeMs({ data, receivedAtMs }: CachedRecord<ForecastRecord>): number {
  const fetchedAtByFeed = { forecast: data.fetchedAtMs, smoke: data.smokeFetchedAtMs };
  const isCurrent = data.feeds.every(
    (feed) => receivedAtMs - (fetchedAtByFeed[feed] ?? 0) < SERVER_TTL_MS[feed],
  );
  return isCurrent ? HOUR_MS : MINUTE_MS / 4;
}

/** Converts a response to the records that it holds, leaving out the null ones. */
function collectRecords<Response, Data>(
  result: ApiResult<Response>,
  listRecords: (response: Response) => [string, Data | null][],
): ApiResult<Map<string, Data>> {
  if (!result.isOk) return result;
  const records = listRecords(result.data).filter((record): record is [string, Data] => record[1] !== null);
  return { isOk: true, data: new Map(records) };
}

function createSingleKeySource<Data>(
  fetchRecord: (key: string) => Promise<ApiResult<Data>>,
): FeedSource<Data> {
  return {
    batchSize: 1,
    fetchBatch: async ([key = '']) => collectRecords(await fetchRecord(key), (data) => [[key, data]]),
  };
}

export function createFeeds(
  { clock, dataApi }: Services,
  cache: FeedCache,
  settings: SettingsController,
  environment: Environment,
): Feeds {
  const isSwitchedOn = (feed: FeedSwitch): boolean => settings.store.getState().feeds[feed];
  const canRequest = (...feeds: FeedSwitch[]): boolean =>
    environment.store.getState().isOnline && feeds.some(isSwitchedOn);
  const listWeatherFeeds = (): WeatherFeed[] => WEATHER_FEEDS.filter(isSwitchedOn);
  const hasWeatherFeeds = (record: ForecastRecord): boolean =>
    listWeatherFeeds().every((feed) => record.feeds.includes(feed));

  const compactForecastSource: FeedSource<ForecastRecord> = {
    batchSize: MAX_CELLS_PER_REQUEST,
    isComplete: hasWeatherFeeds,
    async fetchBatch(regionIds) {
      const feeds = listWeatherFeeds();
      return collectRecords(await dataApi.getForecasts(regionIds, feeds), ({ cells }) =>
        cells.map((cell) => [cell.regionId, parseCompactForecast(cell, feeds)]),
      );
    },
  };

  const detailedForecastSource: FeedSource<ForecastRecord> = {
    batchSize: 1,
    isComplete: (record) => record.details !== null && hasWeatherFeeds(record),
    async fetchBatch([regionId = '']) {
      const feeds = listWeatherFeeds();
      return collectRecords(await dataApi.getForecast(regionId, feeds), (response) => [
        [regionId, parseDetailedForecast(response, feeds)],
      ]);
    },
  };

  return {
    cache,
    detailedForecastSource,
    forecasts: createFeed({
      name: 'forecasts',
      cache,
      clock,
      getMaxAgeMs: getForecastMaxAgeMs,
      source: compactForecastSource,
      canRequest: () => canRequest(...WEATHER_FEEDS),
      chooseData: chooseForecastRecord,
    }),
    alerts: createFeed({
      name: 'alerts',
      cache,
      clock,
      getMaxAgeMs: () => 15 * MINUTE_MS,
      source: createSingleKeySource(dataApi.getAlerts),
      canRequest: () => canRequest('alerts'),
    }),
    parkInfo: createFeed({
      name: 'parkInfo',
      cache,
      clock,
      getMaxAgeMs: () => 6 * HOUR_MS,
      source: createSingleKeySource(dataApi.getParkInfo),
      canRequest: () => canRequest('alerts'),
    }),
    aurora: createFeed({
      name: 'aurora',
      cache,
      clock,
      getMaxAgeMs: () => 10 * MINUTE_MS,
      source: createSingleKeySource(dataApi.getAurora),
      canRequest: () => canRequest('aurora'),
    }),
  };
}
