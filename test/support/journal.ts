import type { ExportOptions } from '@/data/backup/exportArchive';
import type { TransferOptions } from '@/data/backup/progress';
import { readDrafts, readEntries } from '@/data/journal/records';
import { readSavedPlaces } from '@/data/user/savedPlaces';
import { readSettings } from '@/data/user/settings';
import type { JournalContent } from '@/domain/journal/entry';
import { exportBackup, importBackup } from '@/state/journal/backup';
import type { Runtime } from '@/state/runtime';

import { createDataUri, type FakeFiles } from './fakes/files';
import { createContent } from './journalRecords';

export const getFileContents = ({ services }: Pick<Runtime, 'services'>) =>
  (services.files as FakeFiles).contents;

export const createPickedPhoto = (bytes: Uint8Array) => ({ uri: createDataUri(bytes), extension: 'jpeg' });

/** Saves an entry with one photo for each of `photos`, and returns its content. */
export async function addEntry(
  { journal }: Runtime,
  id: string,
  { photos = [], ...fields }: Partial<JournalContent> & { photos?: Uint8Array[] } = {},
) {
  const photoNames = await Promise.all(
    photos.map((bytes) => journal.photos.addPhoto(createPickedPhoto(bytes))),
  );
  const content = createContent({ photoNames, ...fields });
  await journal.saveEntry(id, content);
  return content;
}

export const waitForCleanup = ({ journal }: Runtime) => journal.photos.runExclusively(async () => undefined);

/** Everything that the user would miss: all records, and the bytes of each file outside the cache. */
export async function readUserData(runtime: Runtime) {
  await waitForCleanup(runtime);
  const { database } = runtime;
  const files = [...getFileContents(runtime)].filter(([path]) => path.startsWith('documents/'));
  return {
    settings: await readSettings(database),
    savedPlaces: await readSavedPlaces(database),
    entries: await readEntries(database),
    drafts: await readDrafts(database),
    files: Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')])),
  };
}

/** Exports a backup, and returns the file that the share sheet received. */
export async function exportBytes(runtime: Runtime, options: Partial<ExportOptions> = {}) {
  await exportBackup(runtime, { includesPhotos: true, ...options });
  const [path] = jest.mocked(runtime.services.files.shareZip).mock.lastCall!;
  return getFileContents(runtime).get(path)!;
}

export function pickArchive(runtime: Runtime, archive: Uint8Array) {
  jest.mocked(runtime.services.files.pickFile).mockResolvedValue(createDataUri(archive));
}

export function importBytes(runtime: Runtime, archive: Uint8Array, options: TransferOptions = {}) {
  pickArchive(runtime, archive);
  return importBackup(runtime, options);
}
