import type { MapService } from '@/services/map';

/** A browser has no Google map, so the app draws its own. */
export function createBrowserMap(): MapService {
  return { GoogleMap: null };
}
