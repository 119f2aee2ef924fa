import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const STAR_COUNT = 48;

/** A fixed, irregular value in [0, 1) for each seed, so that every screen shows the same stars. */
function hashToUnit(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${100 * hashToUnit(index + 1)}%`,
  cy: `${70 * hashToUnit(index + 101) ** 1.6}%`,
  r: 0.4 + 0.7 * hashToUnit(index + 201) ** 3,
  opacity: 0.15 + 0.45 * hashToUnit(index + 301) ** 2,
}));

/** The navy ground and faint star field behind a screen. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { colors, isNightVision } = useTheme();
  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundEnd]}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      {!isNightVision && (
        <Svg width="100%" height="100%">
          {STARS.map((star, index) => (
            <Circle key={index} {...star} fill={colors.star} />
          ))}
        </Svg>
      )}
    </LinearGradient>
  );
});
