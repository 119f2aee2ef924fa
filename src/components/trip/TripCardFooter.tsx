import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/place';
import type { Trip } from '@/domain/trip';
import { usePlanTrip } from '@/state/usePlanTrip';
import { useTonightDate } from '@/state/useScores';
import { useTripUpdate } from '@/state/useTripUpdate';
import { SPACING } from '@/theme/metrics';

import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Divider } from '../Panel';
import { Text } from '../Text';
import { useFailureToast } from '../Toast';

interface TripCardFooterProps {
  place: Place;
  trip: Trip;
}

function ChangeNotice({ place, trip }: TripCardFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const update = useTripUpdate(place, trip);
  if (!update) return null;

  const { total, newClosureTitles, liftedClosureCount } = update;
  const hasScoreFallen = total !== null && total.to < total.from;
  const isWorse = hasScoreFallen || newClosureTitles.length > 0;
  return (
    <>
      <Divider />
      <View style={styles.notice}>
        <View style={styles.changes}>
          <Icon
            name={isWorse ? 'warning-outline' : 'trending-up'}
            size={18}
            tone={isWorse ? 'warning' : 'accent'}
          />
          <View accessible style={styles.text}>
            {total && (
              <Text variant="caption">
                {t(hasScoreFallen ? 'saved.trip.scoreFell' : 'saved.trip.scoreRose', total)}
              </Text>
            )}
            {liftedClosureCount > 0 && (
              <Text variant="caption">{t('saved.trip.liftedClosures', { count: liftedClosureCount })}</Text>
            )}
            {newClosureTitles.length > 0 && (
              <Text variant="caption">{t('saved.trip.newClosures', { count: newClosureTitles.length })}</Text>
            )}
            {newClosureTitles.map((title, index) => (
              <Text key={index} variant="caption" tone="warning" isEnglish>
                {title}
              </Text>
            ))}
          </View>
        </View>
        <Chip label={t('saved.trip.acknowledge')} onPress={() => reportFailure(update.acknowledge())} />
      </View>
    </>
  );
}

function JournalOffer({ place, trip }: TripCardFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const { cancelTrip } = usePlanTrip();

  function openJournalEditor(): void {
    navigation.navigate('JournalEditor', { placeId: place.id, nightDate: trip.nightDate });
    reportFailure(cancelTrip(place));
  }

  return (
    <>
      <Divider />
      <View style={styles.offer}>
        <Text variant="caption">{t('saved.trip.journalPrompt')}</Text>
        <View style={styles.actions}>
          <Chip
            isHighlighted
            icon="create-outline"
            label={t('saved.trip.writeEntry')}
            onPress={openJournalEditor}
          />
          <Chip label={t('saved.trip.dismiss')} onPress={() => reportFailure(cancelTrip(place))} />
        </View>
      </View>
    </>
  );
}

/** The lower part of a trip's card: what has changed, or after the night the offer of a journal entry. */
export function TripCardFooter(props: TripCardFooterProps): ReactElement {
  const isPast = props.trip.nightDate < useTonightDate(props.place);
  return isPast ? <JournalOffer {...props} /> : <ChangeNotice {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  changes: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  offer: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
