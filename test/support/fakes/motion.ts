import type { HorizontalPosition } from '@/domain/sky/coordinates';
import { createLevelOrientation, type Orientation } from '@/domain/skyChart/orientation';
import type { MotionService } from '@/services/motion';

interface FakeMotion extends MotionService {
  /** Reports a position relative to magnetic north. */
  pointAt(position: HorizontalPosition): void;
  isRunning(): boolean;
}

export function createFakeMotion(hasSensors = false): FakeMotion {
  const listeners = new Set<(orientation: Orientation) => void>();
  return {
    hasSensors: async () => hasSensors,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pointAt: (position) => listeners.forEach((listener) => listener(createLevelOrientation(position))),
    isRunning: () => listeners.size > 0,
  };
}
