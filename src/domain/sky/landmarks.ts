import { Constellation as identifyConstellation } from 'astronomy-engine';

import type { Constellation, EquatorialPosition, NamedStar, SkyCatalog } from './catalog';
import { computeSeparationDegrees, convertEquatorialToVector, type Vector3 } from './coordinates';

/** About the field of view of ordinary binoculars. */
const NEARBY_STAR_DEGREES = 6;

/** The constellation whose IAU boundary contains `position`. */
export function findConstellation(position: EquatorialPosition, catalog: SkyCatalog): Constellation {
  const { symbol } = identifyConstellation(position.raDeg / 15, position.decDeg);
  const constellation = catalog.constellations.find(({ id }) => id === symbol);
  if (!constellation) throw new Error(`catalog.constellations has no entry with id "${symbol}"`);
  return constellation;
}

/** The brightest named star within 6° of the J2000 `direction`. The catalog lists the brightest first. */
export function findNearbyStar(direction: Vector3, catalog: SkyCatalog): NamedStar | null {
  const isNearby = (star: NamedStar): boolean =>
    computeSeparationDegrees(direction, convertEquatorialToVector(star)) <= NEARBY_STAR_DEGREES;
  return catalog.namedStars.find(isNearby) ?? null;
}
