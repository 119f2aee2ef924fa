import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { listGlowTiles, listOutlineTiles, type OutlineTile } from '@/data/map/mapLayers';
import { type Camera, getVisibleBounds, type Size } from '@/domain/map/camera';
import { getTileKey } from '@/domain/map/tiles';
import { useMapColors } from '@/theme/mapColors';

import { AnchoredTile, TILE_SIZE } from './Anchored';
import { TILE_MARGIN } from './useLiveCamera';
import { useGlowTheme } from '../useGlowTheme';

const Outlines = memo(function Outlines({
  paths,
  x,
  y,
  side,
}: Pick<OutlineTile, 'paths'> & OutlineTile['viewBox']): ReactElement {
  const colors = useMapColors();
  if (!paths) return <View style={[styles.tile, { backgroundColor: colors.waterOverlay }]} />;
  // With the even-odd rule, the land becomes the holes of a square that is larger than the tile.
  const waterPath = `M${x - side} ${y - side}h${3 * side}v${3 * side}h${-3 * side}z${paths.land}`;
  return (
    <Svg
      width={TILE_SIZE}
      height={TILE_SIZE}
      viewBox={`${x} ${y} ${side} ${side}`}
      fill="none"
      strokeWidth={(0.8 * side) / TILE_SIZE}
      strokeLinejoin="round"
    >
      <Path d={waterPath} fill={colors.waterOverlay} fillRule="evenodd" stroke={colors.coast} />
      <Path d={paths.stateBorders} stroke={colors.stateBorder} />
      <Path d={paths.countryBorders} stroke={colors.countryBorder} />
    </Svg>
  );
});

/** The glow, with water and borders over it, so that coasts stay visible in bright regions. */
export const TileLayers = memo(function TileLayers({
  camera,
  size,
}: {
  camera: Camera;
  size: Size;
}): ReactElement {
  const glowTheme = useGlowTheme();
  const bounds = getVisibleBounds(camera, size, TILE_MARGIN);
  return (
    <>
      {listGlowTiles(bounds, camera.zoom, glowTheme).map((tile) => (
        <AnchoredTile key={`${getTileKey(tile)} ${glowTheme}`} tile={tile}>
          <Image source={tile.image} style={styles.tile} fadeDuration={0} accessibilityIgnoresInvertColors />
        </AnchoredTile>
      ))}
      {listOutlineTiles(bounds, camera.zoom).map((tile) => (
        <AnchoredTile key={getTileKey(tile)} tile={tile}>
          <Outlines paths={tile.paths} {...tile.viewBox} />
        </AnchoredTile>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ tile: { width: TILE_SIZE, height: TILE_SIZE } });
