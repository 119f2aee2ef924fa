import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { buildSpotPlace } from '@/data/pointPlace';
import type { Coordinates, Place } from '@/domain/place';
import { describeOffset, describePlaceName } from '@/i18n/placeText';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useSavedPlaces } from '@/state/usePlaces';

export interface Selection {
  place: Place;
  /** Set for a long-pressed spot, which is not saved yet. */
  spot?: { location: string | null };
}

type Target = { place: Place } | { coordinates: Coordinates } | null;

/** The place whose card is open: a tapped place, or the spot at long-pressed coordinates. */
export function useSelection(): [selection: Selection | null, select: (target: Target) => void] {
  const { catalog } = useRuntime();
  const localizer = useLocalizer();
  const savedPlaces = useSavedPlaces();
  const [target, setTarget] = useState<Target>(null);
  const coordinates = target && 'coordinates' in target ? target.coordinates : null;
  const { data: site } = useQuery({
    queryKey: ['mapSpot', coordinates],
    queryFn: async () =>
      coordinates && {
        place: buildSpotPlace(
          { ...coordinates, id: `preview_${coordinates.lat}_${coordinates.lon}`, name: '' },
          await catalog.describeSite(coordinates),
        ),
        town: await catalog.findNearestTown(coordinates),
      },
  });

  if (target && 'place' in target) {
    // A saved place can be renamed or deleted on another screen while its card is open.
    const saved = savedPlaces.find(({ placeId }) => placeId === target.place.id);
    const isDeleted = !saved && target.place.kind === 'userSpot';
    return [isDeleted ? null : { place: saved?.place ?? target.place }, setTarget];
  }
  if (!site) return [null, setTarget];

  const { t } = localizer;
  const { place, town } = site;
  const location =
    town &&
    t('map.spot.fromTown', {
      offset: describeOffset(localizer, town, place),
      town: describePlaceName(localizer, town),
    });
  return [{ place: { ...place, name: t('map.spot.name') }, spot: { location } }, setTarget];
}
