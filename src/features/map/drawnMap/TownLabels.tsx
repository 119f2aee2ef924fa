import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';

import { Text } from '@/components/Text';
import { listLabelledTownIds } from '@/data/map/mapLayers';
import type { Camera, Size } from '@/domain/map/camera';
import { projectToWorld } from '@/domain/map/mercator';
import { getPlaceName } from '@/domain/place';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useMapColors } from '@/theme/mapColors';

import { AnchoredPoint } from './Anchored';

const LABEL_SIZE = { width: 120, height: 16 };

export const TownLabels = memo(function TownLabels({
  camera,
  size,
}: {
  camera: Camera;
  size: Size;
}): ReactElement {
  const { catalog } = useRuntime();
  const { language } = useLocalizer();
  const colors = useMapColors();
  const placeIds = listLabelledTownIds(camera, size);
  const { data: towns = [] } = useQuery({
    queryKey: ['places', placeIds],
    queryFn: () => catalog.getPlaces(placeIds),
    placeholderData: keepPreviousData,
  });
  const textStyle = { color: colors.label, textShadowColor: colors.water, textShadowRadius: 3 };
  return (
    <>
      {towns.map((town) => (
        <AnchoredPoint key={town.id} point={projectToWorld(town)} {...LABEL_SIZE}>
          <Text
            variant="micro"
            maxScale={1}
            numberOfLines={1}
            isCentered
            selectable={false}
            style={textStyle}
          >
            {getPlaceName(town, language)}
          </Text>
        </AnchoredPoint>
      ))}
    </>
  );
});
