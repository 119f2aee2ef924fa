import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import { useReducedMotion } from '@/state/useReducedMotion';
import { useScorer } from '@/state/useScores';
import { SCREEN_PADDING, TRANSITION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { getArcPoint } from '../score/arc';
import { Text } from '../Text';
import { DIAL_BOX, DialFace } from './DialFace';
import { buildDialModel } from './dialModel';
import { DialTimes } from './DialTimes';

const LABEL_RADIUS = 155;
const LABEL_SIZE = { width: 40, height: 16 };
/** Labels this close to either end would run into the sunset and sunrise times. */
const LABEL_END_MARGIN = 0.015;
const MAX_SCALE = 1.15;
const DISPLAY_FONT_SIZE = 78;
const FADE_IN = FadeIn.duration(TRANSITION_MS).reduceMotion(ReduceMotion.Never);

/** The factor from dial units to points, for the current screen width. */
export function useDialScale(): number {
  return Math.min(MAX_SCALE, (useWindowDimensions().width - 2 * SCREEN_PADDING) / DIAL_BOX.width);
}

/** One night from sunset to sunrise, with its score in the centre. The parent supplies the spoken label. */
export function Dial({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const { t, formatHour } = useLocalizer();
  const { colors } = useTheme();
  const scorer = useScorer();
  const nowMs = useNowMs();
  const isMotionReduced = useReducedMotion();
  const scale = useDialScale();
  const { bestHours, model } = useMemo(() => {
    const hours = scorer.getBestHours(place, score.nightDate);
    return { bestHours: hours, model: buildDialModel(place, score, hours, scorer.getForecast(place)) };
  }, [scorer, place, score]);

  const center = { x: (DIAL_BOX.width / 2) * scale, y: DIAL_BOX.centerY * scale };
  const fontSize = DISPLAY_FONT_SIZE * scale * (score.total === 100 ? 0.88 : 1);
  const hourLabels = model.hourLabels.filter(
    ({ fraction }) => Math.abs(fraction - 0.5) < 0.5 - LABEL_END_MARGIN,
  );

  return (
    // With reduced motion each night mounts anew and fades in, so no arc moves.
    <Animated.View
      key={isMotionReduced ? `${place.id} ${score.nightDate}` : 'dial'}
      entering={FADE_IN}
      aria-hidden
    >
      <View style={styles.face}>
        <DialFace
          model={model}
          night={score.night}
          lat={place.lat}
          areBestHoursMoonlit={bestHours?.isMoonlit ?? false}
          nowMs={nowMs}
          scale={scale}
        />
        {hourLabels.map(({ fraction, timeMs }) => {
          const { x, y } = getArcPoint(LABEL_RADIUS * scale, fraction);
          const position = {
            left: center.x + x - LABEL_SIZE.width / 2,
            top: center.y + y - LABEL_SIZE.height / 2,
          };
          return (
            <Text
              key={timeMs}
              variant="micro"
              tone="textMuted"
              maxScale={1.1}
              isCentered
              style={[styles.hourLabel, position]}
            >
              {formatHour(timeMs, place.timeZone)}
            </Text>
          );
        })}
        <View style={[styles.center, { top: center.y - 54 * scale }]}>
          <Text
            variant="display"
            testID="dial-total"
            style={{
              fontSize,
              lineHeight: 84 * scale,
              color: score.rating === 'poor' ? colors.scoreText.poor : colors.accentBright,
            }}
          >
            {score.total}
          </Text>
          <Text variant="name" tone="accent" maxScale={1.15}>
            {t(`score.rating.${score.rating}`)}
          </Text>
        </View>
      </View>
      <DialTimes night={score.night} bestHours={bestHours} timeZone={place.timeZone} scale={scale} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { alignSelf: 'center' },
  hourLabel: { position: 'absolute', width: LABEL_SIZE.width },
  center: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
