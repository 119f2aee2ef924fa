import { DAYS_PER_WEEK } from './calendar';
import { computeCoreWindow } from '../astronomy/milkyWayCore';
import { listNewMoons } from '../astronomy/moon';
import { getNightSpan } from '../astronomy/nightSpan';
import type { NightLocation } from '../astronomy/types';
import { findBestNight } from '../scoring/bestNight';
import type { NightScore } from '../scoring/types';
import type { SkyCatalog } from '../sky/catalog';
import { isMilkyWayHiddenByGlow } from '../sky/core';
import { listSkyEvents } from '../sky/skyEvents';
import type { SkyEvent, SkyPlace } from '../sky/types';
import { addNights, countNightsBetween, getWeekday } from '../time/nightDate';
import { getLocalDate } from '../time/timeZone';
import type { NightDate } from '../time/types';
import { DAY_MS } from '../time/units';

const PERIOD_COUNT = 12;
const SATURDAY = 6;
/** A new Moon is at most this many days from the Saturday whose weekend belongs to it. */
const MAX_WEEKEND_DISTANCE_DAYS = 3;
/** A period ends at about the full Moon. */
const NIGHTS_AFTER_NEW_MOON = 15;

interface NewMoonPeriod {
  /** The calendar date of the new Moon at the place. */
  newMoonDate: NightDate;
  /** The Friday and Saturday nights nearest to the new Moon, without a night that is past. */
  weekendDates: NightDate[];
  /** The shower peaks and eclipses from the end of the previous period to the following full Moon. */
  events: SkyEvent[];
}

export interface ScoredPeriod extends NewMoonPeriod {
  /** The better night of the weekend. */
  score: NightScore;
  /** The Moon-free core hours of that night. Null at a place where the core is never seen. */
  coreHours: number | null;
  isBest: boolean;
  hasLongestCore: boolean;
}

interface YearPlan {
  periods: ScoredPeriod[];
  coreStatus: 'visible' | 'neverHighEnough' | 'hiddenByGlow';
}

function listWeekendDates(newMoonDate: NightDate): NightDate[] {
  const earliestDate = addNights(newMoonDate, -MAX_WEEKEND_DISTANCE_DAYS);
  const saturday = addNights(earliestDate, SATURDAY - getWeekday(earliestDate));
  return [addNights(saturday, -1), saturday];
}

function listUpcomingWeekends(
  location: NightLocation,
  tonightDate: NightDate,
): Omit<NewMoonPeriod, 'events'>[] {
  // The search starts a week back, because a past new Moon can still have its weekend ahead.
  const searchStartMs = getNightSpan(location, tonightDate).startMs - DAYS_PER_WEEK * DAY_MS;
  return listNewMoons(searchStartMs, PERIOD_COUNT + 1)
    .map((newMoonMs) => {
      const newMoonDate = getLocalDate(location.timeZone, newMoonMs);
      return {
        newMoonDate,
        weekendDates: listWeekendDates(newMoonDate).filter((date) => date >= tonightDate),
      };
    })
    .filter(({ weekendDates }) => weekendDates.length > 0)
    .slice(0, PERIOD_COUNT);
}

/** The next 12 new-Moon periods whose weekend is not over. */
export function listNewMoonPeriods(
  place: SkyPlace,
  tonightDate: NightDate,
  catalog: SkyCatalog,
): NewMoonPeriod[] {
  let firstDate = tonightDate;
  return listUpcomingWeekends(place, tonightDate).map((period) => {
    const endDate = addNights(period.newMoonDate, NIGHTS_AFTER_NEW_MOON + 1);
    const events = listSkyEvents(place, firstDate, countNightsBetween(firstDate, endDate), catalog);
    firstDate = endDate;
    return { ...period, events };
  });
}

function getCoreStatus(place: SkyPlace, canReachMinAltitude: boolean): YearPlan['coreStatus'] {
  if (!canReachMinAltitude) return 'neverHighEnough';
  return isMilkyWayHiddenByGlow(place) ? 'hiddenByGlow' : 'visible';
}

/** Scores each period, and flags the first with the highest total and the first with the most core hours. */
export function buildYearPlan(
  place: SkyPlace,
  newMoonPeriods: readonly NewMoonPeriod[],
  getScore: (nightDate: NightDate) => NightScore,
): YearPlan {
  const entries = newMoonPeriods.flatMap((period) => {
    const score = findBestNight(period.weekendDates.map((date) => getScore(date)));
    return score ? { period, score, coreWindow: computeCoreWindow(place, score.night) } : [];
  });
  const bestScore = findBestNight(entries.map(({ score }) => score));
  const coreHours = entries.map(({ coreWindow }) => coreWindow.moonFreeHours);
  const longestCoreIndex = coreHours.indexOf(Math.max(...coreHours));
  const coreStatus = getCoreStatus(
    place,
    entries.some(({ coreWindow }) => coreWindow.canReachMinAltitude),
  );
  const isCoreVisible = coreStatus === 'visible';
  return {
    coreStatus,
    periods: entries.map(({ period, score, coreWindow: { moonFreeHours } }, index) => ({
      ...period,
      score,
      coreHours: isCoreVisible ? moonFreeHours : null,
      isBest: score === bestScore,
      hasLongestCore: isCoreVisible && moonFreeHours > 0 && index === longestCoreIndex,
    })),
  };
}
