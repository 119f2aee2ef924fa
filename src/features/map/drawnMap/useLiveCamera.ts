import { useEffect, useRef, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, getWorldSize } from '@/domain/map/camera';

interface LiveCamera {
  /** Changes on the UI thread with every frame of a gesture or animation. */
  liveCamera: SharedValue<Camera>;
  /** Follows `liveCamera` in steps, to within `TILE_MARGIN`. */
  tileCamera: Camera;
}

/** In points. Tiles are mounted this far beyond the view. */
export const TILE_MARGIN = 96;
const TILE_ZOOM_STEP = 0.2;
const REST_DELAY_MS = 120;

function hasMovedOneStep(from: Camera, to: Camera): boolean {
  const distance = Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(to.zoom);
  return distance > TILE_MARGIN / 2 || Math.abs(to.zoom - from.zoom) > TILE_ZOOM_STEP;
}

export function useLiveCamera(initialCamera: Camera, onRest: (camera: Camera) => void): LiveCamera {
  const liveCamera = useSharedValue(initialCamera);
  const [tileCamera, setTileCamera] = useState(initialCamera);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(restTimer.current), []);

  function handleMove(camera: Camera): void {
    setTileCamera((previous) => (hasMovedOneStep(previous, camera) ? camera : previous));
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      setTileCamera(camera);
      onRest(camera);
    }, REST_DELAY_MS);
  }

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera, previous) => {
      if (previous && camera !== previous) scheduleOnRN(handleMove, camera);
    },
  );

  return { liveCamera, tileCamera };
}
