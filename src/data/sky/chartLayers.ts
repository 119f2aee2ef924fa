import { convertEquatorialToVector } from '@/domain/sky/coordinates';

import { getSkyCatalog } from './skyCatalog';

/** `directions` holds x, y and z of a J2000 unit vector for each point. */
interface PointLayer {
  count: number;
  directions: Float32Array;
}

/** Brightest first, so the stars up to any limiting magnitude are a prefix. */
export interface StarField extends PointLayer {
  magnitudes: Float32Array;
  /** B−V: about −0.3 for blue stars, 0.65 for the Sun and 1.8 for red stars. */
  colorIndexes: Float32Array;
}

/**
 * Round blobs whose sum is the Milky Way's brightness, with about 1 at its brightest.
 * A blob adds `intensity × exp(−4.5 × (distance / radius)²)`, which has faded to 1% at its radius.
 */
export interface MilkyWayBlobs extends PointLayer {
  radiiDegrees: Float32Array;
  intensities: Float32Array;
}

/** Points 2n and 2n + 1 are the ends of line segment n. */
export type ConstellationSegments = PointLayer;

type Point = readonly [raDeg: number, decDeg: number, ...values: number[]];

function createPointLayer(points: readonly Point[]): PointLayer {
  const directions = new Float32Array(3 * points.length);
  points.forEach((point, index) => {
    directions.set(convertEquatorialToVector({ raDeg: point[0], decDeg: point[1] }), 3 * index);
  });
  return { count: points.length, directions };
}

function readColumn(points: readonly Point[], columnIndex: number): Float32Array {
  return new Float32Array(points.map((point) => point[columnIndex]!));
}

function loadOnFirstUse<Layer>(loadLayer: () => Layer): () => Layer {
  let layer: Layer | undefined;
  return () => (layer ??= loadLayer());
}

export const getStarField = loadOnFirstUse((): StarField => {
  const rows: Point[] = require('@assets/data/sky/stars.json');
  return { ...createPointLayer(rows), magnitudes: readColumn(rows, 2), colorIndexes: readColumn(rows, 3) };
});

export const getMilkyWayBlobs = loadOnFirstUse((): MilkyWayBlobs => {
  const rows: Point[] = require('@assets/data/sky/milkyWay.json');
  return { ...createPointLayer(rows), radiiDegrees: readColumn(rows, 2), intensities: readColumn(rows, 3) };
});

export const getConstellationSegments = loadOnFirstUse((): ConstellationSegments => {
  const polylines = getSkyCatalog().constellations.flatMap(({ lines }) => lines);
  return createPointLayer(
    polylines.flatMap((line) => line.slice(1).flatMap((end, index) => [line[index]!, end])),
  );
});
