import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { listLabelledTownIds } from '@/data/map/mapLayers';
import { type Camera, getWorldSize, type Size } from '@/domain/map/camera';
import { projectToWorld, type WorldPoint } from '@/domain/map/mercator';
import { getPlaceName } from '@/domain/place';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { AnchoredPoint } from './Anchored';

interface TownLabelsProps {
  camera: Camera;
  size: Size;
  markers: readonly { point: WorldPoint }[];
}

const LABEL_SIZE = { width: 160, height: 16 };
/** In points from a label's centre. A marker within it would cover part of the name. */
const MARKER_CLEARANCE = { x: 48, y: 22 };
/** In points, tried in this order. A label that is covered at each is left out. */
const LABEL_OFFSETS_Y = [0, 23, -23];

export function TownLabels({ camera, size, markers }: TownLabelsProps): ReactElement {
  const styles = useStyles();
  const { catalog } = useRuntime();
  const { language } = useLocalizer();
  const townIds = listLabelledTownIds(camera, size);
  const { data: towns = [] } = useQuery({
    queryKey: ['places', townIds],
    queryFn: () => catalog.getPlaces(townIds),
    placeholderData: keepPreviousData,
  });
  const worldSize = getWorldSize(camera.zoom);

  function isCovered({ x, y }: WorldPoint, offsetY: number): boolean {
    return markers.some(
      ({ point }) =>
        Math.abs(point.x - x) * worldSize < MARKER_CLEARANCE.x &&
        Math.abs((point.y - y) * worldSize - offsetY) < MARKER_CLEARANCE.y,
    );
  }

  const labels = towns.flatMap((town) => {
    const point = projectToWorld(town);
    const offsetY = LABEL_OFFSETS_Y.find((offset) => !isCovered(point, offset));
    return offsetY === undefined ? [] : { town, point, offsetY };
  });

  return (
    <>
      {labels.map(({ town, point, offsetY }) => (
        <AnchoredPoint key={town.id} point={point} {...LABEL_SIZE}>
          <Text
            variant="micro"
            tone="textMuted"
            maxScale={1}
            numberOfLines={1}
            selectable={false}
            style={[styles.label, { top: offsetY }]}
          >
            {getPlaceName(town, language)}
          </Text>
        </AnchoredPoint>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.scrim,
  },
}));
