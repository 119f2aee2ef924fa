import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { DATA_FILE_NAME } from '@/data/backup/format';
import { MAX_ARCHIVE_BYTES, MAX_DATA_BYTES } from '@/data/backup/limits';
import { MAX_PHOTO_BYTES } from '@/data/journal/photoPaths';
import { PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { addEntry, exportBytes, getFileContents, importBytes, readUserData } from '@test/support/journal';
import { createEntry } from '@test/support/journalRecords';
import { openPhone } from '@test/support/phone';
import type { TestRuntime } from '@test/support/testRuntime';

const PHOTO = strToU8('The bytes of a photo');
/** The distance from a central header's uncompressed size to its file name. */
const SIZE_TO_NAME_BYTES = 22;

let source: TestRuntime;
let archive: Uint8Array;
let files: Record<string, Uint8Array>;
let photoPath: string;

beforeAll(async () => {
  source = await openPhone('a');
  photoPath = `photos/${(await addEntry(source, 'entry', { photos: [PHOTO] })).photoNames[0]}`;
  archive = await exportBytes(source);
  files = unzipSync(archive);
});

function changeData(changes: object) {
  const data = { ...JSON.parse(strFromU8(files[DATA_FILE_NAME]!)), ...changes };
  return zipSync({ ...files, [DATA_FILE_NAME]: strToU8(JSON.stringify(data)) });
}

function declareSize(path: string, size: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(path) - SIZE_TO_NAME_BYTES);
  return bytes;
}

function corruptPhoto() {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf(PHOTO)]! ^= 1;
  return bytes;
}

const prefixPaths = (prefix: string) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [prefix + path, bytes]));

test.each<[string, string, () => Uint8Array]>([
  ['foreign', 'a text file', () => strToU8('Shopping list')],
  ['foreign', 'another zip', () => zipSync({ 'notes.txt': PHOTO })],
  ['foreign', 'another format', () => changeData({ format: 'other' })],
  ['newer', 'a later version', () => changeData({ version: 2, entries: 'of another shape' })],
  ['damaged', 'an empty file', () => new Uint8Array()],
  ['damaged', 'a changed photo byte', corruptPhoto],
  ['damaged', 'a missing photo', () => zipSync({ [DATA_FILE_NAME]: files[DATA_FILE_NAME]! })],
  ['damaged', 'invalid JSON', () => zipSync({ [DATA_FILE_NAME]: strToU8('{"format":') })],
  [
    'damaged',
    'an impossible date',
    () => changeData({ entries: [createEntry('a', { nightDate: '2027-02-30' })] }),
  ],
  ['damaged', 'a repeated id', () => changeData({ entries: [createEntry('a'), createEntry('a')] })],
  [
    'damaged',
    'notes above the limit',
    () => changeData({ entries: [createEntry('a', { notes: 'a'.repeat(5_001) })] }),
  ],
  ['damaged', 'an invalid setting', () => changeData({ settings: { radiusKm: -1 } })],
  [
    'damaged',
    'a path as a photo name',
    () => changeData({ entries: [createEntry('a', { photoNames: ['../user.db'] })] }),
  ],
  ['oversized', 'a huge photo', () => declareSize(photoPath, MAX_PHOTO_BYTES + 1)],
  ['oversized', 'a huge data file', () => declareSize(DATA_FILE_NAME, MAX_DATA_BYTES + 1)],
  ['unsafePath', 'a parent path', () => zipSync({ ...files, 'photos/../../a.jpeg': PHOTO })],
  ['unsafePath', 'a Windows parent path', () => zipSync({ ...files, '..\\a.jpeg': PHOTO })],
  ['unsafePath', 'an absolute path', () => zipSync({ ...files, '/a.jpeg': PHOTO })],
  ['unsafePath', 'a drive letter', () => zipSync({ ...files, 'C:/a.jpeg': PHOTO })],
  ['severalBackups', 'two backups', () => zipSync({ ...prefixPaths('a/'), ...prefixPaths('b/') })],
])('is refused as %s and changes nothing: %s', async (problem, _description, createArchive) => {
  const target = await openPhone('b');
  const before = await readUserData(target);

  await expect(importBytes(target, createArchive())).rejects.toMatchObject({ problem });

  expect(await readUserData(target)).toEqual(before);
  expect(getFileContents(target).size).toBe(0);
});

test('an archive truncated anywhere is refused as damaged', async () => {
  const target = await openPhone('b');
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), (length) =>
      expect(importBytes(target, archive.slice(0, length))).rejects.toMatchObject({ problem: 'damaged' }),
    ),
    PROPERTY_OPTIONS,
  );
});

test('an archive above the size limit is refused without reading it', async () => {
  const target = await openPhone('b');
  const read = jest.fn();
  target.services.files.readFile = (_path, task) => task({ size: MAX_ARCHIVE_BYTES + 1, read });

  await expect(importBytes(target, archive)).rejects.toMatchObject({ problem: 'oversized' });

  expect(read).not.toHaveBeenCalled();
});

test('an archive that does not fit on the phone is refused', async () => {
  const target = await openPhone('b');
  jest.spyOn(target.services.files, 'getFreeBytes').mockResolvedValue(1_000);

  await expect(importBytes(target, archive)).rejects.toMatchObject({ problem: 'noSpace' });
});

test.each<[string, () => Uint8Array]>([
  [
    'deflate, a top-level directory and macOS metadata',
    () =>
      zipSync({
        'Mein Backup ü/': new Uint8Array(),
        'Mein Backup ü/.DS_Store': PHOTO,
        [`__MACOSX/Mein Backup ü/._${DATA_FILE_NAME}`]: PHOTO,
        ...prefixPaths('Mein Backup ü/'),
      }),
  ],
  ['paths that start with ./', () => zipSync(prefixPaths('./'))],
  [
    'backslashes',
    () =>
      zipSync({
        [`a\\${DATA_FILE_NAME}`]: files[DATA_FILE_NAME]!,
        [`a\\${photoPath.replace('/', '\\')}`]: PHOTO,
      }),
  ],
  [
    'a byte order mark',
    () => zipSync({ ...files, [DATA_FILE_NAME]: strToU8(`\ufeff${strFromU8(files[DATA_FILE_NAME]!)}`) }),
  ],
])('a backup zipped again with %s is imported whole', async (_description, createArchive) => {
  const target = await openPhone('b');

  await importBytes(target, createArchive());

  expect(await readUserData(target)).toEqual(await readUserData(source));
});
