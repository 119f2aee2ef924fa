import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/theme/metrics';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomAreaProps {
  onTap(): void;
  /** A sideways swipe while not zoomed in: 1 towards the next item. */
  onSwipe(step: -1 | 1): void;
  children: ReactNode;
}

/** Fills the available space, and lets a pinch or double tap enlarge `children` and a drag move them. */
export function ZoomArea({ onTap, onSwipe, children }: ZoomAreaProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
    )
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && scale.get() === 1 && Math.abs(translationX) >= SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 3)
    .onStart(() =>
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: TRANSITION_MS })),
    );
  const tap = Gesture.Tap()
    .maxDistance(SWIPE_DISTANCE / 3)
    .onStart(() => scheduleOnRN(onTap));

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  }, [scale, offset, size]);

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}
    >
      <View
        testID="zoom-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
