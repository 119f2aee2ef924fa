import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/map/camera';

import { ScoreMap } from './ScoreMap';

export function MapScreen(): ReactElement {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can be laid out with no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-screen" style={[styles.screen, { marginBottom: tabBarHeight }]} onLayout={handleLayout}>
      {size && <ScoreMap size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
