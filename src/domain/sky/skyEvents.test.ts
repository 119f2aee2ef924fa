import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { buildSkyList, DEATH_VALLEY, LAKE_TEKAPO, TROMSO } from '@test/support/sky';

import { listSkyEvents } from './skyEvents';
import { listNightDates } from '../time/nightDate';

const KIRITIMATI = { lat: 1.87, lon: -157.43, timeZone: 'Pacific/Kiritimati', glowMag: 21.9 };
const SOUTH_POLE = { lat: -90, lon: 0, timeZone: 'UTC', glowMag: 22 };
const catalog = getSkyCatalog();

function listEventIds(firstNightDate: string, nightCount: number) {
  return listSkyEvents(DEATH_VALLEY, firstNightDate, nightCount, catalog).map(({ item }) => item.id);
}

test.each([DEATH_VALLEY, LAKE_TEKAPO, TROMSO, KIRITIMATI, SOUTH_POLE])(
  'marks exactly the peaks and eclipses of the sky lists in $timeZone',
  (place) => {
    const expected = listNightDates('2028-01-01', 400).flatMap((nightDate) =>
      buildSkyList(place, nightDate, { catalog: { ...catalog, sights: [] } })
        .items.filter(
          (item) =>
            item.kind === 'lunarEclipse' || (item.kind === 'meteorShower' && item.nightsFromPeak === 0),
        )
        .map((item) => ({ nightDate, item })),
    );

    const events = listSkyEvents(place, '2028-01-01', 400, catalog);

    expect(events).toHaveLength(expected.length);
    expect(events).toEqual(expect.arrayContaining(expected));
  },
);

test('is in date order', () => {
  expect(listEventIds('2026-08-01', 90)).toEqual(['shower:perseids', 'lunarEclipse', 'shower:orionids']);
});

test('includes the first and the last night', () => {
  expect(listEventIds('2026-08-12', 16)).toEqual(['shower:perseids', 'lunarEclipse']);
});

test('excludes the adjacent nights', () => {
  expect(listEventIds('2026-08-13', 14)).toEqual([]);
});

test('repeats a shower in each year of the range', () => {
  expect(listEventIds('2026-12-01', 400).filter((id) => id === 'shower:geminids')).toHaveLength(2);
});
