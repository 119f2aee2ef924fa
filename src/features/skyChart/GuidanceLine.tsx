import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { HorizontalPosition } from '@/domain/sky/coordinates';
import { computeGuidance, type Guidance } from '@/domain/skyChart/guidance';
import { useLocalizer, useServices } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import type { ChartController } from './chartController';
import { describeGuidance } from './chartText';

/** Long enough to finish one instruction before the next. */
const MIN_SPEECH_INTERVAL_MS = 3_000;

const ICON_BY_INSTRUCTION: Record<Guidance['instruction'], IconName> = {
  left: 'arrow-back',
  right: 'arrow-forward',
  up: 'arrow-up',
  down: 'arrow-down',
  arrived: 'checkmark-circle-outline',
};

/** Changes only when the instruction or its rounded angle does. Null until the sensors report. */
function useGuidance({ store }: ChartController, target: HorizontalPosition): Guidance | null {
  const [guidance, setGuidance] = useState<Guidance | null>(null);
  const latestGuidance = useRef<Guidance | null>(null);
  useEffect(
    () =>
      store.subscribe(({ view, isSensorDriven }) => {
        const nextGuidance = isSensorDriven ? computeGuidance(view, target, latestGuidance.current) : null;
        if (JSON.stringify(nextGuidance) === JSON.stringify(latestGuidance.current)) return;
        latestGuidance.current = nextGuidance;
        setGuidance(nextGuidance);
      }),
    [store, target],
  );
  return guidance;
}

/** Says `text` with the app's voice, or else with the screen reader's. Only urgent text interrupts the previous one. */
function useSpokenText(text: string | null, isUrgent: boolean, isSpeechOn: boolean): void {
  const { speech, system, clock } = useServices();
  const { locale } = useLocalizer();
  const spokenAtMs = useRef(-Infinity);

  useEffect(() => {
    if (text === null) return undefined;
    const delayMs = isUrgent
      ? 0
      : Math.max(0, spokenAtMs.current + MIN_SPEECH_INTERVAL_MS - clock.getNowMs());
    const timer = setTimeout(() => {
      spokenAtMs.current = clock.getNowMs();
      if (isSpeechOn) speech.speak(text, locale);
      else system.announce(text);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [text, isUrgent, isSpeechOn, locale, speech, system, clock]);

  useEffect(() => (isSpeechOn ? speech.stop : undefined), [isSpeechOn, speech]);
}

interface GuidanceLineProps {
  controller: ChartController;
  target: HorizontalPosition;
  targetName: string;
  isSpeechOn: boolean;
}

/** Shows and speaks how to move the phone, and plays a haptic on arrival. */
export function GuidanceLine({
  controller,
  target,
  targetName,
  isSpeechOn,
}: GuidanceLineProps): ReactElement {
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const guidance = useGuidance(controller, target);
  const hasArrived = guidance?.instruction === 'arrived';
  const text = guidance && describeGuidance(localizer, guidance, targetName);

  useSpokenText(text, hasArrived, isSpeechOn);
  useEffect(() => {
    if (hasArrived) haptics.playSuccess();
  }, [hasArrived, haptics]);

  return (
    <View style={styles.line}>
      {guidance && <Icon name={ICON_BY_INSTRUCTION[guidance.instruction]} size={18} tone="accent" />}
      <Text variant="bodyStrong" tone="accent" style={styles.text}>
        {text ?? ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  text: { flex: 1 },
});
