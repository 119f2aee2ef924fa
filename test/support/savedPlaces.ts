import { buildSpotPlace } from '@/data/pointPlace';
import type { Coordinates, Place } from '@/domain/place';

import { createFakeNotifications, type FakeNotifications } from './fakes/notifications';
import { openTestRuntime, type TestRuntime } from './testRuntime';

const YELLOWSTONE_LAKE = { lat: 44.4287, lon: -110.5885 };

/** An unsaved spot with the id `spot`. */
export async function createTestSpot(
  { catalog }: TestRuntime,
  coordinates: Coordinates = YELLOWSTONE_LAKE,
): Promise<Place> {
  return buildSpotPlace(
    { ...coordinates, id: 'spot', name: 'Backyard' },
    await catalog.describeSite(coordinates),
  );
}

/** Opens a runtime whose notification service the test can inspect, and finds Death Valley in its catalog. */
export async function openReminderRuntime(initialState: Partial<FakeNotifications> = {}) {
  const notifications = Object.assign(createFakeNotifications(), initialState);
  const runtime = await openTestRuntime({ notifications });
  return { runtime, notifications, park: await runtime.getPlace('us-deva') };
}

/** Makes every write to `table` of the given kind fail inside SQLite. */
export function injectWriteFailure(
  { database }: TestRuntime,
  operation: string,
  table: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.execAsync(
      `CREATE TRIGGER injected_failure BEFORE ${operation} ON ${table} BEGIN SELECT RAISE(ABORT, 'injected failure'); END`,
    ),
  );
}
