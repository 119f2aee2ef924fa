export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps an angle into [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Wraps a longitude into [−180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeDegrees(lon + 180) - 180;
}

/** Limits a sine or cosine to [−1, 1], the domain of `Math.asin` and `Math.acos`. */
export function clampToUnit(value: number): number {
  return value < -1 ? -1 : value > 1 ? 1 : value;
}
