import { convertVectorToHorizontal } from './coordinates';
import { getMoonDirection, getTrackDirection } from './tracks';
import type { AltitudeSample, CoreItem, CoreVisibility, NightContext } from './types';
import { findHighestViewing } from './viewing';
import { getEphemerisSegment } from '../astronomy/ephemeris';
import { computeCoreWindow, type CoreWindow } from '../astronomy/milkyWayCore';
import { getDurationMs } from '../time/interval';
import type { Interval } from '../time/types';

const CURVE_SEGMENT_COUNT = 48;
/** The Milky Way disappears in a sky brighter than this, in mag/arcsec²: about Bortle class 7. */
const MIN_MILKY_WAY_GLOW_MAG = 19;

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
    isHiddenByGlow: context.place.glowMag < MIN_MILKY_WAY_GLOW_MAG,
    altitudeCurve: sampleAltitudes(context, curveWindow),
  };
}
