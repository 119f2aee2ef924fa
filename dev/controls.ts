import { createStore } from 'zustand';

import type { Coordinates } from '@/domain/place';
import type { PermissionState } from '@/services/permission';
import type { SystemPreferences } from '@/services/system';

export const API_MODES = ['server', 'ok', 'empty', '429', 'timeout'] as const;
export const SAMPLE_WEATHERS = ['varied', 'clear', 'cloudy', 'storm', 'smoke'] as const;

export type SampleWeather = (typeof SAMPLE_WEATHERS)[number];

/** What the dev panel and end-to-end tests can override. Null leaves the real value in place. */
export interface DevControls {
  clockOffsetMs: number;
  position: Coordinates | null;
  /** The user's answer to the system's prompt. `undetermined` grants it once the app asks. */
  locationPermission: PermissionState | null;
  notificationPermission: PermissionState | null;
  isOnline: boolean | null;
  /** `server` calls the dev server. The others answer inside the app. */
  apiMode: (typeof API_MODES)[number];
  /** The weather that `ok` mode returns. */
  weather: SampleWeather;
  preferences: Partial<SystemPreferences>;
  isMarkerVisible: boolean;
}

declare global {
  /** Set by a test before the bundle loads. */
  var initialDevControls: Partial<DevControls> | undefined;
}

export const devControls = createStore<DevControls>(() => ({
  clockOffsetMs: 0,
  position: null,
  locationPermission: null,
  notificationPermission: null,
  isOnline: null,
  apiMode: 'server',
  weather: 'varied',
  preferences: {},
  isMarkerVisible: true,
  ...globalThis.initialDevControls,
}));
