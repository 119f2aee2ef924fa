import type { WidgetsService } from '@/services/widgets';

/** A browser has no home screen. */
export function createBrowserWidgets(): WidgetsService {
  return { publish: async () => undefined, registerRedrawHandler: () => undefined };
}
