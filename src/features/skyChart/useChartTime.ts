import { useState } from 'react';

import { getTonightDate } from '@/domain/astronomy/tonight';
import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import { chooseInitialTimeMs } from '@/domain/skyChart/chartTime';
import type { NightDate } from '@/domain/time/types';
import { useNowMs } from '@/state/RuntimeContext';
import { useScorer, useTonightDate } from '@/state/useScores';

export interface ChartTime {
  night: Night;
  timeMs: number;
  isTonight: boolean;
  /** True while `timeMs` follows the clock. */
  isLive: boolean;
  /** Null makes the chart follow the clock. */
  selectTime(timeMs: number | null): void;
}

/** A link's time is ignored outside this century. */
const MIN_TIME_MS = Date.UTC(2000, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

export function useChartTime(place: Place, requestedDate?: NightDate, requestedMs?: number): ChartTime {
  const nowMs = useNowMs();
  const tonightDate = useTonightDate(place);
  const scorer = useScorer();
  // A selected time keeps its night when tonight rolls over at sunrise.
  const [selection, setSelection] = useState(() => {
    const isTimeValid = requestedMs !== undefined && requestedMs >= MIN_TIME_MS && requestedMs < MAX_TIME_MS;
    const nightDate = requestedDate ?? (isTimeValid ? getTonightDate(place, requestedMs) : tonightDate);
    return {
      nightDate,
      timeMs: chooseInitialTimeMs(scorer.getScore(place, nightDate).night, nowMs, requestedMs),
    };
  });
  const isLive = selection.timeMs === null;
  const nightDate = isLive ? tonightDate : selection.nightDate;
  return {
    night: scorer.getScore(place, nightDate).night,
    timeMs: selection.timeMs ?? nowMs,
    isTonight: nightDate === tonightDate,
    isLive,
    selectTime: (timeMs) => setSelection({ nightDate, timeMs }),
  };
}
