import type { SkyCatalog } from './catalog';
import { findEclipseItem, listLunarEclipses } from './lunarEclipses';
import { findShowerItem } from './meteorShowers';
import { getPeakNightDate, listPeaksMs } from './showerActivity';
import type { NightContext, SkyEvent, SkyPlace } from './types';
import { createNightContext } from './viewing';
import { computeNight } from '../astronomy/night';
import { getNightSpan } from '../astronomy/nightSpan';
import { addNights, countNightsBetween } from '../time/nightDate';
import type { NightDate } from '../time/types';
import { DAY_MS } from '../time/units';

/**
 * The shower peaks and lunar eclipses that can be seen from `place` in `nightCount` nights, in date order.
 * Only the nights of the events are computed, so the cost does not depend on the nights between them.
 */
export function listSkyEvents(
  place: SkyPlace,
  firstNightDate: NightDate,
  nightCount: number,
  catalog: SkyCatalog,
): SkyEvent[] {
  const { startMs } = getNightSpan(place, firstNightDate);
  const searchRange = { startMs: startMs - DAY_MS, endMs: startMs + (nightCount + 1) * DAY_MS };
  const events: SkyEvent[] = [];
  const addEvent = (
    nightDate: NightDate,
    findItem: (context: NightContext) => SkyEvent['item'] | null,
  ): void => {
    const nightIndex = countNightsBetween(firstNightDate, nightDate);
    if (nightIndex < 0 || nightIndex >= nightCount) return;
    const item = findItem(createNightContext(place, computeNight(place, nightDate)));
    if (item) events.push({ nightDate, item });
  };
  const getNightDate = (timeMs: number): NightDate =>
    addNights(firstNightDate, Math.floor((timeMs - startMs) / DAY_MS));

  for (const { phases } of listLunarEclipses(searchRange)) {
    // In polar night an eclipse around noon belongs to two nights.
    const nightDates = new Set([getNightDate(phases[0].startMs), getNightDate(phases[0].endMs)]);
    nightDates.forEach((nightDate) => addEvent(nightDate, findEclipseItem));
  }
  for (const shower of catalog.showers) {
    for (const peakMs of listPeaksMs(shower, searchRange)) {
      addEvent(getPeakNightDate(place, peakMs), (context) => findShowerItem(context, shower, peakMs));
    }
  }
  return events.sort((first, second) => countNightsBetween(second.nightDate, first.nightDate));
}
