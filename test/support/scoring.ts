import type { HourlyForecast, ScorablePlace } from '@/domain/scoring/types';
import { DAY_MS, HOUR_MS } from '@/domain/time/units';

const FORECAST_HOUR_COUNT = 24 * 16;

/** Yellowstone, with a dark sky and 40% usual cloud. */
export function createScorablePlace(overrides: Partial<ScorablePlace> = {}): ScorablePlace {
  return {
    id: 'yellowstone',
    lat: 44.4287,
    lon: -110.5885,
    timeZone: 'America/Denver',
    glowMag: 21.8,
    usualCloudByMonth: Array<number>(12).fill(40),
    ...overrides,
  };
}

/** A constant, or a function of the sample's time in Unix milliseconds. */
type SampleSource = number | null | ((timeMs: number) => number | null);

/** A forecast that starts a day before `fetchedAt`, which must be a whole hour. It is clear and clean by default. */
export function createHourlyForecast(
  fetchedAt: string,
  {
    cloudPct = 0,
    weatherCode = 0,
    pm25 = 5,
  }: Partial<Record<'cloudPct' | 'weatherCode' | 'pm25', SampleSource>> = {},
): HourlyForecast {
  const fetchedAtMs = Date.parse(fetchedAt);
  const startMs = fetchedAtMs - DAY_MS;
  const createColumn = (source: SampleSource): (number | null)[] =>
    Array.from({ length: FORECAST_HOUR_COUNT }, (_, hour) =>
      typeof source === 'function' ? source(startMs + hour * HOUR_MS) : source,
    );
  return {
    startMs,
    fetchedAtMs,
    cloudPct: createColumn(cloudPct),
    weatherCode: createColumn(weatherCode),
    pm25: createColumn(pm25),
  };
}
