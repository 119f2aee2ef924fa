import type { PermissionResponse } from 'expo';

/** `undetermined`: the system will ask. `denied`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
