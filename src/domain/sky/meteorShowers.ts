import type { MeteorShower, SkyCatalog } from './catalog';
import { convertEquatorialToVector } from './coordinates';
import { computeActivity, findPeakMs, getPeakNightDate, getRadiant, isShowerActive } from './showerActivity';
import { createTrack, getTrackDirection } from './tracks';
import type { MeteorShowerItem, NightContext } from './types';
import { findBestViewing, findTimesAbove, NAUTICAL_SUN_DEGREES } from './viewing';
import { computeAltitude, createObserver } from '../astronomy/altitude';
import { getEphemerisSegment } from '../astronomy/ephemeris';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import { BRIGHT_MOON_ILLUMINATION } from '../scoring/bestHours';
import { computeLimitingMag } from '../scoring/skyBrightness';
import { containsTime } from '../time/interval';
import { countNightsBetween } from '../time/nightDate';

const MIN_RADIANT_DEGREES = 10;
/** The limiting magnitude for which the zenithal hourly rate is defined. */
const ZHR_LIMITING_MAG = 6.5;
const DARK_SUN_DEGREES = -18;
const NAUTICAL_TWILIGHT_PENALTY_MAG = 1.5;
/** A lower rate cannot be told from sporadic meteors, so it is listed only on the peak night. */
const MIN_LISTED_RATE = 3;

function getMoonlight({ night }: NightContext, timeMs: number): number {
  return night.moonUpIntervals.some((interval) => containsTime(interval, timeMs))
    ? night.moonIllumination
    : 0;
}

function computeTwilightPenaltyMag(sunDegrees: number): number {
  const twilight = Math.max(0, sunDegrees - DARK_SUN_DEGREES) / (NAUTICAL_SUN_DEGREES - DARK_SUN_DEGREES);
  return NAUTICAL_TWILIGHT_PENALTY_MAG * twilight ** 2;
}

/** The item for a shower that peaks at `peakMs`, or null if its radiant stays low or its rate is negligible. */
export function findShowerItem(
  context: NightContext,
  shower: MeteorShower,
  peakMs: number,
): MeteorShowerItem | null {
  const { place, night, epochMs, nauticalNight } = context;
  const radiant = getRadiant(shower, peakMs, epochMs);
  const track = createTrack(epochMs, convertEquatorialToVector(radiant));
  const { sun } = getEphemerisSegment(epochMs);
  const observer = createObserver(place);

  const computeRatePerZhr = (timeMs: number): number => {
    const limitingMag =
      computeLimitingMag(place.glowMag, getMoonlight(context, timeMs)) -
      computeTwilightPenaltyMag(computeAltitude(sun, observer, timeMs) / RADIANS_PER_DEGREE);
    return (
      computeActivity(shower, peakMs, timeMs) *
      Math.sin(computeAltitude(track, observer, timeMs)) *
      shower.populationIndex ** (limitingMag - ZHR_LIMITING_MAG)
    );
  };
  const viewing = findBestViewing(
    findTimesAbove(track, place, nauticalNight, MIN_RADIANT_DEGREES),
    computeRatePerZhr,
    (timeMs) => getTrackDirection(track, place, timeMs),
  );
  if (!viewing) return null;

  const ratePerZhr = computeRatePerZhr(viewing.bestTimeMs);
  const rate = { min: Math.floor(shower.minZhr * ratePerZhr), max: Math.ceil(shower.maxZhr * ratePerZhr) };
  const peakNightDate = getPeakNightDate(place, peakMs);
  const nightsFromPeak = countNightsBetween(peakNightDate, night.nightDate);
  if (rate.max < MIN_LISTED_RATE && nightsFromPeak !== 0) return null;

  const targetId = `shower:${shower.id}` as const;
  return {
    kind: 'meteorShower',
    id: targetId,
    targetId,
    ...viewing,
    shower,
    rate,
    isMoonlit: getMoonlight(context, viewing.bestTimeMs) > BRIGHT_MOON_ILLUMINATION,
    peakNightDate,
    nightsFromPeak,
  };
}

/** Highest rate first. */
export function listMeteorShowers(context: NightContext, catalog: SkyCatalog): MeteorShowerItem[] {
  return catalog.showers
    .filter((shower) => isShowerActive(shower, context.epochMs))
    .flatMap((shower) => findShowerItem(context, shower, findPeakMs(shower, context.epochMs)) ?? [])
    .sort((first, second) => second.rate.max - first.rate.max);
}
