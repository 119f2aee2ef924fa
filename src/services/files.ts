import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePath, FileStore } from '@/data/fileStore';

export interface FilesService extends FileStore {
  /** Moves the temporary file of a picker or the image manipulator to `path`. A user's own document is copied. */
  importFile(uri: string, path: FilePath): Promise<void>;
  /** An absolute URI for display. It is valid for this launch only, so it must not be stored. */
  getUri(path: FilePath): Promise<string>;
  /** Opens the system's file picker. Resolves to a URI for `importFile`, or null when cancelled. */
  pickFile(): Promise<string | null>;
  /** Opens the share sheet, which does not report whether the user kept the file. */
  shareZip(path: FilePath): Promise<void>;
}

/** File handles are synchronous, so a long copy yields to the event loop at this interval. */
const YIELD_INTERVAL_MS = 50;

function resolvePath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  return [root === 'cache' ? Paths.cache : Paths.document, ...segments];
}

const getFile = (path: FilePath): File => new File(...resolvePath(path));

function prepareDestination(path: FilePath): File {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return destination;
}

async function moveFile(source: File, path: FilePath): Promise<void> {
  await source.move(prepareDestination(path), { overwrite: true });
}

async function copyDocument(source: File, path: FilePath): Promise<void> {
  const destination = prepareDestination(path);
  await source.copy(destination, { overwrite: true });
  // `copy` resolves with an empty file when a cloud provider streams the document through a pipe.
  if (destination.size < source.size)
    throw new Error(`The copy has ${destination.size} of the document's ${source.size} bytes`);
}

export function createDeviceFiles(): FilesService {
  let lastYieldMs = 0;

  async function yieldIfDue(): Promise<void> {
    if (performance.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldMs = performance.now();
  }

  return {
    async getSize(path) {
      await yieldIfDue();
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async listNames(path) {
      const directory = new Directory(...resolvePath(path));
      // `list` would create a native object for each of thousands of photos.
      return directory.exists ? (directory.info().files ?? []) : [];
    },

    async readFile(path, task) {
      const file = getFile(path);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return await task({
          size: file.size,
          async read(offset, length) {
            await yieldIfDue();
            handle.offset = offset;
            return handle.readBytes(length);
          },
        });
      } finally {
        handle.close();
      }
    },

    async writeFile(path, task) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      try {
        await task(async (bytes) => {
          await yieldIfDue();
          handle.writeBytes(bytes);
        });
      } finally {
        handle.close();
      }
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    moveFile: (sourcePath, path) => moveFile(getFile(sourcePath), path),
    // Android's file picker returns the original as a content URI, which a move would delete.
    importFile: (uri, path) => (uri.startsWith('content:') ? copyDocument : moveFile)(new File(uri), path),
    getFreeBytes: async () => Paths.availableDiskSpace,
    getUri: async (path) => getFile(path).uri,

    async pickFile() {
      // No type filter: storage providers label zip files with several different MIME types.
      // The picker's own copy would run on the main thread, and freeze the app for a backup of gigabytes.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      return assets?.[0]?.uri ?? null;
    },

    shareZip: (path) =>
      shareAsync(getFile(path).uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}
