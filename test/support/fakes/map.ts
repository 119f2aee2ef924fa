import type { MapService } from '@/services/map';

export function createFakeMap(): MapService {
  return { GoogleMap: null };
}
