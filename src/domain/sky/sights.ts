import type { Sight, SkyCatalog } from './catalog';
import { convertEquatorialToVector } from './coordinates';
import { findConstellation } from './landmarks';
import { createTrack, getTrackDirection } from './tracks';
import type { NightContext, SightItem } from './types';
import { findBestViewing, findTimesAbove } from './viewing';
import { computeAltitude, createObserver } from '../astronomy/altitude';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import { containsTime, getDurationMs, subtractIntervals } from '../time/interval';
import { HOUR_MS, MINUTE_MS } from '../time/units';

const MIN_ALTITUDE_DEGREES = 15;
const MIN_DURATION_MS = 30 * MINUTE_MS;
/** Sky brightnesses in mag/arcsec²: with the Sun at −12°, and from a full Moon alone. */
const NAUTICAL_SKY_MAG = 19;
const FULL_MOON_SKY_MAG = 18;
/** A half Moon gives about a tenth of a full Moon's light. */
const MOONLIGHT_EXPONENT = 3.4;
/** More time than this does not raise a sight in the ranking. */
const MAX_RANKED_DURATION_MS = 4 * HOUR_MS;

/** The sky brightness in mag/arcsec² while the Moon is up. */
export function computeMoonlitSkyMag(glowMag: number, moonIllumination: number): number {
  const moonFlux = 10 ** (-0.4 * FULL_MOON_SKY_MAG) * moonIllumination ** MOONLIGHT_EXPONENT;
  return -2.5 * Math.log10(10 ** (-0.4 * glowMag) + moonFlux);
}

function findSightItem(context: NightContext, sight: Sight, catalog: SkyCatalog): SightItem | null {
  const { place, night, epochMs, nauticalNight } = context;
  if (place.glowMag < sight.minSkyMag) return null;

  const window = sight.minSkyMag <= NAUTICAL_SKY_MAG ? nauticalNight : night.darkness;
  const isHiddenByMoon = computeMoonlitSkyMag(place.glowMag, night.moonIllumination) < sight.minSkyMag;
  const track = createTrack(epochMs, convertEquatorialToVector(sight));
  const intervals = findTimesAbove(track, place, window, MIN_ALTITUDE_DEGREES)
    .flatMap((interval) => (isHiddenByMoon ? subtractIntervals(interval, night.moonUpIntervals) : interval))
    .filter((interval) => getDurationMs(interval) >= MIN_DURATION_MS);
  const observer = createObserver(place);
  // Altitudes are below π, so any time in true darkness beats any time in twilight.
  const getQuality = (timeMs: number): number =>
    computeAltitude(track, observer, timeMs) +
    (night.darkness && containsTime(night.darkness, timeMs) ? Math.PI : 0);
  const viewing = findBestViewing(intervals, getQuality, (timeMs) => getTrackDirection(track, place, timeMs));
  if (!viewing) return null;

  const targetId = `sight:${sight.id}` as const;
  return {
    kind: 'sight',
    id: targetId,
    targetId,
    ...viewing,
    sight,
    requiresMoonDown: isHiddenByMoon,
    constellation: findConstellation(sight, catalog),
  };
}

/** Altitude and duration are each worth up to one step of the catalog's rank. */
function computeSortKey({ sight, altitudeDegrees, bestInterval }: SightItem): number {
  const durationFraction = Math.min(1, getDurationMs(bestInterval) / MAX_RANKED_DURATION_MS);
  return Math.sin(altitudeDegrees * RADIANS_PER_DEGREE) + durationFraction - sight.rank;
}

/** Every binocular sight that the place's glow and the night's Moon allow, best first. */
export function listSights(context: NightContext, catalog: SkyCatalog): SightItem[] {
  return catalog.sights
    .flatMap((sight) => findSightItem(context, sight, catalog) ?? [])
    .sort((first, second) => computeSortKey(second) - computeSortKey(first));
}
