import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/place';

import { getPermissionState, type PermissionState } from './permission';

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to null when location is switched off or no fix arrives in time. */
  getPosition(accuracy: 'approximate' | 'precise'): Promise<Coordinates | null>;
}

const FIX_TIMEOUT_MS = 20_000;
const MAX_APPROXIMATE_AGE_MS = 10 * 60_000;
const POSITION_OPTIONS: Location.LocationOptions = {
  // Selects GPS, the only source that works without a signal.
  accuracy: Location.Accuracy.High,
  // Android's dialog pauses the app, and declining it would repeat the request on the return to the foreground.
  mayShowUserSettingsDialog: false,
};

async function readPosition(accuracy: 'approximate' | 'precise'): Promise<Coordinates> {
  const recent =
    accuracy === 'approximate'
      ? await Location.getLastKnownPositionAsync({ maxAge: MAX_APPROXIMATE_AGE_MS })
      : null;
  const { coords } = recent ?? (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationService = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Location.requestForegroundPermissionsAsync()),
  getPosition: (accuracy) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      readPosition(accuracy)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
