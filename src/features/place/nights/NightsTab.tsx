import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import type { Place } from '@/domain/place';
import type { Outlook } from '@/domain/planning/outlook';
import type { NightScore } from '@/domain/scoring/types';
import type { NightDate } from '@/domain/time/types';
import { useLocalizer, useServices } from '@/state/RuntimeContext';

import { NightCalendar } from './NightCalendar';
import { NightTimeline } from './NightTimeline';

interface NightsTabProps {
  place: Place;
  scores: readonly NightScore[];
  outlook: Outlook;
  selected: NightScore;
  tonightDate: NightDate;
  onSelect(nightDate: NightDate): void;
}

export function NightsTab({ tonightDate, onSelect, ...props }: NightsTabProps): ReactElement {
  const { place, outlook, selected } = props;
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openNight = useCallback(
    (nightDate: NightDate) => navigation.navigate('Night', { placeId: place.id, nightDate }),
    [navigation, place.id],
  );

  function scrubToNight(nightDate: NightDate): void {
    if (nightDate === selected.nightDate) return;
    haptics.playStep();
    onSelect(nightDate);
  }

  return (
    <>
      <NightTimeline {...props} onSelect={scrubToNight} onOpen={openNight} />
      <NightCalendar
        place={place}
        tonightDate={tonightDate}
        selectedDate={selected.nightDate}
        bestDate={outlook.best.nightDate}
        onSelect={onSelect}
        onOpen={openNight}
      />
      <RowPanel>
        <ListRow
          icon="calendar-outline"
          title={t('place.year.title')}
          subtitle={t('place.year.subtitle')}
          onPress={() => navigation.navigate('YearPlan', { placeId: place.id })}
        />
        {place.darkSkyCategory && (
          <ListRow
            icon="ribbon-outline"
            title={t(`place.darkSky.${place.darkSkyCategory}`)}
            subtitle={t('place.certified')}
          />
        )}
      </RowPanel>
    </>
  );
}
