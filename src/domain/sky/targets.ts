import { getEphemerisSegment } from '../astronomy/ephemeris';
import type { Coordinates } from '../place';
import { getAuroraPosition } from './aurora';
import type { EquatorialPosition, SkyCatalog } from './catalog';
import {
  computeHorizonRotation,
  convertEquatorialToVector,
  convertVectorToHorizontal,
  type HorizontalPosition,
  rotateVector,
  type Vector3,
} from './coordinates';
import { getPlanetVector, PLANET_NAMES } from './planets';
import { findPeakMs, getRadiant } from './showerActivity';
import { getMoonDirection, getTrackDirection } from './tracks';

function findJ2000Direction(targetId: string, timeMs: number, catalog: SkyCatalog): Vector3 | null {
  const planet = PLANET_NAMES.find((name) => targetId === `planet:${name}`);
  if (planet) return getPlanetVector(planet, timeMs);

  const findEntry = <Entry extends { id: string }>(prefix: string, entries: readonly Entry[]) =>
    targetId.startsWith(prefix) ? entries.find(({ id }) => targetId === prefix + id) : undefined;
  const shower = findEntry('shower:', catalog.showers);
  const position: EquatorialPosition | undefined = shower
    ? getRadiant(shower, findPeakMs(shower, timeMs), timeMs)
    : (findEntry('sight:', catalog.sights) ??
      findEntry('star:', catalog.namedStars) ??
      findEntry('constellation:', catalog.constellations));
  return position ? convertEquatorialToVector(position) : null;
}

/**
 * Where a `TargetId` is at `timeMs`, above or below the horizon.
 * The parameter is any string, because ids arrive in routes and links; an unknown one gives null.
 */
export function getTargetPosition(
  targetId: string,
  location: Coordinates,
  timeMs: number,
  catalog: SkyCatalog,
): HorizontalPosition | null {
  switch (targetId) {
    case 'aurora':
      return getAuroraPosition(location);
    case 'moon':
      return convertVectorToHorizontal(getMoonDirection(location, timeMs));
    case 'sun':
      return convertVectorToHorizontal(getTrackDirection(getEphemerisSegment(timeMs).sun, location, timeMs));
    case 'core':
      return convertVectorToHorizontal(
        getTrackDirection(getEphemerisSegment(timeMs).milkyWayCore, location, timeMs),
      );
    default: {
      const direction = findJ2000Direction(targetId, timeMs, catalog);
      return (
        direction &&
        convertVectorToHorizontal(rotateVector(computeHorizonRotation(location, timeMs), direction))
      );
    }
  }
}
