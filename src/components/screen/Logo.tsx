import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

/** A star in a dome over the horizon line. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28" aria-hidden>
      <Path
        d="M4.2 19A11 11 0 1 1 23.8 19M1.5 19h25M8.5 23.5h11"
        fill="none"
        stroke={colors.accent}
        strokeWidth={Math.min(1.3, 70 / size)}
        strokeLinecap="round"
      />
      <Path d="M14 6.5l1.3 4.2 4.2 1.3-4.2 1.3L14 17.5l-1.3-4.2L8.5 12l4.2-1.3z" fill={colors.accentBright} />
    </Svg>
  );
}
