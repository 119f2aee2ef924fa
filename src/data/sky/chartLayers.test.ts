import { computeSeparationDegrees, convertEquatorialToVector, type Vector3 } from '@/domain/sky/coordinates';

import { getConstellationSegments, getMilkyWayBlobs, getStarField } from './chartLayers';

function readDirection(directions: Float32Array, index: number): Vector3 {
  return [directions[3 * index]!, directions[3 * index + 1]!, directions[3 * index + 2]!];
}

function computeMilkyWayBrightness(raDeg: number, decDeg: number) {
  const { directions, radiiDegrees, intensities } = getMilkyWayBlobs();
  const point = convertEquatorialToVector({ raDeg, decDeg });
  return intensities.reduce((sum, intensity, index) => {
    const distance = computeSeparationDegrees(point, readDirection(directions, index));
    return sum + intensity * Math.exp(-4.5 * (distance / radiiDegrees[index]!) ** 2);
  }, 0);
}

test('the first star is Sirius', () => {
  const { directions, magnitudes, colorIndexes } = getStarField();
  const sirius = convertEquatorialToVector({ raDeg: 101.287, decDeg: -16.716 });

  expect(computeSeparationDegrees(readDirection(directions, 0), sirius)).toBeLessThan(0.01);
  expect([magnitudes[0], colorIndexes[0]]).toEqual([expect.closeTo(-1.44), expect.closeTo(0.01)]);
});

test('stars are sorted by magnitude, down to 6', () => {
  const { magnitudes } = getStarField();

  expect(magnitudes).toEqual(magnitudes.slice().sort());
  expect(magnitudes.at(-1)).toBe(6);
});

test('a layer is built once', () => {
  expect(getStarField()).toBe(getStarField());
});

test('the Milky Way is bright in Sagittarius and absent at the galactic pole', () => {
  expect(computeMilkyWayBrightness(270.8, -29.5)).toBeGreaterThan(0.8);
  expect(computeMilkyWayBrightness(192.86, 27.13)).toBeCloseTo(0);
});

test('constellation segments join neighbouring stars', () => {
  const { count, directions } = getConstellationSegments();
  const lengths = Array.from({ length: count / 2 }, (_, index) =>
    computeSeparationDegrees(readDirection(directions, 2 * index), readDirection(directions, 2 * index + 1)),
  );

  expect(lengths.length).toBeGreaterThan(600);
  expect(Math.max(...lengths)).toBeLessThan(30);
});
