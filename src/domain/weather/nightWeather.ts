import { computeCivilNight } from '../astronomy/twilight';
import type { Night, NightLocation } from '../astronomy/types';
import { MAX_CLOUD_PCT } from '../scoring/cloudCover';
import { averageSamples } from '../scoring/hourlySamples';
import type { WeatherFlag } from '../scoring/types';
import { getWeatherFlag } from '../scoring/weatherFlags';
import { findLongestInterval } from '../time/interval';
import type { Interval } from '../time/types';
import { HOUR_MS } from '../time/units';

const MAX_CLEAR_PCT = 25;
const MIN_OVERCAST_PCT = 75;
const MAX_AGREEING_SPREAD_PCT = 20;
/** A lens radiates to the sky and cools a few degrees below the air, so dew forms before the air saturates. */
const LIKELY_DEW_SPREAD_C = 2;
const POSSIBLE_DEW_SPREAD_C = 5;

/** One hourly sample. Null means unknown. */
export interface WeatherHour {
  timeMs: number;
  cloudPct: number | null;
  cloudLowPct: number | null;
  cloudMidPct: number | null;
  cloudHighPct: number | null;
  precipMm: number | null;
  weatherCode: number | null;
  temperatureC: number | null;
  dewPointC: number | null;
  windKmh: number | null;
  pm25: number | null;
}

export type CloudSummary =
  | { pattern: 'clear' | 'overcast' | 'partlyCloudy' | 'incomplete' }
  | { pattern: 'clearUntil' | 'clearFrom' | 'clearBetween'; clearInterval: Interval };

export interface Comfort {
  lowC: number;
  maxWindKmh: number | null;
  dewRisk: 'likely' | 'possible' | 'unlikely' | 'unknown';
  isFreezing: boolean;
}

export interface ModelAgreement {
  minPct: number;
  maxPct: number;
  isAgreeing: boolean;
}

/** The samples from civil dusk to civil dawn, and at least those within the scoring window. */
export function selectNightHours<Hour extends { timeMs: number }>(
  hours: readonly Hour[],
  location: NightLocation,
  { nightDate, scoringWindow }: Night,
): Hour[] {
  const civilNight = computeCivilNight(location, nightDate) ?? scoringWindow;
  const startMs = Math.min(civilNight.startMs, scoringWindow.startMs);
  const endMs = Math.max(civilNight.endMs, scoringWindow.endMs);
  return hours.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

/** A cloud cover outside 0–100 is unknown, as it is for the score. */
export function validateCloudPct(cloudPct: number | null | undefined): number | null {
  return typeof cloudPct === 'number' && cloudPct >= 0 && cloudPct <= MAX_CLOUD_PCT ? cloudPct : null;
}

/** From the first to the last sample of each run of consecutive hours that match. */
function listRuns(hours: readonly WeatherHour[], isMatch: (hour: WeatherHour) => boolean): Interval[] {
  const runs: Interval[] = [];
  for (const { timeMs } of hours.filter(isMatch)) {
    const lastRun = runs.at(-1);
    if (lastRun?.endMs === timeMs - HOUR_MS) lastRun.endMs = timeMs;
    else runs.push({ startMs: timeMs, endMs: timeMs });
  }
  return runs;
}

function listKnownValues(values: readonly (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

/** Names the longest clear spell of the night. A single clear sample is not a spell. */
export function summarizeClouds(hours: readonly WeatherHour[]): CloudSummary {
  const values = listKnownValues(hours.map((hour) => hour.cloudPct));
  if (values.length === 0 || values.length < hours.length) return { pattern: 'incomplete' };
  if (Math.max(...values) <= MAX_CLEAR_PCT) return { pattern: 'clear' };
  if (Math.min(...values) >= MIN_OVERCAST_PCT) return { pattern: 'overcast' };

  const clearInterval = findLongestInterval(
    listRuns(hours, ({ cloudPct }) => cloudPct !== null && cloudPct <= MAX_CLEAR_PCT),
  );
  if (!clearInterval || clearInterval.startMs === clearInterval.endMs) return { pattern: 'partlyCloudy' };
  if (clearInterval.startMs === hours[0]?.timeMs) return { pattern: 'clearUntil', clearInterval };
  return {
    pattern: clearInterval.endMs === hours.at(-1)?.timeMs ? 'clearFrom' : 'clearBetween',
    clearInterval,
  };
}

/** The spells of rain, snow, fog and storms, in time order. */
export function listWeatherSpells(hours: readonly WeatherHour[]): (Interval & { flag: WeatherFlag })[] {
  const flags = new Set(hours.flatMap((hour) => getWeatherFlag(hour.weatherCode) ?? []));
  return [...flags]
    .flatMap((flag) =>
      listRuns(hours, (hour) => getWeatherFlag(hour.weatherCode) === flag).map((run) => ({ ...run, flag })),
    )
    .sort((first, second) => first.startMs - second.startMs);
}

function getDewRisk(hours: readonly WeatherHour[]): Comfort['dewRisk'] {
  const spreads = hours.flatMap(({ temperatureC, dewPointC }) =>
    temperatureC === null || dewPointC === null ? [] : temperatureC - dewPointC,
  );
  if (spreads.length === 0) return 'unknown';
  const minSpread = Math.min(...spreads);
  if (minSpread <= LIKELY_DEW_SPREAD_C) return 'likely';
  return minSpread <= POSSIBLE_DEW_SPREAD_C ? 'possible' : 'unlikely';
}

/** Null when no temperature is known. */
export function summarizeComfort(hours: readonly WeatherHour[]): Comfort | null {
  const temperatures = listKnownValues(hours.map((hour) => hour.temperatureC));
  if (temperatures.length === 0) return null;
  const winds = listKnownValues(hours.map((hour) => hour.windKmh));
  const lowC = Math.min(...temperatures);
  return {
    lowC,
    maxWindKmh: winds.length > 0 ? Math.max(...winds) : null,
    dewRisk: getDewRisk(hours),
    isFreezing: lowC <= 0,
  };
}

/** Compares the models' mean cloud cover over `window`. Null when fewer than two models cover it. */
export function compareModels(
  columns: readonly (readonly (number | null)[])[],
  startMs: number,
  window: Interval,
): ModelAgreement | null {
  const means = listKnownValues(
    columns.map((column) => averageSamples(column, startMs, window, MAX_CLOUD_PCT)),
  );
  if (means.length < 2) return null;
  const [minPct, maxPct] = [Math.round(Math.min(...means)), Math.round(Math.max(...means))];
  return { minPct, maxPct, isAgreeing: maxPct - minPct <= MAX_AGREEING_SPREAD_PCT };
}
