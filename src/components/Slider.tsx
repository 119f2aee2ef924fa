import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/domain/clamp';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Adjustable } from './Adjustable';
import { Scrubber } from './Scrubber';

interface SliderProps {
  label: string;
  valueText: string;
  min: number;
  max: number;
  step: number;
  value: number;
  /** Called for each step of a drag. */
  onChange(value: number): void;
}

const THUMB_SIZE = 22;

/** A stepped slider in the theme's colours, which screen readers adjust one step at a time. */
export function Slider({ label, valueText, min, max, step, value, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const count = Math.floor((max - min) / step) + 1;
  const index = clamp(Math.round((value - min) / step), 0, count - 1);
  const position = `${(100 * index) / Math.max(1, count - 1)}%` as const;

  function selectIndex(nextIndex: number): void {
    if (nextIndex !== index) onChange(min + nextIndex * step);
  }

  return (
    <Adjustable label={label} valueText={valueText} index={index} count={count} onChange={selectIndex}>
      <Scrubber count={count} onScrub={selectIndex} style={styles.target}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: position }]} />
          <View style={[styles.thumb, { left: position }]} />
        </View>
      </Scrubber>
    </Adjustable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { height: MIN_TOUCH_SIZE, paddingHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, justifyContent: 'center', backgroundColor: colors.track },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.accentBright,
  },
}));
