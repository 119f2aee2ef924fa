import { useMemo } from 'react';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import type { AuroraForecast } from '@/domain/sky/aurora';
import { computeSkyList } from '@/domain/sky/skyList';
import type { SkyList } from '@/domain/sky/types';

import { useNowMs } from './RuntimeContext';

export function useSkyList(place: Place, score: NightScore, auroraGrid: AuroraForecast | null): SkyList {
  const nowMs = useNowMs();
  return useMemo(
    () => computeSkyList({ place, score, catalog: getSkyCatalog(), nowMs, auroraGrid }),
    [place, score, nowMs, auroraGrid],
  );
}
