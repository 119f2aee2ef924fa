import { openReminderRuntime } from '@test/support/savedPlaces';

import { refreshInBackground } from '../outputSync';
import { requestNotificationPermission } from './permission';
import { rescheduleReminders } from './rescheduleReminders';

async function openWithReminders(permission: 'granted' | 'undetermined' = 'granted') {
  const opened = await openReminderRuntime({ permission });
  opened.runtime.world.weather = 'clear';
  await opened.runtime.saved.save(opened.park, { remindersOn: true });
  return opened;
}

test('the background task downloads the forecast and schedules with its score', async () => {
  const { runtime, notifications, park } = await openWithReminders();

  await refreshInBackground(runtime.services);

  const { total } = runtime.scorer.getState().getScore(park, '2027-04-10');
  expect(notifications.scheduled[0]).toEqual({
    timeMs: Date.parse('2027-04-10T12:00:00-07:00'),
    title: 'Tonight at Death Valley',
    body: `Scores ${total} out of 100 with the cloud forecast.`,
    path: '/place/us-deva/night/2027-04-10',
  });
});

test('without a forecast the text says that clouds are the usual ones', async () => {
  const { runtime, notifications } = await openWithReminders();

  await rescheduleReminders(runtime);

  expect(notifications.scheduled[0]?.body).toMatch(/with usual clouds only/);
});

test('a trip’s reminder names what caps its night', async () => {
  const { runtime, notifications, park } = await openReminderRuntime({ permission: 'granted' });
  await runtime.saved.save(park, { trip: { nightDate: '2027-04-20', seenTotal: 10, seenClosureIds: null } });

  await rescheduleReminders(runtime);

  expect(notifications.scheduled).toMatchObject([
    { title: 'Your trip to Death Valley', body: expect.stringContaining('Moonlight caps this night') },
  ]);
});

test('deleting the place cancels its reminders', async () => {
  const { runtime, notifications, park } = await openWithReminders();
  await rescheduleReminders(runtime);

  await runtime.saved.remove(park.id);
  await rescheduleReminders(runtime);

  expect(notifications.scheduled).toEqual([]);
});

test('revoking the permission cancels the reminders', async () => {
  const { runtime, notifications } = await openWithReminders();
  await rescheduleReminders(runtime);

  notifications.permission = 'denied';
  await rescheduleReminders(runtime);

  expect(notifications.scheduled).toEqual([]);
});

test('granting the permission schedules the reminders without another change', async () => {
  const { runtime, notifications } = await openWithReminders('undetermined');
  const scheduled = new Promise((resolve) =>
    jest.spyOn(notifications, 'replaceScheduled').mockImplementation(async (list) => resolve(list)),
  );

  await requestNotificationPermission(runtime);

  expect(await scheduled).not.toEqual([]);
});

test('a failed run does not block the next one', async () => {
  const { runtime, notifications } = await openWithReminders();
  jest.spyOn(notifications, 'replaceScheduled').mockRejectedValueOnce(new Error('injected failure'));

  const results = await Promise.allSettled([rescheduleReminders(runtime), rescheduleReminders(runtime)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(notifications.scheduled).not.toEqual([]);
});
