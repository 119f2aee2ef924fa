import { getViewAxes, type Orientation } from './orientation';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import { type Matrix3, rotateVector, type Vector3 } from '../sky/coordinates';

/** In points. The sky fills all of it, and controls cover it above `top` and below `bottom`. */
export interface Viewport {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** A stereographic projection, which keeps the shapes of constellations at any zoom. */
export interface Camera {
  viewport: Viewport;
  axes: Matrix3;
  center: ScreenPoint;
  /** The distance on the screen of a direction 90° from the line of sight. */
  scale: number;
}

export interface ProjectedPoint extends ScreenPoint {
  pointsPerDegree: number;
}

/** `Camera.scale` as a multiple of the screen's diagonal. At `min` the corners are nearly 90° from the centre. */
export const ZOOM = { min: 0.6, initial: 0.9, max: 4 } as const;

/** Directions further than about 107° from the line of sight are never on the screen. */
const MIN_DEPTH = -0.3;
/** Keeps a dot until all of it has left the screen. */
const DOT_MARGIN = 8;
const HORIZON_SEGMENT_COUNT = 48;

export function createCamera(viewport: Viewport, orientation: Orientation, zoom: number): Camera {
  return {
    viewport,
    axes: getViewAxes(orientation),
    center: { x: viewport.width / 2, y: (viewport.top + viewport.bottom) / 2 },
    scale: zoom * Math.hypot(viewport.width, viewport.height),
  };
}

/** Null for a direction behind the viewer. */
export function projectDirection({ axes, center, scale }: Camera, direction: Vector3): ProjectedPoint | null {
  const view = rotateVector(axes, direction);
  if (view[2] < MIN_DEPTH) return null;
  const factor = scale / (1 + view[2]);
  return {
    x: center.x + factor * view[0],
    y: center.y - factor * view[1],
    pointsPerDegree: factor * RADIANS_PER_DEGREE,
  };
}

export function isOnScreen({ viewport }: Camera, { x, y }: ScreenPoint, margin: number): boolean {
  return x > -margin && x < viewport.width + margin && y > -margin && y < viewport.height + margin;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Path data whose round line caps draw one dot for each point. Inlines `projectDirection`, for thousands of stars. */
export function buildDotPath(
  { axes, center, scale, viewport }: Camera,
  coordinates: readonly number[],
): string {
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [depthX, depthY, depthZ]] = axes;
  const maxX = viewport.width + DOT_MARGIN;
  const maxY = viewport.height + DOT_MARGIN;
  let path = '';
  for (let offset = 0; offset < coordinates.length; offset += 3) {
    const east = coordinates[offset]!;
    const north = coordinates[offset + 1]!;
    const up = coordinates[offset + 2]!;
    const depth = depthX * east + depthY * north + depthZ * up;
    if (depth < MIN_DEPTH) continue;
    const factor = scale / (1 + depth);
    const x = center.x + factor * (rightX * east + rightY * north + rightZ * up);
    if (x < -DOT_MARGIN || x > maxX) continue;
    const y = center.y - factor * (upX * east + upY * north + upZ * up);
    if (y > -DOT_MARGIN && y < maxY) path += `M${formatPoint(x, y)}h.01`;
  }
  return path;
}

/** Path data of straight lines. `coordinates` holds both ends of each. */
export function buildSegmentPath(camera: Camera, coordinates: readonly number[]): string {
  const { width, height } = camera.viewport;
  const projectAt = (offset: number): ScreenPoint | null =>
    projectDirection(camera, [coordinates[offset]!, coordinates[offset + 1]!, coordinates[offset + 2]!]);
  let path = '';
  for (let offset = 0; offset < coordinates.length; offset += 6) {
    const start = projectAt(offset);
    const end = start && projectAt(offset + 3);
    if (!start || !end) continue;
    const isBeyondSide = (start.x < 0 && end.x < 0) || (start.x > width && end.x > width);
    const isBeyondEnd = (start.y < 0 && end.y < 0) || (start.y > height && end.y > height);
    if (!isBeyondSide && !isBeyondEnd)
      path += `M${formatPoint(start.x, start.y)}L${formatPoint(end.x, end.y)}`;
  }
  return path;
}

/** The angle on the screen from the centre towards `direction`, clockwise from the screen's right. */
export function getScreenAngle({ axes }: Camera, direction: Vector3): number {
  const [right, up] = rotateVector(axes, direction);
  return Math.atan2(-up, right);
}

export interface Horizon {
  linePath: string;
  groundPath: string;
  /** The point of the horizon that is nearest to the centre. */
  nearestPoint: ScreenPoint;
  /** The screen angle towards the zenith. */
  zenithAngle: number;
}

/**
 * The horizon projects to a circle, whose radius is infinite when the view is level. It is therefore sampled:
 * `along` runs across the view and `height` towards the zenith, both in units of `camera.scale`.
 */
export function projectHorizon(camera: Camera): Horizon {
  const { center, scale, axes } = camera;
  const zenithAngle = getScreenAngle(camera, [0, 0, 1]);
  const [cosine, sine] = [Math.cos(zenithAngle), Math.sin(zenithAngle)];
  const sinAltitude = axes[2][2];
  const cosAltitude = Math.hypot(axes[0][2], axes[1][2]);

  const getPoint = (along: number, height: number): ScreenPoint => ({
    x: center.x + scale * (height * cosine - along * sine),
    y: center.y + scale * (height * sine + along * cosine),
  });
  const getHorizonPoint = (along: number): ScreenPoint =>
    getPoint(
      along,
      (sinAltitude * (along ** 2 - 1)) / (cosAltitude + Math.sqrt(1 - (sinAltitude * along) ** 2)),
    );
  const joinPoints = (points: ScreenPoint[]): string => points.map(({ x, y }) => formatPoint(x, y)).join('L');

  const line = Array.from({ length: HORIZON_SEGMENT_COUNT }, (_, index) =>
    getHorizonPoint((2 * index + 1) / HORIZON_SEGMENT_COUNT - 1),
  );
  const linePath = `M${joinPoints(line)}`;
  const corners = [getPoint(2, 0), getPoint(2, -2), getPoint(-2, -2), getPoint(-2, 0)];
  return {
    linePath,
    groundPath: `${linePath}L${joinPoints(corners)}Z`,
    nearestPoint: getHorizonPoint(0),
    zenithAngle,
  };
}
