import * as Notifications from 'expo-notifications';

import { getPermissionState, type PermissionState } from './permission';

export interface LocalNotification {
  timeMs: number;
  title: string;
  body: string;
  /** The deep link's path that a tap opens, such as `/saved`. */
  path: string;
}

/** Local notifications only: the app never requests a push token. */
export interface NotificationsService {
  /** Creates or renames the Android channel. Android shows the permission prompt only once a channel exists. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Makes `notifications`, whose times must differ, the only future ones. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Returns the path of the notification that launched the app, once. */
  takeLaunchPath(): string | null;
  subscribeToTaps(listener: (path: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function takeResponsePath(response: Notifications.NotificationResponse | null): string | null {
  if (!response) return null;
  // Otherwise a remounted navigator would open the same notification again.
  Notifications.clearLastNotificationResponse();
  const path = response.notification.request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

async function replaceScheduled(notifications: readonly LocalNotification[]): Promise<void> {
  // The identifier is the time, and scheduling replaces a request with the same identifier. Nothing is cancelled
  // first, so a suspension between the two steps loses no reminder.
  const identifiers = await Promise.all(
    notifications.map(({ timeMs, title, body, path }) =>
      Notifications.scheduleNotificationAsync({
        identifier: String(timeMs),
        content: { title, body, data: { path } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: CHANNEL_ID,
        },
      }),
    ),
  );
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  // Android's inexact alarms can fire late, so an overdue request stays.
  const obsoleteRequests = requests.filter(
    ({ identifier }) => !identifiers.includes(identifier) && Number(identifier) > Date.now(),
  );
  await Promise.all(
    obsoleteRequests.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

export function createDeviceNotifications(): NotificationsService {
  // The system's banner is white, so a reminder that arrives in the foreground goes only to the list.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () => getPermissionState(await Notifications.requestPermissionsAsync()),
    replaceScheduled,
    takeLaunchPath: () => takeResponsePath(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const path = takeResponsePath(response);
        if (path !== null) listener(path);
      });
      return () => subscription.remove();
    },
  };
}
