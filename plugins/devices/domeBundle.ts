import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import initSqlJs from 'sql.js';

import { selectPlaces } from '../../src/data/catalog/placeQueries';
import type { SqlDatabase } from '../../src/data/sql';
import type { HeadsetPark } from '../../src/features/headset/domeScript';

async function readUsParks(projectRoot: string): Promise<HeadsetPark[]> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(path.join(projectRoot, 'assets/data/catalog.db')));
  // The only method that `selectPlaces` calls.
  async function getAllAsync(sql: string): Promise<object[]> {
    const rows: object[] = [];
    database.each(
      sql,
      [],
      (row) => rows.push(row),
      () => database.close(),
    );
    return rows;
  }
  const parks = await selectPlaces(
    { getAllAsync } as unknown as SqlDatabase,
    'places WHERE us_park_code IS NOT NULL',
    [],
  );
  return parks.map(({ id, name, localNames, lat, lon, timeZone, glowMag }) => ({
    id,
    name,
    localNames,
    lat,
    lon,
    timeZone,
    glowMag,
  }));
}

/** The headset's script: the sky code, its data and the US parks in one file, which defines the global `domeScript`. */
export async function buildDomeBundle(projectRoot: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `import { createDomeScript } from './src/features/headset/domeScript';
        globalThis.domeScript = createDomeScript(${JSON.stringify(await readUsParks(projectRoot))});`,
      resolveDir: projectRoot,
    },
    absWorkingDir: projectRoot,
    bundle: true,
    format: 'iife',
    minify: true,
    // The JavaScriptCore of visionOS 2.
    target: 'safari18',
    write: false,
  });
  return outputFiles[0]!.text;
}
