import { createStore, type StoreApi } from 'zustand';

import type { Catalog } from '@/data/catalog/catalog';
import { createPointPlace } from '@/data/pointPlace';
import type { Settings } from '@/data/user/settings';
import { computeDistanceKm } from '@/domain/geo/distance';
import { getPointId } from '@/domain/geo/pointId';
import type { Place } from '@/domain/place';
import type { LocationService } from '@/services/location';

import type { SettingsController } from './settings';

export type LocateOutcome = 'located' | 'denied' | 'unavailable';

export interface OriginController {
  /** The place that Tonight searches from; null until the user has chosen one. */
  store: StoreApi<{ origin: Place | null }>;
  selectPlace(place: Place): Promise<void>;
  /** Asks for permission if needed, then makes the device's position the origin. */
  selectDevicePosition(): Promise<LocateOutcome>;
  /** Updates an origin that follows the device. Never asks for permission. */
  refreshDevicePosition(): Promise<void>;
  reload(): Promise<void>;
}

/** Smaller movements change no result that the app shows. */
const MIN_MOVEMENT_KM = 1;

export async function createOrigin(
  catalog: Catalog,
  settings: SettingsController,
  location: LocationService,
): Promise<OriginController> {
  const store = createStore<{ origin: Place | null }>(() => ({ origin: null }));

  async function reload(): Promise<void> {
    const { origin } = settings.store.getState();
    if (!origin) return;
    const catalogPlace = origin.placeId === null ? null : await catalog.getPlace(origin.placeId);
    store.setState({ origin: catalogPlace ?? (await createPointPlace(catalog, getPointId(origin))) });
  }

  async function setOrigin(origin: Settings['origin']): Promise<void> {
    await settings.update({ origin });
    await reload();
  }

  await reload();
  return {
    store,
    reload,
    selectPlace: ({ id, lat, lon }) => setOrigin({ placeId: id, lat, lon }),

    async selectDevicePosition() {
      if ((await location.requestPermission()) !== 'granted') return 'denied';
      const previousOrigin = settings.store.getState().origin;
      const position = await location.getPosition('approximate');
      if (!position) return 'unavailable';
      // A town picked while the fix was pending takes precedence.
      if (settings.store.getState().origin === previousOrigin)
        await setOrigin({ placeId: null, ...position });
      return 'located';
    },

    async refreshDevicePosition() {
      const { origin } = settings.store.getState();
      if (origin?.placeId !== null || (await location.getPermission()) !== 'granted') return;
      const position = await location.getPosition('approximate');
      const isOriginUnchanged = settings.store.getState().origin === origin;
      if (position && isOriginUnchanged && computeDistanceKm(origin, position) >= MIN_MOVEMENT_KM) {
        await setOrigin({ placeId: null, ...position });
      }
    },
  };
}
