import { createStore, type StoreApi } from 'zustand';

import type { ApiFailure, ApiResult } from '@/data/api/types';
import type { CachedRecord, FeedCache, FeedName } from '@/data/feeds/feedCache';
import { MINUTE_MS } from '@/domain/time/units';
import type { ClockService } from '@/services/clock';

export interface FeedState<Data> {
  records: ReadonlyMap<string, CachedRecord<Data>>;
  loadingKeys: ReadonlySet<string>;
  failures: ReadonlyMap<string, ApiFailure>;
  /** Records received before this time have expired. */
  invalidatedAtMs: number;
}

/** One way to download a feed's records. A feed can have several, such as compact and detailed forecasts. */
export interface FeedSource<Data> {
  batchSize: number;
  /** Resolves to the data by key. A key that is left out counts as unavailable. */
  fetchBatch(keys: string[]): Promise<ApiResult<Map<string, Data>>>;
  /** Whether a cached record holds everything that this source would download. */
  isComplete?(data: Data): boolean;
}

export interface LoadOptions {
  /** Downloads even when the cache is fresh or a request has just failed. */
  isForced?: boolean;
}

export interface Feed<Data> {
  store: StoreApi<FeedState<Data>>;
  /** Reads the cached records of `keys` from disk, without any request. */
  restore(keys: readonly string[]): Promise<void>;
  /** Restores `keys`, then downloads those that are missing or expired. A failure keeps the cached record. */
  load(keys: readonly string[], options?: LoadOptions & { source?: FeedSource<Data> }): Promise<void>;
  /** Marks every record as expired, so that the ones on screen are downloaded again. */
  invalidate(): void;
}

interface FeedDefinition<Data> {
  name: FeedName;
  cache: FeedCache;
  clock: ClockService;
  getMaxAgeMs(record: CachedRecord<Data>): number;
  source: FeedSource<Data>;
  canRequest(): boolean;
  chooseData?(cached: Data, received: Data): Data;
}

const RETRY_DELAY_MS = MINUTE_MS;

export function createFeed<Data>(definition: FeedDefinition<Data>): Feed<Data> {
  const { name, cache, clock, getMaxAgeMs, canRequest, chooseData } = definition;
  const store = createStore<FeedState<Data>>(() => ({
    records: new Map(),
    loadingKeys: new Set(),
    failures: new Map(),
    invalidatedAtMs: 0,
  }));
  const diskReads = new Map<string, Promise<void>>();
  const downloads = new Map<string, Promise<void>>();
  const retryTimesMs = new Map<string, number>();

  async function readFromDisk(keys: string[]): Promise<void> {
    // An unreadable cache is the same as an empty one: the records are downloaded again.
    const cached = await cache.read<Data>(name, keys).catch(() => []);
    if (cached.length > 0) store.setState(({ records }) => ({ records: new Map([...records, ...cached]) }));
  }

  async function restore(keys: readonly string[]): Promise<void> {
    const unreadKeys = keys.filter((key) => !diskReads.has(key));
    if (unreadKeys.length > 0) {
      const diskRead = readFromDisk(unreadKeys);
      for (const key of unreadKeys) diskReads.set(key, diskRead);
    }
    await Promise.all(new Set(keys.map((key) => diskReads.get(key))));
  }

  function isDue(key: string, source: FeedSource<Data>): boolean {
    const nowMs = clock.getNowMs();
    if (nowMs < (retryTimesMs.get(key) ?? 0)) return false;
    const { records, invalidatedAtMs } = store.getState();
    const record = records.get(key);
    if (!record || record.receivedAtMs < invalidatedAtMs) return true;
    return (
      Math.abs(nowMs - record.receivedAtMs) >= getMaxAgeMs(record) ||
      source.isComplete?.(record.data) === false
    );
  }

  async function download(keys: string[], source: FeedSource<Data>): Promise<void> {
    const result = await source.fetchBatch(keys);
    const nowMs = clock.getNowMs();
    const state = store.getState();
    const failures = new Map(state.failures);
    const received: [string, CachedRecord<Data>][] = [];

    for (const key of keys) {
      const data = result.isOk ? result.data.get(key) : undefined;
      const cached = state.records.get(key);
      if (data === undefined) {
        failures.set(key, result.isOk ? 'unavailable' : result.failure);
        retryTimesMs.set(key, nowMs + ((result.isOk ? null : result.retryAfterMs) ?? RETRY_DELAY_MS));
      } else {
        failures.delete(key);
        retryTimesMs.delete(key);
        received.push([
          key,
          { data: cached && chooseData ? chooseData(cached.data, data) : data, receivedAtMs: nowMs },
        ]);
      }
    }

    if (received.length === 0) return store.setState({ failures });
    store.setState({ failures, records: new Map([...state.records, ...received]) });
    // With a full disk the records still serve from memory.
    await cache.write(name, received).catch(() => undefined);
  }

  function startDownload(keys: string[], source: FeedSource<Data>): Promise<void> {
    const publishLoadingKeys = (): void => store.setState({ loadingKeys: new Set(downloads.keys()) });
    const pendingDownload = download(keys, source).finally(() => {
      for (const key of keys) downloads.delete(key);
      publishLoadingKeys();
    });
    for (const key of keys) downloads.set(key, pendingDownload);
    publishLoadingKeys();
    return pendingDownload;
  }

  return {
    store,
    restore,
    invalidate: () => store.setState({ invalidatedAtMs: clock.getNowMs() }),
    async load(keys, { isForced = false, source = definition.source } = {}) {
      const uniqueKeys = [...new Set(keys)];
      await restore(uniqueKeys);
      // A download in progress may make this one unnecessary, or leave a record that `source` must complete.
      await Promise.all(new Set(uniqueKeys.map((key) => downloads.get(key))));
      if (!canRequest()) return;

      const dueKeys = uniqueKeys.filter((key) => !downloads.has(key) && (isForced || isDue(key, source)));
      const pendingDownloads: Promise<void>[] = [];
      for (let start = 0; start < dueKeys.length; start += source.batchSize) {
        pendingDownloads.push(startDownload(dueKeys.slice(start, start + source.batchSize), source));
      }
      await Promise.all(pendingDownloads);
    },
  };
}
