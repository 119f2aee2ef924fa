import { readFileSync } from 'node:fs';

import { selectPlaces } from '@/data/catalog/placeQueries';
import { CATALOG_PATH } from '@test/support/openCatalog';
import { openSqlJsDatabase } from '@test/support/sqlJsDatabase';

import type { Command } from '../command';

export const inspectPlaces: Command = async function* () {
  yield* await selectPlaces(await openSqlJsDatabase(readFileSync(CATALOG_PATH)), 'places ORDER BY rank', []);
};
