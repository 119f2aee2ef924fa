import { NextLunarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { BERLIN, DEATH_VALLEY, listSkyItems } from '@test/support/sky';

import { listLunarEclipses } from './lunarEclipses';
import { MINUTE_MS } from '../time/units';

const LISBON = { lat: 38.72, lon: -9.14, timeZone: 'Europe/Lisbon', glowMag: 18 };

test('lists all seven contacts of a total eclipse with the Moon up throughout', () => {
  const [eclipse] = listSkyItems('lunarEclipse', DEATH_VALLEY, '2025-03-13');

  expect(eclipse).toMatchObject({ visibleType: 'total', isStartHidden: false, isEndHidden: false });
  expect(eclipse?.contacts.map(({ name }) => name)).toEqual([
    'penumbralStart',
    'partialStart',
    'totalStart',
    'peak',
    'totalEnd',
    'partialEnd',
    'penumbralEnd',
  ]);
});

test('the best time is the greatest eclipse, 06:59 UTC on 14 March 2025', () => {
  const [eclipse] = listSkyItems('lunarEclipse', DEATH_VALLEY, '2025-03-13');

  expect(Math.abs(eclipse!.bestTimeMs - Date.parse('2025-03-14T06:59:00Z'))).toBeLessThan(MINUTE_MS);
});

test('reports a total eclipse as partial where the Moon sets before totality', () => {
  expect(listSkyItems('lunarEclipse', BERLIN, '2025-03-13')).toMatchObject([
    {
      visibleType: 'partial',
      globalType: 'total',
      contacts: [{ name: 'penumbralStart' }, { name: 'partialStart' }],
      isEndHidden: true,
    },
  ]);
});

test('omits the contacts before moonrise', () => {
  const [eclipse] = listSkyItems('lunarEclipse', LISBON, '2025-09-07');

  expect(eclipse?.isStartHidden).toBe(true);
  expect(eclipse?.contacts.map(({ name }) => name)).toEqual(['partialEnd', 'penumbralEnd']);
});

test.each(['2025-09-06', '2025-09-07'])('omits an eclipse with the Moon down, night of %s', (nightDate) => {
  expect(listSkyItems('lunarEclipse', DEATH_VALLEY, nightDate)).toEqual([]);
});

test('skipping lunations loses no eclipse from 2020 to 2080', () => {
  const range = { startMs: Date.UTC(2020, 0), endMs: Date.UTC(2080, 0) };
  const expectedPeaksMs = [];
  let eclipse = SearchLunarEclipse(new Date(range.startMs));
  for (; eclipse.peak.date.getTime() < range.endMs; eclipse = NextLunarEclipse(eclipse.peak)) {
    expectedPeaksMs.push(expect.closeTo(eclipse.peak.date.getTime(), -4));
  }

  expect(listLunarEclipses(range).map(({ peakMs }) => peakMs)).toEqual(expectedPeaksMs);
});
