import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import { listTrips, type SavedTrip } from '@/state/trips';
import { useSavedPlaces } from '@/state/usePlaces';
import { useNightScore, useTonightDate } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Panel } from '../Panel';
import { PlaceScoreRow } from '../score/PlaceScoreRow';
import { Text } from '../Text';
import { TripCardFooter } from './TripCardFooter';
import { describeTripOutlook, describeTripHeading } from './tripText';

const MAX_CARD_COUNT = 3;

function TripCard({ place, trip }: Pick<SavedTrip, 'place' | 'trip'>): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const tonightDate = useTonightDate(place);
  const { nightDate } = trip;
  const score = useNightScore(place, nightDate);
  return (
    <Panel testID="trip-card" style={styles.card}>
      <Text variant="overline">{describeTripHeading(localizer, nightDate, tonightDate)}</Text>
      <PlaceScoreRow
        place={place}
        score={score}
        subtitle={describeTripOutlook(localizer, score)}
        accessory={<Icon name="chevron-forward" tone="accent" />}
        onPress={() => navigation.navigate('Night', { placeId: place.id, nightDate })}
      />
      <TripCardFooter place={place} trip={trip} />
    </Panel>
  );
}

/** The next few "I’m going" trips, and past ones that still offer a journal entry. */
export function TripCards(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const trips = listTrips(useSavedPlaces(), useNowMs());
  const shownTrips = trips.slice(0, MAX_CARD_COUNT);
  useForecastLoader(shownTrips.map(({ place }) => place));
  return (
    <>
      {shownTrips.map(({ place, trip }) => (
        <TripCard key={place.id} place={place} trip={trip} />
      ))}
      {trips.length > shownTrips.length && (
        <Button
          variant="plain"
          label={t('saved.trip.more', { count: trips.length - shownTrips.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Saved' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
