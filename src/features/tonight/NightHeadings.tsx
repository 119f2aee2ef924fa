import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { DRAG_SLOP } from '@/components/Scrubber';
import { Text } from '@/components/Text';
import { useReducedMotion } from '@/state/useReducedMotion';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, TRANSITION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface NightHeadingsProps {
  headings: string[];
  index: number;
  onChange(index: number): void;
}

const LINE_HEIGHT = 16;
const MAX_TEXT_SCALE = 1.5;

/** The date above the dial. It slides with the selected night, and a swipe on it steps one night. */
export function NightHeadings({ headings, index, onChange }: NightHeadingsProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const { fontScale } = useTheme();
  const isMotionReduced = useReducedMotion();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const height = fontScale > 1 ? 2 * LINE_HEIGHT * Math.min(fontScale, MAX_TEXT_SCALE) : LINE_HEIGHT + 4;
  const isSwiping = useRef(false);

  useEffect(() => {
    carousel.current?.scrollTo({ index, animated: !isMotionReduced });
  }, [index, isMotionReduced]);

  return (
    <View
      aria-hidden
      onTouchStart={() => {
        isSwiping.current = true;
      }}
    >
      <Carousel
        ref={carousel}
        data={headings}
        loop={false}
        renderWindowSize={3}
        animation={{ type: 'timing', duration: TRANSITION_MS }}
        style={{ width, height }}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-DRAG_SLOP, DRAG_SLOP])}
        onSnapToItem={(snappedIndex) => {
          // The end of an animation that followed the dial must not move the dial back.
          if (isSwiping.current) onChange(snappedIndex);
          isSwiping.current = false;
        }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <Text variant="overline" maxScale={MAX_TEXT_SCALE} isCentered>
              {item}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ item: { flex: 1, justifyContent: 'center' } });
