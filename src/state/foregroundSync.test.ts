import { openTestRuntime } from '@test/support/testRuntime';

import { startForegroundSync } from './foregroundSync';

const WEATHER_ONLY = { forecast: true, smoke: true, alerts: false, aurora: false };

let stopSync: () => void;
afterEach(() => stopSync());

async function startRuntime(feeds = { ...WEATHER_ONLY, alerts: true }) {
  const runtime = await openTestRuntime();
  await runtime.settings.update({ feeds });
  stopSync = startForegroundSync(runtime);
  const subscribeToUpdates = jest.mocked(runtime.services.dataApi.subscribeToUpdates);
  return { runtime, subscribeToUpdates, closeSocket: subscribeToUpdates.mock.results[0]?.value };
}

test('no socket opens while alerts and aurora are off', async () => {
  const { subscribeToUpdates } = await startRuntime(WEATHER_ONLY);

  expect(subscribeToUpdates).not.toHaveBeenCalled();
});

test('the socket closes in the background', async () => {
  const { runtime, closeSocket } = await startRuntime();

  runtime.environment.store.setState({ isForeground: false });

  expect(closeSocket).toHaveBeenCalledTimes(1);
});

test('the socket closes when its last feed is switched off', async () => {
  const { runtime, closeSocket } = await startRuntime();

  await runtime.settings.update({ feeds: WEATHER_ONLY });

  expect(closeSocket).toHaveBeenCalledTimes(1);
});

test('an update invalidates the feed that it names', async () => {
  const { runtime, subscribeToUpdates } = await startRuntime();

  subscribeToUpdates.mock.calls[0]?.[0]({ feed: 'alerts', fetchedAt: '2027-04-09T21:00:00Z' });

  expect(runtime.feeds.alerts.store.getState().invalidatedAtMs).toBe(runtime.world.nowMs);
});
