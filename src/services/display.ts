import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Brightness levels are from 0 to 1. */
export interface DisplayService {
  /** Null when the level is unknown: under adaptive brightness, Android reports an offset instead of a level. */
  getBrightness(): Promise<number | null>;
  setBrightness(level: number): Promise<void>;
  /** Undoes `setBrightness`. `previousLevel` is what `getBrightness` returned before it. */
  restoreBrightness(previousLevel: number | null): Promise<void>;
  /** The screen stays on until every `tag` has been released. */
  acquireWakeLock(tag: string): Promise<void>;
  releaseWakeLock(tag: string): Promise<void>;
}

export function createDeviceDisplay(): DisplayService {
  return {
    async getBrightness() {
      const mode = await Brightness.getSystemBrightnessModeAsync();
      return mode === Brightness.BrightnessMode.AUTOMATIC ? null : Brightness.getBrightnessAsync();
    },
    setBrightness: (level) => Brightness.setBrightnessAsync(level),
    async restoreBrightness(previousLevel) {
      // Android overrides the level for the app's window only; iOS changes the device's own level.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (previousLevel !== null) await Brightness.setBrightnessAsync(previousLevel);
    },
    acquireWakeLock: (tag) => activateKeepAwakeAsync(tag),
    releaseWakeLock: (tag) => deactivateKeepAwake(tag),
  };
}
