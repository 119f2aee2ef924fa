import { HOUR_MS } from './time/units';

export const STALE_AGE_MS = 12 * HOUR_MS;

export type FeedStatus =
  | { state: 'off' }
  | { state: 'missing'; isOffline: boolean }
  | { state: 'fresh' | 'stale'; isOffline: boolean; ageMs: number };

interface FeedFacts {
  isSwitchedOn: boolean;
  isOnline: boolean;
  fetchedAtMs: number | null;
  nowMs: number;
}

/** Data is stale when it is over 12 hours old or the device is offline. */
export function getFeedStatus({ isSwitchedOn, isOnline, fetchedAtMs, nowMs }: FeedFacts): FeedStatus {
  if (!isSwitchedOn) return { state: 'off' };
  const isOffline = !isOnline;
  if (fetchedAtMs === null) return { state: 'missing', isOffline };
  const ageMs = Math.max(0, nowMs - fetchedAtMs);
  return { state: isOffline || ageMs > STALE_AGE_MS ? 'stale' : 'fresh', isOffline, ageMs };
}
