import { LANGUAGES } from '@/domain/language';
import { findConstellation } from '@/domain/sky/landmarks';

import { getSkyCatalog } from './skyCatalog';

const catalog = getSkyCatalog();

describe.each(['namedStars', 'constellations', 'sights', 'showers'] as const)('%s', (key) => {
  test('have a name in every language', () => {
    expect(catalog[key].filter(({ names }) => !LANGUAGES.every((language) => names[language]))).toEqual([]);
  });

  test('have unique ids', () => {
    expect(new Set(catalog[key].map(({ id }) => id)).size).toBe(catalog[key].length);
  });
});

test('every IAU region has a constellation entry', () => {
  const ids = new Set();
  for (let decDeg = -89; decDeg < 90; decDeg += 3) {
    for (let raDeg = 0; raDeg < 360; raDeg += 3) ids.add(findConstellation({ raDeg, decDeg }, catalog).id);
  }

  expect(ids.size).toBe(88);
});

test.each([
  ['pleiades', 'Tau'],
  ['m4', 'Sco'],
  ['jewel-box', 'Cru'],
  ['47-tucanae', 'Tuc'],
  ['coathanger', 'Vul'],
  ['sculptor-galaxy', 'Scl'],
])('the sight %s is in %s', (sightId, expected) => {
  expect(
    findConstellation(
      catalog.sights.find(({ id }) => id === sightId)!,
      catalog,
    ).id,
  ).toBe(expected);
});

test('named stars are sorted brightest first', () => {
  const magnitudes = catalog.namedStars.map(({ magnitude }) => magnitude);

  expect(magnitudes).toEqual([...magnitudes].sort((first, second) => first - second));
});
