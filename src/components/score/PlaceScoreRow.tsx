import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { joinSpoken } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { describeScore } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { describeDipperCount, DipperCount } from './DipperCount';
import { ScoreRing } from './ScoreRing';

interface PlaceScoreRowProps extends Omit<TouchableProps, 'children'> {
  place: Place;
  score: NightScore;
  subtitle: string;
  /** Replaces the Little Dipper count. */
  accessory?: ReactNode;
}

/** A place in a list: score ring, name, one line of facts and the Little Dipper count. */
export function PlaceScoreRow({
  place,
  score,
  subtitle,
  accessory,
  style,
  ...props
}: PlaceScoreRowProps): ReactElement {
  const localizer = useLocalizer();
  const { isLargeText } = useTheme();
  const name = describePlaceName(localizer, place);
  const dipperText = describeDipperCount(localizer, score, place.lat);
  return (
    <Touchable
      aria-label={joinSpoken(name, describeScore(localizer, score), subtitle, dipperText)}
      style={[styles.row, style]}
      {...props}
    >
      <ScoreRing total={score.total} />
      <View style={styles.text}>
        <Text variant="name">{name}</Text>
        <Text variant="caption" tone="textMuted">
          {subtitle}
        </Text>
        {!accessory && isLargeText && (
          <View style={styles.stackedCount}>
            <DipperCount score={score} lat={place.lat} />
          </View>
        )}
      </View>
      {accessory ?? (!isLargeText && <DipperCount score={score} lat={place.lat} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm + 2 },
  text: { flex: 1 },
  stackedCount: { alignSelf: 'flex-start' },
});
