import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const STARS = [
  { cx: 44, cy: 58, r: 2 },
  { cx: 62, cy: 32, r: 1.4 },
  { cx: 118, cy: 26, r: 2.2 },
  { cx: 140, cy: 54, r: 1.4 },
  { cx: 128, cy: 82, r: 1.8 },
  { cx: 54, cy: 88, r: 1.2 },
];

/** A map pin that holds a star, on a ridge under the night sky. */
export function EmptyPicture(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={180} height={160} viewBox="0 0 180 160" fill="none">
        <Circle
          cx={90}
          cy={80}
          r={76}
          stroke={colors.accentBorder}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        <G stroke={colors.accent} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M90 110C77 93 68 82 68 70a22 22 0 0 1 44 0c0 12-9 23-22 40Z" />
          <Path d="M28 124l20-15 16 12c16-6 36-6 52 0l14-17 22 20" />
        </G>
        <G fill={colors.accentBright}>
          <Path d="M90 58l3 9 9 3-9 3-3 9-3-9-9-3 9-3Z" />
          {STARS.map((star) => (
            <Circle key={star.cx} {...star} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
