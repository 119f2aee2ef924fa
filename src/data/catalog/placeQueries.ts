import type { SqlDatabase, SqlValue } from '@/data/sql';
import { computeDistanceKm, getBoundingBoxes } from '@/domain/geo/distance';
import { getRegionId } from '@/domain/geo/regionId';
import type { Coordinates, DarkSkyCategory, Place } from '@/domain/place';
import { NATURAL_SKY_MAG } from '@/domain/scoring/skyBrightness';

import { convertStepToMag } from './glowScale';

const COORDINATE_SCALE = 10_000;
const TOWN_SEARCH_RADII_KM = [25, 100, 400, 1600, 6400];

/** These conditions match the partial indexes of `places` literally, which SQLite requires. */
export const IS_PARK = "kind <> 'town'";
const IS_TOWN = "kind = 'town'";
const IS_IN_BOX = 'lat_e4 BETWEEN ? AND ? AND lon_e4 BETWEEN ? AND ?';

export type StoredKind = 'nationalPark' | 'protectedArea' | 'darkSite' | 'town';

interface PlaceRow extends Coordinates {
  id: string;
  kind: StoredKind;
  name: string;
  local_names: string | null;
  country_code: string;
  region_name: string | null;
  time_zone: string;
  glow_step: number | null;
  /** Text, because expo-sqlite's browser build overwrites a row's BLOB when it reads the next row. */
  cloud_hex: string;
  elevation_m: number | null;
  dark_sky_category: DarkSkyCategory | null;
  us_park_code: string | null;
}

const COORDINATE_COLUMNS = `lat_e4 / ${COORDINATE_SCALE}.0 AS lat, lon_e4 / ${COORDINATE_SCALE}.0 AS lon`;

/** `clauses` follows `FROM`, must include the table `places` and must not contain user text. */
export async function selectPlaces(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[],
): Promise<Place[]> {
  const rows = await database.getAllAsync<PlaceRow>(
    `SELECT places.id, kind, name, local_names, country_code, ${COORDINATE_COLUMNS},
       (SELECT name FROM regions WHERE code = region_code) AS region_name,
       (SELECT name FROM time_zones WHERE id = time_zone_id) AS time_zone,
       glow_step, hex(cloud_pct) AS cloud_hex, elevation_m, dark_sky_category, us_park_code
     FROM ${clauses}`,
    parameters,
  );
  return rows.map(convertRowToPlace);
}

export async function findParksWithin(
  database: SqlDatabase,
  center: Coordinates,
  radiusKm: number,
): Promise<Place[]> {
  const parksByBox = await Promise.all(
    listBoxParameters(center, radiusKm).map((box) =>
      selectPlaces(database, `places WHERE ${IS_PARK} AND ${IS_IN_BOX}`, box),
    ),
  );
  return parksByBox.flat().filter((park) => computeDistanceKm(center, park) <= radiusKm);
}

export async function findNearestTown(database: SqlDatabase, point: Coordinates): Promise<Place | null> {
  for (const radiusKm of TOWN_SEARCH_RADII_KM) {
    const townsByBox = await Promise.all(
      listBoxParameters(point, radiusKm).map((box) =>
        database.getAllAsync<Coordinates & { rank: number }>(
          `SELECT rank, ${COORDINATE_COLUMNS} FROM places WHERE ${IS_TOWN} AND ${IS_IN_BOX}`,
          box,
        ),
      ),
    );
    const [nearest] = townsByBox
      .flat()
      .map((town) => ({ rank: town.rank, distanceKm: computeDistanceKm(point, town) }))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (nearest && nearest.distanceKm <= radiusKm) {
      return (await selectPlaces(database, 'places WHERE rank = ?', [nearest.rank]))[0] ?? null;
    }
  }
  return null;
}

function listBoxParameters(center: Coordinates, radiusKm: number): number[][] {
  return getBoundingBoxes(center, radiusKm).map(({ minLat, maxLat, minLon, maxLon }) =>
    [minLat, maxLat, minLon, maxLon].map((degrees) => degrees * COORDINATE_SCALE),
  );
}

function parseHexBytes(hex: string): number[] {
  const bytes: number[] = [];
  for (let offset = 0; offset < hex.length; offset += 2)
    bytes.push(parseInt(hex.slice(offset, offset + 2), 16));
  return bytes;
}

function convertRowToPlace(row: PlaceRow): Place {
  return {
    id: row.id,
    kind: row.kind === 'protectedArea' ? 'nationalPark' : row.kind,
    name: row.name,
    localNames: row.local_names === null ? {} : (JSON.parse(row.local_names) as Place['localNames']),
    countryCode: row.country_code,
    adminArea: row.region_name,
    lat: row.lat,
    lon: row.lon,
    timeZone: row.time_zone,
    regionId: getRegionId(row, row.country_code === 'US' ? 0.1 : 0.5),
    glowMag: row.glow_step === null ? NATURAL_SKY_MAG : convertStepToMag(row.glow_step),
    isGlowAssumed: row.glow_step === null,
    usualCloudByMonth: parseHexBytes(row.cloud_hex),
    elevationM: row.elevation_m,
    isProtectedArea: row.kind === 'protectedArea',
    darkSkyCategory: row.dark_sky_category,
    usParkCode: row.us_park_code,
  };
}
