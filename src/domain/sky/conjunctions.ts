import { computeSeparationDegrees, type Vector3 } from './coordinates';
import type { VisiblePlanet } from './planets';
import { getMoonDirection, getTrackDirection } from './tracks';
import type { ConjunctionItem, NightContext, PlanetName } from './types';
import { findBestViewing, intersectIntervalLists } from './viewing';
import type { Interval } from '../time/types';

const MAX_SEPARATION_DEGREES = 3;
/** The Moon moves at most 7.7° in half a night's span, and parallax adds 2°. */
const MAX_APPROACH_DEGREES = 10;

interface Companion {
  name: PlanetName | 'moon';
  visibleIntervals: Interval[];
  getDirection: (timeMs: number) => Vector3;
}

function findConjunction(
  { place, epochMs }: NightContext,
  companion: Companion,
  { item, track }: VisiblePlanet,
): ConjunctionItem | null {
  const getDirection = (timeMs: number): Vector3 => getTrackDirection(track, place, timeMs);
  const getSeparation = (timeMs: number): number =>
    computeSeparationDegrees(companion.getDirection(timeMs), getDirection(timeMs));
  if (getSeparation(epochMs) > MAX_SEPARATION_DEGREES + MAX_APPROACH_DEGREES) return null;

  // The best time is the highest of the times within the limit: the closest approach is often at the horizon.
  const viewing = findBestViewing(
    intersectIntervalLists(companion.visibleIntervals, item.visibleIntervals),
    (timeMs) => (getSeparation(timeMs) <= MAX_SEPARATION_DEGREES ? getDirection(timeMs)[2] : -Infinity),
    getDirection,
  );
  if (!viewing) return null;
  const separationDegrees = getSeparation(viewing.bestTimeMs);
  if (separationDegrees > MAX_SEPARATION_DEGREES) return null;
  return {
    kind: 'conjunction',
    id: `conjunction:${companion.name}-${item.planet}`,
    targetId: item.targetId,
    ...viewing,
    bodies: [companion.name, item.planet],
    separationDegrees,
    constellation: item.constellation,
  };
}

/** Pairs within 3° while both are visible, closest first. `planets` must be sorted brightest first. */
export function listConjunctions(context: NightContext, planets: VisiblePlanet[]): ConjunctionItem[] {
  const { place, night, epochMs } = context;
  const companions: Companion[] = [
    {
      name: 'moon',
      visibleIntervals: night.moonUpIntervals,
      getDirection: (timeMs) => getMoonDirection(place, timeMs, epochMs),
    },
    ...planets.map(({ item, track }) => ({
      name: item.planet,
      visibleIntervals: item.visibleIntervals,
      getDirection: (timeMs: number) => getTrackDirection(track, place, timeMs),
    })),
  ];
  // The Moon offsets the indexes by one, so the slice holds the planets fainter than the companion.
  return companions
    .flatMap((companion, index) =>
      planets.slice(index).flatMap((planet) => findConjunction(context, companion, planet) ?? []),
    )
    .sort((first, second) => first.separationDegrees - second.separationDegrees);
}
