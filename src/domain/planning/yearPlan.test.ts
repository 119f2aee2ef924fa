import fc from 'fast-check';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createScorablePlace } from '@test/support/scoring';

import { buildYearPlan, listNewMoonPeriods } from './yearPlan';
import { computeNightScore } from '../scoring/nightScore';
import { countNightsBetween, getWeekday } from '../time/nightDate';

const listPeriods = (tonightDate: string, place = createScorablePlace()) =>
  listNewMoonPeriods(place, tonightDate, getSkyCatalog());

test('a period has the local date of its new Moon, and the nearest Friday and Saturday', () => {
  // The new Moon of the solar eclipse of 2 August 2027, a Monday.
  expect(listPeriods('2027-07-20')[0]).toMatchObject({
    newMoonDate: '2027-08-02',
    weekendDates: ['2027-07-30', '2027-07-31'],
  });
});

test('on the Saturday after a new Moon, its period keeps only that night', () => {
  expect(listPeriods('2027-05-08')[0]).toMatchObject({
    newMoonDate: '2027-05-06',
    weekendDates: ['2027-05-08'],
  });
});

test('showers and eclipses are each listed once', () => {
  const events = listPeriods('2026-01-01').flatMap((period) => period.events);
  const eclipseDates = events
    .filter(({ item }) => item.kind === 'lunarEclipse')
    .map(({ nightDate }) => nightDate);

  expect(eclipseDates).toEqual(['2026-03-02', '2026-08-27']);
  expect(
    events.filter(({ item }) => item.kind === 'meteorShower' && item.shower.names.en === 'Perseids'),
  ).toHaveLength(1);
});

test('there are always 12 periods, each with a Saturday ahead within 3 days of its new Moon', () => {
  fc.assert(
    fc.property(locationArbitrary, nightDateArbitrary, (location, tonightDate) => {
      const periods = listPeriods(tonightDate, createScorablePlace(location));

      expect(periods).toHaveLength(12);
      for (const { newMoonDate, weekendDates } of periods) {
        const saturday = weekendDates.at(-1)!;
        expect(getWeekday(saturday)).toBe(6);
        expect(countNightsBetween(tonightDate, saturday)).toBeGreaterThanOrEqual(0);
        expect(Math.abs(countNightsBetween(newMoonDate, saturday))).toBeLessThanOrEqual(3);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  );
});

describe('buildYearPlan', () => {
  const buildPlan = (place = createScorablePlace()) =>
    buildYearPlan(place, listPeriods('2027-01-10', place), (date) => computeNightScore(place, date, null));

  test('in Utah the highest total is in winter, and the longest core in early summer', () => {
    const { periods } = buildPlan(createScorablePlace({ lat: 38.7, lon: -109.6 }));

    expect(periods.filter(({ isBest }) => isBest)).toMatchObject([{ newMoonDate: '2027-02-06' }]);
    expect(periods.filter(({ hasLongestCore }) => hasLongestCore)).toMatchObject([
      { newMoonDate: '2027-06-04' },
    ]);
  });

  test.each([
    ['neverHighEnough', { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' }],
    ['hiddenByGlow', { glowMag: 18 }],
  ])('with coreStatus %s no period has core hours', (expectedStatus, overrides) => {
    const { periods, coreStatus } = buildPlan(createScorablePlace(overrides));

    expect(coreStatus).toBe(expectedStatus);
    expect(periods.filter(({ coreHours, hasLongestCore }) => coreHours !== null || hasLongestCore)).toEqual(
      [],
    );
  });
});
