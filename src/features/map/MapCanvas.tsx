import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { listGlowTiles } from '@/data/map/mapLayers';
import { type Camera, getVisibleBounds, type Size } from '@/domain/map/camera';
import type { MapHandle, MapViewProps } from '@/services/map';
import { useServices } from '@/state/RuntimeContext';
import { useMapColors } from '@/theme/mapColors';

import { DrawnMap } from './drawnMap/DrawnMap';
import { useGlowTheme } from './useGlowTheme';
import type { TileLoader } from './useTileStatus';

interface MapCanvasProps extends Omit<MapViewProps, 'initialCamera'> {
  camera: Camera;
  size: Size;
  tileLoader: TileLoader;
}

/** In points. Google reports its camera only at rest, so glow is prepared beyond the edges of the view. */
const GLOW_MARGIN = 200;

/** The app's own map, which gives way to the Google map loading beneath it once that has drawn its tiles. */
export function MapCanvas({
  ref,
  camera,
  size,
  tileLoader,
  markers,
  onCameraChange,
  ...pressHandlers
}: MapCanvasProps): ReactElement {
  const { GoogleMap } = useServices().map;
  const colors = useMapColors();
  const glowTheme = useGlowTheme();
  const googleMapRef = useRef<MapHandle>(null);
  const drawnMapRef = useRef<MapHandle>(null);
  const isLoaded = tileLoader.status === 'loaded';

  useImperativeHandle(ref, () => ({
    moveCamera: (...args) => (isLoaded ? googleMapRef : drawnMapRef).current?.moveCamera(...args),
  }));

  function handleLoad(): void {
    if (isLoaded) return;
    googleMapRef.current?.moveCamera(camera, 0);
    tileLoader.reportLoad();
  }

  return (
    <>
      {GoogleMap && tileLoader.status !== 'offline' && (
        <View style={StyleSheet.absoluteFill} aria-hidden={!isLoaded}>
          <GoogleMap
            key={tileLoader.attemptIndex}
            ref={googleMapRef}
            initialCamera={camera}
            colors={colors}
            markers={isLoaded ? markers : []}
            glowTiles={
              isLoaded
                ? listGlowTiles(getVisibleBounds(camera, size, GLOW_MARGIN), camera.zoom, glowTheme)
                : []
            }
            onLoad={handleLoad}
            onCameraChange={(nextCamera) => isLoaded && onCameraChange(nextCamera)}
            {...pressHandlers}
          />
        </View>
      )}
      {!isLoaded && (
        <DrawnMap
          ref={drawnMapRef}
          initialCamera={camera}
          size={size}
          markers={markers}
          onCameraChange={onCameraChange}
          {...pressHandlers}
        />
      )}
    </>
  );
}
