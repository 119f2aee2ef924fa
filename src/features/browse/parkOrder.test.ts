import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { countNightsBetween } from '@/domain/time/nightDate';

import { isSorted, sortParks } from './parkOrder';

const TOTALS_BY_ID: Record<string, number[]> = {
  bestTonight: [80, 10, 10, 10, 10, 10, 10, 10],
  bestOnSeventhNight: [50, 10, 10, 10, 10, 10, 90, 10],
  bestOnEighthNight: [50, 10, 10, 10, 10, 10, 10, 99],
};
const PARKS = [
  { id: 'bestOnSeventhNight', lat: 38, glowMag: 21 },
  { id: 'bestOnEighthNight', lat: 36, glowMag: 22 },
  { id: 'bestTonight', lat: 40, glowMag: 21 },
].map((park) => ({ ...park, lon: -115, timeZone: 'America/Los_Angeles' }) as Place);
const context = {
  nowMs: Date.parse('2027-04-09T21:00:00Z'),
  origin: { lat: 35, lon: -115 },
  scorer: {
    getScore: (park: Place, nightDate: string) =>
      ({ total: TOTALS_BY_ID[park.id]![countNightsBetween('2027-04-09', nightDate)] }) as NightScore,
  },
};

test.each([
  ['tonight', ['bestTonight', 'bestOnEighthNight', 'bestOnSeventhNight']],
  ['week', ['bestOnSeventhNight', 'bestTonight', 'bestOnEighthNight']],
  ['nearest', ['bestOnEighthNight', 'bestOnSeventhNight', 'bestTonight']],
] as const)('the %s sort puts the best first, and the darker sky on a tie', (sort, expectedIds) => {
  expect(sortParks(PARKS, sort, context).map(({ id }) => id)).toEqual(expectedIds);
});

test('equal totals are in order either way', () => {
  expect(isSorted(PARKS.slice(0, 2), 'tonight', context)).toBe(true);
});

test('a higher total below a lower one is out of order', () => {
  expect(isSorted(PARKS, 'tonight', context)).toBe(false);
});
