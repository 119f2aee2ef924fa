import { type AxiosAdapter, AxiosError, create as createAxios, isAxiosError } from 'axios';

import type { ApiFailure, ApiResult, DataApi } from './types';
import { subscribeToUpdateSocket } from './updateSocket';

const API_TIMEOUT_MS = 10_000;
const HTTP_TOO_MANY_REQUESTS = 429;

function classifyFailure(error: AxiosError): ApiFailure {
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!error.response) return 'unreachable';
  return error.response.status === HTTP_TOO_MANY_REQUESTS ? 'rateLimited' : 'unavailable';
}

export function createDataApi(baseUrl: string, adapter?: AxiosAdapter): DataApi {
  const client = createAxios({
    baseURL: baseUrl,
    timeout: API_TIMEOUT_MS,
    adapter,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true },
  });

  async function getJson<Data>(path: string, params?: Record<string, string>): Promise<ApiResult<Data>> {
    try {
      const { data } = await client.get<Data>(path, { params });
      // A captive portal answers 200 with a page, which must not replace cached data.
      const isJson = typeof data === 'object' && data !== null;
      return isJson ? { isOk: true, data } : { isOk: false, failure: 'unreachable', retryAfterMs: null };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const retryAfterSeconds = Number(error.response?.headers['retry-after']);
      return {
        isOk: false,
        failure: classifyFailure(error),
        retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
      };
    }
  }

  return {
    getForecast: (regionId, feeds) => getJson('/forecast', { regionId, feeds: feeds.join() }),
    // Sorted, so that the order reveals nothing about which cell is nearest to the device.
    getForecasts: (regionIds, feeds) =>
      getJson('/forecasts', { regionIds: [...regionIds].sort().join(), feeds: feeds.join() }),
    getAlerts: (parkCode) => getJson('/alerts', { parkCode }),
    getAurora: () => getJson('/aurora'),
    getParkInfo: (parkCode) => getJson(`/parks/${encodeURIComponent(parkCode)}`),
    subscribeToUpdates: (listener) =>
      subscribeToUpdateSocket(client.getUri({ url: '/updates' }).replace(/^http/, 'ws'), listener),
  };
}
