// Metro evaluates a module at its first `require`, so no map data is parsed at start-up.
import {
  type Camera,
  containsPoint,
  getVisibleBounds,
  type Size,
  type WorldBounds,
} from '@/domain/map/camera';
import { getAncestorTile, getTileKey, listTiles, type Tile, wrapTile } from '@/domain/map/tiles';

export type GlowTheme = 'default' | 'nightVision';

export interface GlowTile extends Tile {
  /** An asset's module id. */
  image: number;
}

/** SVG path data. */
interface OutlinePaths {
  land: string;
  countryBorders: string;
  stateBorders: string;
}

export interface OutlineTile extends Tile {
  /** The paths of the bundled tile that contains this one; undefined in open water. */
  paths: OutlinePaths | undefined;
  /** The square of path units that this tile shows. */
  viewBox: { x: number; y: number; side: number };
}

interface GlowLayer {
  /** Evenly spaced colours, darkest sky first. */
  colorRamp: readonly [string, string, ...string[]];
  images: Record<string, number>;
}

// The levels and the extent must match the pipeline's maps step.
const GLOW_LEVELS = { overview: 2, detail: 4 };
const OUTLINE_LEVELS = { overview: 1, detail: 4 };
const OUTLINE_TILE_EXTENT = 2048;
const MIN_DETAIL_GLOW_ZOOM = 4.5;

export function getGlowLayer(theme: GlowTheme): GlowLayer {
  return require('@assets/data/map/glowLayers.generated').GLOW_LAYERS[theme];
}

/** The tiles in `bounds` that have any glow. */
export function listGlowTiles(bounds: WorldBounds, zoom: number, theme: GlowTheme): GlowTile[] {
  const { images } = getGlowLayer(theme);
  const level = zoom < MIN_DETAIL_GLOW_ZOOM ? GLOW_LEVELS.overview : GLOW_LEVELS.detail;
  return listTiles(bounds, level).flatMap((tile) => {
    const image = images[getTileKey(wrapTile(tile))];
    return image === undefined ? [] : { ...tile, image };
  });
}

/** The tiles in `bounds`, at the level whose tiles are about 512 points wide at `zoom`. */
export function listOutlineTiles(bounds: WorldBounds, zoom: number): OutlineTile[] {
  const pathsByKey: Record<string, OutlinePaths> = require('@assets/data/map/outlines.json');
  const level = Math.round(zoom) - 1;
  const sourceLevel = level < OUTLINE_LEVELS.detail ? OUTLINE_LEVELS.overview : OUTLINE_LEVELS.detail;
  const side = OUTLINE_TILE_EXTENT / 2 ** (level - sourceLevel);
  return listTiles(bounds, level).map((tile) => {
    const source = getAncestorTile(tile, sourceLevel);
    const paths = pathsByKey[getTileKey(wrapTile(source))];
    const x = tile.column * side - source.column * OUTLINE_TILE_EXTENT;
    const y = tile.row * side - source.row * OUTLINE_TILE_EXTENT;
    return { ...tile, paths, viewBox: { x, y, side } };
  });
}

/** The towns in view whose names do not overlap at the camera's zoom. */
export function listLabelledTownIds(camera: Camera, size: Size): string[] {
  const rows: [
    placeId: string,
    x: number,
    y: number,
    minZoom: number,
  ][] = require('@assets/data/map/labels.json');
  const bounds = getVisibleBounds(camera, size);
  return rows
    .filter(([, x, y, minZoom]) => minZoom <= camera.zoom && containsPoint(bounds, { x, y }))
    .map(([placeId]) => placeId);
}
