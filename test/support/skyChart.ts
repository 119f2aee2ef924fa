import { getChartLayers } from '@/data/sky/chartLayers';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { buildScene, type SceneRequest } from '@/domain/skyChart/scene';

export const PHONE_VIEWPORT = { width: 390, height: 844, top: 90, bottom: 650 };
export const DEATH_VALLEY = { lat: 36.46, lon: -116.87, timeZone: 'America/Los_Angeles', glowMag: 22 };
/** 04:00 at Death Valley, without the Moon. */
export const BEFORE_DAWN_MS = Date.parse('2027-04-10T11:00:00Z');

export function buildTestScene(overrides: Partial<SceneRequest> = {}) {
  return buildScene({
    place: DEATH_VALLEY,
    timeMs: BEFORE_DAWN_MS,
    layers: getChartLayers(),
    catalog: getSkyCatalog(),
    townGlow: [],
    ...overrides,
  });
}
