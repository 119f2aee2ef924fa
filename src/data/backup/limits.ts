import { type FileStore, GIGABYTE, MEGABYTE, RESERVED_BYTES } from '../fileStore';
import { BackupError } from './errors';

export const MAX_ARCHIVE_BYTES = 64 * GIGABYTE;
export const MAX_FILE_COUNT = 200_000;
/** The data file and the zip's central directory are each parsed in memory. */
export const MAX_DATA_BYTES = 64 * MEGABYTE;

export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('oversized', `${name} is ${value}, above the limit of ${limit}`);
}

export async function checkFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new BackupError('noSpace', `byteCount ${byteCount} does not fit in freeBytes ${freeBytes}`);
  }
}
