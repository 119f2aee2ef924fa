import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { computeNight } from '@/domain/astronomy/night';
import { computeSkyList } from '@/domain/sky/skyList';

import { defineLineCommand } from '../command';
import { nightRequestSchema } from '../schemas';

/** Sky glow does not affect the planets, conjunctions or eclipses that this command prints. */
const GLOW_MAG = 22;

export const inspectSky = defineLineCommand(nightRequestSchema, (request) => {
  const night = computeNight(request, request.nightDate);
  const { items } = computeSkyList({
    place: { ...request, glowMag: GLOW_MAG },
    score: { night },
    catalog: getSkyCatalog(),
    nowMs: night.span.startMs,
  });
  return {
    planets: items.filter((item) => item.kind === 'planet').map(({ planet }) => planet),
    conjunctions: items.filter((item) => item.kind === 'conjunction').map(({ bodies }) => bodies),
    lunarEclipse: items.find((item) => item.kind === 'lunarEclipse')?.visibleType ?? null,
  };
});
