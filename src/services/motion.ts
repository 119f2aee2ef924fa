import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { convertAttitudeToOrientation, type Orientation } from '@/domain/skyChart/orientation';

/** `denied`: only the system settings can grant it. */
export type MotionAccess = 'granted' | 'denied' | 'unavailable';

export interface MotionService {
  /** May show the system's prompt. */
  requestAccess(): Promise<MotionAccess>;
  /** Reports orientations relative to magnetic north. The sensors run until the returned function is called. */
  subscribe(listener: (orientation: Orientation) => void): () => void;
}

const UPDATE_INTERVAL_MS = 16;

export function createDeviceMotion(): MotionService {
  // Core Motion's reference frame has x to magnetic north, and Android's rotation vector has y.
  const northAxis = Platform.OS === 'ios' ? 'x' : 'y';
  return {
    async requestAccess() {
      if (!(await DeviceMotion.isAvailableAsync())) return 'unavailable';
      // On Android the module would ask for activity recognition, which these sensors do not need.
      if (Platform.OS !== 'ios') return 'granted';
      return (await DeviceMotion.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    subscribe(listener) {
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      // Android omits `rotation` until the rotation vector sensor has reported.
      const subscription = DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
        if (rotation) listener(convertAttitudeToOrientation(rotation, northAxis));
      });
      return () => subscription.remove();
    },
  };
}
