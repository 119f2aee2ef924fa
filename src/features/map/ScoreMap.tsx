import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTonightDate } from '@/domain/astronomy/tonight';
import { type Camera, constrainCamera, MAX_ZOOM, MIN_ZOOM, type Size } from '@/domain/map/camera';
import { projectToWorld } from '@/domain/map/mercator';
import type { Coordinates, Place } from '@/domain/place';
import { addNights } from '@/domain/time/nightDate';
import { describeNightHeading } from '@/i18n/scoreText';
import type { MapHandle } from '@/services/map';
import { useLocalizer, useNowMs, useServices } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';
import { useReducedMotion } from '@/state/useReducedMotion';
import { useScorer } from '@/state/useScores';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/theme/metrics';

import { LegendSheet } from './LegendSheet';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapCredit } from './MapCredit';
import { MapNotes } from './MapNotes';
import { createPlaceScorer, type ScoredCluster } from './markerScores';
import { NightStepper } from './NightStepper';
import { PlaceListSheet } from './PlaceListSheet';
import { SelectionCard } from './SelectionCard';
import { useDevicePosition } from './useDevicePosition';
import { useMarkers } from './useMarkers';
import { useSelection } from './useSelection';
import { useTileStatus } from './useTileStatus';
import { useVisiblePlaces } from './useVisiblePlaces';

const GREENWICH = { lat: 51.48, lon: 0, timeZone: 'Europe/London' };
const WORLD_CAMERA: Camera = { x: 0.4, y: 0.45, zoom: MIN_ZOOM };
/** About 700 km across a phone at mid latitudes. */
const REGION_ZOOM = 6;
const CLUSTER_ZOOM_CHANGE = 2;
const CAMERA_ANIMATION_MS = 350;

const getRegionCamera = (center: Coordinates, zoom = REGION_ZOOM): Camera => ({
  ...projectToWorld(center),
  zoom,
});

/** The map with its markers, and the controls and card over it. */
export function ScoreMap({ size }: { size: Size }): ReactElement {
  const insets = useSafeAreaInsets();
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const origin = useOrigin();
  const scorer = useScorer();
  const nowMs = useNowMs();
  const isMotionReduced = useReducedMotion();
  const tileLoader = useTileStatus();
  const device = useDevicePosition();
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(() =>
    constrainCamera(origin ? getRegionCamera(origin) : WORLD_CAMERA, size),
  );
  const [nightIndex, setNightIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'list' | 'legend' | null>(null);
  const [selection, select] = useSelection();
  const selectedPlace = selection?.place ?? null;
  const { clusters, places, isWideView, refreshForecasts } = useVisiblePlaces(camera, size, selectedPlace);
  const scorePlace = useMemo(() => createPlaceScorer(scorer, nowMs, nightIndex), [scorer, nowMs, nightIndex]);

  const tonightDate = getTonightDate(
    selectedPlace ?? (isWideView ? origin : places[0]) ?? origin ?? GREENWICH,
    nowMs,
  );
  const nightHeading = describeNightHeading(localizer, addNights(tonightDate, nightIndex), tonightDate);

  function moveCamera(target: Camera): void {
    mapRef.current?.moveCamera(constrainCamera(target, size), isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  }

  function showCoordinates(coordinates: Coordinates): void {
    moveCamera(getRegionCamera(coordinates, Math.max(camera.zoom, REGION_ZOOM)));
  }

  function showPlace(place: Place): void {
    setOpenSheet(null);
    select({ place });
    showCoordinates(place);
  }

  function handleClusterPress({ point, places: members, best }: ScoredCluster): void {
    if (members.length === 1 || camera.zoom >= MAX_ZOOM) return select({ place: best.place });
    moveCamera({ ...point, zoom: camera.zoom + CLUSTER_ZOOM_CHANGE });
  }

  function handleLongPress(coordinates: Coordinates): void {
    haptics.playStep();
    select({ coordinates });
  }

  function handlePress(): void {
    select(null);
    device.dismissProblem();
  }

  const markers = useMarkers({
    clusters,
    scorePlace,
    selectedPlace,
    devicePosition: device.position,
    onPressCluster: handleClusterPress,
    onPressPosition: showCoordinates,
  });

  // The controls come first, so that a screen reader reaches the list button before the markers.
  return (
    <>
      <View style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}>
        <View style={[styles.group, styles.top]}>
          <NightStepper heading={nightHeading} nightIndex={nightIndex} onChange={setNightIndex} />
          <MapNotes
            tileLoader={tileLoader}
            isWideView={isWideView}
            locationProblem={device.problem}
            forecastPlace={selectedPlace ?? (isWideView ? undefined : places[0])}
            onRetryForecasts={refreshForecasts}
          />
        </View>
        <View style={styles.group}>
          <MapControls
            zoom={camera.zoom}
            isLocating={device.isLocating}
            onZoom={(zoomChange) => moveCamera({ ...camera, zoom: camera.zoom + zoomChange })}
            onLocate={() => device.locate(showCoordinates)}
            onOpenList={() => setOpenSheet('list')}
            onOpenLegend={() => setOpenSheet('legend')}
          />
          {selection && (
            <SelectionCard
              {...selection}
              score={scorePlace(selection.place).score}
              onClose={() => select(null)}
            />
          )}
        </View>
        <MapCredit />
      </View>
      <MapCanvas
        ref={mapRef}
        camera={camera}
        size={size}
        tileLoader={tileLoader}
        markers={markers}
        onCameraChange={setCamera}
        onPress={handlePress}
        onLongPress={handleLongPress}
      />
      {openSheet === 'legend' && <LegendSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'list' && (
        <PlaceListSheet
          places={places}
          scorePlace={scorePlace}
          nightHeading={nightHeading}
          onShowPlace={showPlace}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  top: { flex: 1 },
  group: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
