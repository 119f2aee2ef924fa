import Constants from 'expo-constants';

import { createDataApi } from '@/data/api/dataApi';

import { createDeviceAudio } from './audio';
import { createDeviceMap } from './map';
import { createDeviceMotion } from './motion';
import { createDeviceSpeech } from './speech';
import { createDeviceDisplay } from './display';
import { createDeviceNotifications } from './notifications';
import { createDevicePhotos } from './photos';
import { createDeviceFiles } from './files';
import { createDeviceWidgets, type WidgetLayouts } from './widgets';
import { createDeviceWatch } from './watch';
import { deviceClock } from './clock';
import { deviceDatabases } from './databases';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { createDeviceNetwork } from './network';
import type { Services } from './services';
import { deviceSystem } from './system';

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
