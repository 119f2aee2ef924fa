import type { DisplayService } from '@/services/display';

export interface FakeDisplay extends DisplayService {
  /** The initial level, then every level that was set. */
  levels: (number | null)[];
  wakeLockTags: Set<string>;
}

export function createFakeDisplay(initialLevel: number | null = 0.8): FakeDisplay {
  const levels = [initialLevel];
  const wakeLockTags = new Set<string>();
  return {
    levels,
    wakeLockTags,
    getBrightness: async () => levels.at(-1) ?? null,
    setBrightness: async (level) => void levels.push(level),
    restoreBrightness: async (previousLevel) => void levels.push(previousLevel),
    acquireWakeLock: async (tag) => void wakeLockTags.add(tag),
    releaseWakeLock: async (tag) => void wakeLockTags.delete(tag),
  };
}
