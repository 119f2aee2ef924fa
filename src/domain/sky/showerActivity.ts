import { SearchSunLongitude } from 'astronomy-engine';

import type { EquatorialPosition, MeteorShower } from './catalog';
import { getNightSpan } from '../astronomy/nightSpan';
import type { NightLocation } from '../astronomy/types';
import { normalizeDegrees } from '../geo/angle';
import { addNights, formatUtcDate } from '../time/nightDate';
import type { Interval, NightDate } from '../time/types';
import { DAY_MS, HOUR_MS } from '../time/units';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const J2000_MEAN_SOLAR_LONGITUDE_DEGREES = 280.46;
const SIDEREAL_YEAR_MS = 365.256363 * DAY_MS;
const MS_PER_SOLAR_DEGREE = SIDEREAL_YEAR_MS / 360;
const PRECESSION_DEGREES_PER_YEAR = 0.013969;
/** The true Sun is at most 2 days ahead of or behind the mean Sun. */
const PEAK_ESTIMATE_ERROR_MS = 3 * DAY_MS;
/** 03:00 mean solar time, counted from the start of the night's span: most radiants are highest before dawn. */
const TYPICAL_BEST_TIME_OFFSET_MS = 15 * HOUR_MS;

/** When the mean Sun passes the peak's longitude, in the year nearest to `nearMs`. */
function estimatePeakMs(shower: MeteorShower, nearMs: number): number {
  const referenceMs =
    J2000_MS + (shower.peakLongitudeDeg - J2000_MEAN_SOLAR_LONGITUDE_DEGREES) * MS_PER_SOLAR_DEGREE;
  return referenceMs + Math.round((nearMs - referenceMs) / SIDEREAL_YEAR_MS) * SIDEREAL_YEAR_MS;
}

/** The shower's peak that is nearest to `nearMs`. */
export function findPeakMs(shower: MeteorShower, nearMs: number): number {
  const estimateMs = estimatePeakMs(shower, nearMs);
  // The search takes a longitude from the equinox of date.
  const precession = ((estimateMs - J2000_MS) / SIDEREAL_YEAR_MS) * PRECESSION_DEGREES_PER_YEAR;
  return SearchSunLongitude(
    normalizeDegrees(shower.peakLongitudeDeg + precession),
    new Date(estimateMs - PEAK_ESTIMATE_ERROR_MS),
    (2 * PEAK_ESTIMATE_ERROR_MS) / DAY_MS,
  )!.date.getTime();
}

/** The shower's peaks within `interval`, in time order. */
export function listPeaksMs(shower: MeteorShower, { startMs, endMs }: Interval): number[] {
  const peaksMs: number[] = [];
  const lastEstimateMs = endMs + PEAK_ESTIMATE_ERROR_MS;
  for (let nearMs = estimatePeakMs(shower, startMs); nearMs < lastEstimateMs; nearMs += SIDEREAL_YEAR_MS) {
    if (nearMs > startMs - PEAK_ESTIMATE_ERROR_MS) peaksMs.push(findPeakMs(shower, nearMs));
  }
  return peaksMs.filter((peakMs) => startMs <= peakMs && peakMs < endMs);
}

function getDegreesFromPeak(peakMs: number, timeMs: number): number {
  return (timeMs - peakMs) / MS_PER_SOLAR_DEGREE;
}

/** To within 2 days, which is as sharp as the ends of a shower are. */
export function isShowerActive(shower: MeteorShower, timeMs: number): boolean {
  const longitude = shower.peakLongitudeDeg + getDegreesFromPeak(estimatePeakMs(shower, timeMs), timeMs);
  return shower.startLongitudeDeg <= longitude && longitude <= shower.endLongitudeDeg;
}

/** The zenithal hourly rate at `timeMs` as a fraction of the peak's. */
export function computeActivity(shower: MeteorShower, peakMs: number, timeMs: number): number {
  const degrees = getDegreesFromPeak(peakMs, timeMs);
  return 10 ** (degrees < 0 ? shower.riseSlope * degrees : -shower.fallSlope * degrees);
}

/** Outside the shower's dates the radiant stays at the nearer end of its path. */
export function getRadiant(shower: MeteorShower, peakMs: number, timeMs: number): EquatorialPosition {
  const degrees = Math.min(
    shower.endLongitudeDeg - shower.peakLongitudeDeg,
    Math.max(shower.startLongitudeDeg - shower.peakLongitudeDeg, getDegreesFromPeak(peakMs, timeMs)),
  );
  return {
    raDeg: normalizeDegrees(shower.raDeg + shower.raDrift * degrees),
    decDeg: shower.decDeg + shower.decDrift * degrees,
  };
}

/** The night whose hours before dawn are nearest to the peak. */
export function getPeakNightDate(location: NightLocation, peakMs: number): NightDate {
  const utcDate = formatUtcDate(peakMs);
  const bestTimeMs = getNightSpan(location, utcDate).startMs + TYPICAL_BEST_TIME_OFFSET_MS;
  return addNights(utcDate, Math.round((peakMs - bestTimeMs) / DAY_MS));
}
