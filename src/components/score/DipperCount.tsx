import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { isDipperVisibleFrom } from '@/domain/scoring/skyBrightness';
import type { NightScore } from '@/domain/scoring/types';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/state/RuntimeContext';
import { useTheme } from '@/theme/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Brightest first: Polaris, Kochab, Pherkad, Epsilon, Zeta, Yildun and Eta Ursae Minoris. */
const STARS = [
  { cx: 3, cy: 4, r: 2.1 },
  { cx: 39, cy: 8, r: 2.1 },
  { cx: 41, cy: 16, r: 1.7 },
  { cx: 18, cy: 10, r: 1.4 },
  { cx: 25, cy: 11, r: 1.4 },
  { cx: 10, cy: 8, r: 1.4 },
  { cx: 28, cy: 18, r: 1.3 },
];
const FIGURE_PATH = 'M3 4L10 8L18 10L25 11L39 8L41 16L28 18L25 11';

export function describeDipperCount({ t, formatNumber }: Localizer, score: NightScore, lat: number): string {
  return isDipperVisibleFrom(lat)
    ? t('score.dipper.spoken', { stars: score.dipperStars })
    : t('score.dipper.magnitudeSpoken', { magnitude: formatNumber(score.limitingMag, 1) });
}

/** The Little Dipper's stars that show if it is clear, or the faintest magnitude where the Dipper is too low. */
export function DipperCount({ score, lat }: { score: NightScore; lat: number }): ReactElement {
  const { colors } = useTheme();
  const { t, formatNumber } = useLocalizer();
  const isDipperVisible = isDipperVisibleFrom(lat);
  return (
    <View style={styles.column} aria-hidden>
      {isDipperVisible ? (
        <Svg width={44} height={22}>
          <Path d={FIGURE_PATH} fill="none" stroke={colors.cloud} strokeWidth={0.6} />
          {STARS.map((star, index) =>
            index < score.dipperStars ? (
              <Circle key={index} {...star} fill={colors.accentBright} />
            ) : (
              <Circle key={index} {...star} fill={colors.surface} stroke={colors.cloud} strokeWidth={0.7} />
            ),
          )}
        </Svg>
      ) : (
        <Icon name="sparkles-outline" size={16} tone="accentBright" />
      )}
      <Text variant="micro" tone="textMuted" maxScale={1.3}>
        {isDipperVisible
          ? t('score.dipper.count', { stars: score.dipperStars })
          : t('score.dipper.magnitude', { magnitude: formatNumber(score.limitingMag, 1) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'center', gap: 2 } });
