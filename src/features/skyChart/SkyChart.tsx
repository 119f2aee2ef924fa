import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Place } from '@/domain/place';
import { convertHorizontalToVector } from '@/domain/skyChart/orientation';
import { locateTarget } from '@/domain/skyChart/targetList';
import { describePlaceName } from '@/i18n/placeText';
import type { RootStackParams } from '@/navigation/routes';
import { useLocalizer } from '@/state/RuntimeContext';
import { useReducedMotion } from '@/state/useReducedMotion';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { ChartCanvas } from './ChartCanvas';
import { createChartController } from './chartController';
import { ChartControls } from './ChartControls';
import { ChartHeader } from './ChartHeader';
import { listChartLabels } from './chartLabels';
import { ChartPanel } from './ChartPanel';
import { TargetSheet } from './TargetSheet';
import { useChartScene } from './useChartScene';
import { useChartTime } from './useChartTime';
import { useMotion } from './useMotion';

/** Leaves the horizon in view. */
const INITIAL_ALTITUDE_DEGREES = 28;

export function SkyChart({
  place,
  params,
}: {
  place: Place;
  params: RootStackParams['SkyChart'];
}): ReactElement {
  const localizer = useLocalizer();
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [targetId, setTargetId] = useState(params.targetId ?? null);
  const [isListOpen, setIsListOpen] = useState(false);
  const [isSpeechOn, setIsSpeechOn] = useState(false);
  const [screenLayout, setScreenLayout] = useState<LayoutRectangle | null>(null);
  const [skyLayout, setSkyLayout] = useState<LayoutRectangle | null>(null);
  // The Moon and planets pass on the equator's side.
  const [controller] = useState(() =>
    createChartController({
      altitudeDegrees: INITIAL_ALTITUDE_DEGREES,
      azimuthDegrees: place.lat < 0 ? 0 : 180,
    }),
  );

  const motion = useMotion(controller, place);
  const time = useChartTime(place, params.nightDate, params.timeMs);
  const { night, timeMs } = time;
  const scene = useChartScene(place, timeMs);
  const target = useMemo(
    () => (targetId === null ? null : locateTarget(targetId, place, timeMs, getSkyCatalog())),
    [targetId, place, timeMs],
  );
  const labels = useMemo(
    () => listChartLabels(scene, target, localizer, fontScale),
    [scene, target, localizer, fontScale],
  );

  useEffect(() => {
    controller.setContent({ scene, labels, target: target && convertHorizontalToVector(target) });
  }, [controller, scene, labels, target]);

  useEffect(() => {
    if (targetId !== null) controller.trackTarget({ isAnimated: !isReducedMotion });
  }, [controller, targetId, isReducedMotion]);

  useEffect(() => {
    if (!screenLayout || !skyLayout) return;
    const { width, height } = screenLayout;
    controller.setViewport({ width, height, top: skyLayout.y, bottom: skyLayout.y + skyLayout.height });
  }, [controller, screenLayout, skyLayout]);

  useEffect(() => controller.cancelPendingFrame, [controller]);

  function selectTarget(nextTargetId: string): void {
    if (nextTargetId === targetId) controller.trackTarget({ isAnimated: !isReducedMotion });
    setTargetId(nextTargetId);
    setIsListOpen(false);
  }

  return (
    <View
      style={styles.screen}
      testID="sky-chart"
      onLayout={({ nativeEvent }) => setScreenLayout(nativeEvent.layout)}
    >
      <ChartCanvas
        controller={controller}
        scene={scene}
        labels={labels}
        isMoonWaxing={night.isMoonWaxing}
        isFollowing={motion.isFollowing}
        description={localizer.t('skyChart.chartLabel', {
          place: describePlaceName(localizer, place),
          time: localizer.formatTime(timeMs, place.timeZone),
        })}
        onSelectTarget={selectTarget}
      />
      <ChartHeader onOpenList={() => setIsListOpen(true)} />
      <View
        style={styles.uncoveredSky}
        testID="uncovered-sky"
        onLayout={({ nativeEvent }) => setSkyLayout(nativeEvent.layout)}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        <ChartControls
          controller={controller}
          motion={motion}
          isSpeechOn={isSpeechOn}
          onToggleSpeech={() => setIsSpeechOn(!isSpeechOn)}
        />
        <ChartPanel
          place={place}
          time={time}
          target={target}
          controller={controller}
          motion={motion}
          isSunUp={scene.sun[2] > 0}
          isSpeechOn={isSpeechOn}
          onClearTarget={() => setTargetId(null)}
        />
      </View>
      {isListOpen && (
        <TargetSheet
          place={place}
          night={night}
          timeMs={timeMs}
          onSelect={selectTarget}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  uncoveredSky: { flex: 1, pointerEvents: 'none' },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '58%',
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
