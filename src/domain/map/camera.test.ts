import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import {
  constrainCamera,
  containsPoint,
  convertScreenToWorld,
  getVisibleBounds,
  MAX_ZOOM,
  wrapNear,
  zoomAround,
} from './camera';
import { convertToCoordinates, projectToWorld } from './mercator';

const SIZE = { width: 390, height: 788 };
const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('London falls in its slippy-map tile, 10/511/340', () => {
  const { x, y } = projectToWorld({ lat: 51.5074, lon: -0.1278 });

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
});

test('projecting and converting back returns the coordinates', () => {
  fc.assert(
    fc.property(createRange(-85, 85), createRange(-180, 179.99), (lat, lon) => {
      const coordinates = convertToCoordinates(projectToWorld({ lat, lon }));
      expect(coordinates.lat).toBeCloseTo(lat, 8);
      expect(coordinates.lon).toBeCloseTo(lon, 8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a point on a repeat of the world has a longitude within ±180°', () => {
  expect(convertToCoordinates({ x: 2.25, y: 0.5 })).toEqual({ lat: 0, lon: -90 });
});

test('zooming keeps the land under the focus in place, also at the zoom limit', () => {
  const focusArbitrary = fc.record({ x: createRange(0, SIZE.width), y: createRange(0, SIZE.height) });
  fc.assert(
    fc.property(focusArbitrary, createRange(-2, 8), (focus, zoomChange) => {
      const camera = { x: 0.2, y: 0.4, zoom: 6 };
      const expected = convertScreenToWorld(focus, camera, SIZE);

      const actual = convertScreenToWorld(focus, zoomAround(camera, focus, zoomChange, SIZE), SIZE);

      expect(actual.x).toBeCloseTo(expected.x, 10);
      expect(actual.y).toBeCloseTo(expected.y, 10);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the camera stops at the top of the world and at the highest zoom', () => {
  const camera = constrainCamera({ x: 0, y: -1, zoom: 30 }, SIZE);

  expect(camera.zoom).toBe(MAX_ZOOM);
  expect(getVisibleBounds(camera, SIZE).top).toBeCloseTo(0, 10);
});

test('a view across the date line contains points on both sides', () => {
  const bounds = getVisibleBounds({ x: 1, y: 0.5, zoom: 5 }, SIZE);

  expect([0.99, 0.01, 0.5].map((x) => containsPoint(bounds, { x, y: 0.5 }))).toEqual([true, true, false]);
});

test('a point is wrapped to the repeat nearest to the camera', () => {
  expect(wrapNear({ x: 0.125, y: 0.5 }, { x: 0.99, y: 0.5 }).x).toBe(1.125);
});
