import { renderHook } from '@testing-library/react-native';

import { openReminderRuntime } from '@test/support/savedPlaces';

import { RuntimeContext } from './RuntimeContext';
import { usePlanTrip } from './usePlanTrip';

async function renderTripActions() {
  const opened = await openReminderRuntime();
  const { result } = renderHook(usePlanTrip, {
    wrapper: ({ children }) => <RuntimeContext value={opened.runtime}>{children}</RuntimeContext>,
  });
  return {
    ...opened,
    ...result.current,
    getSaved: () => opened.runtime.saved.store.getState().savedPlaces[0],
  };
}

test('planning stores the total and closures known now, and asks for permission', async () => {
  const { runtime, notifications, park, planTrip, getSaved } = await renderTripActions();
  await runtime.feeds.alerts.load(['deva']);

  await planTrip(park, '2027-04-10');

  expect(getSaved()?.trip).toEqual({
    nightDate: '2027-04-10',
    seenTotal: runtime.scorer.getState().getScore(park, '2027-04-10').total,
    seenClosureIds: ['road'],
  });
  expect(notifications.permission).toBe('granted');
});

test('the trip is stored when the permission prompt fails', async () => {
  const { notifications, park, planTrip, getSaved } = await renderTripActions();
  jest.spyOn(notifications, 'requestPermission').mockRejectedValue(new Error('injected failure'));

  await planTrip(park, '2027-04-10');

  expect(getSaved()?.trip).toMatchObject({ nightDate: '2027-04-10', seenClosureIds: null });
});

test('cancelling keeps the place saved', async () => {
  const { park, planTrip, cancelTrip, getSaved } = await renderTripActions();
  await planTrip(park, '2027-04-10');

  await cancelTrip(park);

  expect(getSaved()).toMatchObject({ placeId: 'us-deva', trip: null });
});
