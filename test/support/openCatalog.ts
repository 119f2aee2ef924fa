import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalog, type Catalog } from '@/data/catalog/catalog';

import { openSqlJsDatabase } from './sqlJsDatabase';

export const CATALOG_PATH = path.join(__dirname, '../../assets/data/catalog.db');

/** Opens the catalog that ships with the app. */
export async function openCatalog(): Promise<Catalog> {
  return createCatalog(await openSqlJsDatabase(readFileSync(CATALOG_PATH)));
}
