import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import { getPointId } from '@/domain/geo/pointId';
import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';
import { describeLimit } from '@/i18n/scoreText';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useNightScore } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface DarkLandCardProps {
  origin: Place;
  nightDate: NightDate;
}

/** North is up. Without a bearing it marks the centre. */
function Compass({ bearingDegrees }: { bearingDegrees: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={58} height={58} viewBox="-29 -29 58 58" fill="none" aria-hidden>
      <Circle r={28} stroke={colors.accentBorder} />
      <Circle
        r={23}
        stroke={colors.accentBorder}
        strokeWidth={3}
        strokeDasharray={[1, (2 * Math.PI * 23) / 12 - 1]}
      />
      {bearingDegrees === null ? (
        <Circle r={5} fill={colors.accentBright} />
      ) : (
        <Path d="M0 -16L7 11L0 6L-7 11Z" fill={colors.accentBright} transform={`rotate(${bearingDegrees})`} />
      )}
    </Svg>
  );
}

/** Names what limits the night at an origin that is dark already. */
function DarkOriginNote({ origin, nightDate }: DarkLandCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  useForecastLoader([origin]);
  const score = useNightScore(origin, nightDate);
  const limit = describeLimit(localizer, score);
  return (
    <Text variant="caption" tone="textMuted">
      {limit
        ? t('tonight.darkLand.limitedBy', { limit })
        : t('tonight.darkLand.unlimited', { total: score.total })}
    </Text>
  );
}

export function DarkLandCard({ origin, nightDate }: DarkLandCardProps): ReactElement | null {
  const { catalog } = useRuntime();
  const { t, formatDistance, formatDirection } = useLocalizer();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { data: darkLand } = useQuery({
    queryKey: ['darkLand', origin.id],
    queryFn: () => catalog.findNearestDarkLand(origin),
  });
  const hasDarkness = useNightScore(origin, nightDate).night.darkness !== null;
  if (!darkLand) return null;

  const isHere = darkLand.distanceKm === 0;
  const placeId = isHere ? origin.id : getPointId(darkLand);
  const offset = {
    distance: formatDistance(darkLand.distanceKm),
    direction: formatDirection(darkLand.bearingDegrees, 'long'),
  };
  return (
    <Panel style={styles.card} onPress={() => navigation.navigate('Place', { placeId, nightDate })}>
      {!isLargeText && <Compass bearingDegrees={isHere ? null : darkLand.bearingDegrees} />}
      <View style={styles.text}>
        <Text variant="overline">{t('tonight.darkLand.title')}</Text>
        <Text variant="name">
          {isHere ? t('tonight.darkLand.here') : t('tonight.darkLand.offset', offset)}
        </Text>
        {isHere ? (
          <DarkOriginNote origin={origin} nightDate={nightDate} />
        ) : (
          <Text variant="caption" tone="textMuted">
            {t(hasDarkness ? 'tonight.darkLand.note' : 'tonight.darkLand.noDarkness')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
