import { getDocumentAsync } from 'expo-document-picker';

import type { FilePath } from '@/data/fileStore';
import type { FilesService } from '@/services/files';

/** All files are in one directory of the origin private file system, under their URI-encoded paths. */
async function getRoot(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('app-files', { create: true });
}

async function getFile(path: FilePath): Promise<File> {
  return (await (await getRoot()).getFileHandle(encodeURIComponent(path))).getFile();
}

async function createWritable(path: FilePath): Promise<FileSystemWritableFileStream> {
  const handle = await (await getRoot()).getFileHandle(encodeURIComponent(path), { create: true });
  return handle.createWritable();
}

async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await createWritable(path));
}

function ignoreNotFound(error: DOMException): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

async function deleteFile(path: FilePath): Promise<void> {
  await (await getRoot()).removeEntry(encodeURIComponent(path)).catch(ignoreNotFound);
}

async function getUri(path: FilePath): Promise<string> {
  return URL.createObjectURL(await getFile(path));
}

/** Stores files across reloads. Picking opens the browser's file chooser, and sharing starts a download. */
export function createBrowserFiles(): FilesService {
  return {
    deleteFile,
    getUri,
    getSize: (path) => getFile(path).then(({ size }) => size, ignoreNotFound),
    importFile: async (temporaryUri, path) => writeBlob(path, await (await fetch(temporaryUri)).blob()),

    async listNames(directory) {
      const prefix = encodeURIComponent(`${directory}/`);
      const names: string[] = [];
      for await (const key of (await getRoot()).keys()) {
        if (key.startsWith(prefix)) names.push(decodeURIComponent(key.slice(prefix.length)));
      }
      return names;
    },

    async readFile(path, task) {
      const file = await getFile(path);
      return task({
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      });
    },

    async writeFile(path, task) {
      const writable = await createWritable(path);
      try {
        await task((bytes) => writable.write(bytes.slice()));
      } finally {
        await writable.close();
      }
    },

    async moveFile(sourcePath, path) {
      await writeBlob(path, await getFile(sourcePath));
      await deleteFile(sourcePath);
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      return assets?.[0]?.uri ?? null;
    },

    async shareZip(path) {
      const link = document.createElement('a');
      link.href = await getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
