import { clamp } from '../clamp';
import { normalizeLongitude, RADIANS_PER_DEGREE } from '../geo/angle';
import type { Coordinates } from '../place';

/** A Web Mercator position in world units: x runs east from 180° W and y south from 85.05° N, both 0..1. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LAT = 85.0511287798066;

export function projectToWorld({ lat, lon }: Coordinates): WorldPoint {
  const latRadians = clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** `x` may lie outside 0..1, on a repeat of the world. */
export function convertToCoordinates({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1)))) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude((x - 0.5) * 360),
  };
}
