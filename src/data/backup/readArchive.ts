import type { FileSource } from '../fileStore';
import { BackupError } from './errors';
import { ARCHIVE_PHOTO_PREFIX, type BackupData, DATA_FILE_NAME, parseBackupData } from './format';
import { checkLimit, MAX_ARCHIVE_BYTES, MAX_DATA_BYTES } from './limits';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { extractEntry } from './zipStreams';
import { MAX_PHOTO_BYTES } from '../journal/photoPaths';

/** An absolute path, a drive letter or a `..` segment. */
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ArchiveContents {
  data: BackupData;
  photos: { name: string; entry: ZipEntry }[];
}

/** The data file may be at any depth, because desktop tools add a top-level directory when they zip one. */
function findDataEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, otherEntry] = entries.filter(({ path }) => `/${path}`.endsWith(`/${DATA_FILE_NAME}`));
  if (!entry) throw new BackupError('foreign', `The archive has no ${DATA_FILE_NAME}`);
  if (otherEntry) throw new BackupError('severalBackups', `Found ${entry.path} and ${otherEntry.path}`);
  return entry;
}

async function readData(source: FileSource, entry: ZipEntry): Promise<BackupData> {
  checkLimit('Data file size', entry.size, MAX_DATA_BYTES);
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  await extractEntry(source, entry, async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return parseBackupData(bytes);
}

/** Validates everything but the photos' bytes, which extraction checks. Unknown files are ignored. */
export async function readArchive(source: FileSource): Promise<ArchiveContents> {
  checkLimit('Archive size', source.size, MAX_ARCHIVE_BYTES);
  const entries = await readZipDirectory(source);
  const escapingEntry = entries.find(({ path }) => ESCAPING_PATH_PATTERN.test(path));
  if (escapingEntry) throw new BackupError('unsafePath', `path "${escapingEntry.path}" leaves the archive`);

  const dataEntry = findDataEntry(entries);
  const data = await readData(source, dataEntry);
  const photoPrefix = dataEntry.path.slice(0, -DATA_FILE_NAME.length) + ARCHIVE_PHOTO_PREFIX;
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photos = data.photoNames.map((name) => {
    const entry = entriesByPath.get(photoPrefix + name);
    if (!entry) throw new BackupError('damaged', `The archive lacks the listed photo ${name}`);
    checkLimit(`Size of ${name}`, entry.size, MAX_PHOTO_BYTES);
    return { name, entry };
  });
  checkLimit('Extracted size', sumPhotoBytes(photos), MAX_ARCHIVE_BYTES);
  return { data, photos };
}

export function sumPhotoBytes(photos: ArchiveContents['photos']): number {
  return photos.reduce((sum, { entry }) => sum + entry.size, 0);
}
