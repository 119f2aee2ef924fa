import type { Database } from '../database';
import { discardFiles, type FilePath, type FileSource, type FileStore } from '../fileStore';
import type { BackupData } from './format';
import { checkFreeSpace } from './limits';
import { mergeRecords, type MergeSummary } from './mergeRecords';
import { checkNotCancelled, createProgressTracker, type TransferOptions } from './progress';
import { readArchive, sumPhotoBytes } from './readArchive';
import { extractEntry } from './zipStreams';
import { getPhotoPath, PHOTO_DIRECTORY } from '../journal/photoPaths';
import { readPhotoNames } from '../journal/records';

/** Holds the picked archive and its extracted photos. The caller empties it after each import. */
export const IMPORT_DIRECTORY: FilePath = 'cache/import';

export interface ImportSummary extends MergeSummary {
  photoCount: number;
  /** Photos that only superseded revisions named. The caller deletes them. */
  unreferencedPhotoNames: string[];
}

const getStagingPath = (photoName: string): FilePath => `${IMPORT_DIRECTORY}/photo-${photoName}`;

/** Verifies every photo, and extracts those that are not on this phone. */
async function stagePhotos(
  files: FileStore,
  source: FileSource,
  options: TransferOptions,
): Promise<{ data: BackupData; stagedNames: string[] }> {
  const { data, photos } = await readArchive(source);
  const localNames = new Set(await files.listNames(PHOTO_DIRECTORY));
  const newPhotos = photos.filter(({ name }) => !localNames.has(name));
  await checkFreeSpace(files, sumPhotoBytes(newPhotos));

  const trackProgress = createProgressTracker(sumPhotoBytes(photos), options);
  const discardBytes = trackProgress(async () => undefined);
  for (const { name, entry } of photos) {
    if (localNames.has(name)) await extractEntry(source, entry, discardBytes);
    else
      await files.writeFile(getStagingPath(name), (write) =>
        extractEntry(source, entry, trackProgress(write)),
      );
  }
  return { data, stagedNames: newPhotos.map(({ name }) => name) };
}

/**
 * Merges the zip at `path` into the user's data. Photos are in position before the one transaction commits, so
 * an interruption leaves at most unreferenced files, never a record without its photo.
 */
export async function importArchive(
  { database, files, createId }: { database: Database; files: FileStore; createId: () => string },
  path: FilePath,
  options: TransferOptions,
): Promise<ImportSummary> {
  const { data, stagedNames } = await files.readFile(path, (source) => stagePhotos(files, source, options));
  try {
    for (const name of stagedNames) await files.moveFile(getStagingPath(name), getPhotoPath(name));
    return await database.runTransaction(async (transaction) => {
      const previousNames = await readPhotoNames(transaction);
      const summary = await mergeRecords(transaction, data, createId);
      const referencedNames = await readPhotoNames(transaction);
      checkNotCancelled(options);
      return {
        ...summary,
        photoCount: stagedNames.filter((name) => referencedNames.has(name)).length,
        unreferencedPhotoNames: [...previousNames, ...stagedNames].filter(
          (name) => !referencedNames.has(name),
        ),
      };
    });
  } catch (error) {
    await discardFiles(files, stagedNames.map(getPhotoPath));
    throw error;
  }
}
