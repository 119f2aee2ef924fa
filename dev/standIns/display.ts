import type { DisplayService } from '@/services/display';

const ignoreCall = (): Promise<void> => Promise.resolve();

/** A browser cannot read or set the screen's brightness. */
export function createBrowserDisplay(): DisplayService {
  return {
    getBrightness: () => Promise.resolve(null),
    setBrightness: ignoreCall,
    restoreBrightness: ignoreCall,
    acquireWakeLock: ignoreCall,
    releaseWakeLock: ignoreCall,
  };
}
