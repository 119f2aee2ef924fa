import type { DisplayService } from '@/services/display';

export const DEFAULT_MAX_BRIGHTNESS = 0.3;

export interface ScreenDimmer {
  /**
   * Lowers the screen to `chosenLevel`, or with null to the default, but never above the level from before dimming.
   * When that level is unknown, the default could raise it, so only a chosen level applies.
   */
  dim(chosenLevel: number | null): Promise<void>;
  restore(): Promise<void>;
}

/** Calls run in order, so that a restore cannot overtake the dimming that it undoes. */
export function createScreenDimmer(display: DisplayService): ScreenDimmer {
  /** Set while the level is overridden. */
  let override: { previousLevel: number | null } | null = null;
  let queue = Promise.resolve();

  function enqueue(operation: () => Promise<void>): Promise<void> {
    queue = queue.then(operation, operation);
    return queue;
  }

  return {
    dim: (chosenLevel) =>
      enqueue(async () => {
        const previousLevel = override ? override.previousLevel : await display.getBrightness();
        const level =
          previousLevel === null
            ? chosenLevel
            : Math.min(previousLevel, chosenLevel ?? DEFAULT_MAX_BRIGHTNESS);
        if (level === null || (!override && level === previousLevel)) return;
        await display.setBrightness(level);
        override = { previousLevel };
      }),
    restore: () =>
      enqueue(async () => {
        if (override) await display.restoreBrightness(override.previousLevel);
        override = null;
      }),
  };
}
