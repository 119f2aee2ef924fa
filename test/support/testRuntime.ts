import type { Place } from '@/domain/place';
import type { Services } from '@/services/services';
import { loadRuntime, type Runtime } from '@/state/runtime';

import { createTestServices, createTestWorld, type TestWorld } from './testServices';

export interface TestRuntime extends Runtime {
  world: TestWorld;
  getPlace(placeId: string): Promise<Place>;
}

/** Opens the app's real runtime on test services, in the foreground. */
export async function openTestRuntime(
  overrides: Partial<Services> = {},
  world = createTestWorld(),
): Promise<TestRuntime> {
  const runtime = await loadRuntime({ ...createTestServices(world), ...overrides });
  runtime.environment.store.setState({ isForeground: true, isActive: true });
  // Without this, react-query's garbage-collection timers keep Jest from exiting.
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return {
    ...runtime,
    world,
    async getPlace(placeId) {
      const place = await runtime.catalog.getPlace(placeId);
      if (!place) throw new Error(`The catalog has no place with id ${placeId}`);
      return place;
    },
  };
}

/** Opens a second runtime on the same databases, as after a restart of the app. */
export function restartTestRuntime({ services, world }: TestRuntime): Promise<TestRuntime> {
  return openTestRuntime(services, world);
}
