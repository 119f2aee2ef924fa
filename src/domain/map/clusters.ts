import Supercluster, { type PointFeature } from 'supercluster';

import { type Camera, getVisibleBounds, getWorldSize, MAX_ZOOM, type Size } from './camera';
import { convertToCoordinates, projectToWorld, type WorldPoint } from './mercator';
import { memoize } from '../memoize';
import type { Place } from '../place';

/** The places that share one marker. */
export interface PlaceCluster {
  /** The id of the first place, which belongs to no other cluster at the same zoom. */
  id: string;
  point: WorldPoint;
  places: Place[];
}

export interface PlaceIndex {
  findClusters(camera: Camera, size: Size): PlaceCluster[];
}

type Members = Pick<PlaceCluster, 'places'>;

/** In points; a little more than a touch target, so that markers do not overlap. */
const CLUSTER_RADIUS = 52;

/** Clusters one zoom at a time, when it is first shown: building every zoom at once would delay the first frame. */
export function createPlaceIndex(places: readonly Place[]): PlaceIndex {
  const features = places.map((place): PointFeature<Members> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    properties: { places: [place] },
  }));
  const getClusterer = memoize(
    (zoom: number) =>
      new Supercluster<Members, Members>({
        minZoom: zoom,
        maxZoom: zoom,
        radius: CLUSTER_RADIUS,
        extent: getWorldSize(0),
        nodeSize: 16,
        // `reduce` changes its first argument, so `map` copies the array.
        map: (members) => ({ places: members.places.slice() }),
        reduce: (cluster, members) => void cluster.places.push(...members.places),
      }).load(features),
    MAX_ZOOM,
  );

  return {
    findClusters(camera, size) {
      const zoom = Math.round(camera.zoom);
      const clusterer = getClusterer(zoom);
      const { left, top, right, bottom } = getVisibleBounds(camera, size);
      const southWest = convertToCoordinates({ x: left, y: bottom });
      const north = convertToCoordinates({ x: left, y: top }).lat;
      const east = southWest.lon + (right - left) * 360;

      return clusterer
        .getClusters([southWest.lon, southWest.lat, east, north], zoom)
        .map(({ geometry, properties }) => {
          const [lon = 0, lat = 0] = geometry.coordinates;
          const members = properties.places;
          return { id: members[0]!.id, point: projectToWorld({ lat, lon }), places: members };
        });
    },
  };
}

/** Takes one place out of its cluster. A place that remains alone returns to its own position. */
export function removePlace(clusters: readonly PlaceCluster[], placeId: string): PlaceCluster[] {
  return clusters.flatMap((cluster) => {
    const places = cluster.places.filter((place) => place.id !== placeId);
    const [first] = places;
    if (!first) return [];
    return { id: first.id, point: places.length === 1 ? projectToWorld(first) : cluster.point, places };
  });
}
