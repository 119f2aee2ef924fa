import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeNotifications } from '@test/support/fakes/notifications';
import { renderScreen } from '@test/support/renderScreen';
import { injectWriteFailure, openReminderRuntime } from '@test/support/savedPlaces';

import { SavedScreen } from './SavedScreen';

async function renderSaved(notificationState: Partial<FakeNotifications> = {}) {
  const opened = await openReminderRuntime(notificationState);
  await opened.runtime.saved.save(opened.park);
  renderScreen(opened.runtime, SavedScreen);
  await waitFor(() => expect(opened.runtime.feeds.forecasts.store.getState().records.size).toBe(1));
  return { ...opened, getSaved: () => opened.runtime.saved.store.getState().savedPlaces[0] };
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('refusing the prompt leaves reminders off and links to the system settings', async () => {
  const { runtime, getSaved } = await renderSaved({ promptResult: 'denied' });

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByText('Open phone settings'));

  expect(screen.getByRole('switch', { name: /Reminders unavailable/ })).toBeDisabled();
  expect(getSaved()?.remindersOn).toBe(false);
  expect(runtime.services.system.openSettings).toHaveBeenCalled();
});

test('permission granted in the system settings is noticed on return', async () => {
  const { runtime, notifications } = await renderSaved({ permission: 'denied' });
  await screen.findByText('Reminders unavailable');

  act(() => runtime.environment.store.setState({ isForeground: false }));
  notifications.permission = 'granted';
  act(() => runtime.environment.store.setState({ isForeground: true }));

  expect(await screen.findByRole('switch', { name: /Reminders off/ })).toBeEnabled();
});

test('a screen reader steps the threshold by 5', async () => {
  const { getSaved } = await renderSaved();
  pressButton('Options for Death Valley');

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(() => expect(getSaved()?.threshold).toBe(75));
});

test('a failed rename is reported and keeps the typed name', async () => {
  const { runtime } = await renderSaved();
  await injectWriteFailure(runtime, 'UPDATE', 'saved_places');
  pressButton('Options for Death Valley');
  pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Dunes');
  pressButton('Save');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dunes');
});

test('a failed delete is reported and keeps the place', async () => {
  const { runtime, getSaved } = await renderSaved();
  await injectWriteFailure(runtime, 'DELETE', 'saved_places');
  pressButton('Options for Death Valley');
  pressButton('Delete');

  pressButton('Delete');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(getSaved()?.placeId).toBe('us-deva');
});
