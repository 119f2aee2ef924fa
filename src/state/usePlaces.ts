import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createPointPlace } from '@/data/pointPlace';
import type { Place } from '@/domain/place';

import { useRuntime, useSetting } from './RuntimeContext';
import type { SavedPlace } from './savedPlaces';

export function useSavedPlaces(): SavedPlace[] {
  return useStore(useRuntime().saved.store, (state) => state.savedPlaces);
}

export function useSavedPlace(placeId: string | null): SavedPlace | undefined {
  return useStore(useRuntime().saved.store, (state) =>
    state.savedPlaces.find((saved) => saved.placeId === placeId),
  );
}

/** Resolves the id of a saved place, catalog place or point. Undefined while loading, null for an unknown id. */
export function usePlace(placeId: string): Place | null | undefined {
  const { catalog } = useRuntime();
  const savedPlace = useSavedPlace(placeId);
  const { data } = useQuery({
    queryKey: ['place', placeId],
    queryFn: async () => (await createPointPlace(catalog, placeId)) ?? (await catalog.getPlace(placeId)),
  });
  return savedPlace?.place ?? data;
}

export function useOrigin(): Place | null {
  return useStore(useRuntime().origin.store, (state) => state.origin);
}

/** The saved place that the user set as home, or until then the Tonight origin. */
export function useHomePlace(): Place | null {
  const savedHome = useSavedPlace(useSetting('homePlaceId'));
  const origin = useOrigin();
  return savedHome?.place ?? origin;
}
