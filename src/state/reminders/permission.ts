import { useQuery } from '@tanstack/react-query';

import type { PermissionState } from '@/services/permission';

import type { Runtime } from '../runtime';
import { useEnvironment, useServices } from '../RuntimeContext';
import { rescheduleReminders } from './rescheduleReminders';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Read again on each return to the foreground, since it can change in the system settings. Undefined until read. */
export function useNotificationPermission(): PermissionState | undefined {
  const { notifications } = useServices();
  const isForeground = useEnvironment((state) => state.isForeground);
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifications.getPermission,
    enabled: isForeground,
    staleTime: 0,
    throwOnError: false,
  }).data;
}

/** Shows the system's prompt if it still can be shown, and schedules the reminders when the user agrees. */
export async function requestNotificationPermission(runtime: Runtime): Promise<PermissionState> {
  const { notifications } = runtime.services;
  let permission = await notifications.getPermission();
  if (permission === 'undetermined') {
    await notifications.setChannelName(runtime.localizer.getState().t('saved.notification.channel'));
    permission = await notifications.requestPermission();
    // The next change or return to the foreground repeats a failed run.
    if (permission === 'granted') void Promise.allSettled([rescheduleReminders(runtime)]);
  }
  runtime.queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
  return permission;
}
