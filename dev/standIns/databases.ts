import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createTaskQueue } from '@/domain/taskQueue';
import type { DatabaseService } from '@/services/databases';
import catalogAsset from '@assets/data/catalog.db';

/** A browser has no app package to copy the catalog from, so it is downloaded and held in memory. */
export function createBrowserDatabases(): DatabaseService {
  // The browser build of SQLite fails when two databases open while it is still starting.
  const enqueue = createTaskQueue();

  return {
    async openCatalog() {
      const response = await fetch(Asset.fromModule(catalogAsset).uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return enqueue(() => deserializeDatabaseAsync(bytes));
    },
    openUserData: () => enqueue(() => openDatabaseAsync('user.db')),
    openFeedCache: () => enqueue(() => openDatabaseAsync('feeds.db')),
  };
}
