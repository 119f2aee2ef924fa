import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';
import { useLocalizer, useServices } from '@/state/RuntimeContext';
import { useSavedPlace } from '@/state/usePlaces';
import { usePlanTrip } from '@/state/usePlanTrip';
import { useTonightDate } from '@/state/useScores';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { useFailureToast, useToast } from '../Toast';

function useUpcomingTripDate(place: Place): NightDate | null {
  const tonightDate = useTonightDate(place);
  const tripDate = useSavedPlace(place.id)?.trip?.nightDate;
  return tripDate && tripDate >= tonightDate ? tripDate : null;
}

interface TripButtonProps {
  place: Place;
  nightDate: NightDate;
  style?: StyleProp<ViewStyle>;
}

/** Plans a trip for `nightDate`, moves the place's trip to it, or cancels the trip that is on it. */
export function TripButton({ place, nightDate, style }: TripButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const { planTrip, cancelTrip } = usePlanTrip();
  const tripDate = useUpcomingTripDate(place);
  const showToast = useToast();
  const reportFailure = useFailureToast();

  if (tripDate === nightDate) {
    return (
      <Button
        variant="secondary"
        icon="close"
        label={t('place.trip.cancel')}
        style={style}
        onPress={() => reportFailure(cancelTrip(place).then(() => showToast(t('place.trip.cancelled'))))}
      />
    );
  }
  return (
    <Button
      icon="navigate"
      label={t(tripDate ? 'place.trip.move' : 'place.trip.plan')}
      style={style}
      onPress={() => reportFailure(planTrip(place, nightDate).then(haptics.playSuccess))}
    />
  );
}

interface TripNoticeProps {
  place: Place;
  /** The night on screen. For a trip on another night, the notice offers to show it. */
  nightDate: NightDate;
  onShowNight(nightDate: NightDate): void;
}

export function TripNotice({ place, nightDate, onShowNight }: TripNoticeProps): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const tripDate = useUpcomingTripDate(place);
  if (!tripDate) return null;
  const action = { label: t('place.trip.show'), onPress: () => onShowNight(tripDate) };
  return (
    <View aria-live="polite">
      <Notice
        icon="checkmark-circle-outline"
        message={t('place.trip.planned', { date: formatDate(tripDate, 'short') })}
        action={tripDate === nightDate ? undefined : action}
      />
    </View>
  );
}
