import type { LocalNotification, NotificationsService } from '@/services/notifications';
import type { PermissionState } from '@/services/permission';

declare global {
  /** Lets end-to-end tests and the debugger read and tap the scheduled notifications. */
  var dusklineNotifications: { scheduled: readonly LocalNotification[]; tap(path: string): void };
}

/** In a browser React Navigation takes links from the history, and ignores `subscribe` and `getInitialURL`. */
function openPath(path: string): void {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

/** Keeps notifications in memory and shows none. It grants permission when asked. */
export function createBrowserNotifications(): NotificationsService {
  let permission: PermissionState = 'undetermined';
  globalThis.dusklineNotifications = { scheduled: [], tap: openPath };
  return {
    setChannelName: async () => undefined,
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    async replaceScheduled(notifications) {
      dusklineNotifications.scheduled = notifications;
    },
    takeLaunchPath: () => null,
    subscribeToTaps: () => () => undefined,
  };
}
