import { SearchLunarEclipse } from 'astronomy-engine';

import { clamp } from '../clamp';
import { convertVectorToHorizontal } from './coordinates';
import { computeSunBelow, SUN_THRESHOLDS } from '../astronomy/twilight';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import { memoize } from '../memoize';
import { getMoonDirection } from './tracks';
import type { EclipseContact, EclipseType, LunarEclipseItem, NightContext } from './types';
import { intersectIntervalLists } from './viewing';
import { containsTime, findLongestInterval, intersectIntervals } from '../time/interval';
import type { Interval } from '../time/types';
import { DAY_MS, MINUTE_MS } from '../time/units';

// Mean lunation 0, and the Moon's argument of latitude at its full Moon (Meeus, Astronomical Algorithms, 49 and 54).
const FIRST_FULL_MOON_MS = Date.UTC(2000, 0, 21, 8, 43);
const SYNODIC_MONTH_MS = 29.530588861 * DAY_MS;
const FIRST_LATITUDE_ARGUMENT_DEGREES = 356.046;
const LATITUDE_ARGUMENT_STEP_DEGREES = 390.67050284;
const MAX_ECLIPSE_LATITUDE_SINE = 0.36;
/** A true full Moon is within 14 hours of the mean one, and an eclipse lasts at most 6.5 hours. */
const MEAN_FULL_MOON_MARGIN_MS = DAY_MS;
const MAX_CACHED_LUNATION_COUNT = 64;

interface EclipsePhase extends Interval {
  type: EclipseType;
}

export interface LunarEclipse {
  peakMs: number;
  obscuration: number;
  /** Nested intervals, from the penumbral phase to the deepest. */
  phases: [EclipsePhase, ...EclipsePhase[]];
}

const findEclipseOfLunation = memoize((lunation: number): LunarEclipse | null => {
  // The library searches on until it finds an eclipse, which takes up to six lunations. Most can be ruled out first.
  const latitudeArgument = FIRST_LATITUDE_ARGUMENT_DEGREES + LATITUDE_ARGUMENT_STEP_DEGREES * lunation;
  if (Math.abs(Math.sin(latitudeArgument * RADIANS_PER_DEGREE)) > MAX_ECLIPSE_LATITUDE_SINE) return null;

  const fullMoonMs = FIRST_FULL_MOON_MS + lunation * SYNODIC_MONTH_MS;
  const eclipse = SearchLunarEclipse(new Date(fullMoonMs - MEAN_FULL_MOON_MARGIN_MS));
  const peakMs = eclipse.peak.date.getTime();
  if (peakMs > fullMoonMs + MEAN_FULL_MOON_MARGIN_MS) return null;

  const createPhase = (type: EclipseType, semidurationMinutes: number): EclipsePhase => {
    const semidurationMs = Math.round(semidurationMinutes * MINUTE_MS);
    return { type, startMs: peakMs - semidurationMs, endMs: peakMs + semidurationMs };
  };
  const phases: LunarEclipse['phases'] = [createPhase('penumbral', eclipse.sd_penum)];
  if (eclipse.sd_partial > 0) phases.push(createPhase('partial', eclipse.sd_partial));
  if (eclipse.sd_total > 0) phases.push(createPhase('total', eclipse.sd_total));
  return { peakMs, obscuration: eclipse.obscuration, phases };
}, MAX_CACHED_LUNATION_COUNT);

/** The eclipses that overlap `interval`, anywhere on Earth. */
export function listLunarEclipses(interval: Interval): LunarEclipse[] {
  const getLunation = (timeMs: number): number => (timeMs - FIRST_FULL_MOON_MS) / SYNODIC_MONTH_MS;
  const firstLunation = Math.ceil(getLunation(interval.startMs - MEAN_FULL_MOON_MARGIN_MS));
  const lastLunation = getLunation(interval.endMs + MEAN_FULL_MOON_MARGIN_MS);
  const eclipses: LunarEclipse[] = [];
  for (let lunation = firstLunation; lunation <= lastLunation; lunation++) {
    const eclipse = findEclipseOfLunation(lunation);
    if (eclipse && intersectIntervals(eclipse.phases[0], interval)) eclipses.push(eclipse);
  }
  return eclipses;
}

function listContacts({ phases, peakMs }: LunarEclipse): EclipseContact[] {
  const contacts = phases.flatMap(({ type, startMs, endMs }): EclipseContact[] => [
    { name: `${type}Start`, timeMs: startMs },
    { name: `${type}End`, timeMs: endMs },
  ]);
  contacts.push({ name: 'peak', timeMs: peakMs });
  return contacts.sort((first, second) => first.timeMs - second.timeMs);
}

/** The night's eclipse, if any of it happens with the Moon up and the Sun down. */
export function findEclipseItem({ place, night, epochMs }: NightContext): LunarEclipseItem | null {
  const [eclipse] = listLunarEclipses(night.span);
  const sunDown = eclipse && computeSunBelow(place, night.span, SUN_THRESHOLDS.horizon);
  if (!eclipse || !sunDown) return null;

  const moonVisible = intersectIntervalLists([sunDown], night.moonUpIntervals);
  const visiblePhases = eclipse.phases.flatMap((phase): EclipsePhase[] => {
    const interval = findLongestInterval(intersectIntervalLists([phase], moonVisible));
    return interval ? [{ type: phase.type, ...interval }] : [];
  });
  const deepestPhase = visiblePhases.at(-1);
  if (!deepestPhase) return null;

  const [wholeEclipse] = eclipse.phases;
  const visibleIntervals = intersectIntervalLists([wholeEclipse], moonVisible);
  const bestInterval = visibleIntervals.find((interval) => containsTime(interval, deepestPhase.startMs))!;
  const bestTimeMs = clamp(eclipse.peakMs, deepestPhase.startMs, deepestPhase.endMs);
  const isVisibleAt = (timeMs: number): boolean =>
    moonVisible.some((interval) => containsTime(interval, timeMs));
  return {
    kind: 'lunarEclipse',
    id: 'lunarEclipse',
    targetId: 'moon',
    visibleIntervals,
    bestInterval,
    bestTimeMs,
    ...convertVectorToHorizontal(getMoonDirection(place, bestTimeMs, epochMs)),
    visibleType: deepestPhase.type,
    globalType: eclipse.phases.at(-1)!.type,
    peakObscuration: eclipse.obscuration,
    contacts: listContacts(eclipse).filter(({ timeMs }) => isVisibleAt(timeMs)),
    isStartHidden: !isVisibleAt(wholeEclipse.startMs),
    isEndHidden: !isVisibleAt(wholeEclipse.endMs),
  };
}
