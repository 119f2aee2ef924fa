import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { STAR_STYLES } from '@/domain/skyChart/starStyles';

import { useSkyChartPalette } from '../useSkyChartPalette';
import { FramePath } from './FramePath';

const HALO_SCALE = 2.1;

export const StarLayer = memo(function StarLayer(): ReactElement {
  const { constellationLine, star } = useSkyChartPalette();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <FramePath
        pathId="constellations"
        stroke={constellationLine}
        strokeWidth={0.8}
        testID="constellation-lines"
      />
      {STAR_STYLES.map(({ pathId, tint, diameter, opacity, hasHalo }) => (
        <Fragment key={pathId}>
          {hasHalo && (
            <FramePath
              pathId={pathId}
              stroke={star[tint]}
              strokeWidth={HALO_SCALE * diameter}
              strokeOpacity={0.14}
            />
          )}
          <FramePath pathId={pathId} stroke={star[tint]} strokeWidth={diameter} strokeOpacity={opacity} />
        </Fragment>
      ))}
    </Svg>
  );
});
