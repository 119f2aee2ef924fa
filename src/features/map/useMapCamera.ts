import { type RefObject, useRef, useState } from 'react';

import { type Camera, constrainCamera, convertWorldToScreen, MIN_ZOOM, type Size } from '@/domain/map/camera';
import { projectToWorld, type WorldPoint } from '@/domain/map/mercator';
import type { Coordinates } from '@/domain/place';
import type { MapHandle } from '@/services/map';
import { useReducedMotion } from '@/state/useReducedMotion';

interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  /** Where the map last came to rest. */
  camera: Camera;
  setCamera(camera: Camera): void;
  zoomBy(zoomChange: number, center?: WorldPoint): void;
  /** Centres the map on `coordinates`, and zooms in if it shows more than a region. */
  showCoordinates(coordinates: Coordinates): void;
  /** Pans only if the card would cover `coordinates`. */
  revealAboveCard(coordinates: Coordinates): void;
}

const WORLD_CAMERA: Camera = { x: 0.4, y: 0.45, zoom: MIN_ZOOM };
/** About 700 km across a phone at mid latitudes. */
const REGION_ZOOM = 6;
const ANIMATION_MS = 350;
/** In points from the bottom of the map: the credit, a card and the legend above it. */
const CARD_CLEARANCE = 280;

export function useMapCamera(origin: Coordinates | null, size: Size): MapCamera {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(() =>
    constrainCamera(origin ? { ...projectToWorld(origin), zoom: REGION_ZOOM } : WORLD_CAMERA, size),
  );

  function moveCamera({ x, y }: WorldPoint, zoom: number): void {
    mapRef.current?.moveCamera(constrainCamera({ x, y, zoom }, size), isMotionReduced ? 0 : ANIMATION_MS);
  }

  return {
    mapRef,
    camera,
    setCamera,
    zoomBy: (zoomChange, center = camera) => moveCamera(center, camera.zoom + zoomChange),
    showCoordinates: (coordinates) =>
      moveCamera(projectToWorld(coordinates), Math.max(camera.zoom, REGION_ZOOM)),
    revealAboveCard(coordinates) {
      const point = projectToWorld(coordinates);
      const isCovered = convertWorldToScreen(point, camera, size).y > size.height - CARD_CLEARANCE;
      if (isCovered) moveCamera({ x: camera.x, y: point.y }, camera.zoom);
    },
  };
}
