import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_DIRECTORY, PLATFORMS } from './output';

const MAX_BYTECODE_BYTES = 8_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = readJson(`${bundlePath}.map`).sources;

  it('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  it('is at most 8 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });

  it('contains the production entry, with paths relative to the repository', () => {
    expect(sources).toContain('/index.ts');
  });

  it('contains no module from dev/ or test/, and no test file', () => {
    expect(sources.filter((source) => /^\/(dev|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  it('contains no browser runtime', () => {
    expect(sources.filter((source) => /node_modules\/(react-dom|react-native-web)\//.test(source))).toEqual(
      [],
    );
  });
});
