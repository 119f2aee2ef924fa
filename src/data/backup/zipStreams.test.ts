import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import type { FileSource } from '../fileStore';
import { BackupError } from './errors';
import { readZipDirectory } from './zipDirectory';
import { createZipWriter, extractEntry } from './zipStreams';

const createSource = (bytes: Uint8Array): FileSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

async function collectBytes(task: (write: (bytes: Uint8Array) => Promise<void>) => Promise<void>) {
  const chunks: Uint8Array[] = [];
  await task(async (bytes) => void chunks.push(bytes.slice()));
  return new Uint8Array(Buffer.concat(chunks));
}

function writeZip(bytes: Uint8Array, compression: 'store' | 'deflate') {
  return collectBytes(async (write) => {
    const zip = createZipWriter(write, Date.parse('2027-04-09'));
    await zip.addFile('file', createSource(bytes), compression);
    await zip.finish();
  });
}

async function readZip(archive: Uint8Array) {
  const source = createSource(archive);
  const entries = await readZipDirectory(source);
  return Promise.all(entries.map((entry) => collectBytes((write) => extractEntry(source, entry, write))));
}

const compressionArbitrary = fc.constantFrom('store' as const, 'deflate' as const);

test('any bytes survive writing and reading, and fflate reads the same', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), compressionArbitrary, async (bytes, compression) => {
      const archive = await writeZip(bytes, compression);
      expect(await readZip(archive)).toEqual([bytes]);
      expect(unzipSync(archive)).toEqual({ file: bytes });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['store', 'deflate'] as const)('a file of many chunks survives with %s', async (compression) => {
  const bytes = Uint8Array.from({ length: 700_000 }, (_, index) => Math.sin(index * index) * 1e6);

  const [extracted] = await readZip(await writeZip(bytes, compression));

  expect(Buffer.compare(extracted!, bytes)).toBe(0);
});

test('a stored file may contain zip signatures', async () => {
  const bytes = await writeZip(Uint8Array.of(1, 2, 3), 'store');

  expect(await readZip(await writeZip(bytes, 'store'))).toEqual([bytes]);
});

test('a changed byte is refused or has no effect on the contents', async () => {
  const bytes = new TextEncoder().encode('The Milky Way rose over the dunes. '.repeat(4));
  await fc.assert(
    fc.asyncProperty(
      compressionArbitrary,
      fc.nat(999),
      fc.integer({ min: 1, max: 255 }),
      async (compression, index, mask) => {
        const archive = await writeZip(bytes, compression);
        archive[index % archive.length]! ^= mask;
        await readZip(archive).then(
          (contents) => contents.forEach((content) => expect(content).toEqual(bytes)),
          (error) => expect(error).toBeInstanceOf(BackupError),
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1_000 },
  );
});

test('extraction stops when a file inflates beyond its declared size', async () => {
  const source = createSource(zipSync({ file: new Uint8Array(5_000_000) }));
  const [entry] = await readZipDirectory(source);
  const write = jest.fn(async () => undefined);

  await expect(extractEntry(source, { ...entry!, size: 100 }, write)).rejects.toMatchObject({
    problem: 'damaged',
  });

  expect(write).not.toHaveBeenCalled();
});

test.each([{ isEncrypted: true }, { compressionMethod: 14 }])(
  'an entry with %j is unsupported',
  async (fields) => {
    const source = createSource(zipSync({ file: Uint8Array.of(1) }));
    const [entry] = await readZipDirectory(source);

    await expect(extractEntry(source, { ...entry!, ...fields }, jest.fn())).rejects.toMatchObject({
      problem: 'unsupportedZip',
    });
  },
);
