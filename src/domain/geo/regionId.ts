import type { Coordinates } from '../place';
import { normalizeLongitude } from './angle';

/** The forecast cell `r-<lat>-<lon>`, with one decimal and the longitude in [−180, 180). */
export function getRegionId(coordinates: Coordinates, stepDegrees: 0.1 | 0.5): string {
  const stepsPerDegree = 1 / stepDegrees;
  const lat = Math.round(coordinates.lat * stepsPerDegree) / stepsPerDegree;
  const lon = normalizeLongitude(Math.round(coordinates.lon * stepsPerDegree) / stepsPerDegree);
  // `toFixed` prints negative zero as "0.0".
  return `r-${lat.toFixed(1)}-${lon.toFixed(1)}`;
}
