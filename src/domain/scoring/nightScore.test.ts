import fc from 'fast-check';

import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createHourlyForecast, createScorablePlace } from '@test/support/scoring';

import { computeNightScore } from './nightScore';
import { computeBestPossibleTotal } from './skyBrightness';
import { addNights } from '../time/nightDate';

const PLACE = createScorablePlace();
const NEW_MOON_NIGHT = '2027-01-07';
/** 13:00 at the place on the day of `NEW_MOON_NIGHT`. */
const FETCHED_AT = '2027-01-07T20:00Z';
const LOCAL_MIDNIGHT_MS = Date.parse('2027-01-08T07:00Z');

function scoreNewMoonNight(samples: Parameters<typeof createHourlyForecast>[1], place = PLACE) {
  return computeNightScore(place, NEW_MOON_NIGHT, createHourlyForecast(FETCHED_AT, samples));
}

describe('parts and caps', () => {
  test('a clear, moonless night at a dark place adds the four parts', () => {
    expect(scoreNewMoonNight({})).toMatchObject({
      moon: 25,
      cloud: 25,
      glow: 24,
      darkHours: 25,
      total: 99,
      capPart: null,
      weakPart: null,
      rating: 'excellent',
      dipperStars: 7,
    });
  });

  test('the cap uses the unrounded part', () => {
    expect(scoreNewMoonNight({ cloudPct: 90 })).toMatchObject({
      cloud: 3,
      total: 20,
      capPart: 'cloud',
      rating: 'poor',
    });
  });

  test('a part of exactly 10 does not cap, but limits the rating', () => {
    expect(scoreNewMoonNight({ cloudPct: 60 })).toMatchObject({
      total: 84,
      capPart: null,
      weakPart: 'cloud',
      rating: 'fair',
    });
  });

  test('a part that rounds to 10 from below caps', () => {
    expect(scoreNewMoonNight({ cloudPct: 61 })).toMatchObject({
      cloud: 10,
      total: 49,
      capPart: 'cloud',
      weakPart: null,
    });
  });

  test.each([
    [43, 14, 'cloud'],
    [42, 15, null],
  ])('%d percent cloud is a part of %d with weakPart %s', (cloudPct, cloud, weakPart) => {
    expect(scoreNewMoonNight({ cloudPct })).toMatchObject({ cloud, weakPart });
  });

  test('a city sky caps', () => {
    expect(scoreNewMoonNight({}, createScorablePlace({ glowMag: 17 }))).toMatchObject({
      glow: 0,
      total: 10,
      capPart: 'glow',
    });
  });

  test('cloud wins a tie with glow', () => {
    expect(scoreNewMoonNight({ cloudPct: 100 }, createScorablePlace({ glowMag: 17 })).capPart).toBe('cloud');
  });

  test('no true darkness caps the total at 10 and wins a tie with glow', () => {
    const berlin = createScorablePlace({ lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin', glowMag: 18 });
    expect(computeNightScore(berlin, '2018-06-07', null)).toMatchObject({
      darkHours: 0,
      total: 10,
      capPart: 'darkHours',
    });
  });

  test('a bright Moon that never sets caps, and hides Little Dipper stars', () => {
    const tromso = createScorablePlace({ lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' });
    expect(computeNightScore(tromso, '2026-12-21', null)).toMatchObject({
      moon: 2,
      capPart: 'moon',
      dipperStars: 6,
    });
  });
});

describe('cloud source', () => {
  test.each([
    [0, 1, 'forecast'],
    [3, 1, 'forecast'],
    [4, 5 / 6, 'blended'],
    [8, 1 / 6, 'blended'],
    [9, 0, 'usual'],
    [12, 0, 'usual'],
  ])('%d nights after the fetch the forecast has weight %d', (leadNights, forecastWeight, cloudSource) => {
    const forecast = createHourlyForecast(FETCHED_AT, { cloudPct: 100 });
    const score = computeNightScore(PLACE, addNights(NEW_MOON_NIGHT, leadNights), forecast);
    expect(score).toMatchObject({ forecastWeight, cloudSource });
    expect(score.cloudPct).toBeCloseTo(40 + 60 * forecastWeight);
  });

  test.each([
    ['2027-01-07T07:00-07:00', 'blended'],
    ['2027-01-07T09:00-07:00', 'forecast'],
  ])('a fetch at %s belongs to the night that was tonight then', (fetchedAt, expected) => {
    expect(computeNightScore(PLACE, '2027-01-10', createHourlyForecast(fetchedAt)).cloudSource).toBe(
      expected,
    );
  });

  test.each([null, 250, -1, NaN])('one sample of %s in the window means usual clouds', (invalidValue) => {
    const score = scoreNewMoonNight({
      cloudPct: (timeMs) => (timeMs === LOCAL_MIDNIGHT_MS ? invalidValue : 0),
    });
    expect(score).toMatchObject({ cloudSource: 'usual', cloudPct: 40 });
  });

  test('a forecast that ends during the night means usual clouds', () => {
    const forecast = { ...createHourlyForecast(FETCHED_AT), cloudPct: Array(36).fill(0) };
    expect(computeNightScore(PLACE, NEW_MOON_NIGHT, forecast).cloudSource).toBe('usual');
  });

  test('usual clouds change gradually across the new year', () => {
    const place = createScorablePlace({ usualCloudByMonth: [20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 82] });
    const cloudPcts = ['2026-12-16', '2026-12-31', '2027-01-01', '2027-01-16'].map((nightDate) =>
      Math.round(computeNightScore(place, nightDate, null).cloudPct),
    );
    expect(cloudPcts).toEqual([82, 52, 50, 20]);
  });
});

describe('smoke', () => {
  test.each([
    [75, 99, false],
    [76, 40, true],
    [null, 99, false],
  ])('PM2.5 of %s gives a total of %d', (pm25, total, smokeCapped) => {
    expect(scoreNewMoonNight({ pm25 })).toMatchObject({ pm25, total, smokeCapped, capPart: null });
  });

  test('is still named when a part caps lower', () => {
    expect(scoreNewMoonNight({ pm25: 120, cloudPct: 90 })).toMatchObject({
      total: 20,
      capPart: 'cloud',
      smokeCapped: true,
    });
  });

  test('caps while the cloud forecast is switched off', () => {
    const forecast = {
      ...createHourlyForecast(FETCHED_AT, { pm25: 120 }),
      fetchedAtMs: null,
      cloudPct: [],
      weatherCode: [],
    };
    expect(computeNightScore(PLACE, NEW_MOON_NIGHT, forecast)).toMatchObject({
      total: 40,
      cloudSource: 'usual',
    });
  });
});

describe('weather flags', () => {
  test('are listed once each, most severe first', () => {
    const score = scoreNewMoonNight({ weatherCode: (timeMs) => (timeMs === LOCAL_MIDNIGHT_MS ? 95 : 45) });
    expect(score.weatherFlags).toEqual(['storm', 'fog']);
  });

  test('ignore daytime rain', () => {
    const score = scoreNewMoonNight({ weatherCode: (timeMs) => (timeMs <= Date.parse(FETCHED_AT) ? 61 : 0) });
    expect(score.weatherFlags).toEqual([]);
  });

  test('are omitted where the forecast has no weight', () => {
    const forecast = createHourlyForecast(FETCHED_AT, { weatherCode: 61 });
    expect(computeNightScore(PLACE, addNights(NEW_MOON_NIGHT, 10), forecast).weatherFlags).toEqual([]);
  });
});

describe('for any night', () => {
  const placeArbitrary = fc
    .tuple(locationArbitrary, fc.integer({ min: 1500, max: 2250 }))
    .map(([location, centimags]) => createScorablePlace({ ...location, glowMag: centimags / 100 }));
  const cloudArbitrary = fc.integer({ min: 0, max: 100 });

  test('parts are integers from 0 to 25, and the total is within their sum and the ceiling of the place', () => {
    const sampleArbitrary = fc.option(fc.double());
    fc.assert(
      fc.property(
        placeArbitrary,
        nightDateArbitrary,
        sampleArbitrary,
        sampleArbitrary,
        (place, nightDate, cloudPct, pm25) => {
          const score = computeNightScore(
            place,
            nightDate,
            createHourlyForecast(`${nightDate}T00:00Z`, { cloudPct, pm25 }),
          );
          const parts = [score.moon, score.cloud, score.glow, score.darkHours];
          expect(parts.filter((part) => Number.isInteger(part) && part >= 0 && part <= 25)).toEqual(parts);
          expect(score.total).toBeLessThanOrEqual(parts.reduce((sum, part) => sum + part));
          expect(score.total).toBeLessThanOrEqual(computeBestPossibleTotal(place));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('more cloud never raises the total', () => {
    fc.assert(
      fc.property(
        placeArbitrary,
        nightDateArbitrary,
        cloudArbitrary,
        cloudArbitrary,
        (place, nightDate, first, second) => {
          const computeTotal = (cloudPct: number) =>
            computeNightScore(place, nightDate, createHourlyForecast(`${nightDate}T00:00Z`, { cloudPct }))
              .total;
          expect(computeTotal(Math.max(first, second))).toBeLessThanOrEqual(
            computeTotal(Math.min(first, second)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
