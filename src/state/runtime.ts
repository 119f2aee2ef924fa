import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { type Catalog, createCatalog } from '@/data/catalog/catalog';
import { type Database, openDatabase } from '@/data/database';
import { openFeedCache } from '@/data/feeds/feedCache';
import { USER_MIGRATIONS } from '@/data/user/migrations';
import type { Localizer } from '@/i18n/localizer';
import type { Services } from '@/services/services';

import { createEnvironment, type Environment } from './environment';
import { createFeeds, type Feeds } from './feeds/feeds';
import { createJournal, type JournalController } from './journal/journal';
import { createLocalizerStore } from './localizer';
import { createOrigin, type OriginController } from './origin';
import { createSavedPlaces, type SavedPlacesController } from './savedPlaces';
import { createScorerStore, type Scorer } from './scorer';
import { createSettings, type SettingsController } from './settings';

/** The app's open databases and stores. It needs no React tree, so background tasks use it too. */
export interface Runtime {
  services: Services;
  catalog: Catalog;
  database: Database;
  /** Caches reads of the local databases. Server data goes through `feeds`. */
  queryClient: QueryClient;
  environment: Environment;
  settings: SettingsController;
  saved: SavedPlacesController;
  journal: JournalController;
  origin: OriginController;
  feeds: Feeds;
  scorer: StoreApi<Scorer>;
  localizer: StoreApi<Localizer>;
  /** Set while the user has flipped automatic night vision by hand. */
  nightVisionOverride: StoreApi<{ isOn: boolean | null }>;
}

async function createRuntime(services: Services): Promise<Runtime> {
  const { databases, clock, location } = services;
  const [catalog, database, feedCache] = await Promise.all([
    databases.openCatalog().then(createCatalog),
    databases.openUserData().then((connection) => openDatabase(connection, USER_MIGRATIONS)),
    databases.openFeedCache().then(openFeedCache),
  ]);
  const environment = createEnvironment(services);
  const settings = await createSettings(database);
  const [saved, origin] = await Promise.all([
    createSavedPlaces({ database, catalog, settings, clock }),
    createOrigin(catalog, settings, location),
  ]);
  const feeds = createFeeds(services, feedCache, settings, environment);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    services,
    catalog,
    database,
    queryClient,
    environment,
    settings,
    saved,
    journal: createJournal(database, services, queryClient),
    origin,
    feeds,
    scorer: createScorerStore(feeds.forecasts.store, settings.store),
    localizer: createLocalizerStore(settings.store, environment.store),
    nightVisionOverride: createStore<{ isOn: boolean | null }>(() => ({ isOn: null })),
  };
}

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** Returns the one runtime of `services`, opening it on first use. A failed attempt is repeated on the next call. */
export function loadRuntime(services: Services): Promise<Runtime> {
  let runtime = runtimes.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimes.set(services, runtime);
    runtime.catch(() => runtimes.delete(services));
  }
  return runtime;
}
