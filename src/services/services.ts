import type { DataApi } from '@/data/api/types';

import type { AudioService } from './audio';
import type { ClockService } from './clock';
import type { DatabaseService } from './databases';
import type { DisplayService } from './display';
import type { FilesService } from './files';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { MotionService } from './motion';
import type { NetworkService } from './network';
import type { NotificationsService } from './notifications';
import type { PhotosService } from './photos';
import type { SpeechService } from './speech';
import type { SystemService } from './system';
import type { WatchService } from './watch';
import type { WidgetsService } from './widgets';

/** Everything that the app needs from outside itself. An entry point builds it and hands it to `App`. */
export interface Services {
  clock: ClockService;
  dataApi: DataApi;
  databases: DatabaseService;
  haptics: HapticsService;
  location: LocationService;
  network: NetworkService;
  audio: AudioService;
  map: MapService;
  motion: MotionService;
  speech: SpeechService;
  display: DisplayService;
  notifications: NotificationsService;
  photos: PhotosService;
  files: FilesService;
  widgets: WidgetsService;
  watch: WatchService;
  system: SystemService;
}
