import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/data/user/settings';
import type { Localizer } from '@/i18n/localizer';
import type { Services } from '@/services/services';

import type { EnvironmentState } from './environment';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}

export function useEnvironment<Value>(selector: (state: EnvironmentState) => Value): Value {
  return useStore(useRuntime().environment.store, selector);
}

/** The current time, updated each minute. */
export function useNowMs(): number {
  return useEnvironment((state) => state.nowMs);
}

export function useLocalizer(): Localizer {
  return useStore(useRuntime().localizer);
}
