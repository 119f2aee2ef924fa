import { createStore, type StoreApi } from 'zustand';

import { clamp } from '@/domain/clamp';
import { normalizeLongitude, RADIANS_PER_DEGREE } from '@/domain/geo/angle';
import { convertVectorToHorizontal, type HorizontalPosition } from '@/domain/sky/coordinates';
import type { TargetId } from '@/domain/sky/types';
import { type ChartContent, type ChartFrame, findObjectAt, projectFrame } from '@/domain/skyChart/frame';
import {
  addHeading,
  createLevelOrientation,
  getViewPosition,
  type Orientation,
  smoothOrientation,
} from '@/domain/skyChart/orientation';
import {
  type Camera,
  createCamera,
  type ScreenPoint,
  type Viewport,
  ZOOM,
} from '@/domain/skyChart/projection';
import { computeRotationDegrees } from '@/domain/skyChart/quaternion';
import { isAboveHorizon } from '@/domain/skyChart/targetList';

interface ChartState {
  frame: ChartFrame;
  /** The centre of `frame`. */
  view: HorizontalPosition;
  /** True when `view` is where the phone points. */
  isSensorDriven: boolean;
  /** What the user has added to the compass's heading by dragging. */
  correctionDegrees: number;
}

/** Holds the view outside React, and publishes a frame for each animation frame in which the view changed. */
export interface ChartController {
  store: StoreApi<ChartState>;
  setViewport(viewport: Viewport): void;
  setContent(content: ChartContent): void;
  /** Relative to true north. Null returns the view to dragging, from where it is. */
  setSensorOrientation(orientation: Orientation | null): void;
  /** Without sensors, keeps the target, or the sky above it while it is down, in the centre until the next drag. */
  trackTarget(options: { isAnimated: boolean }): void;
  /** Moves the view by a distance in points. While the chart follows the phone, corrects the heading instead. */
  dragBy(changeX: number, changeY: number): void;
  zoomBy(factor: number): void;
  resetCorrection(): void;
  findTargetAt(point: ScreenPoint): TargetId | null;
  cancelPendingFrame(): void;
}

const NOMINAL_FRAME_MS = 16;
/** Less than half a point at the initial zoom. A phone on a tripod therefore causes no drawing. */
const SETTLED_DEGREES = 0.04;
const MIN_DRAG_ALTITUDE_DEGREES = -15;
/** Limits how fast a drag turns the view near the zenith. */
const MIN_ALTITUDE_COSINE = 0.4;

export function createChartController(initialPosition: HorizontalPosition): ChartController {
  const store = createStore<ChartState>(() => ({
    frame: { paths: {}, sprites: {} },
    view: initialPosition,
    isSensorDriven: false,
    correctionDegrees: 0,
  }));
  let content: ChartContent | null = null;
  let viewport: Viewport | null = null;
  let camera: Camera | null = null;
  let zoom: number = ZOOM.initial;
  let manualPosition = initialPosition;
  let sensorOrientation: Orientation | null = null;
  /** The orientation that is drawn. Null makes the next frame skip the smoothing. */
  let orientation: Orientation | null = null;
  let isTracking = false;
  let frameRequestId: number | null = null;

  function getGoal(): Orientation {
    return sensorOrientation
      ? addHeading(sensorOrientation, store.getState().correctionDegrees)
      : createLevelOrientation(manualPosition);
  }

  function isSettled(): boolean {
    return orientation !== null && computeRotationDegrees(orientation, getGoal()) < SETTLED_DEGREES;
  }

  function drawFrame(elapsedMs: number): void {
    if (!viewport || !content) return;
    orientation = orientation ? smoothOrientation(orientation, getGoal(), elapsedMs) : getGoal();
    camera = createCamera(viewport, orientation, zoom);
    store.setState({
      frame: projectFrame(camera, content),
      view: getViewPosition(orientation),
      isSensorDriven: sensorOrientation !== null,
    });
  }

  function requestFrame(previousTimeMs?: number): void {
    frameRequestId ??= requestAnimationFrame((timeMs) => {
      frameRequestId = null;
      drawFrame(previousTimeMs === undefined ? NOMINAL_FRAME_MS : timeMs - previousTimeMs);
      if (camera && !isSettled()) requestFrame(timeMs);
    });
  }

  function centerTrackedTarget(): void {
    if (!isTracking || !content?.target) return;
    const position = convertVectorToHorizontal(content.target);
    manualPosition = isAboveHorizon(position)
      ? position
      : { ...position, altitudeDegrees: initialPosition.altitudeDegrees };
  }

  function setCorrection(degrees: number): void {
    store.setState({ correctionDegrees: normalizeLongitude(degrees) });
    requestFrame();
  }

  return {
    store,

    setViewport(nextViewport) {
      viewport = nextViewport;
      requestFrame();
    },

    setContent(nextContent) {
      content = nextContent;
      centerTrackedTarget();
      requestFrame();
    },

    setSensorOrientation(nextOrientation) {
      const isModeChange = !nextOrientation !== !sensorOrientation;
      if (isModeChange && !nextOrientation) {
        manualPosition = getViewPosition(getGoal());
        isTracking = false;
      }
      // Gliding from the dragged view to the first reading could pass over the target and signal an arrival.
      if (isModeChange) orientation = null;
      sensorOrientation = nextOrientation;
      if (isModeChange || !isSettled()) requestFrame();
    },

    trackTarget({ isAnimated }) {
      isTracking = true;
      centerTrackedTarget();
      if (!isAnimated) orientation = null;
      requestFrame();
    },

    dragBy(changeX, changeY) {
      if (!camera) return;
      const degreesPerPoint = 2 / camera.scale / RADIANS_PER_DEGREE;
      const { altitudeDegrees, azimuthDegrees } = getViewPosition(getGoal());
      const altitudeCosine = Math.max(MIN_ALTITUDE_COSINE, Math.cos(altitudeDegrees * RADIANS_PER_DEGREE));
      const turnDegrees = (-changeX * degreesPerPoint) / altitudeCosine;
      if (sensorOrientation) return setCorrection(store.getState().correctionDegrees + turnDegrees);

      manualPosition = {
        // Short of 90°, where the azimuth is undefined.
        altitudeDegrees: clamp(altitudeDegrees + changeY * degreesPerPoint, MIN_DRAG_ALTITUDE_DEGREES, 89.9),
        azimuthDegrees: azimuthDegrees + turnDegrees,
      };
      isTracking = false;
      orientation = null;
      requestFrame();
    },

    zoomBy(factor) {
      zoom = clamp(zoom * factor, ZOOM.min, ZOOM.max);
      requestFrame();
    },

    resetCorrection: () => setCorrection(0),

    findTargetAt: (point) =>
      (camera && content && findObjectAt(camera, content.scene, point)?.targetId) ?? null,

    cancelPendingFrame() {
      if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
      frameRequestId = null;
    },
  };
}
