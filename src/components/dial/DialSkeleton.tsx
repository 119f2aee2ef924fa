import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { useDialScale } from './Dial';
import { BAND_RADIUS, BAND_WIDTH, DIAL_BOX, DIAL_VIEW_BOX, TICK_RADIUS } from './DialFace';
import { buildArcPath } from '../score/arc';

/** The empty dial, shown until there is a place to score. */
export function DialSkeleton(): ReactElement {
  const { colors } = useTheme();
  const scale = useDialScale();
  return (
    <Svg width="100%" height={DIAL_BOX.height * scale} viewBox={DIAL_VIEW_BOX} fill="none" aria-hidden>
      <Path d={buildArcPath(TICK_RADIUS, 0, 1)} stroke={colors.accentBorder} strokeWidth={0.8} />
      <Path d={buildArcPath(BAND_RADIUS, 0, 1)} stroke={colors.track} strokeWidth={BAND_WIDTH} />
    </Svg>
  );
}
