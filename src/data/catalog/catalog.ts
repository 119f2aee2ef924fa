import findTimeZone from '@photostructure/tz-lookup';

import type { SqlDatabase } from '@/data/sql';
import type { Language } from '@/domain/language';
import type { Coordinates, Place, Site } from '@/domain/place';

import { findNearestDarkLand, type DarkLand } from './darkLand';
import { convertStepToMag } from './glowScale';
import { findNearestTown, findParksWithin, IS_PARK, selectPlaces } from './placeQueries';
import { searchPlaces, type SearchOptions } from './search';
import { openTiledGrid, type TiledGrid } from './tiledGrid';

export type { DarkLand, SearchOptions };

export interface Country {
  code: string;
  names: Record<Language, string>;
  /** The output of `splitWords` for its code, its names and aliases such as "UK". */
  searchTerms: string[];
  /** 0 for a country that has only towns. */
  parkCount: number;
}

/** The bundled places and grids. "Parks" are national parks, protected areas and dark sites. */
export interface Catalog {
  getPlace(id: string): Promise<Place | null>;
  /** Keeps the order of `ids`, and omits those that the catalog lacks. */
  getPlaces(ids: readonly string[]): Promise<Place[]>;
  findParksWithin(center: Coordinates, radiusKm: number): Promise<Place[]>;
  listParks(): Promise<Place[]>;
  listParksInCountry(countryCode: string): Promise<Place[]>;
  listCountries(): Promise<Country[]>;
  searchPlaces(query: string, options?: SearchOptions): Promise<Place[]>;
  findNearestTown(point: Coordinates): Promise<Place | null>;
  describeSite(point: Coordinates): Promise<Site>;
  /** Returns the glowMag at each point, or null outside the grid. */
  sampleGlow(points: readonly Coordinates[]): Promise<(number | null)[]>;
  findNearestDarkLand(origin: Coordinates): Promise<DarkLand | null>;
}

export function createCatalog(database: SqlDatabase): Catalog {
  let grids: [glow: TiledGrid, land: TiledGrid, cloud: TiledGrid] | undefined;
  let parks: Place[] | undefined;

  async function getGrids() {
    grids ??= await Promise.all([
      openTiledGrid(database, 'glow'),
      openTiledGrid(database, 'land'),
      openTiledGrid(database, 'cloud'),
    ]);
    return grids;
  }

  function getPlaces(ids: readonly string[]): Promise<Place[]> {
    return selectPlaces(database, 'places JOIN json_each(?) ON value = places.id ORDER BY key', [
      JSON.stringify(ids),
    ]);
  }

  async function listCountries(): Promise<Country[]> {
    const rows = await database.getAllAsync<{
      code: string;
      names: string;
      searchTerms: string;
      parkCount: number;
    }>(
      `SELECT code, names, json_group_array(term) AS searchTerms, park_count AS parkCount
       FROM qualifier_terms JOIN countries USING (code) GROUP BY code ORDER BY code`,
      [],
    );
    return rows.map((row) => ({
      ...row,
      names: JSON.parse(row.names) as Country['names'],
      searchTerms: JSON.parse(row.searchTerms) as string[],
    }));
  }

  async function sampleGlow(points: readonly Coordinates[]): Promise<(number | null)[]> {
    const [glow] = await getGrids();
    return (await glow.sampleFirstBand(points)).map((step) =>
      step === null ? null : convertStepToMag(step),
    );
  }

  async function describeSite(point: Coordinates): Promise<Site> {
    const [, land, cloud] = await getGrids();
    const [[glowMag = null], landCell, cloudCell] = await Promise.all([
      sampleGlow([point]),
      land.readCell(point),
      cloud.readCell(point),
    ]);
    if (!landCell || !cloudCell) throw new RangeError(`lat must be within -90..90, got ${point.lat}`);
    return {
      glowMag,
      usualCloudByMonth: cloudCell,
      timeZone: findTimeZone(point.lat, point.lon),
      isLand: landCell[0] === 1,
    };
  }

  return {
    getPlace: async (id) => (await getPlaces([id]))[0] ?? null,
    getPlaces,
    findParksWithin: (center, radiusKm) => findParksWithin(database, center, radiusKm),
    listParks: async () => (parks ??= await selectPlaces(database, `places WHERE ${IS_PARK}`, [])),
    listParksInCountry: (countryCode) =>
      selectPlaces(database, `places WHERE ${IS_PARK} AND country_code = ?`, [countryCode]),
    listCountries,
    searchPlaces: (query, options) => searchPlaces(database, query, options),
    findNearestTown: (point) => findNearestTown(database, point),
    describeSite,
    sampleGlow,
    async findNearestDarkLand(origin) {
      const [glow, land] = await getGrids();
      return findNearestDarkLand(glow, land, origin);
    },
  };
}
