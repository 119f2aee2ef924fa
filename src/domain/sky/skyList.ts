import { type AuroraForecast, findAurora } from './aurora';
import type { SkyCatalog } from './catalog';
import { listConjunctions } from './conjunctions';
import { computeCoreItem } from './core';
import { findEclipseItem } from './lunarEclipses';
import { listMeteorShowers } from './meteorShowers';
import { listVisiblePlanets } from './planets';
import { listSights } from './sights';
import type { SkyList, SkyPlace } from './types';
import { createNightContext } from './viewing';
import { getSunDownInterval } from '../astronomy/nightSchedule';
import type { NightScore } from '../scoring/types';

export interface SkyListRequest {
  place: SkyPlace;
  /** Only the astronomy is read: the list assumes a clear sky. */
  score: Pick<NightScore, 'night'>;
  catalog: SkyCatalog;
  /** Affects only the aurora. */
  nowMs: number;
  /** Absent or null when the feed is switched off or was never fetched. */
  auroraGrid?: AuroraForecast | null;
}

/** What can be seen from `place` during the night of `score`. */
export function computeSkyList({ place, score, catalog, nowMs, auroraGrid = null }: SkyListRequest): SkyList {
  const { night } = score;
  const context = createNightContext(place, night);
  const window = getSunDownInterval(night);
  const eclipse = findEclipseItem(context);
  const aurora = findAurora(context, auroraGrid, nowMs);
  const planets = listVisiblePlanets(context, catalog);
  return {
    window,
    core: computeCoreItem(context, window),
    items: [
      ...(eclipse ? [eclipse] : []),
      ...(aurora.item ? [aurora.item] : []),
      ...listConjunctions(context, planets),
      ...listMeteorShowers(context, catalog),
      ...planets.map(({ item }) => item),
      ...listSights(context, catalog),
    ],
    auroraStatus: aurora.status,
  };
}
