import { getNightSpan } from '../astronomy/nightSpan';
import { UPCOMING_NIGHT_COUNT } from '../planningHorizon';
import type { NightScore, ScorablePlace } from '../scoring/types';
import { addNights, getUtcMidnightMs, listNightDates } from '../time/nightDate';
import { getLocalDate, getUtcOffsetMs } from '../time/timeZone';
import type { NightDate } from '../time/types';
import { DAY_MS, HOUR_MS } from '../time/units';

/** iOS keeps only this many pending notifications. */
const MAX_REMINDER_COUNT = 64;
const NOON_MS = 12 * HOUR_MS;
/** A night's span starts at mean solar noon, so its evening starts six hours later. */
const EVENING_OFFSET_MS = 6 * HOUR_MS;

export interface ReminderSettings<Place> {
  place: Place;
  remindersOn: boolean;
  threshold: number;
  trip: { nightDate: NightDate } | null;
}

export interface PlanningContext<Place> {
  nowMs: number;
  deviceTimeZone: string;
  getScore(place: Place, nightDate: NightDate): NightScore;
}

export interface ReminderCandidate<Place> {
  /** 12:00 on the device's clock. */
  timeMs: number;
  place: Place;
  score: NightScore;
  isTrip: boolean;
}

export interface Reminder<Place> extends ReminderCandidate<Place> {
  /** How many other places had a candidate on the same day. */
  otherPlaceCount: number;
}

/** The last 12:00 in `deviceTimeZone` before the evening of `nightDate` at `place`, which may be in another zone. */
function getReminderTimeMs(place: ScorablePlace, nightDate: NightDate, deviceTimeZone: string): number {
  const eveningMs = getNightSpan(place, nightDate).startMs + EVENING_OFFSET_MS;
  const wallClockMs = getUtcMidnightMs(getLocalDate(deviceTimeZone, eveningMs - NOON_MS)) + NOON_MS;
  // The offset is read twice, because a DST change can lie between the wall-clock value and the instant.
  const estimateMs = wallClockMs - getUtcOffsetMs(deviceTimeZone, wallClockMs);
  return wallClockMs - getUtcOffsetMs(deviceTimeZone, estimateMs);
}

/** One place's nights that reach its threshold within 14 days, and its trip at any distance and score. */
export function listReminderCandidates<Place extends ScorablePlace>(
  { place, remindersOn, threshold, trip }: ReminderSettings<Place>,
  { nowMs, deviceTimeZone, getScore }: PlanningContext<Place>,
): ReminderCandidate<Place>[] {
  // The place's date can be a day behind or ahead of the device's.
  const nightDates = new Set(
    remindersOn
      ? listNightDates(addNights(getLocalDate(deviceTimeZone, nowMs), -1), UPCOMING_NIGHT_COUNT + 3)
      : [],
  );
  if (trip) nightDates.add(trip.nightDate);

  return [...nightDates].flatMap((nightDate) => {
    const isTrip = nightDate === trip?.nightDate;
    const timeMs = getReminderTimeMs(place, nightDate, deviceTimeZone);
    if (timeMs <= nowMs || (!isTrip && timeMs > nowMs + UPCOMING_NIGHT_COUNT * DAY_MS)) return [];
    const score = getScore(place, nightDate);
    return isTrip || score.total >= threshold ? [{ timeMs, place, score, isTrip }] : [];
  });
}

function compareCandidates(
  first: ReminderCandidate<ScorablePlace>,
  second: ReminderCandidate<ScorablePlace>,
): number {
  return (
    Number(second.isTrip) - Number(first.isTrip) ||
    second.score.total - first.score.total ||
    second.place.glowMag - first.place.glowMag
  );
}

/** Keeps one candidate a day, in order of time: a trip, or else the highest total, then the darkest sky. */
export function selectDailyReminders<Place extends ScorablePlace>(
  candidates: readonly ReminderCandidate<Place>[],
): Reminder<Place>[] {
  const days = new Map<number, { best: ReminderCandidate<Place>; otherPlaceCount: number }>();
  for (const candidate of candidates) {
    const day = days.get(candidate.timeMs);
    if (day) {
      day.otherPlaceCount += 1;
      if (compareCandidates(candidate, day.best) < 0) day.best = candidate;
    } else {
      days.set(candidate.timeMs, { best: candidate, otherPlaceCount: 0 });
    }
  }
  return [...days.values()]
    .map(({ best, otherPlaceCount }) => ({ ...best, otherPlaceCount }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
