import { deviceClock } from '@/services/clock';
import { deviceHaptics } from '@/services/haptics';
import { deviceLocation } from '@/services/location';
import { createDeviceNetwork } from '@/services/network';
import { createDevicePhotos } from '@/services/photos';
import type { Services } from '@/services/services';
import { createDeviceSpeech } from '@/services/speech';
import { deviceSystem } from '@/services/system';

import { createBrowserAudio } from './standIns/audio';
import { createBrowserDatabases } from './standIns/databases';
import { createBrowserDisplay } from './standIns/display';
import { createBrowserFiles } from './standIns/files';
import { createBrowserMap } from './standIns/map';
import { createBrowserMotion } from './standIns/motion';
import { createBrowserNotifications } from './standIns/notifications';
import { createBrowserWatch } from './standIns/watch';
import { createBrowserWidgets } from './standIns/widgets';

/** The real services where a browser has them, and stand-ins for the rest. */
export function createBrowserServices(): Omit<Services, 'dataApi'> {
  return {
    clock: deviceClock,
    databases: createBrowserDatabases(),
    haptics: deviceHaptics,
    location: deviceLocation,
    network: createDeviceNetwork(),
    audio: createBrowserAudio(),
    map: createBrowserMap(),
    motion: createBrowserMotion(),
    speech: createDeviceSpeech(),
    display: createBrowserDisplay(),
    notifications: createBrowserNotifications(),
    photos: createDevicePhotos(),
    files: createBrowserFiles(),
    widgets: createBrowserWidgets(),
    watch: createBrowserWatch(),
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    system: { ...deviceSystem, isScreenReaderEnabled: async () => false },
  };
}
