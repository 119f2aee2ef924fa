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

function buildApplicationContext({ version, home }: Snapshot): Record<string, string | number> {
  // The first entry starts at the build time. With 0 instead, the watch can detect an unchanged outlook
  // and skip a complication reload, which the system limits.
  const timeline = home.timeline.map((entry, index) => (index === 0 ? { ...entry, startMs: 0 } : entry));
  return {
    version,
    // Makes each context unique, so that it also reaches a watch app that was reinstalled.
    builtAtMs: home.timeline[0]!.startMs,
    // JSON text, because a context is a property list and cannot hold null.
    home: JSON.stringify({ ...home, timeline }),
  };
}

/** The system keeps only the newest application context, and delivers it when the watch is next in reach. */
function createAppleWatch(): WatchService {
  let latest: Snapshot | null = null;

  function sendLatest(): void {
    if (latest) updateApplicationContext(buildApplicationContext(latest));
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
