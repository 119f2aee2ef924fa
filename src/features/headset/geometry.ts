import { RADIANS_PER_DEGREE } from '@/domain/geo/angle';
import type { Vector3 } from '@/domain/sky/coordinates';

/** Far enough that the two eyes see no parallax. */
export const DOME_RADIUS_M = 400;

const MOON_STRIP_COUNT = 24;
const ZENITH: Vector3 = [0, 0, 1];
const EAST: Vector3 = [1, 0, 0];
const SQUARE_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Maps a point of the plane that faces the viewer, in units of its radius, to the headset's frame. */
type TangentPlane = (u: number, v: number) => Vector3;

/** From the horizon frame to the headset's, in which the viewer starts out facing south. To the centimetre. */
export function convertToPosition([east, north, up]: Vector3, distanceM: number): Vector3 {
  const scale = (value: number): number => Math.round(100 * distanceM * value) / 100;
  return [scale(-east), scale(up), scale(north)];
}

function computeCrossProduct([ax, ay, az]: Vector3, [bx, by, bz]: Vector3): Vector3 {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

/** The plane's u axis points along the sky to `toward`. */
function createTangentPlane(
  center: Vector3,
  toward: Vector3,
  radiusDegrees: number,
  distanceM: number,
): TangentPlane {
  const vAxis = computeCrossProduct(center, toward);
  const length = Math.hypot(...vAxis);
  if (length < 1e-6)
    return createTangentPlane(center, toward === EAST ? ZENITH : EAST, radiusDegrees, distanceM);
  const uAxis = computeCrossProduct(vAxis, center);
  const scale = Math.tan(radiusDegrees * RADIANS_PER_DEGREE) / length;
  return (u, v) =>
    convertToPosition(
      [
        center[0] + scale * (u * uAxis[0] + v * vAxis[0]),
        center[1] + scale * (u * uAxis[1] + v * vAxis[1]),
        center[2] + scale * (u * uAxis[2] + v * vAxis[2]),
      ],
      distanceM,
    );
}

/** The corners of a square that faces the viewer from the unit vector `direction`. */
export function buildSprite(direction: Vector3, radiusDegrees: number): number[] {
  const getPoint = createTangentPlane(direction, ZENITH, radiusDegrees, DOME_RADIUS_M);
  return SQUARE_CORNERS.flatMap(([u, v]) => getPoint(u, v));
}

interface MoonShape {
  direction: Vector3;
  sun: Vector3;
  illumination: number;
  radiusDegrees: number;
  distanceM: number;
}

/** The lit part of the Moon, as strips from the terminator to the limb that faces the Sun. */
export function buildMoonStrips({
  direction,
  sun,
  illumination,
  radiusDegrees,
  distanceM,
}: MoonShape): number[] {
  const getPoint = createTangentPlane(direction, sun, radiusDegrees, distanceM);
  const getEdge = (index: number): [terminator: Vector3, limb: Vector3] => {
    const angle = (Math.PI * index) / MOON_STRIP_COUNT;
    const halfWidth = Math.sin(angle);
    return [
      getPoint((1 - 2 * illumination) * halfWidth, Math.cos(angle)),
      getPoint(halfWidth, Math.cos(angle)),
    ];
  };
  return Array.from({ length: MOON_STRIP_COUNT }, (_, index) => [
    ...getEdge(index),
    ...getEdge(index + 1).reverse(),
  ]).flat(2);
}

/** The floor under the viewer, which hides everything below the horizon. */
export function buildGround(halfSizeM: number): number[] {
  return SQUARE_CORNERS.flatMap(([u, v]) => [u * halfSizeM, 0, v * halfSizeM]);
}

/** The six faces of a cube around the viewer. */
export function buildCube(halfSizeM: number): number[] {
  return [-1, 1]
    .flatMap((side) => [
      SQUARE_CORNERS.map(([u, v]) => [side, u, v]),
      SQUARE_CORNERS.map(([u, v]) => [u, side, v]),
      SQUARE_CORNERS.map(([u, v]) => [u, v, side]),
    ])
    .flat(2)
    .map((coordinate) => coordinate * halfSizeM);
}
