import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Alert, ApiFailure, AuroraGrid, UsParkInfo } from '@/data/api/types';
import type { CachedRecord } from '@/data/feeds/feedCache';
import type { ForecastRecord } from '@/data/feeds/forecastRecord';
import type { FeedSwitch } from '@/data/user/settings';
import { type FeedStatus, getFeedStatus } from '@/domain/feedStatus';
import type { Place } from '@/domain/place';
import { parseUtcTime } from '@/domain/time/parseUtcTime';

import { useEnvironment, useNowMs, useRuntime, useSetting } from '../RuntimeContext';
import type { Feed, FeedSource } from './feed';
import { AURORA_KEY } from './feeds';

export interface FeedView<Data> {
  /** Null when nothing is cached or the feed is switched off. */
  data: Data | null;
  status: FeedStatus;
  isLoading: boolean;
  /** Why the last request failed; null after a success. */
  failure: ApiFailure | null;
  refresh(): Promise<void>;
}

/** Keeps `keys` loaded while the screen is visible. Returns the function that forces a download. */
function useFeedLoader<Data>(
  feed: Feed<Data>,
  keys: readonly string[],
  source?: FeedSource<Data>,
): () => Promise<void> {
  const joinedKeys = keys.join();
  const stableKeys = useMemo(() => (joinedKeys === '' ? [] : joinedKeys.split(',')), [joinedKeys]);
  const isFocused = useIsFocused();
  const isForeground = useEnvironment((state) => state.isForeground);
  const { environment, settings } = useRuntime();

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    const loadKeys = (): void => void feed.load(stableKeys, { source });
    loadKeys();
    const unsubscribers = [
      environment.store.subscribe(loadKeys),
      settings.store.subscribe(loadKeys),
      feed.store.subscribe(
        (state, previous) => state.invalidatedAtMs !== previous.invalidatedAtMs && loadKeys(),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [feed, stableKeys, source, isFocused, isForeground, environment, settings]);

  return useCallback(() => feed.load(stableKeys, { source, isForced: true }), [feed, stableKeys, source]);
}

function useFeedRecord<Data>(
  feed: Feed<Data>,
  key: string,
  feedSwitch: FeedSwitch,
  getFetchedAtMs: (record: CachedRecord<Data>) => number | null,
): Omit<FeedView<Data>, 'refresh'> {
  const isSwitchedOn = useSetting('feeds')[feedSwitch];
  const isOnline = useEnvironment((state) => state.isOnline);
  const nowMs = useNowMs();
  const record = useStore(feed.store, (state) => (isSwitchedOn ? state.records.get(key) : undefined));
  const isLoading = useStore(feed.store, (state) => state.loadingKeys.has(key));
  const failure = useStore(feed.store, (state) => state.failures.get(key) ?? null);
  const fetchedAtMs = record ? getFetchedAtMs(record) : null;
  const status = getFeedStatus({ isSwitchedOn, isOnline, fetchedAtMs, nowMs });
  return { data: record?.data ?? null, status, isLoading, failure };
}

/** Keeps the compact forecasts of `places` loaded, in batches. Returns the function that forces a download. */
export function useForecastLoader(places: readonly Place[]): () => Promise<void> {
  return useFeedLoader(
    useRuntime().feeds.forecasts,
    places.map((place) => place.regionId),
  );
}

/** Keeps the full hourly forecast of `place` loaded. Returns the function that forces a download. */
export function useDetailedForecastLoader(place: Place): () => Promise<void> {
  const { forecasts, detailedForecastSource } = useRuntime().feeds;
  return useFeedLoader(forecasts, [place.regionId], detailedForecastSource);
}

/** Reads the state of a place's cloud or smoke forecast. One of the loader hooks does the loading. */
export function useForecastState(
  place: Place,
  feed: 'forecast' | 'smoke' = 'forecast',
): Omit<FeedView<ForecastRecord>, 'refresh'> {
  return useFeedRecord(useRuntime().feeds.forecasts, place.regionId, feed, ({ data }) =>
    feed === 'forecast' ? data.fetchedAtMs : data.smokeFetchedAtMs,
  );
}

/** Loads the alerts of a US national park. With a null `parkCode` it requests nothing. */
export function useAlerts(parkCode: string | null): FeedView<Alert[]> {
  const { alerts } = useRuntime().feeds;
  const refresh = useFeedLoader(alerts, parkCode ? [parkCode] : []);
  const view = useFeedRecord(alerts, parkCode ?? '', 'alerts', ({ data: [firstAlert], receivedAtMs }) =>
    firstAlert ? parseUtcTime(firstAlert.fetchedAt) : receivedAtMs,
  );
  return { ...view, refresh };
}

/** Loads the content of a US national park. With a null `parkCode` it requests nothing. */
export function useParkInfo(parkCode: string | null): FeedView<UsParkInfo> {
  const { parkInfo } = useRuntime().feeds;
  const refresh = useFeedLoader(parkInfo, parkCode ? [parkCode] : []);
  return { ...useFeedRecord(parkInfo, parkCode ?? '', 'alerts', (record) => record.receivedAtMs), refresh };
}

export function useAurora(): FeedView<AuroraGrid> {
  const { aurora } = useRuntime().feeds;
  const refresh = useFeedLoader(aurora, [AURORA_KEY]);
  return {
    ...useFeedRecord(aurora, AURORA_KEY, 'aurora', ({ data }) => parseUtcTime(data.fetchedAt)),
    refresh,
  };
}
