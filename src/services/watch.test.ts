import { Platform } from 'react-native';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Snapshot } from '@/domain/snapshot/schema';
import { MINUTE_MS } from '@/domain/time/units';
import { captureSnapshot, savePlaces } from '@test/support/snapshot';
import { openTestRuntime } from '@test/support/testRuntime';

import { createDeviceWatch } from './watch';

jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

let snapshot: Snapshot;
let laterSnapshot: Snapshot;

beforeAll(async () => {
  const runtime = await openTestRuntime();
  await savePlaces(runtime, ['us-deva']);
  await runtime.settings.update({ nightVision: 'auto' });
  snapshot = await captureSnapshot(runtime);
  runtime.world.nowMs += MINUTE_MS;
  laterSnapshot = await captureSnapshot(runtime);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function publish(platform: 'ios' | 'android', isInstalled: boolean, published = snapshot) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getIsWatchAppInstalled).mockResolvedValue(isInstalled);
  return createDeviceWatch().publish(published);
}

function getLastContext() {
  return jest.mocked(updateApplicationContext).mock.lastCall![0];
}

it("sends the version and the home place's outlook", async () => {
  await publish('ios', true);

  const { version, home } = getLastContext();
  const [firstEntry, ...laterEntries] = snapshot.home.timeline;
  expect(version).toBe(1);
  expect(JSON.parse(home as string)).toEqual({
    ...snapshot.home,
    timeline: [{ ...firstEntry, startMs: 0 }, ...laterEntries],
  });
});

it('changes only builtAtMs when the outlook is unchanged', async () => {
  await publish('ios', true);
  const firstContext = getLastContext();

  await publish('ios', true, laterSnapshot);

  expect(getLastContext()).toEqual({
    ...firstContext,
    builtAtMs: Number(firstContext.builtAtMs) + MINUTE_MS,
  });
});

it('sends less than 32 KB', async () => {
  await publish('ios', true);

  expect(Buffer.byteLength(JSON.stringify(getLastContext()))).toBeLessThan(32_000);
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
