import type { DataApi } from '@/data/api/types';

import type { ClockService } from './clock';
import type { DatabaseService } from './databases';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { SystemService } from './system';

/** Everything that the app needs from outside itself. An entry point builds it and hands it to `App`. */
export interface Services {
  clock: ClockService;
  dataApi: DataApi;
  databases: DatabaseService;
  haptics: HapticsService;
  location: LocationService;
  network: NetworkService;
  system: SystemService;
}
