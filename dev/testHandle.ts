import type { Settings } from '@/data/user/settings';
import type { Services } from '@/services/services';
import { loadRuntime, type Runtime } from '@/state/runtime';

import { devControls } from './controls';

declare global {
  /** Set by a test before the bundle loads, and stored before the first screen renders. */
  var initialSettings: Partial<Settings> | undefined;
  /** Lets end-to-end tests and the debugger change the controls and reach the app's stores. */
  var duskline: { controls: typeof devControls; loadRuntime(): Promise<Runtime> };
}

export function exposeTestHandle(services: Services): void {
  globalThis.duskline = { controls: devControls, loadRuntime: () => loadRuntime(services) };
}

export async function applyInitialSettings(services: Services): Promise<void> {
  if (!globalThis.initialSettings) return;
  const { settings, origin } = await loadRuntime(services);
  await settings.update(globalThis.initialSettings);
  await origin.reload();
}
