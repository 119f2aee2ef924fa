import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Place } from '@/domain/place';
import { useRuntime, useSetting } from '@/state/RuntimeContext';
import { useSavedPlaces } from '@/state/usePlaces';

import { type Candidate, listCandidates } from './ranking';

export interface Reach {
  /** Never empty: with no place in the radius it holds the origin itself. */
  candidates: Candidate[];
  isOriginOnly: boolean;
}

/** The places within the search radius of `origin`; undefined while loading. */
export function useReach(origin: Place): Reach | undefined {
  const { catalog, feeds } = useRuntime();
  const radiusKm = useSetting('radiusKm');
  const savedPlaces = useSavedPlaces();
  const { data: parks } = useQuery({
    queryKey: ['parksWithin', origin.id, radiusKm],
    async queryFn() {
      const parksInRadius = await catalog.findParksWithin(origin, radiusKm);
      // Cached forecasts are read first, so that the first scores on screen already use them.
      await feeds.forecasts.restore([origin, ...parksInRadius].map((place) => place.regionId));
      return parksInRadius;
    },
  });

  return useMemo(() => {
    if (!parks) return undefined;
    const candidates = listCandidates(
      origin,
      radiusKm,
      parks,
      savedPlaces.map((saved) => saved.place),
    );
    const isOriginOnly = candidates.length === 0;
    return { candidates: isOriginOnly ? [{ place: origin, distanceKm: 0 }] : candidates, isOriginOnly };
  }, [origin, radiusKm, parks, savedPlaces]);
}
