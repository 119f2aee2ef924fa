import Constants from 'expo-constants';

import { createDataApi } from '@/data/api/dataApi';

import { deviceClock } from './clock';
import { deviceDatabases } from './databases';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { createDeviceNetwork } from './network';
import type { Services } from './services';
import { deviceSystem } from './system';

export function createDeviceServices(): Services {
  return {
    clock: deviceClock,
    dataApi: createDataApi(Constants.expoConfig?.extra?.apiUrl as string),
    databases: deviceDatabases,
    haptics: deviceHaptics,
    location: deviceLocation,
    network: createDeviceNetwork(),
    system: deviceSystem,
  };
}
