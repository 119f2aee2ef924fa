import type { Database } from '../database';
import { discardFiles, type FilePath, type FileStore } from '../fileStore';
import { ARCHIVE_PHOTO_PREFIX, DATA_FILE_NAME, serializeBackupData } from './format';
import { checkFreeSpace, checkLimit, MAX_ARCHIVE_BYTES, MAX_DATA_BYTES, MAX_FILE_COUNT } from './limits';
import { createProgressTracker, type TransferOptions } from './progress';
import { createZipWriter } from './zipStreams';
import { getPhotoPath } from '../journal/photoPaths';
import { readDrafts, readEntries, readPhotoNames } from '../journal/records';
import { readSavedPlaces } from '../user/savedPlaces';
import { readSettings } from '../user/settings';

/** Holds the last export until the next export or start: the receiving app may read it after sharing returns. */
export const EXPORT_DIRECTORY: FilePath = 'cache/export';

/** An upper bound on the zip's headers for one file. */
const FILE_OVERHEAD_BYTES = 400;

export interface ExportOptions extends TransferOptions {
  includesPhotos: boolean;
}

export interface ExportSummary {
  byteCount: number;
  /** Photos that a record names but that are no longer on disk. */
  missingPhotoCount: number;
}

async function measurePhotos(
  files: FileStore,
  candidateNames: Iterable<string>,
): Promise<{ photoNames: string[]; photoBytes: number; missingPhotoCount: number }> {
  const result = { photoNames: [] as string[], photoBytes: 0, missingPhotoCount: 0 };
  for (const name of candidateNames) {
    const size = await files.getSize(getPhotoPath(name));
    if (size === null) result.missingPhotoCount += 1;
    else result.photoNames.push(name);
    result.photoBytes += size ?? 0;
  }
  return result;
}

/** Writes all user data to the zip at `path`. It applies the import's limits, so every export can be imported. */
export async function exportArchive(
  { database, files, nowMs }: { database: Database; files: FileStore; nowMs: number },
  path: FilePath,
  options: ExportOptions,
): Promise<ExportSummary> {
  const { referencedNames, ...records } = await database.runTransaction(async (transaction) => ({
    settings: await readSettings(transaction),
    savedPlaces: await readSavedPlaces(transaction),
    entries: await readEntries(transaction),
    drafts: await readDrafts(transaction),
    referencedNames: options.includesPhotos ? await readPhotoNames(transaction) : [],
  }));
  const { photoNames, photoBytes, missingPhotoCount } = await measurePhotos(files, referencedNames);
  const data = serializeBackupData({ exportedAt: new Date(nowMs).toISOString(), ...records, photoNames });
  const fileCount = photoNames.length + 1;
  const maxByteCount = data.length + photoBytes + fileCount * FILE_OVERHEAD_BYTES;
  checkLimit('Data file size', data.length, MAX_DATA_BYTES);
  checkLimit('File count', fileCount, MAX_FILE_COUNT);
  checkLimit('Archive size', maxByteCount, MAX_ARCHIVE_BYTES);
  await checkFreeSpace(files, maxByteCount);

  try {
    await files.writeFile(path, async (write) => {
      const zip = createZipWriter(createProgressTracker(maxByteCount, options)(write), nowMs);
      await zip.addFile(
        DATA_FILE_NAME,
        { size: data.length, read: async (offset, length) => data.subarray(offset, offset + length) },
        'deflate',
      );
      for (const name of photoNames) {
        await files.readFile(getPhotoPath(name), (photo) =>
          zip.addFile(ARCHIVE_PHOTO_PREFIX + name, photo, 'store'),
        );
      }
      await zip.finish();
    });
    return { byteCount: (await files.getSize(path)) ?? 0, missingPhotoCount };
  } catch (error) {
    await discardFiles(files, [path]);
    throw error;
  }
}
