import { createStore, type StoreApi } from 'zustand';

import type { Catalog } from '@/data/catalog/catalog';
import type { Database } from '@/data/database';
import { createSpotPlace } from '@/data/pointPlace';
import {
  DEFAULT_REMINDER_THRESHOLD,
  deleteSavedPlace,
  readSavedPlaces,
  type SavedPlaceRecord,
  writeSavedPlace,
} from '@/data/user/savedPlaces';
import { writeSettings } from '@/data/user/settings';
import type { Place } from '@/domain/place';
import type { ClockService } from '@/services/clock';

import type { SettingsController } from './settings';

export interface SavedPlace extends SavedPlaceRecord {
  place: Place;
}

export type SavedPlaceChanges = Partial<
  Pick<SavedPlaceRecord, 'name' | 'remindersOn' | 'threshold' | 'trip'>
>;

export interface SavedPlacesController {
  store: StoreApi<{ savedPlaces: SavedPlace[] }>;
  /** Saves `place` if it is not saved yet, and applies `changes`. */
  save(place: Place, changes?: SavedPlaceChanges): Promise<void>;
  remove(placeId: string): Promise<void>;
  reload(): Promise<void>;
}

interface Dependencies {
  database: Database;
  catalog: Catalog;
  settings: SettingsController;
  clock: ClockService;
}

async function resolveRecords(catalog: Catalog, records: SavedPlaceRecord[]): Promise<SavedPlace[]> {
  const catalogPlaces = await catalog.getPlaces(records.map((record) => record.placeId));
  const catalogPlacesById = new Map(catalogPlaces.map((place) => [place.id, place]));
  return Promise.all(
    records.map(async (record) => {
      const place =
        catalogPlacesById.get(record.placeId) ??
        (await createSpotPlace(catalog, { ...record, id: record.placeId }));
      return { ...record, place: record.isRenamed ? { ...place, name: record.name, localNames: {} } : place };
    }),
  );
}

export async function createSavedPlaces(dependencies: Dependencies): Promise<SavedPlacesController> {
  const { database, catalog, settings, clock } = dependencies;
  const store = createStore<{ savedPlaces: SavedPlace[] }>(() => ({ savedPlaces: [] }));

  async function reload(): Promise<void> {
    store.setState({ savedPlaces: await resolveRecords(catalog, await readSavedPlaces(database)) });
  }

  function createRecord(place: Place): SavedPlaceRecord {
    return {
      placeId: place.id,
      isUserSpot: place.kind === 'userSpot',
      name: place.name,
      isRenamed: false,
      lat: place.lat,
      lon: place.lon,
      remindersOn: false,
      threshold: DEFAULT_REMINDER_THRESHOLD,
      trip: null,
      createdAt: new Date(clock.getNowMs()).toISOString(),
    };
  }

  await reload();
  return {
    store,
    reload,

    async save(place, changes = {}) {
      const record = await database.runTransaction(async (transaction) => {
        const current = (await readSavedPlaces(transaction, place.id))[0] ?? createRecord(place);
        const changed = {
          ...current,
          ...changes,
          isRenamed: current.isRenamed || changes.name !== undefined,
        };
        await writeSavedPlace(transaction, changed);
        return changed;
      });
      const resolved = await resolveRecords(catalog, [record]);
      store.setState(({ savedPlaces }) => ({
        savedPlaces: savedPlaces.some((saved) => saved.placeId === place.id)
          ? savedPlaces.flatMap((saved) => (saved.placeId === place.id ? resolved : [saved]))
          : [...savedPlaces, ...resolved],
      }));
    },

    async remove(placeId) {
      const isHome = settings.store.getState().homePlaceId === placeId;
      await database.runTransaction(async (transaction) => {
        await deleteSavedPlace(transaction, placeId);
        if (isHome) await writeSettings(transaction, { homePlaceId: null });
      });
      if (isHome) settings.store.setState({ homePlaceId: null });
      store.setState(({ savedPlaces }) => ({
        savedPlaces: savedPlaces.filter((saved) => saved.placeId !== placeId),
      }));
    },
  };
}
