import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { useSkyChartPalette } from '../useSkyChartPalette';
import { FramePath } from './FramePath';

export const GroundLayer = memo(function GroundLayer(): ReactElement {
  const { ground, horizon } = useSkyChartPalette();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <FramePath pathId="ground" fill={ground} />
      <FramePath pathId="horizon" stroke={horizon} strokeWidth={1} />
    </Svg>
  );
});
