import type { WorldBounds } from './camera';

/** One of the 2^level × 2^level squares of the world. A column outside that range lies on a repeat of the world. */
export interface Tile {
  level: number;
  column: number;
  row: number;
}

export function listTiles({ left, top, right, bottom }: WorldBounds, level: number): Tile[] {
  const tileCount = 2 ** level;
  const tiles: Tile[] = [];
  for (let column = Math.floor(left * tileCount); column < right * tileCount; column++) {
    for (let row = Math.max(0, Math.floor(top * tileCount)); row < Math.min(1, bottom) * tileCount; row++) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function getTileBounds({ level, column, row }: Tile): WorldBounds {
  const side = 1 / 2 ** level;
  return { left: column * side, top: row * side, right: (column + 1) * side, bottom: (row + 1) * side };
}

/** The tile of the lower or equal `level` that contains `tile`. */
export function getAncestorTile(tile: Tile, level: number): Tile {
  const ratio = 2 ** (tile.level - level);
  return { level, column: Math.floor(tile.column / ratio), row: Math.floor(tile.row / ratio) };
}

/** The same tile on the first repeat of the world. */
export function wrapTile(tile: Tile): Tile {
  const tileCount = 2 ** tile.level;
  return { ...tile, column: tile.column - Math.floor(tile.column / tileCount) * tileCount };
}

export function getTileKey({ level, column, row }: Tile): string {
  return `${level}_${column}_${row}`;
}
