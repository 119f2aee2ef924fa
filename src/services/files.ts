import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePath, FileStore } from '@/data/fileStore';

export interface FilesService extends FileStore {
  /** Moves a temporary file that a picker or the image manipulator created to `path`. */
  importFile(temporaryUri: string, path: FilePath): Promise<void>;
  /** An absolute URI for display. It is valid for this launch only, so it must not be stored. */
  getUri(path: FilePath): Promise<string>;
  /** Opens the system's file picker. Resolves to the URI of a temporary copy, or null when cancelled. */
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

async function moveFile(source: File, path: FilePath): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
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
      return directory.exists ? directory.list().map(({ name }) => name) : [];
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
    importFile: (temporaryUri, path) => moveFile(new File(temporaryUri), path),
    getFreeBytes: async () => Paths.availableDiskSpace,
    getUri: async (path) => getFile(path).uri,

    async pickFile() {
      // No type filter: storage providers label zip files with several different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      return assets?.[0]?.uri ?? null;
    },

    shareZip: (path) =>
      shareAsync(getFile(path).uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}
