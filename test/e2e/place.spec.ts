import type { Locator, Page } from '@playwright/test';

import type { FeedName } from '@/data/feeds/feedCache';

import { type AppDriver, expect, type OpenOptions, test } from './support/app';

const DEATH_VALLEY = '/place/us-deva';

const getTimeline = (page: Page) => page.getByRole('slider', { name: 'Next 30 nights' });
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getHeaderTotal = (app: AppDriver) => app.getByTestId('place-score').getByTestId('score-total');
const getDialTotal = (app: AppDriver) =>
  app.page.getByRole('img', { name: /out of 100/ }).getByTestId('dial-total');
const readText = async (locator: Locator) => (await locator.textContent()) ?? '';
const listSavedPlaces = (page: Page) =>
  page.evaluate(async () => (await duskline.loadRuntime()).saved.store.getState().savedPlaces);

async function openPlace(app: AppDriver, options: OpenOptions = {}) {
  await app.open({ path: DEATH_VALLEY, ...options });
  await expect(getTimeline(app.page)).toHaveAttribute('aria-valuetext', /Forecast$/);
}

async function waitForCachedFeed(page: Page, feed: FeedName) {
  await expect
    .poll(() =>
      page.evaluate(async (name) => (await duskline.loadRuntime()).feeds.cache.readLatest(name), feed),
    )
    .not.toBeNull();
}

/** Whether the Moon's lit part is centred right of its disc's centre. */
function isMoonLitOnRight(app: AppDriver) {
  return app.getByTestId('moon-lit-part').evaluate((path: SVGPathElement) => {
    const { x, width } = path.getBBox();
    return x + width / 2 > 0;
  });
}

test('acceptance 04: a night 12 days out is labelled "Usual clouds only"', async ({ app }) => {
  await openPlace(app);

  await app.getByTestId('calendar-2027-04-21').click();
  await app.getByTestId('calendar-2027-04-21').click();

  await expect(app.getByText('Wed, Apr 21 · in 12 nights')).toBeVisible();
  await expect(app.getByTestId('cloud-source')).toHaveText('Usual clouds only');
});

test('acceptance 05: the place page and its calendar show the same best night and score', async ({
  app,
  page,
}) => {
  await openPlace(app, { weather: 'cloudy' });
  const bestChip = getButton(page, /Best night: /);
  const [, day, total] = /May (\d+) · (\d+)$/.exec(await readText(bestChip)) ?? [];

  await bestChip.click();

  const bestDay = getButton(page, /out of 100.*Best night/);
  await expect(bestDay).toHaveAccessibleName(new RegExp(`May ${day}\\. ${total} out of 100`));
  await expect(bestDay.getByTestId('calendar-total')).toHaveText(total!);
  await expect(getHeaderTotal(app)).toHaveText(total!);
  await expect(app.getByTestId('timeline-total')).toHaveText(total!);
});

test('acceptance 06: with the forecast switched off, a place uses usual clouds and says so', async ({
  app,
  page,
}) => {
  await openPlace(app, { weather: 'cloudy' });
  const forecastTotal = Number(await readText(getHeaderTotal(app)));
  await app.restart('/settings');

  await page.getByRole('switch', { name: 'Cloud forecast' }).click();
  await app.restart(DEATH_VALLEY);

  await expect(app.getByText('The forecast is switched off. Scores use usual clouds.')).toBeVisible();
  await expect(app.getByTestId('cap-line')).toContainText('Forecast unknown');
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', /Usual clouds only$/);
  expect(Number(await readText(getHeaderTotal(app)))).toBeGreaterThan(forecastTotal);
});

test('acceptance 07: offline, the timeline and calendar work and the forecast is stale with its age', async ({
  app,
  page,
}) => {
  await openPlace(app);
  await waitForCachedFeed(page, 'forecasts');
  await app.setControls({ isOnline: false });
  await app.setNow('2027-04-10T01:30:00Z');
  await app.restart(DEATH_VALLEY);
  await expect(app.getByText(/stale forecast, updated 5 h ago/)).toBeVisible();
  const crescentPath = await app.getByTestId('moon-lit-part').getAttribute('d');

  await getTimeline(page).scrollIntoViewIfNeeded();
  await app.dragSideways(getTimeline(page), -40);
  await expect(app.getByTestId('timeline-night')).toContainText(/Full Moon|gibbous/);
  await expect(app.getByTestId('moon-lit-part')).not.toHaveAttribute('d', crescentPath!);

  await getButton(page, 'Next month').click();
  await app.getByTestId('calendar-2027-05-06').click();
  await expect(app.getByTestId('timeline-night')).toContainText('Thu, May 6');
});

test('acceptance 09: a park abroad shows "Closures not checked" and requests no alerts', async ({
  app,
  page,
}) => {
  await openPlace(app, { path: '/place/gb-galloway-forest-park', origin: null });

  await expect(app.getByText(/^Closures not checked/)).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Park' })).toHaveCount(0);
  expect(app.apiRequests.map(({ pathname }) => pathname)).not.toContain('/alerts');
});

for (const [placeId, isLitOnRight] of [
  ['point_-44.000_170.480', false],
  ['point_44.430_170.480', true],
] as const) {
  test(`a waxing Moon at ${placeId} is lit on the ${isLitOnRight ? 'right' : 'left'}`, async ({ app }) => {
    await openPlace(app, { path: `/place/${placeId}`, now: '2027-01-12T02:00:00Z' });

    await expect(app.getByTestId('timeline-night')).toContainText('Tue, Jan 12Waxing crescent');
    expect(await isMoonLitOnRight(app)).toBe(isLitOnRight);
  });
}

test('Night detail shows the total that the calendar showed', async ({ app }) => {
  await openPlace(app);
  const day = app.getByTestId('calendar-2027-04-14');
  const total = await readText(day.getByTestId('calendar-total'));

  await day.click();
  await day.click();

  await expect(getDialTotal(app)).toHaveText(total);
  await expect(app.getByTestId('cloud-source')).toHaveText('Blended');
});

test('the calendar folds past weeks, starts on the locale’s first weekday and marks showers', async ({
  app,
  page,
}) => {
  await openPlace(app, { controls: { preferences: { firstWeekday: 1 } } });
  const pastNight = page.getByRole('img', { name: /April 4\. Past night/ });

  await expect(app.getByTestId('calendar-weekdays')).toHaveText('MTWTFSS');
  await expect(app.getByTestId('calendar-2027-04-22')).toHaveAccessibleName(/Lyrids peak$/);
  await expect(pastNight).toHaveCount(0);
  await getButton(page, 'Earlier weeks').click();
  await expect(pastNight).toBeVisible();
});

test('"I’m going" saves the place with the selected night, and the trip can be cancelled', async ({
  app,
  page,
}) => {
  await openPlace(app, { controls: { notificationPermission: 'granted' } });
  await app.getByTestId('calendar-2027-04-12').click();

  await getButton(page, 'I’m going').click();
  await expect(app.getByText('You’re going on Mon, Apr 12')).toBeVisible();
  expect(await listSavedPlaces(page)).toMatchObject([
    { placeId: 'us-deva', trip: { nightDate: '2027-04-12' } },
  ]);

  await getButton(page, 'Cancel trip').click();
  await expect(getButton(page, 'I’m going')).toBeVisible();
  expect(await listSavedPlaces(page)).toMatchObject([{ placeId: 'us-deva', trip: null }]);
});

test('choosing the Weather tab scrolls the whole forecast into view', async ({ app, page }) => {
  await openPlace(app);

  await page.getByRole('tab', { name: 'Weather' }).click();

  await expect(app.getByText(/^Low of/)).toBeInViewport();
  await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
});

test('a certified dark-sky place names its category', async ({ app }) => {
  await openPlace(app, { path: '/place/nz-aoraki-mackenzie' });

  await expect(app.getByText('Dark Sky Reserve · New Zealand')).toBeVisible();
});

test('removing a place with reminders asks first', async ({ app, page }) => {
  await openPlace(app);
  await app.savePlace('us-deva', { remindersOn: true });

  await getButton(page, 'Remove from Saved').click();
  await expect(page.getByText('Remove Death Valley?')).toBeVisible();
  expect(await listSavedPlaces(page)).toHaveLength(1);

  await getButton(page, /^Remove$/).click();
  await expect(getButton(page, 'Save this place')).toBeVisible();
});

test('saving an unsaved position opens the form for a new spot', async ({ app, page }) => {
  await openPlace(app, { path: '/place/point_44.429_-110.589' });

  await getButton(page, 'Save this place').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('the main viewing spot has the park’s score, and another keeps its score once saved', async ({
  app,
  page,
}) => {
  await openPlace(app);
  await page.getByRole('tab', { name: 'Park' }).click();
  const spotTotals = app.getByTestId('viewing-spot').getByTestId('score-total');
  await expect(spotTotals.first()).toHaveText(await readText(getHeaderTotal(app)));
  await expect.poll(() => app.apiRequests.some(({ search }) => search.includes('r-36.6--117.1'))).toBe(true);

  await getButton(page, 'Save Sample Dunes as a spot').click();
  await getButton(page, 'Open Sample Dunes').waitFor();
  const spotTotal = await readText(spotTotals.last());
  await getButton(page, 'Open Sample Dunes').click();

  await expect(page.getByRole('heading', { name: 'Sample Dunes' })).toBeVisible();
  await expect(getHeaderTotal(app)).toHaveText(spotTotal);
});

test('park information is kept for offline use, even if its tab was never opened', async ({ app, page }) => {
  await openPlace(app);
  await waitForCachedFeed(page, 'parkInfo');
  await app.setControls({ isOnline: false });

  await app.restart(DEATH_VALLEY);
  await page.getByRole('tab', { name: 'Park' }).click();

  await expect(app.getByText('Sample star party')).toBeVisible();
  await expect(app.getByText(/Saved on this phone/)).toBeVisible();
});

test('the audio graph moves through the nights, and stops when the screen is left', async ({ app, page }) => {
  await openPlace(app);

  await getButton(page, 'Play the 30 scores as sound').click();
  await expect(app.getByTestId('timeline-night')).not.toContainText('Apr 9');
  await getButton(page, /Plan the year/).click();
  await getButton(page, 'Back').click();

  await expect(app.getByTestId('timeline-night')).toContainText('Apr 9');
});

test('the year plan lists 12 new Moons, and opens a weekend with the same score', async ({ app, page }) => {
  await openPlace(app);
  await getButton(page, /Plan the year/).click();
  const periods = app.getByTestId('new-moon-period');
  await expect(periods).toHaveCount(12);
  await expect(periods.nth(3)).toContainText('Perseids peak');
  const total = await readText(periods.nth(3).getByTestId('score-total'));

  await periods.nth(3).getByRole('button').first().click();

  await expect(getDialTotal(app)).toHaveText(total);
  await expect(app.getByTestId('cloud-source')).toHaveText('Usual clouds only');
});

test('a night from the year plan leads back to the top of the place, with that night selected', async ({
  app,
  page,
}) => {
  await openPlace(app);
  await getButton(page, /Plan the year/).click();
  await getButton(page, /Longest Milky Way core/).click();

  await getButton(page, 'All nights at this place').click();

  await expect(app.getByTestId('place-score')).toBeInViewport();
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', /^Friday, June 4/);
});
