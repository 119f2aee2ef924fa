import { buf as updateCrc } from 'crc-32';
import { Inflate, Zip, ZipDeflate, type ZipInputFile } from 'fflate';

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
  const inflater = compressionMethod === DEFLATED ? new Inflate((chunk) => outputChunks.push(chunk)) : null;
  const chunkSize = inflater ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  const dataOffset = await readDataOffset(source, entry);
  let size = 0;
  let crc = 0;

  for (let offset = 0; offset < compressedSize; offset += chunkSize) {
    const chunk = await readRange(source, dataOffset + offset, Math.min(chunkSize, compressedSize - offset));
    try {
      if (inflater) inflater.push(chunk, offset + chunkSize >= compressedSize);
      else outputChunks.push(chunk);
    } catch (error) {
      throw new BackupError('damaged', `${path} cannot be inflated: ${String(error)}`);
    }
    for (const outputChunk of outputChunks.splice(0)) {
      size += outputChunk.length;
      if (size > entry.size) throw new BackupError('damaged', `${path} exceeds its size ${entry.size}`);
      crc = updateCrc(outputChunk, crc);
      await write(outputChunk);
    }
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) {
    throw new BackupError('damaged', `${path} does not match its size ${entry.size} and CRC-32 ${entry.crc}`);
  }
}

/** Like fflate's `ZipPassThrough`, with a faster CRC-32: without a JIT, that is most of a backup's time. */
class StoredFile implements ZipInputFile {
  readonly compression = STORED;
  size = 0;
  crc = 0;
  mtime?: ZipInputFile['mtime'];
  ondata?: ZipInputFile['ondata'];

  constructor(readonly filename: string) {}

  push(chunk: Uint8Array, isFinal = false): void {
    this.size += chunk.length;
    this.crc = updateCrc(chunk, this.crc);
    this.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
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
      const file = compression === 'store' ? new StoredFile(path) : new ZipDeflate(path);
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
