import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { computeDistanceKm } from '@/domain/geo/distance';
import type { Place } from '@/domain/place';
import { CATALOG_PATH, openCatalog } from '@test/support/openCatalog';

import type { Catalog } from './catalog';
import { dataManifest } from './manifest';

const LAS_VEGAS = { lat: 36.17, lon: -115.14 };
const OLD_FAITHFUL = { lat: 44.46, lon: -110.83 };
const SOUTH_POLE = { lat: -90, lon: 0 };

let catalog: Catalog;
let parks: Place[];

beforeAll(async () => {
  catalog = await openCatalog();
  parks = await catalog.listParks();
});

function getSortedIds(places: Place[]): string[] {
  return places.map(({ id }) => id).sort();
}

test('the manifest holds the hash of the catalog file', () => {
  expect(dataManifest.catalogSha256).toBe(
    createHash('sha256').update(readFileSync(CATALOG_PATH)).digest('hex'),
  );
});

describe('places', () => {
  test('a town has its names, region, zone and a 0.5° forecast cell', async () => {
    expect(await catalog.getPlace('town-2867714')).toMatchObject({
      kind: 'town',
      name: 'Munich',
      localNames: { de: 'München', ja: 'ミュンヘン' },
      countryCode: 'DE',
      adminArea: 'Bavaria',
      timeZone: 'Europe/Berlin',
      regionId: 'r-48.0-11.5',
    });
  });

  test('a US park has its code and a forecast cell within 0.05°', async () => {
    const park = await catalog.getPlace('us-yell');

    expect(park).toMatchObject({ usParkCode: 'yell', adminArea: 'Wyoming', timeZone: 'America/Denver' });
    expect(park?.regionId).toBe(`r-${park?.lat.toFixed(1)}-${park?.lon.toFixed(1)}`);
  });

  test('a protected area is a park with a flag', async () => {
    expect(await catalog.getPlace('ad-comapedrosa-nature-park')).toMatchObject({
      kind: 'nationalPark',
      isProtectedArea: true,
    });
  });

  test('an unknown id gives null', async () => {
    expect(await catalog.getPlace('xx-removed')).toBeNull();
  });

  test('getPlaces keeps the order of the ids and omits unknown ones', async () => {
    const places = await catalog.getPlaces(['us-zion', 'xx-removed', 'town-2867714', 'us-acad']);

    expect(places.map(({ id }) => id)).toEqual(['us-zion', 'town-2867714', 'us-acad']);
  });

  test('the catalog has 64 US national parks and at least 220 dark-sky places', () => {
    expect(parks.filter((park) => park.usParkCode)).toHaveLength(64);
    expect(parks.filter((park) => park.darkSkyCategory).length).toBeGreaterThanOrEqual(220);
  });

  test('a country has five names and counts its parks', async () => {
    const germany = (await catalog.listCountries()).find(({ code }) => code === 'DE');

    expect(germany).toEqual({
      code: 'DE',
      names: { en: 'Germany', es: 'Alemania', de: 'Deutschland', fr: 'Allemagne', ja: 'ドイツ' },
      searchTerms: expect.arrayContaining(['de', 'deutschland']),
      parkCount: (await catalog.listParksInCountry('DE')).length,
    });
  });
});

describe('findParksWithin', () => {
  test('crosses the antimeridian', async () => {
    const found = await catalog.findParksWithin({ lat: -44, lon: -176.583 }, 900);

    expect(found.map(({ name }) => name)).toContain('Tongariro');
  });

  test('agrees with a scan of all parks, including at the poles', async () => {
    const center = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(center, fc.integer({ min: 1, max: 3000 }), async (point, radiusKm) => {
        const expected = parks.filter((park) => computeDistanceKm(point, park) <= radiusKm);
        expect(getSortedIds(await catalog.findParksWithin(point, radiusKm))).toEqual(getSortedIds(expected));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [{ lat: -43.53, lon: 172.64 }, 'Christchurch'],
  [{ lat: 89.9, lon: 0 }, 'Longyearbyen'],
])('the town nearest to %j is %s', async (point, expectedName) => {
  expect((await catalog.findNearestTown(point))?.name).toBe(expectedName);
});

describe('grids', () => {
  test('a city is bright and a park is dark', async () => {
    const [cityMag, outsideMag, parkMag] = await catalog.sampleGlow([LAS_VEGAS, SOUTH_POLE, OLD_FAITHFUL]);

    expect(cityMag).toBeLessThan(18.5);
    expect(outsideMag).toBeNull();
    expect(parkMag).toBeGreaterThan(21.7);
  });

  test('the site at a park has the values that the pipeline stored for the park', async () => {
    for (const park of parks.filter((_, index) => index % 10 === 0)) {
      expect(await catalog.describeSite(park)).toMatchObject({
        glowMag: park.isGlowAssumed ? null : park.glowMag,
        usualCloudByMonth: park.usualCloudByMonth,
      });
    }
  });

  test.each([
    ['Yellowstone', OLD_FAITHFUL, true],
    ['Antarctica', SOUTH_POLE, true],
    ['Chukotka at the antimeridian', { lat: 67, lon: 180 }, true],
    ['Lake Michigan', { lat: 43.5, lon: -87 }, false],
    ['the Pacific', { lat: 0, lon: -140 }, false],
  ])('%s: isLand', async (_, point, isLand) => {
    expect((await catalog.describeSite(point)).isLand).toBe(isLand);
  });

  test('a site has its time zone', async () => {
    expect((await catalog.describeSite(OLD_FAITHFUL)).timeZone).toBe('America/Denver');
  });
});

describe('findNearestDarkLand', () => {
  test('a dark origin is its own answer', async () => {
    expect(await catalog.findNearestDarkLand(OLD_FAITHFUL)).toMatchObject({ ...OLD_FAITHFUL, distanceKm: 0 });
  });

  test.each([
    ['Las Vegas', LAS_VEGAS],
    ['Chicago', { lat: 41.88, lon: -87.63 }],
    ['Tokyo', { lat: 35.68, lon: 139.69 }],
  ])('from %s no dark land cell is nearer', async (_, origin) => {
    const offsets = Array.from({ length: 160 }, (_, index) => (index - 79.5) / 20);
    const cells = offsets.flatMap((latOffset) =>
      offsets.map((lonOffset) => ({
        lat: Math.round(origin.lat) + latOffset,
        lon: Math.round(origin.lon) + lonOffset,
      })),
    );
    const darkLand = (await catalog.findNearestDarkLand(origin))!;
    const nearerCells = cells.filter((cell) => computeDistanceKm(origin, cell) < darkLand.distanceKm - 0.01);
    const nearerMags = await catalog.sampleGlow(nearerCells);
    const nearerDarkCells = nearerCells.filter((_, index) => nearerMags[index]! >= 21.5);
    const nearerDarkSites = await Promise.all(nearerDarkCells.map((cell) => catalog.describeSite(cell)));

    expect(nearerDarkSites.filter(({ isLand }) => isLand)).toEqual([]);
    expect(await catalog.describeSite(darkLand)).toMatchObject({ isLand: true, glowMag: darkLand.glowMag });
    expect(darkLand.glowMag).toBeGreaterThanOrEqual(21.5);
    expect(darkLand.distanceKm).toBeLessThan(300);
  });

  test('an origin outside the grid gets the nearest land inside it', async () => {
    expect((await catalog.findNearestDarkLand(SOUTH_POLE))?.lat).toBeLessThan(-55);
  });
});
