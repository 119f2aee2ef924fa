import { isMilkyWayHiddenByGlow } from './core';
import { findEclipseItem } from './lunarEclipses';
import type { EclipseContact, SkyPlace } from './types';
import { createNightContext, getObservingWindow } from './viewing';
import { computeCoreWindow } from '../astronomy/milkyWayCore';
import { computeNight } from '../astronomy/night';
import { getTonightDate } from '../astronomy/tonight';
import type { Night } from '../astronomy/types';
import { listNightDates } from '../time/nightDate';
import type { Interval } from '../time/types';
import { DAY_MS } from '../time/units';

type TransitionName =
  'sunset' | 'sunrise' | 'darknessStart' | 'darknessEnd' | 'moonrise' | 'moonset' | 'coreUp' | 'coreDown';

export type UpcomingEvent =
  { kind: 'transition'; name: TransitionName; timeMs: number } | ({ kind: 'eclipse' } & EclipseContact);

/** The ends of `intervals` that lie strictly inside `bounds`. An end on a bound is a cut, not an event. */
function listTransitions(
  intervals: readonly Interval[],
  bounds: Interval,
  [startName, endName]: [TransitionName, TransitionName],
): UpcomingEvent[] {
  return intervals
    .flatMap(({ startMs, endMs }): UpcomingEvent[] => [
      { kind: 'transition', name: startName, timeMs: startMs },
      { kind: 'transition', name: endName, timeMs: endMs },
    ])
    .filter(({ timeMs }) => bounds.startMs < timeMs && timeMs < bounds.endMs);
}

function listDarknessEvents(place: SkyPlace, night: Night): UpcomingEvent[] {
  if (!night.darkness) return [];
  const coreIntervals = isMilkyWayHiddenByGlow(place) ? [] : computeCoreWindow(place, night).visibleIntervals;
  return [
    ...listTransitions([night.darkness], night.span, ['darknessStart', 'darknessEnd']),
    ...listTransitions(coreIntervals, night.darkness, ['coreUp', 'coreDown']),
  ];
}

function listNightEvents(place: SkyPlace, night: Night): UpcomingEvent[] {
  const contacts = findEclipseItem(createNightContext(place, night))?.contacts ?? [];
  const window = getObservingWindow(night);
  return [
    ...listTransitions([window], night.span, ['sunset', 'sunrise']),
    ...listTransitions(night.moonUpIntervals, window, ['moonrise', 'moonset']),
    ...listDarknessEvents(place, night),
    ...contacts.map((contact): UpcomingEvent => ({ kind: 'eclipse', ...contact })),
  ];
}

/** The events of the 24 hours after `nowMs`, in time order, without those between a sunrise and a sunset. */
export function listUpcomingEvents(place: SkyPlace, nowMs: number): UpcomingEvent[] {
  return listNightDates(getTonightDate(place, nowMs), 2)
    .flatMap((nightDate) => listNightEvents(place, computeNight(place, nightDate)))
    .filter(({ timeMs }) => nowMs < timeMs && timeMs < nowMs + DAY_MS)
    .sort((first, second) => first.timeMs - second.timeMs);
}
