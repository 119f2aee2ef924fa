import Constants from 'expo-constants';
import type { ComponentType, ReactElement, Ref } from 'react';
import { Platform } from 'react-native';

import type { GlowTile } from '@/data/map/mapLayers';
import type { Camera } from '@/domain/map/camera';
import type { WorldPoint } from '@/domain/map/mercator';
import type { Coordinates } from '@/domain/place';
import type { MapColors } from '@/theme/mapColors';

import { GoogleMap } from './googleMap/GoogleMap';

export interface MapMarker {
  id: string;
  point: WorldPoint;
  /** What a screen reader says. */
  label: string;
  zIndex: number;
  /** A square of the minimum touch size, centred on `point`. */
  content: ReactElement;
  /** Changes whenever `content` looks different. */
  appearanceKey: string;
  onPress(): void;
}

export interface MapHandle {
  moveCamera(camera: Camera, durationMs: number): void;
}

/** What the Google map and the app's own map have in common. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  /** Called when the camera has come to rest. */
  onCameraChange(camera: Camera): void;
  /** A tap outside every marker. */
  onPress(): void;
  onLongPress(coordinates: Coordinates): void;
}

export interface GoogleMapProps extends MapViewProps {
  glowTiles: readonly GlowTile[];
  colors: MapColors;
  /** Called when the tiles in view have been drawn. iOS repeats it after each move. */
  onLoad(): void;
}

export interface MapService {
  /** Null in a build without an API key, where mounting it would crash Android. */
  GoogleMap: ComponentType<GoogleMapProps> | null;
}

export function createDeviceMap(): MapService {
  const hasApiKey = Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]);
  return { GoogleMap: hasApiKey ? GoogleMap : null };
}
