import type { Coordinates } from '../place';
import { clampToUnit, normalizeDegrees, normalizeLongitude, RADIANS_PER_DEGREE } from './angle';

const EARTH_RADIUS_KM = 6371;
const COMPASS_POINT_COUNT = 16;

/** A latitude and longitude range in degrees that does not cross the antimeridian. */
export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** Great-circle distance on a spherical Earth. */
export function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const latSine = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(clampToUnit(Math.sqrt(haversine)));
}

/** Initial great-circle bearing in [0, 360), clockwise from true north. */
export function computeBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDifference = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function computeDestination(
  from: Coordinates,
  bearingDegrees: number,
  distanceKm: number,
): Coordinates {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const arc = distanceKm / EARTH_RADIUS_KM;
  const northward = Math.sin(arc) * Math.cos(bearing);
  const latSine = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * northward;
  const lonDifference = Math.atan2(
    Math.sin(arc) * Math.sin(bearing),
    Math.cos(fromLat) * Math.cos(arc) - Math.sin(fromLat) * northward,
  );
  return {
    lat: Math.asin(clampToUnit(latSine)) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude(from.lon + lonDifference / RADIANS_PER_DEGREE),
  };
}

/** The nearest of the 16 compass points: 0 is N, 1 is NNE, 4 is E. */
export function getCompassIndex(bearingDegrees: number): number {
  return Math.round((normalizeDegrees(bearingDegrees) / 360) * COMPASS_POINT_COUNT) % COMPASS_POINT_COUNT;
}

/** Boxes that contain every point within `radiusKm` of `center`: two across the antimeridian, otherwise one. */
export function getBoundingBoxes(center: Coordinates, radiusKm: number): BoundingBox[] {
  const arc = radiusKm / EARTH_RADIUS_KM;
  const minLat = Math.max(-90, center.lat - arc / RADIANS_PER_DEGREE);
  const maxLat = Math.min(90, center.lat + arc / RADIANS_PER_DEGREE);
  const containsPole = minLat === -90 || maxLat === 90;
  if (containsPole) return [{ minLat, maxLat, minLon: -180, maxLon: 180 }];

  const lonSine = clampToUnit(Math.sin(arc) / Math.cos(center.lat * RADIANS_PER_DEGREE));
  const lonRadius = Math.asin(lonSine) / RADIANS_PER_DEGREE;
  const minLon = normalizeLongitude(center.lon - lonRadius);
  const maxLon = normalizeLongitude(center.lon + lonRadius);
  if (minLon <= maxLon) return [{ minLat, maxLat, minLon, maxLon }];
  return [
    { minLat, maxLat, minLon, maxLon: 180 },
    { minLat, maxLat, minLon: -180, maxLon },
  ];
}
