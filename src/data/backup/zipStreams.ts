import { Inflate, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileSource, WriteBytes } from '../fileStore';
import { BackupError } from './errors';
import { readDataOffset, readRange, type ZipEntry } from './zipDirectory';

const STORED = 0;
const DEFLATED = 8;
const CHUNK_BYTES = 256 * 1024;
/** Deflate expands at most 1,032-fold, so one chunk of this size never yields more than 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

/** Streams the contents of `entry` to `write`, and rejects unless their size and CRC-32 match the directory's. */
export async function extractEntry(source: FileSource, entry: ZipEntry, write: WriteBytes): Promise<void> {
  const { path, compressionMethod, compressedSize } = entry;
  if (entry.isEncrypted || (compressionMethod !== STORED && compressionMethod !== DEFLATED)) {
    throw new BackupError('unsupportedZip', `${path} is encrypted or uses method ${compressionMethod}`);
  }
  const outputChunks: Uint8Array[] = [];
  // fflate exposes its CRC-32 only as a property of this stream.
  const output = new ZipPassThrough(path);
  output.ondata = (_error, chunk) => outputChunks.push(chunk);
  const input = compressionMethod === STORED ? output : new Inflate((chunk) => output.push(chunk));
  const chunkSize = compressionMethod === STORED ? CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  const dataOffset = await readDataOffset(source, entry);

  for (let offset = 0; offset < compressedSize; offset += chunkSize) {
    const chunk = await readRange(source, dataOffset + offset, Math.min(chunkSize, compressedSize - offset));
    try {
      input.push(chunk, input !== output && offset + chunkSize >= compressedSize);
    } catch (error) {
      throw new BackupError('damaged', `${path} cannot be inflated: ${String(error)}`);
    }
    if (output.size > entry.size) break;
    for (const outputChunk of outputChunks.splice(0)) await write(outputChunk);
  }
  output.push(new Uint8Array(), true);
  if (output.size !== entry.size || output.crc >>> 0 !== entry.crc) {
    throw new BackupError('damaged', `${path} does not match its size ${entry.size} and CRC-32 ${entry.crc}`);
  }
}

export interface ZipWriter {
  addFile(path: string, source: FileSource, compression: 'store' | 'deflate'): Promise<void>;
  finish(): Promise<void>;
}

/** Streams a zip to `write`, holding one chunk at a time. */
export function createZipWriter(write: WriteBytes, modifiedAtMs: number): ZipWriter {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    for (const chunk of outputChunks.splice(0)) await write(chunk);
  }

  return {
    async addFile(path, source, compression) {
      const file = compression === 'store' ? new ZipPassThrough(path) : new ZipDeflate(path);
      file.mtime = modifiedAtMs;
      zip.add(file);
      for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
        file.push(await source.read(offset, Math.min(CHUNK_BYTES, source.size - offset)));
        await flushOutput();
      }
      // The final chunk is empty, because the compressor keeps a reference to its last input.
      file.push(new Uint8Array(), true);
      await flushOutput();
    },
    async finish() {
      zip.end();
      await flushOutput();
    },
  };
}
