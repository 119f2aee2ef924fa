import Constants from 'expo-constants';

import { createDataApi } from '@/data/api/dataApi';

import { createDeviceAudio } from './audio';
import { deviceClock } from './clock';
import { deviceDatabases } from './databases';
import { createDeviceDisplay } from './display';
import { createDeviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { createDeviceMap } from './map';
import { createDeviceMotion } from './motion';
import { createDeviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';
import { createDevicePhotos } from './photos';
import type { Services } from './services';
import { createDeviceSpeech } from './speech';
import { deviceSystem } from './system';
import { createDeviceWatch } from './watch';
import { createDeviceWidgets, type WidgetLayouts } from './widgets';

export function createDeviceServices(widgetLayouts: WidgetLayouts): Services {
  return {
    clock: deviceClock,
    dataApi: createDataApi(Constants.expoConfig?.extra?.apiUrl as string),
    databases: deviceDatabases,
    haptics: deviceHaptics,
    location: deviceLocation,
    network: createDeviceNetwork(),
    audio: createDeviceAudio(),
    map: createDeviceMap(),
    motion: createDeviceMotion(),
    speech: createDeviceSpeech(),
    display: createDeviceDisplay(),
    notifications: createDeviceNotifications(),
    photos: createDevicePhotos(),
    files: createDeviceFiles(),
    widgets: createDeviceWidgets(widgetLayouts, deviceClock),
    watch: createDeviceWatch(),
    system: deviceSystem,
  };
}
