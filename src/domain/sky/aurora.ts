import { countNightsAhead } from '../astronomy/tonight';
import { clamp } from '../clamp';
import { normalizeLongitude } from '../geo/angle';
import type { Coordinates } from '../place';
import type { HorizontalPosition } from './coordinates';
import type { AuroraItem, AuroraStatus, NightContext } from './types';
import { parseUtcTime } from '../time/parseUtcTime';
import { HOUR_MS } from '../time/units';

const MIN_PROBABILITY_PCT = 10;
const MAX_GRID_AGE_MS = 3 * HOUR_MS;
const POLEWARD_ALTITUDE_DEGREES = 30;

/** The grid as the server sends it. A 1° cell that is absent has a probability below 10%. */
export interface AuroraForecast {
  fetchedAt: string;
  forecastTime: string;
  cells: readonly (Coordinates & { prob: number })[];
}

/** The grid gives no direction, so the target is the poleward sky, where a display usually begins. */
export function getAuroraPosition({ lat }: Coordinates): HorizontalPosition {
  return { altitudeDegrees: POLEWARD_ALTITUDE_DEGREES, azimuthDegrees: lat >= 0 ? 0 : 180 };
}

function getProbabilityPct(grid: AuroraForecast, location: Coordinates): number {
  const lat = Math.round(location.lat);
  const lon = normalizeLongitude(Math.round(location.lon));
  return grid.cells.find((cell) => cell.lat === lat && normalizeLongitude(cell.lon) === lon)?.prob ?? 0;
}

/** True when a grid could put the aurora on the list, so that it is worth requesting. */
export function canListAurora(context: NightContext, nowMs: number): boolean {
  return findAurora(context, null, nowMs).status === 'unknown';
}

export function findAurora(
  { place, night, nauticalNight }: NightContext,
  grid: AuroraForecast | null,
  nowMs: number,
): { status: AuroraStatus; item?: AuroraItem } {
  if (countNightsAhead(place, night.span, nowMs) !== 0) return { status: 'notTonight' };
  if (!nauticalNight || nowMs >= nauticalNight.endMs) return { status: 'tooBright' };
  const isFresh = grid !== null && nowMs - parseUtcTime(grid.fetchedAt) < MAX_GRID_AGE_MS;
  if (!isFresh) return { status: 'unknown' };
  const probabilityPct = getProbabilityPct(grid, place);
  if (probabilityPct < MIN_PROBABILITY_PCT) return { status: 'unlikely' };

  const forecastTimeMs = parseUtcTime(grid.forecastTime);
  return {
    status: 'listed',
    item: {
      kind: 'aurora',
      id: 'aurora',
      targetId: 'aurora',
      visibleIntervals: [nauticalNight],
      bestInterval: nauticalNight,
      bestTimeMs: clamp(Math.max(forecastTimeMs, nowMs), nauticalNight.startMs, nauticalNight.endMs),
      ...getAuroraPosition(place),
      probabilityPct,
      forecastTimeMs,
    },
  };
}
