import { convertVectorToHorizontal } from './coordinates';
import { getMoonDirection, getTrackDirection } from './tracks';
import type { AltitudeSample, CoreItem, CoreVisibility, NightContext, SkyPlace } from './types';
import { findHighestViewing } from './viewing';
import { getEphemerisSegment } from '../astronomy/ephemeris';
import { computeCoreWindow, type CoreWindow } from '../astronomy/milkyWayCore';
import { computeNight } from '../astronomy/night';
import type { NightLocation } from '../astronomy/types';
import { getDurationMs } from '../time/interval';
import { addNights } from '../time/nightDate';
import type { Interval, NightDate } from '../time/types';

const CURVE_SEGMENT_COUNT = 48;
/** The Milky Way disappears in a sky brighter than this, in mag/arcsec²: about Bortle class 7. */
const MIN_MILKY_WAY_GLOW_MAG = 19;
const WEEKS_PER_YEAR = 52;

export function isMilkyWayHiddenByGlow({ glowMag }: SkyPlace): boolean {
  return glowMag < MIN_MILKY_WAY_GLOW_MAG;
}

/** A night in the first week after `nightDate` with the core 10° high in true darkness; null if a year has none. */
export function findCoreReturn(location: NightLocation, nightDate: NightDate): NightDate | null {
  for (let weekCount = 1; weekCount <= WEEKS_PER_YEAR; weekCount++) {
    const night = computeNight(location, addNights(nightDate, 7 * weekCount));
    if (computeCoreWindow(location, night).visibleIntervals.length > 0) return night.nightDate;
  }
  return null;
}

function getVisibility({ place, night, epochMs }: NightContext, coreWindow: CoreWindow): CoreVisibility {
  if (!coreWindow.canReachMinAltitude) return { status: 'neverHighEnough', viewing: null };
  if (!night.darkness) return { status: 'noDarkness', viewing: null };

  const track = getEphemerisSegment(epochMs).milkyWayCore;
  const moonFreeViewing = findHighestViewing(track, place, coreWindow.moonFreeIntervals);
  if (moonFreeViewing) return { status: 'moonFree', viewing: moonFreeViewing };
  const viewing = findHighestViewing(track, place, coreWindow.visibleIntervals);
  return viewing ? { status: 'moonlit', viewing } : { status: 'outOfSeason', viewing: null };
}

function sampleAltitudes({ place, epochMs }: NightContext, window: Interval): AltitudeSample[] {
  const track = getEphemerisSegment(epochMs).milkyWayCore;
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const timeMs = Math.round(window.startMs + (getDurationMs(window) * index) / CURVE_SEGMENT_COUNT);
    return {
      timeMs,
      coreDegrees: convertVectorToHorizontal(getTrackDirection(track, place, timeMs)).altitudeDegrees,
      moonDegrees: convertVectorToHorizontal(getMoonDirection(place, timeMs, epochMs)).altitudeDegrees,
    };
  });
}

export function computeCoreItem(context: NightContext, curveWindow: Interval): CoreItem {
  const coreWindow = computeCoreWindow(context.place, context.night);
  return {
    kind: 'core',
    targetId: 'core',
    ...getVisibility(context, coreWindow),
    moonFreeHours: coreWindow.moonFreeHours,
    isHiddenByGlow: isMilkyWayHiddenByGlow(context.place),
    altitudeCurve: sampleAltitudes(context, curveWindow),
  };
}
