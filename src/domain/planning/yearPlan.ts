import { DAYS_PER_WEEK } from './calendar';
import { listNewMoons } from '../astronomy/moon';
import { getNightSpan } from '../astronomy/nightSpan';
import type { NightLocation } from '../astronomy/types';
import type { SkyCatalog } from '../sky/catalog';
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

export interface NewMoonPeriod {
  /** The calendar date of the new Moon at the place. */
  newMoonDate: NightDate;
  /** The Friday and Saturday nights nearest to the new Moon, without a night that is past. */
  weekendDates: NightDate[];
  /** The shower peaks and eclipses from the end of the previous period to the following full Moon. */
  events: SkyEvent[];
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
