import { convertHorizontalToVector } from './orientation';
import { normalizeLongitude, RADIANS_PER_DEGREE } from '../geo/angle';
import { computeSeparationDegrees, type HorizontalPosition } from '../sky/coordinates';

export type Guidance =
  { instruction: 'arrived' } | { instruction: 'left' | 'right' | 'up' | 'down'; degrees: number };

const ARRIVAL_DEGREES = 4;
/** Larger than `ARRIVAL_DEGREES`, so that a shaking hand arrives once. */
const DEPARTURE_DEGREES = 10;
const FINE_STEP_DEGREES = 5;
const COARSE_STEP_DEGREES = 10;
const MAX_FINE_DEGREES = 20;

function roundDegrees(degrees: number): number {
  const step = degrees < MAX_FINE_DEGREES ? FINE_STEP_DEGREES : COARSE_STEP_DEGREES;
  return Math.max(step, step * Math.round(degrees / step));
}

/** The one movement that brings `view` nearest to `target`. */
export function computeGuidance(
  view: HorizontalPosition,
  target: HorizontalPosition,
  previous: Guidance | null,
): Guidance {
  const separationDegrees = computeSeparationDegrees(
    convertHorizontalToVector(view),
    convertHorizontalToVector(target),
  );
  const limitDegrees = previous?.instruction === 'arrived' ? DEPARTURE_DEGREES : ARRIVAL_DEGREES;
  if (separationDegrees <= limitDegrees) return { instruction: 'arrived' };

  const turnDegrees = normalizeLongitude(target.azimuthDegrees - view.azimuthDegrees);
  const tiltDegrees = target.altitudeDegrees - view.altitudeDegrees;
  // A turn moves the view less near the zenith, where the meridians converge.
  const turnArcDegrees = Math.abs(turnDegrees) * Math.cos(target.altitudeDegrees * RADIANS_PER_DEGREE);
  return turnArcDegrees > Math.abs(tiltDegrees)
    ? { instruction: turnDegrees > 0 ? 'right' : 'left', degrees: roundDegrees(Math.abs(turnDegrees)) }
    : { instruction: tiltDegrees > 0 ? 'up' : 'down', degrees: roundDegrees(Math.abs(tiltDegrees)) };
}
