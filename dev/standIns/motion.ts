import type { HorizontalPosition } from '@/domain/sky/coordinates';
import { createLevelOrientation } from '@/domain/skyChart/orientation';
import type { MotionService } from '@/services/motion';

declare global {
  /** Set by a test before it opens the chart. Without it the browser has no sensors. */
  var hasMotionSensors: boolean | undefined;
  interface WindowEventMap {
    /** Dispatched by a test: where the phone points, relative to magnetic north. */
    phonepointing: CustomEvent<HorizontalPosition>;
  }
}

export function createBrowserMotion(): MotionService {
  return {
    hasSensors: async () => globalThis.hasMotionSensors ?? false,
    subscribe(listener) {
      const handlePointing = ({ detail }: WindowEventMap['phonepointing']): void =>
        listener(createLevelOrientation(detail));
      window.addEventListener('phonepointing', handlePointing);
      return () => window.removeEventListener('phonepointing', handlePointing);
    },
  };
}
