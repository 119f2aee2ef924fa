import { isMilkyWayHiddenByGlow } from './core';
import { findEclipseItem } from './lunarEclipses';
import type { EclipseContact, SkyPlace } from './types';
import { createNightContext } from './viewing';
import { computeCoreWindow } from '../astronomy/milkyWayCore';
import { computeNight } from '../astronomy/night';
import {
  getSunDownInterval,
  listBoundaries,
  listScheduleEvents,
  type ScheduleEvent,
} from '../astronomy/nightSchedule';
import { getTonightDate } from '../astronomy/tonight';
import type { Night } from '../astronomy/types';
import { listNightDates } from '../time/nightDate';
import { DAY_MS } from '../time/units';

export type UpcomingEvent =
  | ({ kind: 'schedule' } & ScheduleEvent)
  | ({ kind: 'eclipse' } & EclipseContact)
  | { kind: 'core'; name: 'coreUp' | 'coreDown'; timeMs: number };

/** The core's crossings of 10° within true darkness. */
function listCoreEvents(place: SkyPlace, night: Night): UpcomingEvent[] {
  if (isMilkyWayHiddenByGlow(place)) return [];
  return computeCoreWindow(place, night)
    .visibleIntervals.flatMap((interval) =>
      listBoundaries(interval, night.scoringWindow, 'coreUp', 'coreDown'),
    )
    .map((event) => ({ kind: 'core', ...event }));
}

function listNightEvents(place: SkyPlace, night: Night): UpcomingEvent[] {
  const { startMs, endMs } = getSunDownInterval(night);
  const scheduleEvents = listScheduleEvents(place, night).filter(
    ({ name, timeMs }) =>
      name !== 'civilDusk' && name !== 'civilDawn' && startMs <= timeMs && timeMs <= endMs,
  );
  const contacts = findEclipseItem(createNightContext(place, night))?.contacts ?? [];
  return [
    ...scheduleEvents.map((event): UpcomingEvent => ({ kind: 'schedule', ...event })),
    ...contacts.map((contact): UpcomingEvent => ({ kind: 'eclipse', ...contact })),
    ...listCoreEvents(place, night),
  ];
}

/** The events of the 24 hours after `nowMs`, in time order, without those between a sunrise and a sunset. */
export function listUpcomingEvents(place: SkyPlace, nowMs: number): UpcomingEvent[] {
  return listNightDates(getTonightDate(place, nowMs), 2)
    .flatMap((nightDate) => listNightEvents(place, computeNight(place, nightDate)))
    .filter(({ timeMs }) => nowMs < timeMs && timeMs < nowMs + DAY_MS)
    .sort((first, second) => first.timeMs - second.timeMs);
}
