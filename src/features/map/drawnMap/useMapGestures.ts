import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  constrainCamera,
  convertScreenToWorld,
  getWorldSize,
  type ScreenPoint,
  type Size,
  zoomAround,
} from '@/domain/map/camera';
import { convertToCoordinates } from '@/domain/map/mercator';
import type { MapViewProps } from '@/services/map';
import { useReducedMotion } from '@/state/useReducedMotion';
import { TRANSITION_MS } from '@/theme/metrics';

interface MapGestures {
  /** Pan and pinch, which may start on a marker. */
  moveGesture: ComposedGesture;
  /** Tap, double tap and long press, outside the markers. */
  pressGesture: ComposedGesture;
}

const FLING_DURATION_MS = 600;
/** A cubic ease-out starts at three times its mean speed, so this distance continues the finger's speed. */
const FLING_SECONDS = FLING_DURATION_MS / 1000 / 3;
/** In points per second. */
const MIN_FLING_SPEED = 200;
/** In points. */
const MAX_TAP_DISTANCE = 10;

export function animateCamera(liveCamera: SharedValue<Camera>, target: Camera, duration: number): void {
  'worklet';
  const animation = { duration, easing: Easing.out(Easing.cubic) };
  liveCamera.set(duration > 0 ? withTiming({ ...target }, animation) : target);
}

export function useMapGestures(
  liveCamera: SharedValue<Camera>,
  size: Size,
  { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): MapGestures {
  const isMotionReduced = useReducedMotion();

  function getPannedCamera(deltaX: number, deltaY: number): Camera {
    'worklet';
    const { x, y, zoom } = liveCamera.get();
    const worldSize = getWorldSize(zoom);
    return constrainCamera({ x: x - deltaX / worldSize, y: y - deltaY / worldSize, zoom }, size);
  }

  function handleLongPress(point: ScreenPoint): void {
    onLongPress(convertToCoordinates(convertScreenToWorld(point, liveCamera.get(), size)));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => cancelAnimation(liveCamera))
    .onChange(({ changeX, changeY }) => liveCamera.set(getPannedCamera(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      if (isMotionReduced || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) return;
      const target = getPannedCamera(velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      animateCamera(liveCamera, target, FLING_DURATION_MS);
    });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
    liveCamera.set(zoomAround(liveCamera.get(), { x: focalX, y: focalY }, Math.log2(scaleChange), size)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoomAround(liveCamera.get(), { x, y }, 1, size);
      animateCamera(liveCamera, target, isMotionReduced ? 0 : TRANSITION_MS);
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onPress));
  const longPress = Gesture.LongPress().onStart(({ x, y }) => scheduleOnRN(handleLongPress, { x, y }));

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    pressGesture: Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap)),
  };
}
