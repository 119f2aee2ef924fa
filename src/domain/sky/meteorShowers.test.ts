import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { DEATH_VALLEY, LAKE_TEKAPO, listSkyItems } from '@test/support/sky';

import { findPeakMs } from './showerActivity';
import { HOUR_MS } from '../time/units';

/** A new Moon coincides with the peak. */
const DARK_PERSEID_NIGHT = '2026-08-12';

function findPerseids(nightDate: string, place = DEATH_VALLEY) {
  return listSkyItems('meteorShower', place, nightDate).find(({ shower }) => shower.id === 'perseids');
}

test.each([
  ['perseids', '2026-08-13T02:00:00Z'],
  ['geminids', '2025-12-14T08:00:00Z'],
  ['quadrantids', '2026-01-03T21:00:00Z'],
])('the %s peak within an hour of %s', (showerId, expectedTime) => {
  const shower = getSkyCatalog().showers.find(({ id }) => id === showerId)!;
  const expectedMs = Date.parse(expectedTime);

  expect(Math.abs(findPeakMs(shower, expectedMs - 1000 * HOUR_MS) - expectedMs)).toBeLessThan(HOUR_MS);
});

test('a dark peak night gives dozens of meteors an hour, below the zenithal rate', () => {
  const perseids = findPerseids(DARK_PERSEID_NIGHT)!;

  expect(perseids).toMatchObject({ nightsFromPeak: 0, isMoonlit: false });
  expect(perseids.rate.min).toBeGreaterThan(25);
  expect(perseids.rate.max).toBeLessThan(perseids.shower.minZhr);
});

test('counts nights before the peak as negative', () => {
  expect(findPerseids('2026-08-09')).toMatchObject({ nightsFromPeak: -3, peakNightDate: DARK_PERSEID_NIGHT });
});

test.each([
  ['three nights after the peak', '2026-08-15', DEATH_VALLEY],
  ['under a full Moon', '2022-08-12', DEATH_VALLEY],
  ['under suburban glow', DARK_PERSEID_NIGHT, { ...DEATH_VALLEY, glowMag: 19.5 }],
  ['with a low radiant', DARK_PERSEID_NIGHT, { ...DEATH_VALLEY, lat: -12 }],
])('the rate falls by more than half %s', (_condition, nightDate, place) => {
  expect(findPerseids(nightDate, place)!.rate.max).toBeLessThan(
    findPerseids(DARK_PERSEID_NIGHT)!.rate.max / 2,
  );
});

test('says when a bright Moon is up at the best time', () => {
  expect(findPerseids('2022-08-12')?.isMoonlit).toBe(true);
});

test('omits a shower whose radiant stays below the horizon', () => {
  expect(findPerseids(DARK_PERSEID_NIGHT, LAKE_TEKAPO)).toBeUndefined();
});

test('lists no shower outside the active dates', () => {
  expect(listSkyItems('meteorShower', DEATH_VALLEY, '2027-03-01')).toEqual([]);
});
