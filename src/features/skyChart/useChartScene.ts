import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getChartLayers } from '@/data/sky/chartLayers';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Place } from '@/domain/place';
import { buildScene, type ChartScene } from '@/domain/skyChart/scene';
import { computeTownGlow, listGlowSamplePoints } from '@/domain/skyChart/townGlow';
import { useRuntime } from '@/state/RuntimeContext';

export function useChartScene(place: Place, timeMs: number): ChartScene {
  const { catalog } = useRuntime();
  const { data: townGlow } = useQuery({
    queryKey: ['townGlow', place.lat, place.lon],
    queryFn: async () => computeTownGlow(await catalog.sampleGlow(listGlowSamplePoints(place))),
  });
  return useMemo(
    () =>
      buildScene({
        place,
        timeMs,
        townGlow: townGlow ?? [],
        layers: getChartLayers(),
        catalog: getSkyCatalog(),
      }),
    [place, timeMs, townGlow],
  );
}
