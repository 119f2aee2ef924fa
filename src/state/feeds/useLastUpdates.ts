import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ForecastRecord } from '@/data/feeds/forecastRecord';
import type { FeedSwitch } from '@/data/user/settings';

import { useRuntime } from '../RuntimeContext';

/** The time of each feed's most recent data, or null for a feed that has none. Undefined while loading. */
export function useLastUpdates(): Record<FeedSwitch, number | null> | undefined {
  const { cache, forecasts } = useRuntime().feeds;
  const isDownloading = useStore(forecasts.store, (state) => state.loadingKeys.size > 0);
  return useQuery({
    queryKey: ['lastFeedUpdates', isDownloading],
    staleTime: 0,
    async queryFn() {
      const [weather, alerts, aurora] = await Promise.all([
        cache.readLatest<ForecastRecord>('forecasts'),
        cache.readLatest('alerts'),
        cache.readLatest('aurora'),
      ]);
      return {
        forecast: weather?.data.fetchedAtMs ?? null,
        smoke: weather?.data.smokeFetchedAtMs ?? null,
        alerts: alerts?.receivedAtMs ?? null,
        aurora: aurora?.receivedAtMs ?? null,
      };
    },
  }).data;
}
