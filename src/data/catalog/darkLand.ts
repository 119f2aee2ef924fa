import { RADIANS_PER_DEGREE } from '@/domain/geo/angle';
import { computeBearingDegrees, computeDistanceKm } from '@/domain/geo/distance';
import type { Coordinates } from '@/domain/place';
import { DARK_LAND_GLOW_MAG } from '@/domain/scoring/skyBrightness';

import { convertMagToStep, convertStepToMag } from './glowScale';
import { locateCell, type GridLayout, type TiledGrid } from './tiledGrid';

const MAX_DARK_STEP = convertMagToStep(DARK_LAND_GLOW_MAG);

export interface DarkLand extends Coordinates {
  glowMag: number;
  /** 0 when the origin itself is dark. */
  distanceKm: number;
  bearingDegrees: number;
}

/** Candidates are compared by the haversine of their central angle, which grows with distance. */
interface Candidate extends Coordinates {
  glowStep: number;
  haversine: number;
}

interface Tile {
  index: number;
  southWest: Coordinates;
  /** A lower bound for every cell of the tile. */
  minHaversine: number;
}

/** `glow` and `land` must have the same cell and tile size. */
export async function findNearestDarkLand(
  glow: TiledGrid,
  land: TiledGrid,
  origin: Coordinates,
): Promise<DarkLand | null> {
  const originStep = (await glow.readCell(origin))?.[0];
  if (originStep !== undefined && originStep <= MAX_DARK_STEP) {
    return {
      lat: origin.lat,
      lon: origin.lon,
      glowMag: convertStepToMag(originStep),
      distanceKm: 0,
      bearingDegrees: 0,
    };
  }

  let nearest: Candidate | null = null;
  for (const tile of listTilesByDistance(glow.layout, origin)) {
    if (nearest && tile.minHaversine >= nearest.haversine) break;
    const landAddress = locateCell(land.layout, tile.southWest);
    const landCells = landAddress && (await land.readTile(landAddress.tileIndex));
    if (!landCells) continue;
    const cells = { landCells, glowCells: await glow.readTile(tile.index), southWest: tile.southWest };
    nearest = findNearerCell(cells, glow.layout, origin, nearest);
  }
  return (
    nearest && {
      lat: nearest.lat,
      lon: nearest.lon,
      glowMag: convertStepToMag(nearest.glowStep),
      distanceKm: computeDistanceKm(origin, nearest),
      bearingDegrees: computeBearingDegrees(origin, nearest),
    }
  );
}

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

function computeCosine(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

function listTilesByDistance(layout: GridLayout, origin: Coordinates): Tile[] {
  const tileDegrees = layout.tileSize / layout.cellsPerDegree;
  const tiles: Tile[] = [];
  for (let lat = layout.south; lat < layout.north; lat += tileDegrees) {
    const latTerm = computeHaversine(Math.max(0, lat - origin.lat, origin.lat - lat - tileDegrees));
    const lonFactor =
      computeCosine(origin.lat) * Math.min(computeCosine(lat), computeCosine(lat + tileDegrees));
    for (let lon = -180; lon < 180; lon += tileDegrees) {
      const centerOffset = Math.abs(((lon + tileDegrees / 2 - origin.lon + 540) % 360) - 180);
      const lonTerm = lonFactor * computeHaversine(Math.max(0, centerOffset - tileDegrees / 2));
      tiles.push({ index: tiles.length, southWest: { lat, lon }, minHaversine: latTerm + lonTerm });
    }
  }
  return tiles.sort((first, second) => first.minHaversine - second.minHaversine);
}

/** Returns the tile's nearest dark land cell if it is nearer than `current`, otherwise `current`. */
function findNearerCell(
  {
    landCells,
    glowCells,
    southWest,
  }: { landCells: Uint8Array; glowCells: Uint8Array | null; southWest: Coordinates },
  { tileSize, cellsPerDegree }: GridLayout,
  origin: Coordinates,
  current: Candidate | null,
): Candidate | null {
  let nearest = current;
  for (let row = 0; row < tileSize; row++) {
    const lat = southWest.lat + (row + 0.5) / cellsPerDegree;
    const latTerm = computeHaversine(lat - origin.lat);
    if (nearest && latTerm >= nearest.haversine) continue;
    const lonFactor = computeCosine(origin.lat) * computeCosine(lat);
    for (let column = 0; column < tileSize; column++) {
      const glowStep = glowCells?.[row * tileSize + column] ?? 0;
      if (glowStep > MAX_DARK_STEP || !landCells[row * tileSize + column]) continue;
      const lon = southWest.lon + (column + 0.5) / cellsPerDegree;
      const haversine = latTerm + lonFactor * computeHaversine(lon - origin.lon);
      if (!nearest || haversine < nearest.haversine) nearest = { lat, lon, glowStep, haversine };
    }
  }
  return nearest;
}
