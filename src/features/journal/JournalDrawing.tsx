import type { ReactElement } from 'react';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

/** The Big Dipper, from the end of its handle and once around its bowl. */
const STARS = [
  [42, 52],
  [66, 38],
  [88, 45],
  [106, 57],
  [114, 24],
  [142, 28],
  [136, 52],
] as const;
const STAR_LINE = [...STARS, STARS[3]].map((star) => star.join(',')).join(' ');
const BOOK_PATH = 'M90 93Q57 76 24 85V121Q57 112 90 129Q123 112 156 121V85Q123 76 90 93V129';

/** An open book under a constellation. */
export function JournalDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={164} viewBox="0 0 180 164" aria-hidden>
      <Circle cx={90} cy={80} r={76} fill="none" stroke={colors.border} strokeDasharray="1.5 5" />
      <Polyline points={STAR_LINE} fill="none" stroke={colors.accent} strokeOpacity={0.55} />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2.8} fill={colors.accentBright} />
      ))}
      <Path
        d={BOOK_PATH}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
