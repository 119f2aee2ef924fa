import { type ReactElement, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { constrainCamera, type Size, wrapNear } from '@/domain/map/camera';
import type { MapViewProps } from '@/services/map';
import { useMapColors } from '@/theme/mapColors';

import { ViewportContext } from './Anchored';
import { MarkerButton } from './MarkerButton';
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
        <View testID="drawn-map" collapsable={false} style={[styles.map, { backgroundColor: colors.land }]}>
          <View style={styles.layers} aria-hidden>
            <TileLayers camera={tileCamera} size={size} />
            <TownLabels camera={tileCamera} size={size} markers={markers} />
          </View>
          <GestureDetector gesture={pressGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {markers.map((marker) => (
            <MarkerButton key={marker.id} marker={marker} />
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
