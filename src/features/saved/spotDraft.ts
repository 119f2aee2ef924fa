import { useQuery } from '@tanstack/react-query';

import { buildSpotPlace } from '@/data/pointPlace';
import { getRegionId } from '@/domain/geo/regionId';
import type { Coordinates, Place } from '@/domain/place';
import type { Runtime } from '@/state/runtime';
import { useRuntime } from '@/state/RuntimeContext';

export type SpotSource = { place: Place } | { coordinates: Coordinates; isDevicePosition: boolean };

/** A place that is previewed but not saved yet. */
export interface SpotDraft {
  place: Place;
  nearestTown: Place | null;
  isOnWater: boolean;
}

async function createSpotDraft({ catalog, services }: Runtime, source: SpotSource): Promise<SpotDraft> {
  if ('place' in source) return { place: source.place, nearestTown: null, isOnWater: false };
  const { coordinates, isDevicePosition } = source;
  const [nearestTown, site] = await Promise.all([
    catalog.findNearestTown(coordinates),
    catalog.describeSite(coordinates),
  ]);
  const place = buildSpotPlace({ ...coordinates, id: services.system.createId(), name: '' }, site);
  return {
    // Until it is saved as a spot, the device's position leaves the phone only as a 0.5° cell.
    place: isDevicePosition ? { ...place, regionId: getRegionId(coordinates, 0.5) } : place,
    nearestTown,
    isOnWater: !site.isLand && !isDevicePosition,
  };
}

/** Undefined while the grids are read. */
export function useSpotDraft(source: SpotSource): SpotDraft | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['spotDraft', source],
    queryFn: () => createSpotDraft(runtime, source),
    // A cached draft would give a second spot at the same position the first one's id.
    gcTime: 0,
  }).data;
}
