import { parsePointId } from '@/domain/geo/pointId';
import { getRegionId } from '@/domain/geo/regionId';
import type { Coordinates, Place, Site } from '@/domain/place';
import { NATURAL_SKY_MAG } from '@/domain/scoring/skyBrightness';

import type { Catalog } from './catalog/catalog';

/** Builds a place that is not in the catalog from the grids' values for it. Its forecast cell is 0.1°. */
export function buildSpotPlace(spot: Coordinates & Pick<Place, 'id' | 'name'>, site: Site): Place {
  return {
    id: spot.id,
    kind: 'userSpot',
    name: spot.name,
    localNames: {},
    countryCode: '',
    adminArea: null,
    lat: spot.lat,
    lon: spot.lon,
    timeZone: site.timeZone,
    regionId: getRegionId(spot, 0.1),
    // The grid ends at 60° S and 80° N, where there are no towns, so a natural sky is assumed beyond it.
    glowMag: site.glowMag ?? NATURAL_SKY_MAG,
    isGlowAssumed: site.glowMag === null,
    usualCloudByMonth: site.usualCloudByMonth,
    elevationM: null,
    isProtectedArea: false,
    darkSkyCategory: null,
    usParkCode: null,
  };
}

/**
 * Returns the place for a point id, or null for any other id. It bears the nearest town's name, and uses the
 * 0.5° forecast cell because it may be the device's position.
 */
export async function createPointPlace(catalog: Catalog, placeId: string): Promise<Place | null> {
  const point = parsePointId(placeId);
  if (!point) return null;

  const town = await catalog.findNearestTown(point);
  const place = buildSpotPlace(
    { ...point, id: placeId, name: town?.name ?? '' },
    await catalog.describeSite(point),
  );
  return { ...place, localNames: town?.localNames ?? {}, regionId: getRegionId(point, 0.5) };
}
