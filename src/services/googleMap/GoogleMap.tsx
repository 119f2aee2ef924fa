import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type Camera as GoogleCamera,
  type LatLng,
  Marker,
  Overlay,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { GlowTile } from '@/data/map/mapLayers';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import { convertToCoordinates, projectToWorld, type WorldPoint } from '@/domain/map/mercator';
import { getTileBounds, getTileKey, wrapTile } from '@/domain/map/tiles';

import { buildMapStyle } from './mapStyle';
import type { GoogleMapProps, MapMarker } from '../map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for a marker's view to be laid out and drawn. */
const MARKER_TRACKING_MS = 500;

function convertToLatLng(point: WorldPoint): LatLng {
  const { lat, lon } = convertToCoordinates(point);
  return { latitude: lat, longitude: lon };
}

function convertToGoogleCamera(camera: Camera): GoogleCamera {
  return { center: convertToLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** Google Maps draws a marker from a bitmap of its view. Tracking renews it every frame, so it is kept brief. */
function BitmapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { point, label, zIndex, appearanceKey, content, onPress } = marker;
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return (
    <Marker
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      onPress={onPress}
    >
      {content}
    </Marker>
  );
}

function GlowOverlay({ tile }: { tile: GlowTile }): ReactElement {
  const { left, top, right, bottom } = getTileBounds(wrapTile(tile));
  const northEast = convertToCoordinates({ x: right, y: top });
  const southWest = convertToCoordinates({ x: left, y: bottom });
  return (
    <Overlay
      image={tile.image}
      bounds={[
        [northEast.lat, northEast.lon],
        [southWest.lat, southWest.lon],
      ]}
    />
  );
}

export function GoogleMap({
  ref,
  initialCamera,
  markers,
  glowTiles,
  colors,
  onLoad,
  onCameraChange,
  onPress,
  onLongPress,
}: GoogleMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  // Google repeats each overlay around the world by itself.
  const overlayTiles = new Map(
    glowTiles.map((tile) => [`${getTileKey(wrapTile(tile))} ${tile.image}`, tile]),
  );

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      const googleCamera = convertToGoogleCamera(camera);
      if (durationMs > 0) mapRef.current?.animateCamera(googleCamera, { duration: durationMs });
      else mapRef.current?.setCamera(googleCamera);
    },
  }));

  // The event's region has no zoom, and its centre differs between the platforms.
  async function reportCamera(): Promise<void> {
    // The request is rejected when the map is unmounted before it answers.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    const center = projectToWorld({ lat: camera.center.latitude, lon: camera.center.longitude });
    onCameraChange({ ...center, zoom: camera.zoom });
  }

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="dark"
      customMapStyle={mapStyle}
      initialCamera={convertToGoogleCamera(initialCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onLoad}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {[...overlayTiles].map(([key, tile]) => (
        <GlowOverlay key={key} tile={tile} />
      ))}
      {markers.map((marker) => (
        <BitmapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
