import type { Place } from '@/domain/place';

import type { Runtime } from './runtime';

/** The saved place that the user set as home, or until then the Tonight origin. */
export function getHomePlace({ settings, saved, origin }: Runtime): Place | null {
  const { homePlaceId } = settings.store.getState();
  const savedHome = saved.store.getState().savedPlaces.find(({ placeId }) => placeId === homePlaceId);
  return savedHome?.place ?? origin.store.getState().origin;
}
