import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/data/user/settings';
import { createLocalizer, type Localizer } from '@/i18n/localizer';

import type { EnvironmentState } from './environment';

/** Holds the localizer for the current language, units and system preferences. */
export function createLocalizerStore(
  settings: StoreApi<Settings>,
  environment: StoreApi<EnvironmentState>,
): StoreApi<Localizer> {
  const createCurrentLocalizer = (): Localizer =>
    createLocalizer(settings.getState(), environment.getState().preferences);
  const store = createStore(createCurrentLocalizer);

  settings.subscribe((state, previous) => {
    if (state.language !== previous.language || state.units !== previous.units) {
      store.setState(createCurrentLocalizer(), true);
    }
  });
  environment.subscribe((state, previous) => {
    if (state.preferences !== previous.preferences) store.setState(createCurrentLocalizer(), true);
  });
  return store;
}
