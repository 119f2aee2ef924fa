import { act, fireEvent, screen } from '@testing-library/react-native';

import { addEntry } from '@test/support/journal';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { JournalScreen } from './JournalScreen';

/** FlashList and the rows' queries update from timers, which must run inside `act`. */
const flushTimers = () => act(() => new Promise((resolve) => setTimeout(resolve, 0)));

test('an empty journal offers to add an entry', async () => {
  renderScreen(await openTestRuntime(), JournalScreen);

  expect(await screen.findByRole('button', { name: 'Add an entry' })).toBeOnTheScreen();
});

test('entries are listed under one heading a month, latest first', async () => {
  const runtime = await openTestRuntime();
  for (const nightDate of ['2026-12-13', '2027-04-01', '2027-04-06'])
    await addEntry(runtime, nightDate, { nightDate });

  renderScreen(runtime, JournalScreen);

  const headings = await screen.findAllByText(/^\w+ 20\d\d$/);
  await flushTimers();
  expect(headings.map(({ props }) => props.children)).toEqual(['April 2027', 'December 2026']);
});

test('an entry shows the new name of its place, and the stored name once the place is deleted', async () => {
  const runtime = await openTestRuntime();
  await runtime.saved.save(await runtime.getPlace('us-zion'), { name: 'Our canyon' });
  await addEntry(runtime, 'entry', { placeId: 'us-zion', placeName: 'Zion, first visit' });
  renderScreen(runtime, JournalScreen);
  await screen.findByText('Our canyon');

  await act(() => runtime.saved.remove('us-zion'));

  expect(await screen.findByText('Zion, first visit')).toBeOnTheScreen();
});

test('a search without a match names the query', async () => {
  const runtime = await openTestRuntime();
  await addEntry(runtime, 'entry');
  renderScreen(runtime, JournalScreen);

  fireEvent.changeText(await screen.findByLabelText('Search entries'), 'comet');

  expect(await screen.findByText(/No entry matches “comet”/)).toBeOnTheScreen();
});
