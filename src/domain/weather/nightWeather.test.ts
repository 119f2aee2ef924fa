import {
  compareModels,
  listWeatherSpells,
  summarizeClouds,
  summarizeComfort,
  validateCloudPct,
  type WeatherHour,
} from './nightWeather';
import { HOUR_MS } from '../time/units';

const UNKNOWN_VALUES = {
  cloudPct: null,
  cloudLowPct: null,
  cloudMidPct: null,
  cloudHighPct: null,
  precipMm: null,
  weatherCode: null,
  temperatureC: null,
  dewPointC: null,
  windKmh: null,
  pm25: null,
};

const createHours = (rows: Partial<WeatherHour>[]) =>
  rows.map((row, index) => ({ ...UNKNOWN_VALUES, ...row, timeMs: index * HOUR_MS }));
const createInterval = (startHour: number, endHour: number) => ({
  startMs: startHour * HOUR_MS,
  endMs: endHour * HOUR_MS,
});

test.each([
  [[0, 25, 10], { pattern: 'clear' }],
  [[75, 100, 90], { pattern: 'overcast' }],
  [[50, 10, 60], { pattern: 'partlyCloudy' }],
  [[0, null, 0], { pattern: 'incomplete' }],
  [[0, 5, 80], { pattern: 'clearUntil', clearInterval: createInterval(0, 1) }],
  [[0, 80, 5, 5], { pattern: 'clearFrom', clearInterval: createInterval(2, 3) }],
  [[80, 5, 5, 80], { pattern: 'clearBetween', clearInterval: createInterval(1, 2) }],
])('cloud cover of %j is summarized as %j', (values, expected) => {
  expect(summarizeClouds(createHours(values.map((cloudPct) => ({ cloudPct }))))).toEqual(expected);
});

test.each([null, undefined, -1, 250])('a cloud cover of %s is unknown', (cloudPct) => {
  expect(validateCloudPct(cloudPct)).toBeNull();
});

test('rain, snow, fog and storms are listed as spells in time order', () => {
  const hours = createHours([61, 63, 95, 0, 61, 71, 45].map((weatherCode) => ({ weatherCode })));

  expect(listWeatherSpells(hours)).toEqual([
    { flag: 'rain', ...createInterval(0, 1) },
    { flag: 'storm', ...createInterval(2, 2) },
    { flag: 'rain', ...createInterval(4, 4) },
    { flag: 'snow', ...createInterval(5, 5) },
    { flag: 'fog', ...createInterval(6, 6) },
  ]);
});

test.each([
  [8, 'likely'],
  [5, 'possible'],
  [4, 'unlikely'],
  [null, 'unknown'],
])('at 10 °C a dew point of %s makes dew %s', (dewPointC, dewRisk) => {
  expect(summarizeComfort(createHours([{ temperatureC: 10, dewPointC }]))).toMatchObject({ dewRisk });
});

test('comfort takes the lowest temperature and the strongest wind, and ignores unknown hours', () => {
  const hours = createHours([{ temperatureC: 4, windKmh: 30 }, {}, { temperatureC: -3, windKmh: 5 }]);

  expect(summarizeComfort(hours)).toMatchObject({ lowC: -3, maxWindKmh: 30, isFreezing: true });
});

test.each([
  [30, true],
  [31, false],
])('models with means of 10 and %s have isAgreeing %s', (maxPct, isAgreeing) => {
  expect(
    compareModels(
      [
        [10, 10],
        [maxPct, maxPct],
        [null, 100],
      ],
      0,
      createInterval(0, 1),
    ),
  ).toEqual({ minPct: 10, maxPct, isAgreeing });
});

test('one model alone is not compared', () => {
  expect(
    compareModels(
      [
        [10, 10],
        [null, null],
      ],
      0,
      createInterval(0, 1),
    ),
  ).toBeNull();
});
