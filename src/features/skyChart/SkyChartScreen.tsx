import { type ReactElement, useEffect } from 'react';

import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { NightVisionScope } from '@/components/screen/ThemeProvider';
import type { RootScreenProps } from '@/navigation/routes';

import { SkyChart } from './SkyChart';

export function SkyChartScreen({ route: { params }, navigation }: RootScreenProps<'SkyChart'>): ReactElement {
  // A drag moves the sky, so on iOS only a swipe from the edge goes back.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return (
    <NightVisionScope isEnabled={params.isNightVision ?? false}>
      <PlaceLoader placeId={params.placeId}>
        {/* A link can change the params of the open screen, which then starts again. */}
        {(place) => <SkyChart key={JSON.stringify(params)} place={place} params={params} />}
      </PlaceLoader>
    </NightVisionScope>
  );
}
