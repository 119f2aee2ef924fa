import { type ReactElement, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/Touchable';
import { constrainCamera, type Size, wrapNear } from '@/domain/map/camera';
import type { MapViewProps } from '@/services/map';
import { useMapColors } from '@/theme/mapColors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { AnchoredPoint, ViewportContext } from './Anchored';
import { TileLayers } from './TileLayers';
import { TownLabels } from './TownLabels';
import { useLiveCamera } from './useLiveCamera';
import { animateCamera, useMapGestures } from './useMapGestures';

/** The map that the app draws from bundled data alone. */
export function DrawnMap({
  ref,
  initialCamera,
  size,
  markers,
  onCameraChange,
  ...pressHandlers
}: MapViewProps & { size: Size }): ReactElement {
  const colors = useMapColors();
  const { liveCamera, tileCamera } = useLiveCamera(initialCamera, onCameraChange);
  const { moveGesture, pressGesture } = useMapGestures(liveCamera, size, pressHandlers);
  const viewport = useMemo(() => ({ liveCamera, size }), [liveCamera, size]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      const target = constrainCamera({ ...camera, ...wrapNear(camera, tileCamera) }, size);
      animateCamera(liveCamera, target, durationMs);
    },
  }));

  return (
    <ViewportContext value={viewport}>
      <GestureDetector gesture={moveGesture}>
        <View testID="drawn-map" collapsable={false} style={[styles.map, { backgroundColor: colors.water }]}>
          <View style={styles.layers} aria-hidden>
            <TileLayers camera={tileCamera} size={size} />
            <TownLabels camera={tileCamera} size={size} />
          </View>
          <GestureDetector gesture={pressGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {markers.map(({ id, point, label, zIndex, content, onPress }) => (
            <AnchoredPoint
              key={id}
              point={point}
              width={MIN_TOUCH_SIZE}
              height={MIN_TOUCH_SIZE}
              zIndex={zIndex}
            >
              <Touchable testID="map-marker" aria-label={label} onPress={onPress}>
                {content}
              </Touchable>
            </AnchoredPoint>
          ))}
        </View>
      </GestureDetector>
    </ViewportContext>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
