import type { WatchService } from '@/services/watch';

/** A browser has no paired watch. */
export function createBrowserWatch(): WatchService {
  return { publish: async () => undefined };
}
