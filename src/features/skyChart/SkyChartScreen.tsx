import type { ReactElement } from 'react';

import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { NightVisionScope } from '@/components/screen/ThemeProvider';
import type { RootScreenProps } from '@/navigation/routes';

import { SkyChart } from './SkyChart';

export function SkyChartScreen({ route: { params } }: RootScreenProps<'SkyChart'>): ReactElement {
  return (
    <NightVisionScope isEnabled={params.isNightVision ?? false}>
      <PlaceLoader placeId={params.placeId}>
        {/* A link can change the params of the open screen, which then starts again. */}
        {(place) => <SkyChart key={JSON.stringify(params)} place={place} params={params} />}
      </PlaceLoader>
    </NightVisionScope>
  );
}
