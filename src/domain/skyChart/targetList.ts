import type { Coordinates } from '../place';
import type { SkyCatalog } from '../sky/catalog';
import type { HorizontalPosition } from '../sky/coordinates';
import { PLANET_NAMES } from '../sky/planets';
import { getTargetPosition } from '../sky/targets';
import type { SkyItem, TargetId } from '../sky/types';

export const TARGET_CATEGORIES = ['highlights', 'stars', 'constellations', 'sights'] as const;

export type TargetCategory = (typeof TARGET_CATEGORIES)[number];

export interface ChartTarget extends HorizontalPosition {
  targetId: TargetId;
}

export interface ListedTarget extends ChartTarget {
  category: TargetCategory;
}

/** Null for an id that names nothing, as a link may carry. */
export function locateTarget(
  targetId: string,
  location: Coordinates,
  timeMs: number,
  catalog: SkyCatalog,
): ChartTarget | null {
  const position = getTargetPosition(targetId, location, timeMs, catalog);
  return position && { targetId: targetId as TargetId, ...position };
}

export function isAboveHorizon({ altitudeDegrees }: HorizontalPosition): boolean {
  return altitudeDegrees > 0;
}

/** Everything that can be picked, the most prominent first within a category. `skyItems` supplies the active showers. */
export function listTargets(
  location: Coordinates,
  timeMs: number,
  catalog: SkyCatalog,
  skyItems: readonly SkyItem[],
): ListedTarget[] {
  const sortByRank = <Entry extends { rank: number }>(entries: readonly Entry[]): Entry[] =>
    [...entries].sort((first, second) => first.rank - second.rank);
  const idsByCategory: Record<TargetCategory, TargetId[]> = {
    highlights: [
      'moon',
      'core',
      ...PLANET_NAMES.map((name) => `planet:${name}` as const),
      ...skyItems.filter(({ kind }) => kind === 'meteorShower').map(({ targetId }) => targetId),
    ],
    stars: catalog.namedStars.map(({ id }) => `star:${id}` as const),
    constellations: sortByRank(catalog.constellations).map(({ id }) => `constellation:${id}` as const),
    sights: sortByRank(catalog.sights).map(({ id }) => `sight:${id}` as const),
  };
  return TARGET_CATEGORIES.flatMap((category) =>
    idsByCategory[category].map((id) => ({ category, ...locateTarget(id, location, timeMs, catalog)! })),
  );
}
