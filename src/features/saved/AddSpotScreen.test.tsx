import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@test/support/renderScreen';
import { injectWriteFailure } from '@test/support/savedPlaces';
import { openTestRuntime } from '@test/support/testRuntime';

import { AddSpotScreen } from './AddSpotScreen';

// The test navigator has no screen to go back to.
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return { ...actual, useNavigation: () => ({ ...actual.useNavigation(), goBack: jest.fn() }) };
});

const MAP_PARAMS = { coordinates: { lat: 44.4287, lon: -110.5885 } };

async function renderAddSpot(params?: object) {
  const runtime = await openTestRuntime();
  runtime.environment.store.setState({ isOnline: false });
  renderScreen(runtime, AddSpotScreen, params);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { runtime, listSaved: () => runtime.saved.store.getState().savedPlaces };
}

async function submitName(name: string) {
  const nameField = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameField, name));
  fireEvent.press(screen.getByRole('button', { name: 'Save place' }));
}

test('the map’s coordinates are saved under a new id, with a name of 60 emoji', async () => {
  const { listSaved } = await renderAddSpot(MAP_PARAMS);

  await submitName('🌌'.repeat(60));

  await screen.findByText(/^Saved 🌌/);
  expect(listSaved()).toMatchObject([{ placeId: 'id-1', name: '🌌'.repeat(60), ...MAP_PARAMS.coordinates }]);
});

test('a name of spaces is refused with a message', async () => {
  const { listSaved } = await renderAddSpot(MAP_PARAMS);

  await submitName('   ');

  expect(await screen.findByText(/at least one visible character/)).toBeOnTheScreen();
  expect(listSaved()).toEqual([]);
});

test('a failed save is reported and keeps the typed name', async () => {
  const { runtime } = await renderAddSpot(MAP_PARAMS);
  await injectWriteFailure(runtime, 'INSERT', 'saved_places');

  await submitName('West Thumb');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('West Thumb');
});

test('swapped coordinates get a message that names the latitude', async () => {
  await renderAddSpot();

  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '-110.5885, 44.4287');
  fireEvent.press(screen.getByRole('button', { name: 'Preview this spot' }));

  expect(screen.getByText(/Latitude must be between/)).toBeOnTheScreen();
});

test('typed coordinates can be corrected after their preview', async () => {
  await renderAddSpot();
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '36.5, -125.5');
  fireEvent.press(screen.getByRole('button', { name: 'Preview this spot' }));
  await screen.findByText(/seems to be on water/);

  fireEvent.press(screen.getByRole('button', { name: 'Choose another place' }));

  expect(screen.getByLabelText('Latitude and longitude')).toHaveDisplayValue('36.5, -125.5');
});

test('a missing position fix is explained', async () => {
  const { runtime } = await renderAddSpot();
  jest.mocked(runtime.services.location.getPosition).mockResolvedValue(null);

  fireEvent.press(screen.getByRole('button', { name: /Where I am now/ }));

  await waitFor(() => expect(screen.getByText(/position couldn’t be found/)).toBeOnTheScreen());
});
