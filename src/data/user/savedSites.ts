import type { Site } from '@/domain/place';

import { dataManifest } from '../catalog/manifest';
import type { SqlDatabase } from '../sql';

/**
 * The stored grid values of saved spots, by place id, which spare start-up from decoding tiles.
 * Values from another release of the catalog are left out.
 */
export async function readSavedSites(database: Pick<SqlDatabase, 'getAllAsync'>): Promise<Map<string, Site>> {
  const rows = await database.getAllAsync<{ place_id: string; site: string }>(
    'SELECT place_id, site FROM saved_sites WHERE catalog_sha256 = ?',
    [dataManifest.catalogSha256],
  );
  return new Map(rows.map((row) => [row.place_id, JSON.parse(row.site) as Site]));
}

export async function writeSavedSites(
  transaction: SqlDatabase,
  sites: ReadonlyMap<string, Site>,
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR REPLACE INTO saved_sites (place_id, catalog_sha256, site) SELECT key, ?, value FROM json_each(?)',
    [dataManifest.catalogSha256, JSON.stringify(Object.fromEntries(sites))],
  );
}
