import { computeSeparationDegrees, type Vector3 } from '@/domain/sky/coordinates';

import { buildMoonStrips, buildSprite } from './geometry';

const SOUTH: Vector3 = [0, -1, 0];
const WEST: Vector3 = [-1, 0, 0];

function listPoints(corners: number[]): Vector3[] {
  return Array.from(
    { length: corners.length / 3 },
    (_, index) => corners.slice(3 * index, 3 * index + 3) as never,
  );
}

function buildMoon(illumination: number): Vector3[] {
  return listPoints(
    buildMoonStrips({ direction: SOUTH, sun: WEST, illumination, radiusDegrees: 1, distanceM: 400 }),
  );
}

/** The area of quads that face the z axis, by the shoelace formula. */
function computeArea(points: Vector3[]): number {
  const doubledArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[index % 4 === 3 ? index - 3 : index + 1]!;
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

it.each([
  { direction: SOUTH, center: [0, 0, -1] },
  { direction: [0, 0, 1], center: [0, 1, 0] },
] as const)('centres a sprite on $direction', ({ direction, center }) => {
  const separations = listPoints(buildSprite(direction, 1)).map((corner) =>
    computeSeparationDegrees(corner, center),
  );

  expect(separations).toEqual(Array(4).fill(expect.closeTo(Math.SQRT2, 2)));
});

it.each([0.1, 0.5, 0.8])('lights a fraction %d of the Moon', (illumination) => {
  expect(computeArea(buildMoon(illumination)) / computeArea(buildMoon(1))).toBeCloseTo(illumination, 2);
});

it('lights the side of the Moon that faces the Sun', () => {
  // The x axis points west.
  expect(Math.min(...buildMoon(0.3).map(([x]) => x))).toBeCloseTo(0);
});
