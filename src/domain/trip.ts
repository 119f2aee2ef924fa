import type { NightDate } from './time/types';

/** What the user knows about a night. */
export interface TripConditions {
  seenTotal: number;
  /** Null when closures were unknown. */
  seenClosureIds: string[] | null;
}

/** A planned night, with the conditions that the user last saw, so that a change can be pointed out. */
export interface Trip extends TripConditions {
  nightDate: NightDate;
}

export interface TripChanges {
  total: { from: number; to: number } | null;
  newClosureIds: string[];
  liftedClosureCount: number;
}

/** Each forecast run moves a total by a few points, which is not worth a notice. */
const MIN_TOTAL_CHANGE = 5;

/** Compares what the user saw with the `current` conditions. Returns null when nothing notable has changed. */
export function findTripChanges(seen: TripConditions, current: TripConditions): TripChanges | null {
  const seenIds = seen.seenClosureIds ?? [];
  // Unknown closures are neither new nor lifted.
  const currentIds = current.seenClosureIds ?? seenIds;
  const newClosureIds = currentIds.filter((id) => !seenIds.includes(id));
  const liftedClosureCount = seenIds.filter((id) => !currentIds.includes(id)).length;
  const hasTotalChanged = Math.abs(current.seenTotal - seen.seenTotal) >= MIN_TOTAL_CHANGE;
  if (!hasTotalChanged && newClosureIds.length === 0 && liftedClosureCount === 0) return null;
  return {
    total: hasTotalChanged ? { from: seen.seenTotal, to: current.seenTotal } : null,
    newClosureIds,
    liftedClosureCount,
  };
}
