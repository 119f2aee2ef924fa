import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '@/domain/place';
import { usePlace } from '@/state/usePlaces';

import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { BackBar } from './BackBar';
import { Screen } from './Screen';

interface PlaceLoaderProps {
  placeId: string;
  children(place: Place): ReactElement;
}

/** Renders the screen of a route's `placeId`, or its loading and not-found states. */
export function PlaceLoader({ placeId, children: renderScreen }: PlaceLoaderProps): ReactElement {
  const { t } = useTranslation();
  const place = usePlace(placeId);
  if (place) return renderScreen(place);
  return (
    <Screen header={<BackBar />}>
      {place === null ? (
        <EmptyState
          picture="map-outline"
          title={t('common.placeNotFound.title')}
          message={t('common.placeNotFound.message')}
        />
      ) : (
        <Skeleton heights={[96, 160, 280]} />
      )}
    </Screen>
  );
}
