/**
 * Reads a zip's central directory (PKWARE APPNOTE 4.3.12 to 4.3.16). fflate cannot: its `unzip` needs the whole
 * archive in memory, and its streaming `Unzip` finds the end of a streamed entry by a signature that a photo's
 * bytes may contain.
 */
import { strFromU8 } from 'fflate';

import type { FileSource } from '../fileStore';
import { BackupError } from './errors';
import { checkLimit, MAX_DATA_BYTES, MAX_FILE_COUNT } from './limits';

export interface ZipEntry {
  /** With `/` as the separator. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const getUint16 = (view: DataView, offset: number): number => view.getUint16(offset, true);
const getUint32 = (view: DataView, offset: number): number => view.getUint32(offset, true);
const getUint64 = (view: DataView, offset: number): number =>
  getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;

export async function readRange(source: FileSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) {
    throw new BackupError('damaged', `${length} bytes at offset ${offset} exceed the size ${source.size}`);
  }
  return length === 0 ? new Uint8Array() : source.read(offset, length);
}

function checkSignature(view: DataView, offset: number, signature: number): void {
  if (getUint32(view, offset) !== signature) {
    throw new BackupError('damaged', `Expected zip signature 0x${signature.toString(16)}`);
  }
}

async function readRecord(
  source: FileSource,
  offset: number,
  { signature, size }: typeof END_RECORD,
): Promise<DataView> {
  const view = createView(await readRange(source, offset, size));
  checkSignature(view, 0, signature);
  return view;
}

async function locateDirectory(source: FileSource): Promise<{ count: number; size: number; offset: number }> {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = createView(await readRange(source, source.size - tailSize, tailSize));
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && getUint32(tail, endOffset) !== END_RECORD.signature) endOffset -= 1;

  if (endOffset < 0) {
    const head = strFromU8(await readRange(source, 0, Math.min(source.size, 2)), true);
    const isTruncatedZip = 'PK'.startsWith(head);
    throw new BackupError(isTruncatedZip ? 'damaged' : 'foreign', 'No end of central directory record');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && getUint32(tail, locatorOffset) === ZIP64_LOCATOR.signature) {
    const record = await readRecord(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { count: getUint64(record, 32), size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    count: getUint16(tail, endOffset + 10),
    size: getUint32(tail, endOffset + 12),
    offset: getUint32(tail, endOffset + 16),
  };
}

function applyZip64Fields(entry: ZipEntry, extra: DataView): void {
  for (let offset = 0; offset + 4 <= extra.byteLength; offset += 4 + getUint16(extra, offset + 2)) {
    if (getUint16(extra, offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    (['size', 'compressedSize', 'headerOffset'] as const)
      .filter((key) => entry[key] === ZIP64_MARKER)
      .forEach((key, index) => (entry[key] = getUint64(extra, offset + 4 + 8 * index)));
  }
}

function parseEntries(directory: Uint8Array, count: number): ZipEntry[] {
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < count) {
    checkSignature(view, offset, CENTRAL_HEADER.signature);
    const pathOffset = offset + CENTRAL_HEADER.size;
    const extraOffset = pathOffset + getUint16(view, offset + 28);
    const commentOffset = extraOffset + getUint16(view, offset + 30);
    const entry = {
      // Decoded as Latin-1, which never fails: the names that a backup uses are ASCII.
      path: strFromU8(directory.subarray(pathOffset, extraOffset), true).replaceAll('\\', '/'),
      isEncrypted: (getUint16(view, offset + 8) & 1) === 1,
      compressionMethod: getUint16(view, offset + 10),
      crc: getUint32(view, offset + 16),
      compressedSize: getUint32(view, offset + 20),
      size: getUint32(view, offset + 24),
      headerOffset: getUint32(view, offset + 42),
    };
    applyZip64Fields(entry, createView(directory.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + getUint16(view, offset + 32);
  }
  return entries;
}

export async function readZipDirectory(source: FileSource): Promise<ZipEntry[]> {
  const { count, size, offset } = await locateDirectory(source);
  checkLimit('File count', count, MAX_FILE_COUNT);
  checkLimit('Central directory size', size, MAX_DATA_BYTES);
  const directory = await readRange(source, offset, size);
  try {
    return parseEntries(directory, count);
  } catch (error) {
    throw new BackupError('damaged', `Invalid central directory: ${String(error)}`);
  }
}

/** The offset of the compressed bytes of `entry`, which follow its local header. */
export async function readDataOffset(source: FileSource, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readRecord(source, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + getUint16(header, 26) + getUint16(header, 28);
}
