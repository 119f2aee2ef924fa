import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, convertWorldToScreen, getWorldSize, type Size, wrapNear } from '@/domain/map/camera';
import type { WorldPoint } from '@/domain/map/mercator';
import { getTileBounds, type Tile } from '@/domain/map/tiles';

interface Viewport {
  liveCamera: SharedValue<Camera>;
  size: Size;
}

/** The layout size of a tile in points, before it is scaled to the zoom. */
export const TILE_SIZE = 512;

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) throw new Error('useViewport was called outside ViewportContext');
  return viewport;
}

/** Moves and scales its children with the camera, on the UI thread. */
export function AnchoredTile({ tile, children }: { tile: Tile; children: ReactNode }): ReactElement {
  const { liveCamera, size } = useViewport();
  const { left, top, right } = getTileBounds(tile);
  const transformStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const corner = convertWorldToScreen({ x: left, y: top }, camera, size);
    const side = (right - left) * getWorldSize(camera.zoom);
    // Whole points make adjacent tiles meet without a gap.
    const [x, y] = [Math.round(corner.x), Math.round(corner.y)];
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scaleX: (Math.round(corner.x + side) - x) / TILE_SIZE },
        { scaleY: (Math.round(corner.y + side) - y) / TILE_SIZE },
      ],
    };
  });
  return <Animated.View style={[styles.tile, transformStyle]}>{children}</Animated.View>;
}

interface AnchoredPointProps extends Size {
  point: WorldPoint;
  zIndex?: number;
  children: ReactNode;
}

/** Keeps a box of constant size centred on `point`, on the UI thread. */
export function AnchoredPoint({ point, width, height, zIndex, children }: AnchoredPointProps): ReactElement {
  const { liveCamera, size } = useViewport();
  const { x, y } = point;
  const transformStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const center = convertWorldToScreen(wrapNear({ x, y }, camera), camera, size);
    return { transform: [{ translateX: center.x - width / 2 }, { translateY: center.y - height / 2 }] };
  });
  return (
    <Animated.View style={[styles.point, { width, height, zIndex }, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: TILE_SIZE,
    height: TILE_SIZE,
    transformOrigin: 'left top',
  },
  point: { position: 'absolute', left: 0, top: 0 },
});
