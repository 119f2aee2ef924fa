import { useState } from 'react';

import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';

import { useTonightDate } from './useScores';

interface SelectedNight {
  nightDate: NightDate;
  tonightDate: NightDate;
  selectNight(nightDate: NightDate): void;
}

/** The night on a place's screen. It follows the route's date, and moves on to tonight once that date is past. */
export function useSelectedNight(place: Place, routeParams: { nightDate?: NightDate }): SelectedNight {
  const tonightDate = useTonightDate(place);
  const [selectedDate, selectNight] = useState(routeParams.nightDate);
  const [seenParams, setSeenParams] = useState(routeParams);
  if (routeParams !== seenParams) {
    setSeenParams(routeParams);
    selectNight(routeParams.nightDate);
  }
  return {
    nightDate: selectedDate && selectedDate > tonightDate ? selectedDate : tonightDate,
    tonightDate,
    selectNight,
  };
}
