import fc from 'fast-check';

import type { Place } from '@/domain/place';
import { openCatalog } from '@test/support/openCatalog';

import type { Catalog } from './catalog';

let catalog: Catalog;
let parks: Place[];

beforeAll(async () => {
  catalog = await openCatalog();
  parks = await catalog.listParks();
});

test.each([
  ['zurich', 'Zürich'],
  ['ZÜRICH ', 'Zürich'],
  ['sao paulo', 'São Paulo'],
  ['saopaulo', 'São Paulo'],
  ['東京', 'Tokyo'],
  ['ﾐｭﾝﾍﾝ', 'Munich'],
  ['münchen', 'Munich'],
  ['muenchen', 'Munich'],
  ['Londres', 'London'],
  ['tromso', 'Tromsø'],
  ['vegas', 'Las Vegas'],
  ['saint louis mo', 'St. Louis'],
  ['yellows', 'Yellowstone'],
  ['Yellowstone National Park', 'Yellowstone'],
  ['parque nacional torres del paine', 'Torres del Paine'],
])('%j finds %s first', async (query, expectedName) => {
  expect((await catalog.searchPlaces(query))[0]?.name).toBe(expectedName);
});

test.each([
  ['Portland', 'Oregon'],
  ['Portland Maine', 'Maine'],
  ['Springfield, IL', 'Illinois'],
  ['london on', 'Ontario'],
  ['London, Kanada', 'Ontario'],
])('%j finds the town in %s first', async (query, expectedArea) => {
  expect((await catalog.searchPlaces(query))[0]?.adminArea).toBe(expectedArea);
});

test('an exact name ranks above a larger town that contains it', async () => {
  const names = (await catalog.searchPlaces('york')).map(({ name }) => name);

  expect(names[0]).toBe('York');
  expect(names).toContain('New York City');
});

test.each(['50%', '%', 'l_ndon', '', '  ', "'; DROP TABLE places; --", 'a'.repeat(5000)])(
  'query %# matches nothing',
  async (query) => {
    expect(await catalog.searchPlaces(query)).toEqual([]);
  },
);

test('an apostrophe is plain text', async () => {
  const names = (await catalog.searchPlaces("o'")).map(({ name }) => name);

  expect(names).toContain("O'Fallon");
  expect(names).not.toContain('Osaka');
});

test('kinds and limit restrict the results', async () => {
  const places = await catalog.searchPlaces('grand', { kinds: ['town'], limit: 3 });

  expect(places.map(({ kind }) => kind)).toEqual(['town', 'town', 'town']);
});

test('every name of every park finds that park', async () => {
  const missedNames: string[] = [];
  for (const park of parks) {
    for (const name of [park.name, ...Object.values(park.localNames)]) {
      const places = await catalog.searchPlaces(name.replaceAll(' ', ''), { kinds: [park.kind] });
      if (!places.some(({ id }) => id === park.id)) missedNames.push(name);
    }
  }

  expect(missedNames).toEqual([]);
});

test('any text gives at most the limit of results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
      expect((await catalog.searchPlaces(query, { limit: 5 })).length).toBeLessThanOrEqual(5);
    }),
    { seed: 1 },
  );
});
