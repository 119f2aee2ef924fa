import type { FilesService } from '@/services/files';

export interface FakeFiles extends FilesService {
  contents: Map<string, Uint8Array>;
}

/** A URI that holds its own bytes, in place of a picker's temporary file. */
export function createDataUri(bytes: Uint8Array): string {
  return `data:;base64,${Buffer.from(bytes).toString('base64')}`;
}

/** Files in memory. */
export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, Uint8Array>();

  function getBytes(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  return {
    contents,
    getSize: async (path) => contents.get(path)?.length ?? null,
    listNames: async (directory) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    async readFile(path, task) {
      const bytes = getBytes(path);
      return task({
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
      });
    },
    async writeFile(path, task) {
      const chunks: Uint8Array[] = [];
      try {
        await task(async (bytes) => void chunks.push(bytes.slice()));
      } finally {
        contents.set(path, new Uint8Array(Buffer.concat(chunks)));
      }
    },
    async moveFile(sourcePath, path) {
      contents.set(path, getBytes(sourcePath));
      contents.delete(sourcePath);
    },
    deleteFile: async (path) => void contents.delete(path),
    importFile: async (uri, path) =>
      void contents.set(path, new Uint8Array(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'))),
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    getUri: async (path) => `file:///container/${path}`,
    pickFile: jest.fn(async () => null),
    shareZip: jest.fn(async () => undefined),
  };
}
