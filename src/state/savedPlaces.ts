import { createStore, type StoreApi } from 'zustand';

import type { Catalog } from '@/data/catalog/catalog';
import type { Database } from '@/data/database';
import { buildSpotPlace } from '@/data/pointPlace';
import {
  DEFAULT_REMINDER_THRESHOLD,
  deleteSavedPlace,
  readSavedPlaces,
  type SavedPlaceRecord,
  writeSavedPlace,
} from '@/data/user/savedPlaces';
import { readSavedSites, writeSavedSites } from '@/data/user/savedSites';
import { writeSettings } from '@/data/user/settings';
import type { Place, Site } from '@/domain/place';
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

function joinRecord(record: SavedPlaceRecord, place: Place): SavedPlace {
  const { name, isRenamed } = record;
  return { ...record, place: isRenamed ? { ...place, name, localNames: {}, isRenamed } : place };
}

async function loadSavedPlaces(database: Database, catalog: Catalog): Promise<SavedPlace[]> {
  const [records, storedSites] = await Promise.all([readSavedPlaces(database), readSavedSites(database)]);
  const catalogPlaces = await catalog.getPlaces(records.map((record) => record.placeId));
  const catalogPlacesById = new Map(catalogPlaces.map((place) => [place.id, place]));
  const newSites = new Map<string, Site>();

  async function resolveSpot(record: SavedPlaceRecord): Promise<Place> {
    const site = storedSites.get(record.placeId) ?? (await catalog.describeSite(record));
    if (!storedSites.has(record.placeId)) newSites.set(record.placeId, site);
    return buildSpotPlace({ ...record, id: record.placeId }, site);
  }

  const savedPlaces: SavedPlace[] = [];
  // One at a time, so that neighbouring spots share their decoded tiles.
  for (const record of records) {
    savedPlaces.push(
      joinRecord(record, catalogPlacesById.get(record.placeId) ?? (await resolveSpot(record))),
    );
  }
  // With a full disk the sites are computed again at the next start.
  if (newSites.size > 0)
    await database
      .runTransaction((transaction) => writeSavedSites(transaction, newSites))
      .catch(() => undefined);
  return savedPlaces;
}

export async function createSavedPlaces(dependencies: Dependencies): Promise<SavedPlacesController> {
  const { database, catalog, settings, clock } = dependencies;
  const store = createStore<{ savedPlaces: SavedPlace[] }>(() => ({ savedPlaces: [] }));

  async function reload(): Promise<void> {
    store.setState({ savedPlaces: await loadSavedPlaces(database, catalog) });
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
      const knownPlace = store.getState().savedPlaces.find((saved) => saved.placeId === place.id)?.place;
      // Everything that can fail comes before the commit, so a rejected save has changed nothing.
      const site = !knownPlace && place.kind === 'userSpot' ? await catalog.describeSite(place) : null;
      const record = await database.runTransaction(async (transaction) => {
        const current = (await readSavedPlaces(transaction, place.id))[0] ?? createRecord(place);
        const changed = {
          ...current,
          ...changes,
          isRenamed: current.isRenamed || changes.name !== undefined,
        };
        await writeSavedPlace(transaction, changed);
        if (site) await writeSavedSites(transaction, new Map([[place.id, site]]));
        return changed;
      });
      const resolved = joinRecord(record, knownPlace ?? (site ? buildSpotPlace(place, site) : place));
      store.setState(({ savedPlaces }) => ({
        savedPlaces: savedPlaces.some((saved) => saved.placeId === place.id)
          ? savedPlaces.map((saved) => (saved.placeId === place.id ? resolved : saved))
          : [...savedPlaces, resolved],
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
