// Writes server/openapi.json and the app's types from it. With --check, fails if either was out of date.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const SCHEMA_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/data/api/schema.generated.ts';

function readGeneratedFiles(): string {
  return [SCHEMA_PATH, TYPES_PATH].map((path) => (existsSync(path) ? readFileSync(path, 'utf8') : '')).join();
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const previousContents = readGeneratedFiles();

execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'duskline.openapi'], { stdio: 'inherit' });
execFileSync('openapi-typescript', [SCHEMA_PATH, '--output', TYPES_PATH], { stdio: 'inherit' });

if (values.check && readGeneratedFiles() !== previousContents) {
  console.error(`${SCHEMA_PATH} or ${TYPES_PATH} was out of date. Commit the regenerated files.`);
  process.exitCode = 1;
}
