import { type RefObject, useEffect, useRef, useState } from 'react';

import { type Camera, constrainCamera, convertWorldToScreen, MIN_ZOOM, type Size } from '@/domain/map/camera';
import { projectToWorld, type WorldPoint } from '@/domain/map/mercator';
import type { Coordinates, Place } from '@/domain/place';
import { DAY_MS, MINUTE_MS } from '@/domain/time/units';
import type { MapHandle } from '@/services/map';
import { useServices } from '@/state/RuntimeContext';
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

/** About 700 km across a phone at mid latitudes. */
const REGION_ZOOM = 6;
const ANIMATION_MS = 350;
/** In points from the bottom of the map: the credit, a card and the legend above it. */
const CARD_CLEARANCE = 280;

/** The world at the longitude of the device's UTC offset, which brings the user's continent into view. */
function getWorldCamera(nowMs: number): Camera {
  const lon = (-360 * new Date(nowMs).getTimezoneOffset() * MINUTE_MS) / DAY_MS;
  return { ...projectToWorld({ lat: 0, lon }), zoom: MIN_ZOOM };
}

/** Starts at `origin`, and moves there again when it changes to another forecast cell. */
export function useMapCamera(origin: Place | null, size: Size): MapCamera {
  const isMotionReduced = useReducedMotion();
  const { clock } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(() =>
    constrainCamera(
      origin ? { ...projectToWorld(origin), zoom: REGION_ZOOM } : getWorldCamera(clock.getNowMs()),
      size,
    ),
  );

  function moveCamera({ x, y }: WorldPoint, zoom: number): void {
    mapRef.current?.moveCamera(constrainCamera({ x, y, zoom }, size), isMotionReduced ? 0 : ANIMATION_MS);
  }

  function showCoordinates(coordinates: Coordinates): void {
    moveCamera(projectToWorld(coordinates), Math.max(camera.zoom, REGION_ZOOM));
  }

  const shownRegionId = useRef(origin?.regionId);
  useEffect(() => {
    if (!origin || origin.regionId === shownRegionId.current) return;
    shownRegionId.current = origin.regionId;
    showCoordinates(origin);
  });

  return {
    mapRef,
    camera,
    setCamera,
    zoomBy: (zoomChange, center = camera) => moveCamera(center, camera.zoom + zoomChange),
    showCoordinates,
    revealAboveCard(coordinates) {
      const point = projectToWorld(coordinates);
      const isCovered = convertWorldToScreen(point, camera, size).y > size.height - CARD_CLEARANCE;
      if (isCovered) moveCamera({ x: camera.x, y: point.y }, camera.zoom);
    },
  };
}
