import { Platform } from 'react-native';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Snapshot } from '@/domain/snapshot/schema';

export interface WatchService {
  publish(snapshot: Snapshot): Promise<void>;
}

/** The system keeps only the newest application context, and delivers it when the watch is next in reach. */
function createAppleWatch(): WatchService {
  let latest: Snapshot | null = null;

  function sendLatest(): void {
    // JSON text, because a context is a property list and cannot hold null.
    if (latest) updateApplicationContext({ version: latest.version, home: JSON.stringify(latest.home) });
  }

  watchEvents.on('installed', (isInstalled) => {
    if (isInstalled) sendLatest();
  });
  return {
    async publish(snapshot) {
      latest = snapshot;
      if (await getIsWatchAppInstalled()) sendLatest();
    },
  };
}

export function createDeviceWatch(): WatchService {
  return Platform.OS === 'ios' ? createAppleWatch() : { publish: async () => undefined };
}
