import { readFileSync } from 'node:fs';

import type { AxiosAdapter } from 'axios';

import { createDataApi } from '@/data/api/dataApi';
import type { Services } from '@/services/services';
import type { SystemPreferences } from '@/services/system';

import { createFakeAudio } from './fakes/audio';
import { createFakeDisplay } from './fakes/display';
import { createFakeFiles } from './fakes/files';
import { createFakeMap } from './fakes/map';
import { createFakeMotion } from './fakes/motion';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePhotos } from './fakes/photos';
import { createFakeSpeech } from './fakes/speech';
import { createFakeWatch } from './fakes/watch';
import { createFakeWidgets } from './fakes/widgets';
import { openSqlJsDatabase } from './sqlJsDatabase';
import type { SampleWeather } from '../../dev/controls';
import { createSampleResponse } from '../../dev/sampleResponses';

export const US_PREFERENCES: SystemPreferences = {
  languageTags: ['en-US'],
  usesMiles: false,
  usesFahrenheit: false,
  uses24HourClock: false,
  firstWeekday: 0,
  timeZone: 'America/Los_Angeles',
  fontScale: 1,
};

/** The outside world as a test sees it. Change a field to change what the services report. */
export interface TestWorld {
  nowMs: number;
  weather: SampleWeather;
  /** Every request that reached the server. */
  requests: URL[];
}

export function createTestWorld(): TestWorld {
  return { nowMs: Date.parse('2027-04-09T21:00:00Z'), weather: 'varied', requests: [] };
}

function createSampleAdapter(world: TestWorld): AxiosAdapter {
  return async (config) => {
    const url = new URL(`${config.url}?${new URLSearchParams(config.params)}`, config.baseURL);
    world.requests.push(url);
    return { status: 200, statusText: 'OK', headers: {}, config, data: createSampleResponse(url, world) };
  };
}

/** Services on the real catalog and real SQLite. The databases persist, so a copy of the object acts as a restart. */
export function createTestServices(world: TestWorld): Services {
  const userDatabase = openSqlJsDatabase();
  const feedDatabase = openSqlJsDatabase();
  let idCount = 0;
  return {
    clock: { getNowMs: () => world.nowMs },
    dataApi: {
      ...createDataApi('http://127.0.0.1', createSampleAdapter(world)),
      subscribeToUpdates: jest.fn(() => jest.fn()),
    },
    databases: {
      openCatalog: () => openSqlJsDatabase(readFileSync('assets/data/catalog.db')),
      openUserData: () => userDatabase,
      openFeedCache: () => feedDatabase,
    },
    haptics: { playStep: jest.fn(), playSuccess: jest.fn() },
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ lat: 36.17, lon: -115.14 })),
    },
    network: { subscribe: () => () => undefined },
    audio: createFakeAudio(),
    map: createFakeMap(),
    motion: createFakeMotion(),
    speech: createFakeSpeech(),
    display: createFakeDisplay(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    widgets: createFakeWidgets(),
    watch: createFakeWatch(),
    system: {
      getPreferences: () => US_PREFERENCES,
      createId: () => `id-${(idCount += 1)}`,
      isScreenReaderEnabled: jest.fn(async () => false),
      announce: jest.fn(),
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
  };
}
