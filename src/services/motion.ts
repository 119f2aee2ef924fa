import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { convertAttitudeToOrientation, type Orientation } from '@/domain/skyChart/orientation';

export interface MotionService {
  /** The attitude sensors need no permission. The module's own request is for the pedometer. */
  hasSensors(): Promise<boolean>;
  /** Reports orientations relative to magnetic north. The sensors run until the returned function is called. */
  subscribe(listener: (orientation: Orientation) => void): () => void;
}

const UPDATE_INTERVAL_MS = 16;

export function createDeviceMotion(): MotionService {
  // Core Motion's reference frame has x to magnetic north, and Android's rotation vector has y.
  const northAxis = Platform.OS === 'ios' ? 'x' : 'y';
  return {
    hasSensors: () => DeviceMotion.isAvailableAsync(),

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
