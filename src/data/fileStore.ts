/** Relative to the app's container. The operating system may empty `cache/` when storage is low. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** The app's own files. Writing or moving to a path creates its directory and replaces an existing file. */
export interface FileStore {
  /** Null when the file does not exist. */
  getSize(path: FilePath): Promise<number | null>;
  /** Empty when the directory does not exist. */
  listNames(directory: FilePath): Promise<string[]>;
  /** Keeps the file open until `task` settles. */
  readFile<Result>(path: FilePath, task: (source: FileSource) => Promise<Result>): Promise<Result>;
  /** Keeps the file open until `task` settles. A rejection leaves a partial file. */
  writeFile(path: FilePath, task: (write: WriteBytes) => Promise<void>): Promise<void>;
  moveFile(sourcePath: FilePath, path: FilePath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1_000 * MEGABYTE;
/** A backup leaves this much free, so that the database can still be written. */
export const RESERVED_BYTES = 20 * MEGABYTE;

/** Explains a failed write: the platforms' errors for a full disk have no common code. */
export function isDiskFull(files: FileStore): Promise<boolean> {
  return files.getFreeBytes().then(
    (freeBytes) => freeBytes < RESERVED_BYTES,
    () => false,
  );
}

/** Deletes as many of `paths` as possible and never rejects: the cleanup at the next start retries the rest. */
export async function discardFiles(files: FileStore, paths: FilePath[]): Promise<void> {
  for (const path of paths) await files.deleteFile(path).catch(() => undefined);
}

export async function listPaths(files: FileStore, directory: FilePath): Promise<FilePath[]> {
  return (await files.listNames(directory)).map((name): FilePath => `${directory}/${name}`);
}

export async function emptyDirectory(files: FileStore, directory: FilePath): Promise<void> {
  await discardFiles(files, await listPaths(files, directory).catch(() => []));
}
