import { useMemo } from 'react';

import type { ForecastHour } from '@/data/api/types';
import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import { HOUR_MS } from '@/domain/time/units';
import {
  compareModels,
  type ModelAgreement,
  selectNightHours,
  validateCloudPct,
  type WeatherHour,
} from '@/domain/weather/nightWeather';
import { useForecastState } from '@/state/feeds/useFeeds';

export interface NightWeather {
  /** Empty when no switched-on feed has a value for the night. */
  hours: WeatherHour[];
  /** The models' cloud cover, aligned with `hours`. Empty outside US national parks. */
  models: { name: string; cloudPct: (number | null)[] }[];
  agreement: ModelAgreement | null;
}

function buildHour(timeMs: number, row: Partial<ForecastHour> = {}, pm25: number | null = null): WeatherHour {
  return {
    timeMs,
    cloudPct: validateCloudPct(row.cloudPct),
    cloudLowPct: validateCloudPct(row.cloudLowPct),
    cloudMidPct: validateCloudPct(row.cloudMidPct),
    cloudHighPct: validateCloudPct(row.cloudHighPct),
    precipMm: row.precipMm ?? null,
    weatherCode: row.weatherCode ?? null,
    temperatureC: row.temperatureC ?? null,
    dewPointC: row.dewPointC ?? null,
    windKmh: row.windKmh ?? null,
    pm25,
  };
}

/** The cached weather of one night, without the feeds that are switched off. A compact record lacks the layers. */
export function useNightWeather(place: Place, night: Night): NightWeather {
  const cloudRecord = useForecastState(place, 'forecast').data;
  const smokeRecord = useForecastState(place, 'smoke').data;

  return useMemo(() => {
    const record = cloudRecord ?? smokeRecord;
    if (!record) return { hours: [], models: [], agreement: null };

    const { startMs } = record;
    const samples = selectNightHours(
      Array.from({ length: Math.max(record.cloudPct.length, record.pm25.length) }, (_, index) => ({
        index,
        timeMs: startMs + index * HOUR_MS,
      })),
      place,
      night,
    );
    const hours = samples.map(({ index, timeMs }) => {
      const compactRow = {
        cloudPct: cloudRecord?.cloudPct[index],
        weatherCode: cloudRecord?.weatherCode[index],
      };
      return buildHour(timeMs, cloudRecord?.details?.hourly[index] ?? compactRow, smokeRecord?.pm25[index]);
    });
    const models = (place.usParkCode && cloudRecord?.details?.models) || [];
    return {
      hours: hours.some((hour) => hour.cloudPct !== null || hour.pm25 !== null) ? hours : [],
      models: models.map(({ name, cloudPct }) => ({
        name,
        cloudPct: samples.map(({ index }) => validateCloudPct(cloudPct[index])),
      })),
      agreement: compareModels(
        models.map((model) => model.cloudPct),
        startMs,
        night.scoringWindow,
      ),
    };
  }, [cloudRecord, smokeRecord, place, night]);
}
