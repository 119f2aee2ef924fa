import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_SLOP } from '@/components/Scrubber';
import type { ChartScene } from '@/domain/skyChart/scene';

import type { ChartController } from './chartController';
import type { TextLabel } from './chartLabels';
import { BodyLayer } from './layers/BodyLayer';
import { FrameContext } from './layers/FrameContext';
import { GroundLayer } from './layers/GroundLayer';
import { LabelLayer } from './layers/LabelLayer';
import { SkyLayer } from './layers/SkyLayer';
import { StarLayer } from './layers/StarLayer';
import { TargetLayer } from './layers/TargetLayer';

interface ChartCanvasProps {
  controller: ChartController;
  scene: ChartScene;
  labels: readonly TextLabel[];
  isMoonWaxing: boolean;
  isFollowing: boolean;
  /** What a screen reader says in place of the drawing. */
  description: string;
  onSelectTarget(targetId: string): void;
}

const DETAILS_DELAY_MS = 100;

/** The drawing, back to front, and its gestures. */
export function ChartCanvas({
  controller,
  scene,
  labels,
  isMoonWaxing,
  isFollowing,
  description,
  onSelectTarget,
}: ChartCanvasProps): ReactElement {
  // Labels and glows are most of the views, so they mount after the stars are on screen. A deferred render would
  // not do, because sensor updates keep interrupting it.
  const [hasDetails, setHasDetails] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDetails(true), DETAILS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_SLOP)
    .onChange(({ changeX, changeY }) => controller.dragBy(changeX, changeY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => controller.zoomBy(scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart((point) => {
      const targetId = controller.findTargetAt(point);
      if (targetId) onSelectTarget(targetId);
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View aria-hidden style={styles.layers}>
          <FrameContext value={controller.store}>
            <SkyLayer light={scene.light} hasDiffuseLight={hasDetails} />
            <StarLayer />
            <BodyLayer scene={scene} isMoonWaxing={isMoonWaxing} />
            <GroundLayer />
            {hasDetails && <LabelLayer labels={labels} />}
            <TargetLayer hasCrosshair={isFollowing} />
          </FrameContext>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' } });
