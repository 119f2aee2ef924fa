import type {
  Alert,
  AuroraGrid,
  CompactForecast,
  ForecastCache,
  ForecastHour,
  UsParkInfo,
} from '@/data/api/types';
import { clamp } from '@/domain/clamp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';

import type { SampleWeather } from './controls';

export interface SampleConditions {
  nowMs: number;
  weather: SampleWeather;
  /** Every list in the response is empty. */
  isEmpty?: boolean;
}

const FORECAST_HOUR_COUNT = 12 * 24;
const SMOKE_HOUR_COUNT = 6 * 24;
const FORECAST_AGE_MS = 35 * MINUTE_MS;
const MODEL_NAMES = ['ECMWF', 'GFS', 'GEM'];
const FIXED_CLOUD_PCT: Record<SampleWeather, number | null> = {
  varied: null,
  clear: 0,
  cloudy: 90,
  storm: 100,
  smoke: 5,
};
const THUNDERSTORM_CODE = 95;

const formatTime = (timeMs: number): string => new Date(timeMs).toISOString();

function createHour(
  regionId: string,
  timeMs: number,
  hourIndex: number,
  feeds: string,
  weather: SampleWeather,
): ForecastHour {
  const hours = timeMs / HOUR_MS;
  const phase = [...regionId].reduce((sum, character) => sum + character.charCodeAt(0), 0) / 9;
  const variedPct = 14 + 26 * Math.sin(hours / 17 + phase) + 14 * Math.sin(hours / 2.3 + phase);
  const cloudPct = FIXED_CLOUD_PCT[weather] ?? Math.round(clamp(variedPct, 0, 100));
  const includeWeather = (value: number): number | null =>
    feeds.includes('forecast') ? Math.round(value) : null;
  const hasSmoke = feeds.includes('smoke') && hourIndex < SMOKE_HOUR_COUNT;
  return {
    time: formatTime(timeMs),
    cloudPct: includeWeather(cloudPct),
    cloudLowPct: includeWeather(cloudPct * (weather === 'storm' ? 0.9 : 0.1)),
    cloudMidPct: includeWeather(cloudPct * 0.3),
    cloudHighPct: includeWeather(cloudPct * 0.85),
    precipMm: includeWeather(weather === 'storm' ? 3 : 0),
    weatherCode: includeWeather(weather === 'storm' ? THUNDERSTORM_CODE : cloudPct / 33),
    temperatureC: includeWeather(16 + 4 * Math.sin((hours * Math.PI) / 12 + 2)),
    dewPointC: includeWeather(weather === 'storm' ? 12 : 2),
    windKmh: includeWeather(weather === 'storm' ? 45 : 8),
    pm25: hasSmoke ? (weather === 'smoke' ? 140 : 6) : null,
  };
}

function createForecast(
  regionId: string,
  feeds: string,
  { nowMs, weather, isEmpty }: SampleConditions,
): ForecastCache {
  const startMs = Math.floor(nowMs / DAY_MS) * DAY_MS - DAY_MS;
  const fetchedAt = formatTime(nowMs - FORECAST_AGE_MS);
  const hourly = Array.from({ length: isEmpty ? 0 : FORECAST_HOUR_COUNT }, (_, index) =>
    createHour(regionId, startMs + index * HOUR_MS, index, feeds, weather),
  );
  return {
    regionId,
    fetchedAt: feeds.includes('forecast') ? fetchedAt : null,
    smokeFetchedAt: feeds.includes('smoke') ? fetchedAt : null,
    hourly,
    models: MODEL_NAMES.map((name, index) => ({
      name,
      cloudPct: hourly.map(({ cloudPct }) =>
        cloudPct === null ? null : clamp(cloudPct + 5 * (index - 1), 0, 100),
      ),
    })),
  };
}

function compactForecast({ regionId, fetchedAt, smokeFetchedAt, hourly }: ForecastCache): CompactForecast {
  return {
    regionId,
    status: 'ok',
    fetchedAt,
    smokeFetchedAt,
    startTime: hourly[0]?.time ?? null,
    cloudPct: hourly.map((hour) => hour.cloudPct),
    weatherCode: hourly.map((hour) => hour.weatherCode),
    pm25: hourly.map((hour) => hour.pm25),
  };
}

function createAlerts(parkCode: string, { nowMs }: SampleConditions): Alert[] {
  const shared = { parkCode, url: null, fetchedAt: formatTime(nowMs - 20 * MINUTE_MS) };
  return [
    {
      ...shared,
      id: 'road',
      category: 'Park Closure',
      title: 'Sample Canyon Road is closed',
      description: 'A sample alert: the road is closed for flood repairs. Other roads are open.',
    },
    {
      ...shared,
      id: 'water',
      category: 'Caution',
      title: 'Carry extra water',
      description: 'A sample alert: there is no drinking water at the overlooks.',
    },
  ];
}

function createAurora({ nowMs, isEmpty }: SampleConditions): AuroraGrid {
  const latitudes = isEmpty ? [] : [63, 64, 65, 66, 67, 68, 69, 70, 71];
  return {
    fetchedAt: formatTime(nowMs - 5 * MINUTE_MS),
    forecastTime: formatTime(nowMs + HOUR_MS),
    cells: latitudes.flatMap((lat) =>
      Array.from({ length: 360 }, (_, index) => ({ lat, lon: index - 180, prob: 45 })),
    ),
  };
}

/** Every park gets this content, with viewing spots in Death Valley. */
function createParkInfo(parkCode: string, { nowMs, isEmpty }: SampleConditions): UsParkInfo {
  const includeItems = <Item>(items: Item[]): Item[] => (isEmpty ? [] : items);
  return {
    parkCode,
    viewingSpots: includeItems([
      { name: 'Sample Overlook', lat: 36.2207, lon: -116.7266 },
      { name: 'Sample Dunes', lat: 36.606, lon: -117.115 },
    ]),
    programs: includeItems(['Sample ranger talks on winter weekends.']),
    campgrounds: includeItems(['Sample Creek', 'Sample Spring']),
    busyMonths: includeItems([2, 3, 4]),
    quietMonths: includeItems([6, 7, 8]),
    accessNotes: 'Sample notes: the park is open all night, and the upper road closes after snow.',
    scheduledPrograms: includeItems([
      {
        id: 'star-party',
        title: 'Sample star party',
        description: 'Telescopes and a constellation tour.',
        location: 'Sample Visitor Center',
        dates: [2, 9].map((days) => formatTime(nowMs + days * DAY_MS).slice(0, 10)),
        times: [{ start: '20:00', end: '22:00' }],
        isFree: true,
        requiresRegistration: false,
        url: null,
      },
    ]),
    campgroundDetails: includeItems([
      {
        id: 'creek',
        name: 'Sample Creek',
        description: 'A sample campground.',
        lat: null,
        lon: null,
        totalSites: 136,
        reservableSites: 100,
        firstComeSites: 36,
        reservationUrl: null,
      },
    ]),
    skyMeasurements: includeItems([
      { siteName: 'Sample Overlook', date: '2019-02-05', zenithMag: 21.7, bortle: 3 },
    ]),
  };
}

/** Returns a made-up body for one of the server's routes. */
export function createSampleResponse(url: URL, conditions: SampleConditions): object {
  const getParameter = (name: string): string => url.searchParams.get(name) ?? '';
  const [, route, parkCode = ''] = url.pathname.split('/');
  switch (route) {
    case 'forecast':
      return createForecast(getParameter('regionId'), getParameter('feeds'), conditions);
    case 'forecasts': {
      const regionIds = conditions.isEmpty ? [] : getParameter('regionIds').split(',');
      return {
        cells: regionIds.map((regionId) =>
          compactForecast(createForecast(regionId, getParameter('feeds'), conditions)),
        ),
      };
    }
    case 'alerts':
      return conditions.isEmpty ? [] : createAlerts(getParameter('parkCode'), conditions);
    case 'aurora':
      return createAurora(conditions);
    case 'parks':
      return createParkInfo(parkCode, conditions);
    default:
      throw new Error(`No sample response for path ${url.pathname}`);
  }
}
