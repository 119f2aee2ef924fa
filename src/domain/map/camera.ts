import type { WorldPoint } from './mercator';

/** The centre of the map and its zoom, as Google Maps counts it. `x` keeps growing as the user pans east. */
export interface Camera extends WorldPoint {
  zoom: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** In points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In world units. */
export interface WorldBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 10;

// The functions marked as worklets also run on the UI thread during gestures, so they call only worklets.

/** The width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

/** Keeps the zoom in range, and the top and bottom edges of the world out of view. */
export function constrainCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom));
  const minY = Math.min(0.5, size.height / 2 / getWorldSize(zoom));
  return { x: camera.x, y: Math.min(1 - minY, Math.max(minY, camera.y)), zoom };
}

export function convertScreenToWorld(point: ScreenPoint, camera: Camera, size: Size): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / worldSize,
    y: camera.y + (point.y - size.height / 2) / worldSize,
  };
}

export function convertWorldToScreen(point: WorldPoint, camera: Camera, size: Size): ScreenPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + (point.x - camera.x) * worldSize,
    y: size.height / 2 + (point.y - camera.y) * worldSize,
  };
}

/** Moves `point` by whole worlds to the repeat that is nearest to `reference`. */
export function wrapNear(point: WorldPoint, reference: WorldPoint): WorldPoint {
  'worklet';
  return { x: point.x + Math.round(reference.x - point.x), y: point.y };
}

/** Changes the zoom by `zoomChange`, and keeps the land under `focus` where it is. */
export function zoomAround(camera: Camera, focus: ScreenPoint, zoomChange: number, size: Size): Camera {
  'worklet';
  const { zoom } = constrainCamera({ ...camera, zoom: camera.zoom + zoomChange }, size);
  const anchor = convertScreenToWorld(focus, camera, size);
  const ratio = 2 ** (camera.zoom - zoom);
  const x = anchor.x + (camera.x - anchor.x) * ratio;
  const y = anchor.y + (camera.y - anchor.y) * ratio;
  return constrainCamera({ x, y, zoom }, size);
}

/** The part of the world in view, widened by `margin` points on each side. */
export function getVisibleBounds(camera: Camera, size: Size, margin = 0): WorldBounds {
  const topLeft = convertScreenToWorld({ x: -margin, y: -margin }, camera, size);
  const bottomRight = convertScreenToWorld({ x: size.width + margin, y: size.height + margin }, camera, size);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** True when `point`, or a repeat of it, is inside `bounds`. */
export function containsPoint({ left, top, right, bottom }: WorldBounds, point: WorldPoint): boolean {
  return point.y >= top && point.y <= bottom && point.x + Math.ceil(left - point.x) <= right;
}
