import type { Coordinates } from '../place';

const POINT_ID_PATTERN = /^point_(-?\d+\.\d+)_(-?\d+\.\d+)$/;

/** The id of an unsaved position, such as the device's. It encodes the coordinates, so routes can carry it. */
export function getPointId({ lat, lon }: Coordinates): string {
  return `point_${lat.toFixed(3)}_${lon.toFixed(3)}`;
}

/** Returns the coordinates of a point id, or null for any other id. */
export function parsePointId(placeId: string): Coordinates | null {
  const match = POINT_ID_PATTERN.exec(placeId);
  if (!match) return null;
  const point = { lat: Number(match[1]), lon: Number(match[2]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

export function isPointId(placeId: string): boolean {
  return parsePointId(placeId) !== null;
}
