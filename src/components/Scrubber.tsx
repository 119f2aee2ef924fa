import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/clamp';

interface ScrubberProps {
  /** The width is divided into this many equal cells. */
  count: number;
  /** Called with the cell under the finger, on a tap and throughout a sideways drag. */
  onScrub(index: number): void;
  /** Replaces `onScrub` for taps. */
  onTap?(index: number): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A finger must move this far sideways before a drag starts, so that the page still scrolls vertically. */
export const DRAG_SLOP = 10;

export function Scrubber({ count, onScrub, onTap = onScrub, style, children }: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(1);
  const getIndexAt = (x: number): number => clamp(Math.floor((x / width) * count), 0, count - 1);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onUpdate(({ x }) => onScrub(getIndexAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart(({ x }) => onTap(getIndexAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        style={style}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
