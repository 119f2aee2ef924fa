import { convertEquatorialToVector } from '@/domain/sky/coordinates';
import type { ChartLayers, MilkyWayBlobs, PointLayer, StarField } from '@/domain/skyChart/layers';

import { getSkyCatalog } from './skyCatalog';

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

export const getConstellationSegments = loadOnFirstUse((): PointLayer => {
  const polylines = getSkyCatalog().constellations.flatMap(({ lines }) => lines);
  return createPointLayer(
    polylines.flatMap((line) => line.slice(1).flatMap((end, index) => [line[index]!, end])),
  );
});

export function getChartLayers(): ChartLayers {
  return {
    stars: getStarField(),
    milkyWay: getMilkyWayBlobs(),
    constellationSegments: getConstellationSegments(),
  };
}
