import { computeCivilNight } from './twilight';
import type { Night, NightLocation } from './types';
import { containsTime, intersectIntervals } from '../time/interval';
import type { Interval } from '../time/types';

export type ScheduleEventName =
  'sunset' | 'civilDusk' | 'darknessStart' | 'darknessEnd' | 'civilDawn' | 'sunrise' | 'moonrise' | 'moonset';

export interface ScheduleEvent {
  name: ScheduleEventName;
  timeMs: number;
}

/** What the Moon does between sunset and sunrise: its first rise or set, or that it has none. */
export type MoonStatus = { name: 'moonrise' | 'moonset'; timeMs: number } | { name: 'moonUp' | 'moonDown' };

/** An end of `interval` that lies on an end of `span` is where the search stopped, and so is no event. */
export function listBoundaries<Name extends string>(
  interval: Interval | null,
  span: Interval,
  startName: Name,
  endName: Name,
): { name: Name; timeMs: number }[] {
  if (!interval) return [];
  return [
    { name: startName, timeMs: interval.startMs },
    { name: endName, timeMs: interval.endMs },
  ].filter(({ timeMs }) => timeMs > span.startMs && timeMs < span.endMs);
}

function listMoonEvents({
  moonUpIntervals,
  span,
}: Night): { name: 'moonrise' | 'moonset'; timeMs: number }[] {
  return moonUpIntervals.flatMap((interval) => listBoundaries(interval, span, 'moonrise', 'moonset'));
}

/** Sunset to sunrise. An end of the span stands in for either one that does not happen. */
export function getSunDownInterval({ sunsetMs, sunriseMs, span }: Night): Interval {
  return { startMs: sunsetMs ?? span.startMs, endMs: sunriseMs ?? span.endMs };
}

/** Every Sun and Moon event within the night's span, in time order. */
export function listScheduleEvents(location: NightLocation, night: Night): ScheduleEvent[] {
  const { span } = night;
  return [
    ...listBoundaries(getSunDownInterval(night), span, 'sunset', 'sunrise'),
    ...listBoundaries(computeCivilNight(location, night.nightDate), span, 'civilDusk', 'civilDawn'),
    ...listBoundaries(night.darkness, span, 'darknessStart', 'darknessEnd'),
    ...listMoonEvents(night),
  ].sort((first, second) => first.timeMs - second.timeMs);
}

export function getMoonStatus(night: Night): MoonStatus {
  const sunDown = getSunDownInterval(night);
  const event = listMoonEvents(night).find(({ timeMs }) => containsTime(sunDown, timeMs));
  const isUp = night.moonUpIntervals.some((interval) => intersectIntervals(interval, sunDown));
  return event ?? { name: isUp ? 'moonUp' : 'moonDown' };
}
