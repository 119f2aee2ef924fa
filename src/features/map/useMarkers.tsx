import { useMemo } from 'react';

import { type PlaceCluster, removePlace } from '@/domain/map/clusters';
import { projectToWorld } from '@/domain/map/mercator';
import type { Coordinates, Place } from '@/domain/place';
import { joinSpoken } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { describeScore } from '@/i18n/scoreText';
import type { MapMarker } from '@/services/map';
import { useLocalizer } from '@/state/RuntimeContext';
import { useTheme } from '@/theme/theme';

import { type PlaceScorer, type ScoredCluster, scoreClusters } from './markerScores';
import { PositionMarker, ScoreMarker } from './ScoreMarker';

interface MarkerOptions {
  clusters: readonly PlaceCluster[];
  scorePlace: PlaceScorer;
  selectedPlace: Place | null;
  /** The device's position or the Tonight origin. */
  position: (Coordinates & { label: string }) | null;
  onPressCluster(cluster: ScoredCluster): void;
  onPressSelected(): void;
  onPressPosition(position: Coordinates): void;
}

/** Above every other marker, whose z-index is its total. */
const SELECTED_Z_INDEX = 101;

/** One marker for each cluster, with the selected place always on a marker of its own. */
export function useMarkers(options: MarkerOptions): MapMarker[] {
  const { clusters, scorePlace, selectedPlace, position, onPressCluster, onPressSelected, onPressPosition } =
    options;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isNightVision } = useTheme();
  const selectedId = selectedPlace?.id;
  const scoredClusters = useMemo(
    () => scoreClusters(selectedId ? removePlace(clusters, selectedId) : clusters, scorePlace),
    [clusters, selectedId, scorePlace],
  );

  function createMarker(cluster: ScoredCluster, isSelected: boolean): MapMarker {
    const { id, point, places, best } = cluster;
    const { total } = best.score;
    const name = describePlaceName(localizer, best.place);
    const score = describeScore(localizer, best.score);
    return {
      id: places.length > 1 ? `cluster ${id}` : id,
      point,
      label:
        places.length > 1 ? t('map.cluster', { count: places.length, name, score }) : joinSpoken(name, score),
      zIndex: isSelected ? SELECTED_Z_INDEX : total,
      content: <ScoreMarker total={total} placeCount={places.length} isSelected={isSelected} />,
      appearanceKey: [total, places.length, isSelected, isNightVision].join(),
      onPress: () => (isSelected ? onPressSelected() : onPressCluster(cluster)),
    };
  }

  const markers = scoredClusters.map((cluster) => createMarker(cluster, false));
  if (selectedPlace) {
    const point = projectToWorld(selectedPlace);
    const best = scorePlace(selectedPlace);
    markers.push(createMarker({ id: selectedPlace.id, point, places: [selectedPlace], best }, true));
  }
  if (position) {
    markers.push({
      id: 'position',
      point: projectToWorld(position),
      label: position.label,
      zIndex: 0,
      content: <PositionMarker />,
      appearanceKey: String(isNightVision),
      onPress: () => onPressPosition(position),
    });
  }
  return markers;
}
