import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/databases';
import catalogAsset from '@assets/data/catalog.db';

/** A browser has no app package to copy the catalog from, so it is downloaded and held in memory. */
export function createBrowserDatabases(): DatabaseService {
  // The browser build of SQLite fails when two databases open while it is still starting.
  let lastOpening: Promise<unknown> = Promise.resolve();
  function openInTurn<Result>(open: () => Promise<Result>): Promise<Result> {
    const opening = lastOpening.then(open);
    lastOpening = opening.catch(() => undefined);
    return opening;
  }

  return {
    async openCatalog() {
      const response = await fetch(Asset.fromModule(catalogAsset).uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return openInTurn(() => deserializeDatabaseAsync(bytes));
    },
    openUserData: () => openInTurn(() => openDatabaseAsync('user.db')),
    openFeedCache: () => openInTurn(() => openDatabaseAsync('feeds.db')),
  };
}
