import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Divider, Panel } from '@/components/Panel';
import { PlaceScoreRow } from '@/components/score/PlaceScoreRow';
import { Text } from '@/components/Text';
import { TripCardFooter } from '@/components/trip/TripCardFooter';
import { describeTripOutlook, describeTripHeading } from '@/components/trip/tripText';
import { DAYS_PER_WEEK } from '@/domain/planning/calendar';
import { findBestNight } from '@/domain/scoring/bestNight';
import { joinFacts } from '@/i18n/joinText';
import { describePlaceKind, describePlaceName } from '@/i18n/placeText';
import { describeBestThisWeek, describeCap } from '@/i18n/scoreText';
import type { PermissionState } from '@/services/permission';
import { useLocalizer, useSetting } from '@/state/RuntimeContext';
import type { SavedPlace } from '@/state/savedPlaces';
import { useNightScore, useTonightDate, useUpcomingScores } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';

import { ReminderRow } from './ReminderRow';

interface SavedCardProps {
  saved: SavedPlace;
  permission: PermissionState | undefined;
  onOpenOptions(placeId: string): void;
}

/** A saved place with tonight's score, or with the score of its trip's night. */
export const SavedCard = memo(function SavedCard({
  saved,
  permission,
  onOpenOptions,
}: SavedCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { place, trip } = saved;
  const isHome = useSetting('homePlaceId') === place.id;
  const tonightDate = useTonightDate(place);
  const isTripAhead = trip !== null && trip.nightDate >= tonightDate;
  const score = useNightScore(place, trip?.nightDate ?? tonightDate);
  const bestScore = findBestNight(useUpcomingScores(place, DAYS_PER_WEEK)) ?? score;
  // Under a glow cap every night scores the same, so the cap says more than the best night does.
  const weekSummary =
    bestScore.capPart === 'glow'
      ? describeCap(localizer, bestScore)
      : describeBestThisWeek(localizer, bestScore, tonightDate);

  return (
    <Panel isPrimary={isTripAhead} testID="saved-card" style={styles.card}>
      {trip && (
        <Text variant="overline" style={styles.heading}>
          {describeTripHeading(localizer, trip.nightDate, tonightDate)}
        </Text>
      )}
      <View style={styles.row}>
        <PlaceScoreRow
          place={place}
          score={score}
          subtitle={joinFacts(
            isHome ? t('saved.home') : place.kind === 'userSpot' && describePlaceKind(localizer, place),
            trip ? describeTripOutlook(localizer, score) : weekSummary,
          )}
          accessory={<></>}
          style={styles.place}
          onPress={() =>
            navigation.navigate('Place', {
              placeId: place.id,
              nightDate: isTripAhead ? trip.nightDate : undefined,
            })
          }
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('saved.options.open', { place: describePlaceName(localizer, place) })}
          style={styles.options}
          onPress={() => onOpenOptions(place.id)}
        />
      </View>
      {trip && <TripCardFooter place={place} trip={trip} />}
      <Divider />
      <ReminderRow saved={saved} permission={permission} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs, marginBottom: SPACING.md },
  heading: { marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
  options: { marginRight: -SPACING.sm },
});
