import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Adjustable } from '@/components/Adjustable';
import { Dial } from '@/components/dial/Dial';
import { DRAG_SLOP } from '@/components/Scrubber';
import { clamp } from '@/domain/clamp';
import type { NightDate } from '@/domain/time/types';
import { joinSpoken } from '@/i18n/joinText';
import { describePlaceName } from '@/i18n/placeText';
import { describeBestHours, describeLimit, describeScore } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useScorer } from '@/state/useScores';

import type { ScoredCandidate } from './ranking';

interface NightDialProps {
  darkest: ScoredCandidate;
  nightDates: readonly NightDate[];
  index: number;
  onChange(index: number): void;
  onOpen(): void;
}

const DRAG_DISTANCE_PER_NIGHT = 44;

/** The dial as a control: dragging left moves to later nights, and a tap opens the night. */
export function NightDial({
  darkest: { place, score },
  nightDates,
  index,
  onChange,
  onOpen,
}: NightDialProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const bestHours = useScorer().getBestHours(place, score.nightDate);
  const [dragStartIndex, setDragStartIndex] = useState(index);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onBegin(() => setDragStartIndex(index))
    .onUpdate(({ translationX }) =>
      onChange(
        clamp(dragStartIndex - Math.round(translationX / DRAG_DISTANCE_PER_NIGHT), 0, nightDates.length - 1),
      ),
    );
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP).onStart(onOpen);

  const valueText = joinSpoken(
    index === 0 && t('score.tonight'),
    formatDate(score.nightDate, 'long'),
    describePlaceName(localizer, place),
    describeScore(localizer, score),
    describeLimit(localizer, score),
    describeBestHours(localizer, bestHours, place.timeZone),
  );

  return (
    <Adjustable
      label={t('tonight.dialLabel')}
      accessibilityHint={t('tonight.dialHint')}
      valueText={valueText}
      index={index}
      count={nightDates.length}
      onChange={onChange}
      onAccessibilityTap={onOpen}
    >
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View collapsable={false}>
          <Dial place={place} score={score} />
        </View>
      </GestureDetector>
    </Adjustable>
  );
}
