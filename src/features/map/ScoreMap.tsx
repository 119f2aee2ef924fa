import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTonightDate } from '@/domain/astronomy/tonight';
import { MAX_ZOOM, type Size } from '@/domain/map/camera';
import type { Coordinates, Place } from '@/domain/place';
import { addNights } from '@/domain/time/nightDate';
import { describePlaceName } from '@/i18n/placeText';
import { describeNightHeading } from '@/i18n/scoreText';
import { useNoticePlace } from '@/state/feeds/useNoticePlace';
import { useLocalizer, useNowMs, useServices } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';
import { useScorer } from '@/state/useScores';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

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
import { useMapCamera } from './useMapCamera';
import { useMarkers } from './useMarkers';
import { useSelection } from './useSelection';
import { useTileStatus } from './useTileStatus';
import { useVisiblePlaces } from './useVisiblePlaces';

const GREENWICH = { lat: 51.48, lon: 0, timeZone: 'Europe/London' };
const CLUSTER_ZOOM_CHANGE = 2;
/** In points at the default text size. On a lower map the legend would cover the selected marker. */
const MIN_FULL_LAYOUT_HEIGHT = 640;

/** The map with its markers, and the controls and card over it. */
export function ScoreMap({ size }: { size: Size }): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { haptics } = useServices();
  const origin = useOrigin();
  const scorer = useScorer();
  const nowMs = useNowMs();

  const tileLoader = useTileStatus();
  const device = useDevicePosition();

  const { mapRef, camera, setCamera, zoomBy, showCoordinates, revealAboveCard } = useMapCamera(origin, size);
  const [nightIndex, setNightIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'list' | 'legend' | null>(null);
  const [selection, select] = useSelection();
  const selectedPlace = selection?.place ?? null;
  const { clusters, places, isWideView, refreshForecasts } = useVisiblePlaces(camera, size, selectedPlace);
  const scorePlace = useMemo(() => createPlaceScorer(scorer, nowMs, nightIndex), [scorer, nowMs, nightIndex]);

  const noticePlace = useNoticePlace(places);
  const headingPlace = selectedPlace ?? (isWideView ? undefined : places[0]) ?? origin ?? GREENWICH;
  const tonightDate = getTonightDate(headingPlace, nowMs);
  const nightHeading = describeNightHeading(localizer, addNights(tonightDate, nightIndex), tonightDate);

  function showPlace(place: Place): void {
    setOpenSheet(null);
    select({ place });
    showCoordinates(place);
  }

  function handleClusterPress({ point, places: members, best }: ScoredCluster): void {
    if (members.length > 1 && camera.zoom < MAX_ZOOM) return zoomBy(CLUSTER_ZOOM_CHANGE, point);
    select({ place: best.place });
    revealAboveCard(best.place);
  }

  function handleLongPress(coordinates: Coordinates): void {
    haptics.playStep();
    select({ coordinates });
    revealAboveCard(coordinates);
  }

  function handlePress(): void {
    select(null);
    device.dismissProblem();
  }

  const markers = useMarkers({
    clusters,
    scorePlace,
    selectedPlace,
    position: device.position
      ? { ...device.position, label: t('map.myLocation') }
      : origin && { ...origin, label: t('map.origin', { place: describePlaceName(localizer, origin) }) },
    onPressCluster: handleClusterPress,
    onPressSelected: () => select(null),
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
            selectedPlace={selectedPlace}
            noticePlace={noticePlace}
            onRetryForecasts={refreshForecasts}
          />
        </View>
        <View style={[styles.group, styles.bottom]}>
          <MapControls
            zoom={camera.zoom}
            hasZoomButtons={!selection}
            hasLegend={!selection || size.height >= MIN_FULL_LAYOUT_HEIGHT * fontScale}
            isLocating={device.isLocating}
            onZoom={zoomBy}
            onLocate={() => device.locate(showCoordinates)}
            onOpenList={() => setOpenSheet('list')}
            onOpenLegend={() => setOpenSheet('legend')}
          />
          {selection && (
            <ScrollView style={styles.card} bounces={false} showsVerticalScrollIndicator={false}>
              <SelectionCard
                {...selection}
                score={scorePlace(selection.place).score}
                onClose={() => select(null)}
              />
            </ScrollView>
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
  top: { flexGrow: 1 },
  bottom: { flexShrink: 1 },
  card: { flexGrow: 0 },
  group: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
