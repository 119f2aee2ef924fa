import * as Notifications from 'expo-notifications';

import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mockedModule = jest.mocked(Notifications);
const NOTIFICATION = { timeMs: 3_000, title: 'Tonight', body: 'Scores 90', path: '/saved' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(2_000);
});

test('a notification gets a date trigger on the reminder channel, and carries its path', async () => {
  await createDeviceNotifications().replaceScheduled([NOTIFICATION]);

  expect(mockedModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '3000',
    content: { title: 'Tonight', body: 'Scores 90', data: { path: '/saved' } },
    trigger: { type: 'date', date: 3_000, channelId: 'reminders' },
  });
});

test('only future requests that are no longer planned are cancelled', async () => {
  const requests = ['1000', '3000', '4000'].map((identifier) => ({ identifier }));
  mockedModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    requests as Notifications.NotificationRequest[],
  );

  await createDeviceNotifications().replaceScheduled([NOTIFICATION]);

  expect(mockedModule.cancelScheduledNotificationAsync.mock.calls).toEqual([['4000']]);
});

test('taking the launch path clears the response', () => {
  const response = { notification: { request: { content: { data: { path: '/saved' } } } } };
  mockedModule.getLastNotificationResponse.mockReturnValueOnce(
    response as unknown as Notifications.NotificationResponse,
  );

  expect(createDeviceNotifications().takeLaunchPath()).toBe('/saved');
  expect(mockedModule.clearLastNotificationResponse).toHaveBeenCalled();
});
