import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getScoreBand } from '@/domain/scoring/rating';
import { useTheme } from '@/theme/theme';

import { Text } from '../Text';
import { buildArcPath } from './arc';

const RING_RADIUS = 21;
const TRACK_PATH = buildArcPath(RING_RADIUS, 0, 1);

/** A total inside a 270° gauge. The row or panel around it speaks the score. */
export const ScoreRing = memo(function ScoreRing({
  total,
  size = 48,
}: {
  total: number;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const band = getScoreBand(total);
  const fontSize = size * (total === 100 ? 0.33 : 0.38);
  return (
    <View style={[styles.ring, { width: size, height: size }]} aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="-24 -24 48 48"
        style={StyleSheet.absoluteFill}
        fill="none"
        strokeWidth={3}
        strokeLinecap="round"
      >
        <Path d={TRACK_PATH} stroke={colors.track} />
        {total > 0 && <Path d={buildArcPath(RING_RADIUS, 0, total / 100)} stroke={colors.score[band]} />}
      </Svg>
      <Text variant="numeral" testID="score-total" style={{ fontSize, lineHeight: fontSize * 1.25 }}>
        {total}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
