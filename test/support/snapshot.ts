import type { Snapshot } from '@/domain/snapshot/schema';
import { publishSnapshot } from '@/state/snapshot/publishSnapshot';

import type { TestRuntime } from './testRuntime';

/** Saves the places, makes the first one home, and downloads their forecasts. */
export async function savePlaces(runtime: TestRuntime, placeIds: string[]): Promise<void> {
  const places = await Promise.all(placeIds.map(runtime.getPlace));
  for (const place of places) await runtime.saved.save(place);
  await runtime.settings.update({ homePlaceId: placeIds[0] });
  await runtime.feeds.forecasts.load(places.map(({ regionId }) => regionId));
}

/** Publishes a snapshot, and returns what the fake widgets service received. */
export async function captureSnapshot(runtime: TestRuntime): Promise<Snapshot> {
  await publishSnapshot(runtime);
  return jest.mocked(runtime.services.widgets.publish).mock.lastCall![0];
}
