import { useMemo } from 'react';

import { computeNight } from '@/domain/astronomy/night';
import type { Night, NightLocation } from '@/domain/astronomy/types';
import type { JournalContent } from '@/domain/journal/entry';
import type { Place } from '@/domain/place';
import { describePlaceName } from '@/i18n/placeText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useHomePlace, usePlace } from '@/state/usePlaces';

/** The Moon's phase is nearly the same everywhere, so any location serves when none is known. */
const GREENWICH: NightLocation = { lat: 51.48, lon: 0, timeZone: 'UTC' };

interface EntryNight {
  /** Null when the entry has no place, or it was deleted. */
  place: Place | null;
  /** The place's current name, or else the name stored with the entry. */
  placeName: string | null;
  /** Where `night` is computed: the entry's place, or else home. */
  location: NightLocation;
  night: Night;
}

export function useEntryNight({ nightDate, placeId, placeName }: JournalContent): EntryNight {
  const localizer = useLocalizer();
  const place = usePlace(placeId ?? '') ?? null;
  const home = useHomePlace();
  const location = place ?? home ?? GREENWICH;
  return {
    place,
    placeName: place ? describePlaceName(localizer, place) : placeName,
    location,
    night: useMemo(() => computeNight(location, nightDate), [location, nightDate]),
  };
}
