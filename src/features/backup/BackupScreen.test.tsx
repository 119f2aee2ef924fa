import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_ARCHIVE_BYTES } from '@/data/backup/limits';
import { addEntry, pickArchive } from '@test/support/journal';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { BackupScreen } from './BackupScreen';

const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('an oversized file is refused with the limits', async () => {
  const runtime = await openTestRuntime();
  pickArchive(runtime, Uint8Array.of(1));
  runtime.services.files.readFile = (_path, task) => task({ size: MAX_ARCHIVE_BYTES + 1, read: jest.fn() });
  renderScreen(runtime, BackupScreen);

  await pressButton('Import a backup');

  expect(await screen.findByText(/64 GB in all, 200,000 files, 100 MB for one photo/)).toBeOnTheScreen();
});

test('when the photos do not fit, the rest can still be exported', async () => {
  const runtime = await openTestRuntime();
  await addEntry(runtime, 'entry', { photos: [new Uint8Array(2_000_000)] });
  runtime.services.files.getFreeBytes = async () => 21_000_000;
  renderScreen(runtime, BackupScreen);

  await pressButton('Export a backup');
  await pressButton('Export without photos');

  await screen.findByText(/Backup created/);
  expect(runtime.services.files.shareZip).toHaveBeenCalledWith(
    'cache/export/duskline-2027-04-09-no-photos.zip',
  );
});

test('a cancelled export shares nothing and shows no error', async () => {
  const runtime = await openTestRuntime();
  let resumeExport = () => {};
  void runtime.journal.photos.runExclusively(() => new Promise<void>((resolve) => (resumeExport = resolve)));
  renderScreen(runtime, BackupScreen);
  await pressButton('Export a backup');

  await pressButton('Cancel');
  resumeExport();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Export a backup' })).toBeEnabled());
  expect(screen.queryByText(/couldn’t be created/)).toBeNull();
  expect(runtime.services.files.shareZip).not.toHaveBeenCalled();
});
