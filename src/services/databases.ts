import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { dataManifest } from '@/data/catalog/manifest';
import type { SqlDatabase } from '@/data/sql';
import catalogAsset from '@assets/data/catalog.db';

export interface DatabaseService {
  openCatalog(): Promise<SqlDatabase>;
  openUserData(): Promise<SqlDatabase>;
  openFeedCache(): Promise<SqlDatabase>;
}

/** Copies the bundled catalog out of the app package once per catalog version, replacing the earlier copy. */
async function openCatalog(): Promise<SqlDatabase> {
  const directory = new Directory(Paths.cache, 'catalog');
  const file = new File(directory, `${dataManifest.catalogSha256}.db`);
  if (!file.exists) {
    if (directory.exists) directory.delete();
    directory.create();
    const asset = await Asset.fromModule(catalogAsset).downloadAsync();
    // The rename keeps an interrupted copy from being opened on the next launch.
    const partialFile = new File(directory, 'partial');
    await new File(asset.localUri ?? asset.uri).copy(partialFile);
    await partialFile.move(file);
  }
  return openDatabaseAsync(file.name, {}, directory.uri);
}

export const deviceDatabases: DatabaseService = {
  openCatalog,
  openUserData: () => openDatabaseAsync('user.db'),
  openFeedCache: () => openDatabaseAsync('feeds.db'),
};
