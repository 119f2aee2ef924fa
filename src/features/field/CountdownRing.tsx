import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getDialFraction } from '@/components/dial/dialModel';
import { buildArcPath } from '@/components/score/arc';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import { type Countdown, getCountdown } from '@/domain/sky/countdown';
import { useLocalizer, useServices } from '@/state/RuntimeContext';
import { SCREEN_PADDING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { describeCountdown } from './countdownText';
import { useSecondClock } from './useSecondClock';

const MAX_SIZE = 320;
const MIN_SIZE = 230;
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;
/** The part of the ring's square that lies below the ends of its 270° arc. */
const BOTTOM_GAP_FRACTION = 0.13;
const STROKE_WIDTH = 5;
/** The digits' font size as a fraction of the ring's, for "41:08" and for "5:02:17". */
const DIGIT_SCALE = { short: 0.23, long: 0.17 };

/** Announces the start and the end of darkness, once each. The running digits are never announced. */
function useDarknessAnnouncement({ kind, night }: Countdown, timeZone: string): void {
  const { t, formatTime } = useLocalizer();
  const { system, haptics } = useServices();
  const previousKind = useRef(kind);
  const endMessage =
    night.darkness && t('field.darknessEnded', { time: formatTime(night.darkness.endMs, timeZone) });
  const message = kind === 'darknessEnd' ? t('field.darknessBegun') : kind === 'sunrise' ? endMessage : null;

  useEffect(() => {
    if (kind === previousKind.current) return;
    previousKind.current = kind;
    if (message === null) return;
    system.announce(message);
    haptics.playSuccess();
  }, [kind, message, system, haptics]);
}

/** The only part of Field mode that renders each second. */
export function CountdownRing({ place }: { place: Place }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const nowMs = useSecondClock();
  const countdown = getCountdown(place, nowMs);
  const { heading, digits, detail, spoken } = describeCountdown(
    useLocalizer(),
    countdown,
    place.timeZone,
    nowMs,
  );
  useDarknessAnnouncement(countdown, place.timeZone);

  const size = Math.min(
    MAX_SIZE,
    width - 2 * SCREEN_PADDING,
    Math.max(MIN_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION),
  );
  const radius = (size - STROKE_WIDTH) / 2;
  const untimedProgress = countdown.kind === 'continuousDarkness' ? 1 : 0;
  const progress = countdown.interval ? getDialFraction(countdown.interval, nowMs) : untimedProgress;
  const fontSize = size * DIGIT_SCALE[digits !== null && digits.length > 5 ? 'long' : 'short'];

  return (
    <View
      accessible
      role="timer"
      aria-label={spoken}
      style={[styles.ring, { width: size, height: size, marginBottom: -size * BOTTOM_GAP_FRACTION }]}
    >
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} aria-hidden>
        <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
          <Path d={buildArcPath(radius, 0, 1)} stroke={colors.track} />
          {progress > 0 && <Path d={buildArcPath(radius, 0, progress)} stroke={colors.accent} />}
        </G>
      </Svg>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant={digits === null ? 'headline' : 'body'} maxScale={1.4} isCentered>
          {heading}
        </Text>
        {digits !== null && (
          <Text style={[styles.digits, { fontSize, lineHeight: 1.2 * fontSize }]}>{digits}</Text>
        )}
        <Text maxScale={1.4} isCentered>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: '10%' },
  digits: { fontVariant: ['tabular-nums'] },
});
