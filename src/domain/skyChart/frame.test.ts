import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { buildTestScene, PHONE_VIEWPORT } from '@test/support/skyChart';

import { findObjectAt, projectFrame } from './frame';
import { layOutLabels } from './labelLayout';
import {
  convertAttitudeToOrientation,
  convertHorizontalToVector,
  createLevelOrientation,
} from './orientation';
import {
  buildDotPath,
  createCamera,
  isOnScreen,
  projectDirection,
  projectHorizon,
  type ScreenPoint,
  ZOOM,
} from './projection';
import { convertVectorToHorizontal } from '../sky/coordinates';

const scene = buildTestScene();
const labels = scene.namedObjects.map(({ targetId, direction }) => ({
  id: targetId,
  direction,
  width: 80,
  height: 17,
  markerRadius: 4,
}));

const createDirection = (azimuthDegrees: number, altitudeDegrees: number) =>
  convertHorizontalToVector({ azimuthDegrees, altitudeDegrees });
const lookAt = (azimuthDegrees: number, altitudeDegrees: number) =>
  createCamera(PHONE_VIEWPORT, createLevelOrientation({ azimuthDegrees, altitudeDegrees }), ZOOM.initial);

const angleArbitrary = fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12);
const cameraArbitrary = fc
  .tuple(
    fc.record({ alpha: angleArbitrary, beta: angleArbitrary, gamma: angleArbitrary }),
    fc.constantFrom(ZOOM.min, ZOOM.initial, ZOOM.max),
  )
  .map(([angles, zoom]) => createCamera(PHONE_VIEWPORT, convertAttitudeToOrientation(angles, 'y'), zoom));

function parsePoints(path: string): ScreenPoint[] {
  return [...path.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function isInsidePolygon({ x, y }: ScreenPoint, polygon: ScreenPoint[]) {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon.at(index - 1)!;
    return start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
  });
  return crossedEdges.length % 2 === 1;
}

test('facing south, west is to the right and higher is up', () => {
  const camera = lookAt(180, 30);

  const point = projectDirection(camera, createDirection(190, 40))!;

  expect(point.x).toBeGreaterThan(camera.center.x);
  expect(point.y).toBeLessThan(camera.center.y);
});

test('a star’s dot is where its label is anchored', () => {
  const [camera, direction] = [lookAt(180, 30), createDirection(190, 40)];
  const { x, y } = projectDirection(camera, direction)!;

  expect(parsePoints(buildDotPath(camera, direction))).toEqual([
    { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) },
  ]);
});

test('the ground covers exactly what is below the horizon, however the phone is held', () => {
  const directions = [-80, -40, -2, 2, 40, 80].flatMap((altitude) =>
    Array.from({ length: 24 }, (_, index) => createDirection(15 * index, altitude)),
  );
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const ground = parsePoints(projectHorizon(camera).groundPath);
      return directions.every((direction) => {
        const point = projectDirection(camera, direction);
        return !point || !isOnScreen(camera, point, 0) || isInsidePolygon(point, ground) === direction[2] < 0;
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no frame holds a number that is not finite', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const frame = projectFrame(camera, { scene, labels, target: [0, 0, 1] });

      expect(JSON.stringify(frame)).not.toMatch(/NaN|Infinity|null/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('labels never overlap', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const placed = layOutLabels(camera, labels);
      return placed.every((first) =>
        placed.every(
          (second) =>
            first === second || Math.abs(first.x - second.x) >= 80 || Math.abs(first.y - second.y) >= 17,
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a second label at the same point goes below it', () => {
  const camera = lookAt(180, 30);
  const label = { direction: createDirection(180, 30), width: 80, height: 17, markerRadius: 4 };

  const placed = layOutLabels(camera, [
    { ...label, id: 'first' },
    { ...label, id: 'second' },
  ]);

  expect(placed.map(({ y }) => Math.sign(y - camera.center.y))).toEqual([-1, 1]);
});

test('a target in view has a reticle and no arrow', () => {
  const { sprites } = projectFrame(lookAt(180, 30), { scene, labels, target: createDirection(185, 30) });

  expect([!!sprites.reticle, !!sprites.arrow]).toEqual([true, false]);
});

test('the arrow points left to a target behind the left shoulder', () => {
  const { sprites } = projectFrame(lookAt(180, 0), { scene, labels, target: createDirection(30, 0) });

  expect(Math.cos(sprites.arrow!.rotation)).toBeCloseTo(-1);
});

test.each([
  ['right', 44.43, -110.59, '2027-01-13T01:00:00Z', 1],
  ['left', -44, 170.48, '2027-01-12T08:30:00Z', -1],
])('the waxing Moon is lit on the %s at latitude %d', (_side, lat, lon, time, expectedSign) => {
  const eveningScene = buildTestScene({
    place: { lat, lon, timeZone: 'UTC', glowMag: 22 },
    timeMs: Date.parse(time),
  });
  const { azimuthDegrees, altitudeDegrees } = convertVectorToHorizontal(eveningScene.moon.direction);

  const { sprites } = projectFrame(lookAt(azimuthDegrees, altitudeDegrees), {
    scene: eveningScene,
    labels: [],
    target: null,
  });

  expect(Math.sign(Math.cos(sprites.moon!.rotation))).toBe(expectedSign);
});

test('a tap beside a named star finds it, and a tap on the ground finds nothing', () => {
  const camera = lookAt(180, 10);
  const antares = scene.namedObjects.find(({ targetId }) => targetId === 'star:80763')!;
  const { x, y } = projectDirection(camera, antares.direction)!;

  expect(findObjectAt(camera, scene, { x: x + 8, y })).toBe(antares);
  expect(findObjectAt(camera, scene, { x: 195, y: 640 })).toBeNull();
});
