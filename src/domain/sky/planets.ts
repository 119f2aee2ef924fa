import { Body, GeoVector, Illumination } from 'astronomy-engine';

import type { SkyCatalog } from './catalog';
import { convertVectorToEquatorial, type Vector3 } from './coordinates';
import { findConstellation, findNearbyStar } from './landmarks';
import { createTrack } from './tracks';
import type { NightContext, PlanetItem, PlanetName } from './types';
import { findHighestViewing, findSunBelowDegrees, findTimesAbove } from './viewing';
import type { Track } from '../astronomy/ephemeris';

const BODY_BY_PLANET: Record<PlanetName, Body> = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

export const PLANET_NAMES = Object.keys(BODY_BY_PLANET) as readonly PlanetName[];

const MIN_ALTITUDE_DEGREES = 5;
/** How low the Sun must be for a planet of each brightness. Only Mercury gets fainter than the last row. */
const TWILIGHT_LIMITS = [
  { maxMagnitude: -3, sunDegrees: -4 },
  { maxMagnitude: 0, sunDegrees: -6 },
  { maxMagnitude: 2, sunDegrees: -9 },
];

export interface VisiblePlanet {
  item: PlanetItem;
  track: Track;
}

/** The planet's apparent geocentric position in the J2000 frame, in astronomical units. */
export function getPlanetVector(planet: PlanetName, timeMs: number): Vector3 {
  const { x, y, z } = GeoVector(BODY_BY_PLANET[planet], new Date(timeMs), true);
  return [x, y, z];
}

export function getPlanetMagnitude(planet: PlanetName, timeMs: number): number {
  return Illumination(BODY_BY_PLANET[planet], new Date(timeMs)).mag;
}

function findVisiblePlanet(
  { place, night, epochMs }: NightContext,
  planet: PlanetName,
  catalog: SkyCatalog,
): VisiblePlanet | null {
  const magnitude = getPlanetMagnitude(planet, epochMs);
  const limit = TWILIGHT_LIMITS.find(({ maxMagnitude }) => magnitude <= maxMagnitude);
  const window = limit && findSunBelowDegrees(place, night, limit.sunDegrees);
  if (!window) return null;

  const before = getPlanetVector(planet, night.span.startMs);
  const after = getPlanetVector(planet, night.span.endMs);
  const track = createTrack(epochMs, before, after);
  const viewing = findHighestViewing(
    track,
    place,
    findTimesAbove(track, place, window, MIN_ALTITUDE_DEGREES),
  );
  if (!viewing) return null;

  const midnightDirection: Vector3 = [before[0] + after[0], before[1] + after[1], before[2] + after[2]];
  const targetId = `planet:${planet}` as const;
  return {
    track,
    item: {
      kind: 'planet',
      id: targetId,
      targetId,
      ...viewing,
      planet,
      magnitude,
      constellation: findConstellation(convertVectorToEquatorial(midnightDirection), catalog),
      nearbyStar: findNearbyStar(midnightDirection, catalog),
    },
  };
}

/** The naked-eye planets that can be seen during the night, brightest first. */
export function listVisiblePlanets(context: NightContext, catalog: SkyCatalog): VisiblePlanet[] {
  return PLANET_NAMES.flatMap((planet) => findVisiblePlanet(context, planet, catalog) ?? []).sort(
    (first, second) => first.item.magnitude - second.item.magnitude,
  );
}
