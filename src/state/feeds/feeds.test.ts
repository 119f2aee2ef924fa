import type { ApiResult, DataApi, ForecastBatch } from '@/data/api/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { openTestRuntime, restartTestRuntime, type TestRuntime } from '@test/support/testRuntime';

const REGION_ID = 'r-36.2--116.7';
const ALL_OFF = { forecast: false, smoke: false, alerts: false, aurora: false };

const getRecord = (runtime: TestRuntime) =>
  runtime.feeds.forecasts.store.getState().records.get(REGION_ID)?.data;
const loadCell = (runtime: TestRuntime) => runtime.feeds.forecasts.load([REGION_ID]);

function answerWith({ services }: TestRuntime, result: ApiResult<ForecastBatch>) {
  return jest.spyOn<DataApi, 'getForecasts'>(services.dataApi, 'getForecasts').mockResolvedValue(result);
}

async function openWithExpiredForecast() {
  const runtime = await openTestRuntime();
  await loadCell(runtime);
  runtime.world.nowMs += 2 * HOUR_MS;
  return runtime;
}

test('concurrent loads of one cell send one request', async () => {
  const runtime = await openTestRuntime();

  await Promise.all([loadCell(runtime), loadCell(runtime), loadCell(runtime)]);

  expect(runtime.world.requests).toHaveLength(1);
});

test('cells are requested in batches of 100', async () => {
  const runtime = await openTestRuntime();

  await runtime.feeds.forecasts.load(
    Array.from({ length: 230 }, (_, index) => `r-${(index / 10).toFixed(1)}-10.0`),
  );

  const batchSizes = runtime.world.requests.map(
    (url) => url.searchParams.get('regionIds')?.split(',').length,
  );
  expect(batchSizes).toEqual([100, 100, 30]);
});

test('a fresh cache survives a restart without a request', async () => {
  const runtime = await openTestRuntime();
  await loadCell(runtime);

  const restarted = await restartTestRuntime(runtime);
  await loadCell(restarted);

  expect(getRecord(restarted)).toEqual(getRecord(runtime));
  expect(runtime.world.requests).toHaveLength(1);
});

test.each(['timeout', 'rateLimited', 'unreachable', 'unavailable'] as const)(
  'failure %s keeps the cache',
  async (failure) => {
    const runtime = await openWithExpiredForecast();
    const cached = getRecord(runtime);
    answerWith(runtime, { isOk: false, failure, retryAfterMs: null });

    await loadCell(runtime);

    expect(getRecord(runtime)).toBe(cached);
    expect(runtime.feeds.forecasts.store.getState().failures.get(REGION_ID)).toBe(failure);
  },
);

test('an empty list keeps the cache', async () => {
  const runtime = await openWithExpiredForecast();
  const cached = getRecord(runtime);
  answerWith(runtime, { isOk: true, data: { cells: [] } });

  await loadCell(runtime);

  expect(getRecord(runtime)).toBe(cached);
});

test('a forecast that the server had let expire is requested again after a minute', async () => {
  const runtime = await openTestRuntime();
  const dayOldResponse = await runtime.services.dataApi.getForecasts([REGION_ID], ['forecast', 'smoke']);
  runtime.world.nowMs += 24 * HOUR_MS;
  const getForecasts = answerWith(runtime, dayOldResponse);
  await loadCell(runtime);
  getForecasts.mockRestore();

  runtime.world.nowMs += MINUTE_MS;
  await loadCell(runtime);

  expect(getRecord(runtime)?.fetchedAtMs).toBe(runtime.world.nowMs - 35 * MINUTE_MS);
});

test('no request is repeated before Retry-After', async () => {
  const runtime = await openTestRuntime();
  const getForecasts = answerWith(runtime, {
    isOk: false,
    failure: 'rateLimited',
    retryAfterMs: 5 * MINUTE_MS,
  });
  await loadCell(runtime);

  runtime.world.nowMs += 4 * MINUTE_MS;
  await loadCell(runtime);

  expect(getForecasts).toHaveBeenCalledTimes(1);
});

test('a compact response of the same forecast keeps the details', async () => {
  const runtime = await openTestRuntime();
  await runtime.feeds.forecasts.load([REGION_ID], { source: runtime.feeds.detailedForecastSource });

  await runtime.feeds.forecasts.load([REGION_ID], { isForced: true });

  expect(getRecord(runtime)?.details).not.toBeNull();
});

test('a newer compact response replaces a detailed record', async () => {
  const runtime = await openTestRuntime();
  await runtime.feeds.forecasts.load([REGION_ID], { source: runtime.feeds.detailedForecastSource });
  runtime.world.nowMs += 2 * HOUR_MS;

  await loadCell(runtime);

  expect(getRecord(runtime)).toMatchObject({
    details: null,
    fetchedAtMs: runtime.world.nowMs - 35 * MINUTE_MS,
  });
});

test('a request names only the feeds that are switched on', async () => {
  const runtime = await openTestRuntime();
  await runtime.settings.update({ feeds: { ...ALL_OFF, smoke: true } });

  await loadCell(runtime);

  expect(runtime.world.requests[0]?.searchParams.get('feeds')).toBe('smoke');
});

test('with every feed off, a forced load sends nothing', async () => {
  const { settings, feeds, world } = await openTestRuntime();
  await settings.update({ feeds: ALL_OFF });

  await Promise.all(
    [feeds.forecasts, feeds.alerts, feeds.parkInfo, feeds.aurora].map((feed) =>
      feed.load(['deva'], { isForced: true }),
    ),
  );

  expect(world.requests).toEqual([]);
});

test('an invalidated feed downloads again before its maximum age', async () => {
  const { feeds, world } = await openTestRuntime();
  await feeds.alerts.load(['deva']);
  world.nowMs += MINUTE_MS;

  feeds.alerts.invalidate();
  await feeds.alerts.load(['deva']);

  expect(world.requests).toHaveLength(2);
});
