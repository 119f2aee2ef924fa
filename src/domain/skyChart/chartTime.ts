import type { Night } from '../astronomy/types';
import type { Coordinates } from '../place';
import type { SkyCatalog } from '../sky/catalog';
import { getTargetPosition } from '../sky/targets';
import { containsTime, getMidpointMs } from '../time/interval';
import type { Interval } from '../time/types';
import { MINUTE_MS } from '../time/units';

export const TIME_STEP_MS = 10 * MINUTE_MS;

const SEARCH_STEP_MS = 2 * TIME_STEP_MS;

const roundUpToStep = (timeMs: number): number => Math.ceil(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
const roundDownToStep = (timeMs: number): number => Math.floor(timeMs / TIME_STEP_MS) * TIME_STEP_MS;

/** Sunset to sunrise, or the night's span where either is missing, widened to whole steps. */
export function getScrubWindow({ sunsetMs, sunriseMs, span }: Night): Interval {
  return {
    startMs: roundDownToStep(sunsetMs ?? span.startMs),
    endMs: roundUpToStep(sunriseMs ?? span.endMs),
  };
}

/** The time at which the chart opens. Null means that it follows the clock. */
export function chooseInitialTimeMs(
  night: Night,
  nowMs: number,
  requestedMs: number | undefined,
): number | null {
  if (requestedMs !== undefined && containsTime(night.span, requestedMs)) return requestedMs;
  if (containsTime(getScrubWindow(night), nowMs)) return null;
  return roundUpToStep(night.darkness?.startMs ?? getMidpointMs(night.scoringWindow));
}

/** When the target is highest, in true darkness if it is up then. Null if it stays below the horizon all night. */
export function findBestTimeMs(
  targetId: string,
  location: Coordinates,
  night: Night,
  catalog: SkyCatalog,
): number | null {
  function findHighestMs({ startMs, endMs }: Interval): number | null {
    let highest = { timeMs: null as number | null, altitudeDegrees: 0 };
    for (let timeMs = roundUpToStep(startMs); timeMs <= endMs; timeMs += SEARCH_STEP_MS) {
      const altitudeDegrees = getTargetPosition(targetId, location, timeMs, catalog)?.altitudeDegrees ?? 0;
      if (altitudeDegrees > highest.altitudeDegrees) highest = { timeMs, altitudeDegrees };
    }
    return highest.timeMs;
  }
  return findHighestMs(night.scoringWindow) ?? findHighestMs(getScrubWindow(night));
}
