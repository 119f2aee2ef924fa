import type { HorizontalPosition } from '@/domain/sky/coordinates';
import { createLevelOrientation, type Orientation } from '@/domain/skyChart/orientation';
import type { MotionAccess, MotionService } from '@/services/motion';

interface FakeMotion extends MotionService {
  /** Reports a position relative to magnetic north. */
  pointAt(position: HorizontalPosition): void;
  isRunning(): boolean;
}

export function createFakeMotion(access: MotionAccess = 'unavailable'): FakeMotion {
  const listeners = new Set<(orientation: Orientation) => void>();
  return {
    requestAccess: jest.fn(async () => access),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pointAt: (position) => listeners.forEach((listener) => listener(createLevelOrientation(position))),
    isRunning: () => listeners.size > 0,
  };
}
