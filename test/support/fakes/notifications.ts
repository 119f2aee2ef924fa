import type { LocalNotification, NotificationsService } from '@/services/notifications';
import type { PermissionState } from '@/services/permission';

export interface FakeNotifications extends NotificationsService {
  permission: PermissionState;
  /** What `permission` becomes when the app asks while it is undetermined. */
  promptResult: PermissionState;
  scheduled: readonly LocalNotification[];
  launchPath: string | null;
  tap(path: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(path: string) => void>();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduled: [],
    launchPath: null,
    tap: (path) => listeners.forEach((listener) => listener(path)),
    setChannelName: async () => undefined,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.permission;
    },
    async replaceScheduled(notifications) {
      fake.scheduled = notifications;
    },
    takeLaunchPath() {
      const { launchPath } = fake;
      fake.launchPath = null;
      return launchPath;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return fake;
}
