import { Platform } from 'react-native';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Snapshot } from '@/domain/snapshot/schema';
import { captureSnapshot, savePlaces } from '@test/support/snapshot';
import { openTestRuntime } from '@test/support/testRuntime';

import { createDeviceWatch } from './watch';

jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

let snapshot: Snapshot;

beforeAll(async () => {
  const runtime = await openTestRuntime();
  await savePlaces(runtime, ['us-deva']);
  await runtime.settings.update({ nightVision: 'auto' });
  snapshot = await captureSnapshot(runtime);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function publish(platform: 'ios' | 'android', isInstalled: boolean) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getIsWatchAppInstalled).mockResolvedValue(isInstalled);
  return createDeviceWatch().publish(snapshot);
}

it("sends the version and the home place's outlook", async () => {
  await publish('ios', true);

  expect(updateApplicationContext).toHaveBeenCalledWith({ version: 1, home: JSON.stringify(snapshot.home) });
});

it('sends less than 32 KB', async () => {
  await publish('ios', true);

  expect(Buffer.byteLength(JSON.stringify(jest.mocked(updateApplicationContext).mock.lastCall))).toBeLessThan(
    32_000,
  );
});

it('holds the snapshot back until the watch app is installed', async () => {
  await publish('ios', false);
  expect(updateApplicationContext).not.toHaveBeenCalled();

  const [, handleInstalled] = (watchEvents.on as jest.Mock).mock.lastCall;
  handleInstalled(true);

  expect(updateApplicationContext).toHaveBeenCalledTimes(1);
});

it('calls nothing on Android, where the library exports no such functions', async () => {
  await publish('android', true);

  expect(watchEvents.on).not.toHaveBeenCalled();
  expect(updateApplicationContext).not.toHaveBeenCalled();
});
