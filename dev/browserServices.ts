import { deviceClock } from '@/services/clock';
import { deviceHaptics } from '@/services/haptics';
import { deviceLocation } from '@/services/location';
import { createDeviceNetwork } from '@/services/network';
import type { Services } from '@/services/services';
import { deviceSystem } from '@/services/system';

import { createBrowserDatabases } from './standIns/databases';

/** The real services where a browser has them, and stand-ins for the rest. */
export function createBrowserServices(): Omit<Services, 'dataApi'> {
  return {
    clock: deviceClock,
    databases: createBrowserDatabases(),
    haptics: deviceHaptics,
    location: deviceLocation,
    network: createDeviceNetwork(),
    system: deviceSystem,
  };
}
