import { getTonightDate } from '@/domain/astronomy/tonight';
import { computeDistanceKm } from '@/domain/geo/distance';
import type { Coordinates, Place } from '@/domain/place';
import { DAYS_PER_WEEK } from '@/domain/planning/calendar';
import { listNightDates } from '@/domain/time/nightDate';
import type { Scorer } from '@/state/scorer';

export const PARK_SORTS = ['tonight', 'week', 'nearest'] as const;

export type ParkSort = (typeof PARK_SORTS)[number];

export interface SortContext {
  scorer: Pick<Scorer, 'getScore'>;
  nowMs: number;
  origin: Coordinates | null;
}

/** A park with a higher value comes first. */
function getSortValue(park: Place, sort: ParkSort, { scorer, nowMs, origin }: SortContext): number {
  if (sort === 'nearest') return origin ? -computeDistanceKm(origin, park) : 0;
  const nightDates = listNightDates(getTonightDate(park, nowMs), sort === 'week' ? DAYS_PER_WEEK : 1);
  return Math.max(...nightDates.map((nightDate) => scorer.getScore(park, nightDate).total));
}

/** Ties go to the darker sky. */
export function sortParks(parks: readonly Place[], sort: ParkSort, context: SortContext): Place[] {
  return parks
    .map((park) => ({ park, value: getSortValue(park, sort, context) }))
    .sort((first, second) => second.value - first.value || second.park.glowMag - first.park.glowMag)
    .map(({ park }) => park);
}

export function isSorted(parks: readonly Place[], sort: ParkSort, context: SortContext): boolean {
  const values = parks.map((park) => getSortValue(park, sort, context));
  return values.every((value, index) => index === 0 || value <= values[index - 1]!);
}
