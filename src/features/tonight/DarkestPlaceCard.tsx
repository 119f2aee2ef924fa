import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PartBars } from '@/components/score/PartBars';
import { Text } from '@/components/Text';
import { selectClosures } from '@/domain/closures';
import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';
import { joinFacts } from '@/i18n/joinText';
import { describeOffset, describePlaceKind, describePlaceName } from '@/i18n/placeText';
import { useAlerts } from '@/state/feeds/useFeeds';
import { useLocalizer, useSetting } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import type { ScoredCandidate } from './ranking';

interface DarkestPlaceCardProps {
  origin: Place;
  darkest: ScoredCandidate;
  isOriginOnly: boolean;
  nextGoodNight: NightDate | undefined;
  onPress(): void;
}

function ClosureLine({ parkCode }: { parkCode: string }): ReactElement | null {
  const { t } = useLocalizer();
  const closures = selectClosures(useAlerts(parkCode).data ?? []);
  if (!closures[0]) return null;
  return (
    <View style={styles.row}>
      <Icon name="warning-outline" size={15} tone="warning" />
      <Text variant="caption" tone="warning" style={styles.fill}>
        {t('score.closures', { count: closures.length, title: closures[0].title })}
      </Text>
    </View>
  );
}

export function DarkestPlaceCard({
  origin,
  darkest,
  isOriginOnly,
  nextGoodNight,
  onPress,
}: DarkestPlaceCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDistance, formatDate } = localizer;
  const radius = formatDistance(useSetting('radiusKm'));
  const { place, score, distanceKm } = darkest;
  return (
    <Panel isPrimary onPress={onPress} testID="darkest-place" style={styles.card}>
      <Text variant="overline">
        {t(isOriginOnly ? 'tonight.nothingWithin' : 'tonight.darkestWithin', { radius })}
      </Text>
      <View style={styles.row}>
        <Text variant="headline" style={styles.fill}>
          {describePlaceName(localizer, place)}
        </Text>
        <Icon name="chevron-forward" tone="accent" />
      </View>
      <Text variant="caption" tone="textMuted">
        {joinFacts(
          describePlaceKind(localizer, place),
          distanceKm >= 1 && describeOffset(localizer, origin, place),
          t(`score.source.${score.cloudSource}`),
        )}
      </Text>
      {nextGoodNight && (
        <Text variant="caption" tone="accentBright">
          {t('tonight.nextGoodNight', { date: formatDate(nextGoodNight, 'short') })}
        </Text>
      )}
      {place.usParkCode && <ClosureLine parkCode={place.usParkCode} />}
      <View style={styles.parts}>
        <PartBars place={place} score={score} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  parts: { marginTop: SPACING.sm },
});
