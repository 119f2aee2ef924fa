import {
  countNightsBetween,
  formatUtcDate,
  getUtcMidnightMs,
  getWeekday,
  listNightDates,
} from '../time/nightDate';
import type { NightDate } from '../time/types';

export const DAYS_PER_WEEK = 7;

/** Seven dates from the first weekday. A day of an adjacent month is null. */
export type CalendarWeek = (NightDate | null)[];

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: NightDate, monthOffset = 0): NightDate {
  const utcDate = new Date(getUtcMidnightMs(date));
  return formatUtcDate(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset));
}

export function listMonthDates(monthStart: NightDate): NightDate[] {
  return listNightDates(monthStart, countNightsBetween(monthStart, getMonthStart(monthStart, 1)));
}

/** `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(monthStart: NightDate, firstWeekday: number): CalendarWeek[] {
  const dates = listMonthDates(monthStart);
  const leadingCount = (getWeekday(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount] ?? null,
    ),
  );
}

export function isWeekPast(week: CalendarWeek, tonightDate: NightDate): boolean {
  return week.every((date) => date === null || date < tonightDate);
}
