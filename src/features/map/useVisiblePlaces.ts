import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Camera, Size } from '@/domain/map/camera';
import { createPlaceIndex, type PlaceCluster } from '@/domain/map/clusters';
import type { Place } from '@/domain/place';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useRuntime } from '@/state/RuntimeContext';
import { useSavedPlaces } from '@/state/usePlaces';

interface VisiblePlaces {
  clusters: PlaceCluster[];
  places: Place[];
  /** True when the view is too wide to request forecasts for. */
  isWideView: boolean;
  refreshForecasts(): Promise<void>;
}

const MIN_FORECAST_ZOOM = 4;
/** Three requests. */
const MAX_FORECAST_REGION_COUNT = 300;

/** The parks and saved places in view. Their forecasts, and that of `selectedPlace`, are kept loaded. */
export function useVisiblePlaces(camera: Camera, size: Size, selectedPlace: Place | null): VisiblePlaces {
  const { catalog, feeds } = useRuntime();
  const savedPlaces = useSavedPlaces();
  const { data: parks } = useQuery({ queryKey: ['parks'], queryFn: catalog.listParks });

  const index = useMemo(() => {
    // A saved park replaces its catalog row, to keep its new name.
    const allPlaces = [...(parks ?? []), ...savedPlaces.map((saved) => saved.place)];
    return createPlaceIndex([...new Map(allPlaces.map((place) => [place.id, place])).values()]);
  }, [parks, savedPlaces]);
  const clusters = useMemo(() => index.findClusters(camera, size), [index, camera, size]);
  const places = useMemo(() => clusters.flatMap((cluster) => cluster.places), [clusters]);
  const regionIds = useMemo(() => [...new Set(places.map((place) => place.regionId))], [places]);
  const isWideView = camera.zoom < MIN_FORECAST_ZOOM || regionIds.length > MAX_FORECAST_REGION_COUNT;

  const refreshForecasts = useForecastLoader([
    ...(isWideView ? [] : places),
    ...(selectedPlace ? [selectedPlace] : []),
  ]);
  // Cached forecasts count in a wide view too, so that a marker agrees with the other screens.
  useEffect(() => void feeds.forecasts.restore(regionIds), [feeds, regionIds]);

  return { clusters, places, isWideView, refreshForecasts };
}
