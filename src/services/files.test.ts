import { File } from 'expo-file-system';

import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn() }));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/42';

function startImport(uri: string, copiedSize = 100) {
  const source = { size: 100, move: jest.fn(), copy: jest.fn() };
  const destination = { size: copiedSize, parentDirectory: { create: jest.fn() } };
  jest.mocked(File).mockImplementation((root) => (root === uri ? source : destination) as never);
  return { source, result: createDeviceFiles().importFile(uri, 'cache/import/archive.zip') };
}

test('a temporary file is moved', async () => {
  const { source, result } = startImport('file:///tmp/backup.zip');

  await result;

  expect(source.move).toHaveBeenCalled();
});

test('a document with a content URI is copied, so the user keeps the original', async () => {
  const { source, result } = startImport(CONTENT_URI);

  await result;

  expect(source.copy).toHaveBeenCalled();
  expect(source.move).not.toHaveBeenCalled();
});

test('an incomplete copy of a document rejects', async () => {
  await expect(startImport(CONTENT_URI, 0).result).rejects.toThrow("0 of the document's 100 bytes");
});
