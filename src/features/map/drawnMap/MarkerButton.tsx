import { type ReactElement, useRef } from 'react';

import { Touchable } from '@/components/Touchable';
import type { Camera } from '@/domain/map/camera';
import type { MapMarker } from '@/services/map';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { AnchoredPoint, useViewport } from './Anchored';

export function MarkerButton({ marker }: { marker: MapMarker }): ReactElement {
  const { point, label, zIndex, content, onPress } = marker;
  const { liveCamera } = useViewport();
  const pressStartCamera = useRef<Camera | null>(null);

  // A marker moves with the pointer that drags the map, so the release of a pan also lands on it.
  function handlePress(): void {
    const { x, y } = liveCamera.get();
    const start = pressStartCamera.current;
    pressStartCamera.current = null;
    if (!start || (start.x === x && start.y === y)) onPress();
  }

  return (
    <AnchoredPoint point={point} width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} zIndex={zIndex}>
      <Touchable
        testID="map-marker"
        aria-label={label}
        onPressIn={() => (pressStartCamera.current = liveCamera.get())}
        onPress={handlePress}
      >
        {content}
      </Touchable>
    </AnchoredPoint>
  );
}
