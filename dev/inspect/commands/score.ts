import { z } from 'zod';

import { computeNightScore } from '@/domain/scoring/nightScore';
import type { HourlyForecast } from '@/domain/scoring/types';
import { parseUtcTime } from '@/domain/time/parseUtcTime';
import { HOUR_MS } from '@/domain/time/units';

import { defineLineCommand } from '../command';
import { nightRequestSchema } from '../schemas';

const MAX_FORECAST_HOURS = 24 * 366;

const timeSchema = z.iso.datetime({ local: true, offset: true }).transform(parseUtcTime);

const sampleSchema = z.number().nullish();

const forecastSchema = z.object({
  fetchedAt: timeSchema,
  hourly: z.array(
    z.object({ time: timeSchema, cloudPct: sampleSchema, weatherCode: sampleSchema, pm25: sampleSchema }),
  ),
});

const scoreRequestSchema = nightRequestSchema.extend({
  glowMag: z.number(),
  usualCloudPct: z.number().min(0).max(100),
  forecast: forecastSchema.nullish(),
});

/** Places each hour by its time, so that an omitted hour becomes null. */
function toHourlyForecast({ fetchedAt, hourly }: z.output<typeof forecastSchema>): HourlyForecast | null {
  if (hourly.length === 0) return null;
  const startMs = Math.min(...hourly.map((hour) => hour.time));
  const hoursByIndex = new Map(hourly.map((hour) => [(hour.time - startMs) / HOUR_MS, hour]));
  const length = Math.max(...hoursByIndex.keys()) + 1;
  if (length > MAX_FORECAST_HOURS) {
    throw new RangeError(`forecast.hourly must span at most ${MAX_FORECAST_HOURS} hours, got ${length}`);
  }
  const getColumn = (field: 'cloudPct' | 'weatherCode' | 'pm25'): (number | null)[] =>
    Array.from({ length }, (_, index) => hoursByIndex.get(index)?.[field] ?? null);
  return {
    startMs,
    fetchedAtMs: fetchedAt,
    cloudPct: getColumn('cloudPct'),
    weatherCode: getColumn('weatherCode'),
    pm25: getColumn('pm25'),
  };
}

export const inspectScore = defineLineCommand(scoreRequestSchema, (request) => {
  const place = {
    ...request,
    id: 'inspect',
    usualCloudByMonth: Array<number>(12).fill(request.usualCloudPct),
  };
  const forecast = request.forecast ? toHourlyForecast(request.forecast) : null;
  const { night: _night, ...score } = computeNightScore(place, request.nightDate, forecast);
  return { ...score, computedAt: new Date().toISOString() };
});
