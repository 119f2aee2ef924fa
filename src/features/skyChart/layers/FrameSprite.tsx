import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFrameEntry } from './FrameContext';

interface FrameSpriteProps {
  spriteId: string;
  width: number;
  height?: number;
  testID?: string;
  children: ReactNode;
}

/** Moves its children to the frame's sprite with `spriteId`. Only the transform and opacity change, so nothing is redrawn. */
export function FrameSprite({ spriteId, width, height = width, ...props }: FrameSpriteProps): ReactElement {
  const sharedSprite = useFrameEntry('sprites', spriteId);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, rotation, scale, opacity } = sharedSprite.get() ?? {
      x: 0,
      y: 0,
      rotation: 0,
      scale: 1,
      opacity: 0,
    };
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotation.toFixed(4)}rad` }, { scale }],
    };
  });
  const box = { width, height, left: -width / 2, top: -height / 2 };
  return <Animated.View style={[styles.sprite, box, animatedStyle]} {...props} />;
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
