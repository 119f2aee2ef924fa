import { openTestRuntime } from '@test/support/testRuntime';

const NIGHT_DATE = '2027-04-09';

async function openWithCloudyForecast() {
  const runtime = await openTestRuntime();
  const place = await runtime.getPlace('us-deva');
  runtime.world.weather = 'cloudy';
  await runtime.feeds.forecasts.load([place.regionId]);
  return { runtime, getScore: () => runtime.scorer.getState().getScore(place, NIGHT_DATE) };
}

test('a loaded forecast feeds the score', async () => {
  const { getScore } = await openWithCloudyForecast();

  expect(getScore()).toMatchObject({ cloudSource: 'forecast', capPart: 'cloud' });
});

test('a forecast for another cell leaves the same record in place', async () => {
  const { runtime, getScore } = await openWithCloudyForecast();
  const score = getScore();

  await runtime.feeds.forecasts.load(['r-48.0-11.5']);

  expect(getScore()).toBe(score);
});

test('switching the forecast off stops the use of its cache but not of smoke', async () => {
  const { runtime, getScore } = await openWithCloudyForecast();

  await runtime.settings.update({ feeds: { forecast: false, smoke: true, alerts: true, aurora: true } });

  expect(getScore().cloudSource).toBe('usual');
  expect(getScore().pm25).toBeCloseTo(6);
});
