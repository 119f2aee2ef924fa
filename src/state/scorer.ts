import { LRUCache } from 'lru-cache';
import { createStore, type StoreApi } from 'zustand';

import { applyFeedSwitches, type ForecastRecord } from '@/data/feeds/forecastRecord';
import type { Settings } from '@/data/user/settings';
import type { Place } from '@/domain/place';
import { findBestHours } from '@/domain/scoring/bestHours';
import { computeNightScore } from '@/domain/scoring/nightScore';
import type { BestHours, HourlyForecast, NightScore } from '@/domain/scoring/types';
import type { NightDate } from '@/domain/time/types';

import type { FeedState } from './feeds/feed';

/**
 * The one source of scores for screens, reminders, widgets and the watch. The object is replaced whenever a
 * forecast or a feed switch changes, so it works as a memoization dependency.
 */
export interface Scorer {
  getScore(place: Place, nightDate: NightDate): NightScore;
  getBestHours(place: Place, nightDate: NightDate): BestHours | null;
  /** The forecast behind the place's scores, without the feeds that are switched off. */
  getForecast(place: Place): HourlyForecast | null;
}

const MAX_CACHED_SCORES = 20_000;

export function createScorerStore(
  forecasts: StoreApi<FeedState<ForecastRecord>>,
  settings: StoreApi<Settings>,
): StoreApi<Scorer> {
  const scores = new LRUCache<string, { forecast: HourlyForecast | null; score: NightScore }>({
    max: MAX_CACHED_SCORES,
  });
  let switchedForecasts = new WeakMap<ForecastRecord, HourlyForecast>();

  function createScorer(): Scorer {
    const { records } = forecasts.getState();
    const { feeds } = settings.getState();
    const forecastsByRecord = switchedForecasts;

    function getForecast(place: Place): HourlyForecast | null {
      const record = records.get(place.regionId)?.data;
      if (!record) return null;
      const forecast = forecastsByRecord.get(record) ?? applyFeedSwitches(record, feeds);
      forecastsByRecord.set(record, forecast);
      return forecast;
    }

    function getScore(place: Place, nightDate: NightDate): NightScore {
      const key = `${place.id} ${nightDate}`;
      const forecast = getForecast(place);
      const cached = scores.get(key);
      if (cached?.forecast === forecast) return cached.score;
      const score = computeNightScore(place, nightDate, forecast);
      scores.set(key, { forecast, score });
      return score;
    }

    return {
      getScore,
      getForecast,
      getBestHours: (place, nightDate) =>
        findBestHours(getScore(place, nightDate), place, getForecast(place)),
    };
  }

  const store = createStore(createScorer);
  forecasts.subscribe((state, previous) => {
    if (state.records !== previous.records) store.setState(createScorer(), true);
  });
  settings.subscribe((state, previous) => {
    if (state.feeds === previous.feeds) return;
    switchedForecasts = new WeakMap();
    store.setState(createScorer(), true);
  });
  return store;
}
