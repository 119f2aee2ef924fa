import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS } from '@/domain/time/units';
import type { Services } from '@/services/services';
import type { SystemPreferences } from '@/services/system';

export interface EnvironmentState {
  /** The clock, rounded down to the minute. */
  nowMs: number;
  isOnline: boolean;
  isForeground: boolean;
  /** False also while the app switcher or a system panel covers the app on iOS. */
  isActive: boolean;
  preferences: SystemPreferences;
}

export interface Environment {
  store: StoreApi<EnvironmentState>;
  readClock(): void;
  readPreferences(): void;
}

export function createEnvironment({ clock, system }: Services): Environment {
  const getMinuteMs = (): number => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS;
  const store = createStore<EnvironmentState>(() => ({
    nowMs: getMinuteMs(),
    isOnline: true,
    isForeground: false,
    isActive: false,
    preferences: system.getPreferences(),
  }));

  return {
    store,
    readClock() {
      const nowMs = getMinuteMs();
      if (nowMs !== store.getState().nowMs) store.setState({ nowMs });
    },
    readPreferences() {
      const preferences = system.getPreferences();
      if (JSON.stringify(preferences) !== JSON.stringify(store.getState().preferences))
        store.setState({ preferences });
    },
  };
}
