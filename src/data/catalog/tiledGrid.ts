import { unzlibSync } from 'fflate';

import type { SqlDatabase } from '@/data/sql';
import type { Coordinates } from '@/domain/place';

const MAX_CACHED_TILES = 64;

export interface GridLayout {
  south: number;
  north: number;
  cellsPerDegree: number;
  /** Cells along each side of a tile. */
  tileSize: number;
  bandCount: number;
}

/** A raster of bytes. Tiles and their cells are row-major from the south-west corner. */
export interface TiledGrid {
  layout: GridLayout;
  /** Returns null for a tile that is all zeros. */
  readTile(tileIndex: number): Promise<Uint8Array | null>;
  /** Returns the bands of the cell that contains `point`, or null outside the grid. */
  readCell(point: Coordinates): Promise<number[] | null>;
  /** Returns the first band at each point, and decodes each tile once. */
  sampleFirstBand(points: readonly Coordinates[]): Promise<(number | null)[]>;
}

interface CellAddress {
  tileIndex: number;
  byteOffset: number;
}

export function locateCell(layout: GridLayout, { lat, lon }: Coordinates): CellAddress | null {
  const { south, north, cellsPerDegree, tileSize, bandCount } = layout;
  if (lat < south || lat > north) return null;
  const columnCount = 360 * cellsPerDegree;
  const row = Math.min(Math.floor((lat - south) * cellsPerDegree), (north - south) * cellsPerDegree - 1);
  const column = ((Math.floor((lon + 180) * cellsPerDegree) % columnCount) + columnCount) % columnCount;
  return {
    tileIndex: Math.floor(row / tileSize) * (columnCount / tileSize) + Math.floor(column / tileSize),
    byteOffset: ((row % tileSize) * tileSize + (column % tileSize)) * bandCount,
  };
}

export async function openTiledGrid(
  database: SqlDatabase,
  name: 'glow' | 'land' | 'cloud',
): Promise<TiledGrid> {
  const layout = await readLayout(database, name);
  /** In order of last use, oldest first. */
  const cachedTiles = new Map<number, Uint8Array | null>();

  async function decodeTile(tileIndex: number): Promise<Uint8Array | null> {
    const row = await database.getFirstAsync<{ data: Uint8Array }>(
      'SELECT data FROM tiles WHERE grid = ? AND tile_index = ?',
      [name, tileIndex],
    );
    if (!row) return null;
    const { tileSize, bandCount } = layout;
    const tile = unzlibSync(row.data, { out: new Uint8Array(tileSize ** 2 * bandCount) });
    // Each byte is stored as its difference, modulo 256, from the same band of the previous cell.
    for (let offset = bandCount; offset < tile.length; offset++) {
      tile[offset] = (tile[offset] ?? 0) + (tile[offset - bandCount] ?? 0);
    }
    return tile;
  }

  async function readTile(tileIndex: number): Promise<Uint8Array | null> {
    const cachedTile = cachedTiles.get(tileIndex);
    const tile = cachedTile === undefined ? await decodeTile(tileIndex) : cachedTile;
    cachedTiles.delete(tileIndex);
    cachedTiles.set(tileIndex, tile);
    for (const oldestIndex of cachedTiles.keys()) {
      if (cachedTiles.size <= MAX_CACHED_TILES) break;
      cachedTiles.delete(oldestIndex);
    }
    return tile;
  }

  async function readCell(point: Coordinates): Promise<number[] | null> {
    const address = locateCell(layout, point);
    if (!address) return null;
    const tile = await readTile(address.tileIndex);
    return Array.from({ length: layout.bandCount }, (_, band) => tile?.[address.byteOffset + band] ?? 0);
  }

  async function sampleFirstBand(points: readonly Coordinates[]): Promise<(number | null)[]> {
    const addresses = points.map((point) => locateCell(layout, point));
    const tiles = new Map<number, Uint8Array | null>();
    for (const address of addresses) {
      if (address && !tiles.has(address.tileIndex))
        tiles.set(address.tileIndex, await readTile(address.tileIndex));
    }
    return addresses.map((address) => address && (tiles.get(address.tileIndex)?.[address.byteOffset] ?? 0));
  }

  return { layout, readTile, readCell, sampleFirstBand };
}

async function readLayout(database: SqlDatabase, name: string): Promise<GridLayout> {
  const layout = await database.getFirstAsync<GridLayout>(
    `SELECT south, north, cells_per_degree AS cellsPerDegree, tile_size AS tileSize, band_count AS bandCount
     FROM grids WHERE name = ?`,
    [name],
  );
  if (!layout) throw new Error(`The catalog has no grid named "${name}"`);
  return layout;
}
