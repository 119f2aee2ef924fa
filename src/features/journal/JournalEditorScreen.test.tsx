import { fireEvent, screen } from '@testing-library/react-native';

import { addEntry } from '@test/support/journal';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { JournalEditorScreen } from './JournalEditorScreen';

test('a new entry starts with the route’s place and night, and shows that night’s Moon', async () => {
  renderScreen(await openTestRuntime(), JournalEditorScreen, { placeId: 'us-deva', nightDate: '2027-03-21' });

  expect(await screen.findByText('Death Valley')).toBeOnTheScreen();
  expect(screen.getByText('Sun, March 21, 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^Full Moon/)).toBeOnTheScreen();
});

test('an unknown place still lets the user write', async () => {
  renderScreen(await openTestRuntime(), JournalEditorScreen, { placeId: 'deleted' });

  fireEvent.changeText(await screen.findByLabelText('Notes'), 'M31');

  expect(await screen.findByText('Kept as a draft')).toBeOnTheScreen();
  expect(screen.getByText('Choose a place')).toBeOnTheScreen();
});

test('the counter takes an emoji as one character', async () => {
  renderScreen(await openTestRuntime(), JournalEditorScreen);

  fireEvent.changeText(await screen.findByLabelText('Notes'), 'M31 👩‍🚀');

  expect(await screen.findByText('Kept as a draft')).toBeOnTheScreen();
  expect(screen.getByText('5 of 5,000 characters')).toBeOnTheScreen();
});

test('a failed save is announced and keeps the text', async () => {
  const runtime = await openTestRuntime();
  jest.spyOn(runtime.journal, 'saveEntry').mockRejectedValue(new Error('disk I/O error'));
  renderScreen(runtime, JournalEditorScreen);
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'M31');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/That didn’t work/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('M31');
  expect(runtime.services.system.announce).toHaveBeenCalledWith(expect.stringMatching(/That didn’t work/));
});

test('the viewer explains a missing photo and steps to the next one', async () => {
  const runtime = await openTestRuntime();
  const content = await addEntry(runtime, 'entry', { photos: [Uint8Array.of(1)] });
  await runtime.journal.saveEntry('entry', {
    ...content,
    photoNames: ['missing.jpeg', ...content.photoNames],
  });
  renderScreen(runtime, JournalEditorScreen, { entryId: 'entry' });

  fireEvent.press(await screen.findByRole('button', { name: 'Photo 1 of 2. Photo missing' }));
  await screen.findByText(/Your notes are safe/);
  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(await screen.findByTestId('zoom-area')).toBeOnTheScreen();
});
