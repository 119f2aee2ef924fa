import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/data/database';
import { readSettings, type Settings, writeSettings } from '@/data/user/settings';

export interface SettingsController {
  store: StoreApi<Settings>;
  /** Applies `changes` at once. If the write fails, restores the stored values and rejects. */
  update(changes: Partial<Settings>): Promise<void>;
  reload(): Promise<void>;
}

export async function createSettings(database: Database): Promise<SettingsController> {
  const initialSettings = await readSettings(database);
  const store = createStore(() => initialSettings);

  async function reload(): Promise<void> {
    store.setState(await readSettings(database));
  }

  return {
    store,
    reload,
    async update(changes) {
      store.setState(changes);
      try {
        await database.runTransaction((transaction) => writeSettings(transaction, changes));
      } catch (error) {
        await reload();
        throw error;
      }
    },
  };
}
