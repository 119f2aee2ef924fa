import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { computeNight } from '@/domain/astronomy/night';
import { computeSkyList, type SkyListRequest } from '@/domain/sky/skyList';
import type { SkyItem, SkyList, SkyPlace } from '@/domain/sky/types';

export const DEATH_VALLEY = { lat: 36.46, lon: -116.87, timeZone: 'America/Los_Angeles', glowMag: 21.9 };
export const LAKE_TEKAPO = { lat: -44, lon: 170.48, timeZone: 'Pacific/Auckland', glowMag: 21.9 };
export const BERLIN = { lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin', glowMag: 18.2 };
export const TROMSO = { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo', glowMag: 20 };

/** The sky list from the bundled catalog. The clock defaults to the start of the night's span. */
export function buildSkyList(
  place: SkyPlace,
  nightDate: string,
  overrides: Partial<SkyListRequest> = {},
): SkyList {
  const night = computeNight(place, nightDate);
  return computeSkyList({
    place,
    score: { night },
    catalog: getSkyCatalog(),
    nowMs: night.span.startMs,
    ...overrides,
  });
}

export function listSkyItems<Kind extends SkyItem['kind']>(
  kind: Kind,
  ...request: Parameters<typeof buildSkyList>
) {
  return buildSkyList(...request).items.filter(
    (item): item is Extract<SkyItem, { kind: Kind }> => item.kind === kind,
  );
}
