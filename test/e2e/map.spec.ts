import type { Locator } from '@playwright/test';

import { type AppDriver, expect, test } from './support/app';
import { getMarker, longPressMap, waitForMarkers } from './support/map';

const path = '/map';
const DEATH_VALLEY = /^Death Valley/;

async function openMap(app: AppDriver): Promise<void> {
  // Without a fling or animation, the map ends exactly where a gesture leaves it.
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ path });
  await waitForMarkers(app);
}

async function getCenterX(marker: Locator): Promise<number> {
  const box = await marker.boundingBox();
  return box ? box.x + box.width / 2 : NaN;
}

/** How far west of the map's centre Death Valley is drawn, in points. */
const getOffset = async (app: AppDriver) => 195 - (await getCenterX(getMarker(app, DEATH_VALLEY)));

test('a marker opens a card with the same score, and the card opens the place', async ({ app, page }) => {
  await openMap(app);
  const total = await getMarker(app, DEATH_VALLEY).innerText();

  await getMarker(app, DEATH_VALLEY).click();
  await expect(app.getByTestId('map-card').getByTestId('score-total')).toHaveText(total);
  await app.getByTestId('map-card').click();

  await expect(page).toHaveURL(/place\/us-deva\?nightDate=2027-04-09/);
});

test('a tap on the map closes the card', async ({ app, page }) => {
  await openMap(app);
  await getMarker(app, DEATH_VALLEY).click();
  await app.getByTestId('map-card').waitFor();

  await page.mouse.click(100, 200);

  await expect(app.getByTestId('map-card')).toHaveCount(0);
});

test('panning moves the markers, and loads the forecasts of the places that come into view', async ({
  app,
}) => {
  await openMap(app);
  const offset = await getOffset(app);
  const requestCount = app.apiRequests.length;

  await app.dragSideways(app.getByTestId('drawn-map'), 160);

  await expect(getMarker(app, /Pinnacles/)).toBeVisible();
  expect(offset - (await getOffset(app))).toBeGreaterThan(130);
  await expect.poll(() => app.apiRequests.length).toBeGreaterThan(requestCount);
});

test('a drag that starts on a marker pans and selects nothing', async ({ app }) => {
  await openMap(app);

  await app.dragSideways(getMarker(app, DEATH_VALLEY), 160);

  await expect(getMarker(app, /Pinnacles/)).toBeVisible();
  await expect(app.getByTestId('map-card')).toHaveCount(0);
});

test('the zoom button doubles distances', async ({ app, page }) => {
  await openMap(app);
  const offset = await getOffset(app);

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(() => getOffset(app)).toBeCloseTo(2 * offset, 0);
});

test('a double tap zooms in around the finger', async ({ app, page }) => {
  await openMap(app);
  const offset = await getOffset(app);

  await page.mouse.dblclick(195, 340);

  await expect.poll(() => getOffset(app)).toBeCloseTo(2 * offset, 0);
});

test('a pinch zooms in', async ({ app, page }) => {
  await openMap(app);
  const offset = await getOffset(app);
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (spread: number) =>
    [-1, 1].map((side, id) => ({ id, x: 195, y: 330 + side * spread }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouchPoints(40) });
  for (let spread = 44; spread <= 100; spread += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: createTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getOffset(app)).toBeGreaterThan(1.3 * offset);
});

test('a tap on a cluster zooms in until its places separate', async ({ app }) => {
  await openMap(app);

  await getMarker(app, /^7 places/)
    .first()
    .click();

  await expect(getMarker(app, /^7 places/)).toHaveCount(0);
  await expect(getMarker(app, DEATH_VALLEY)).toHaveCount(0);
});

test('a long press scores the spot, and saves it with that score', async ({ app, page }) => {
  await openMap(app);

  await longPressMap(app, 150, 270);
  await waitForMarkers(app);
  await expect(app.getByTestId('map-card')).toContainText('N of Pahrump');
  const total = await app.getByTestId('map-card').getByTestId('score-total').innerText();
  await page.getByRole('button', { name: 'Save spot here' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Basin overlook');
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(getMarker(app, /^Basin overlook/)).toHaveText(total);
});

test('the stepper moves the markers’ scores to another night', async ({ app, page }) => {
  await openMap(app);
  const tonightTotal = await getMarker(app, DEATH_VALLEY).innerText();

  await page.getByRole('button', { name: 'Next night' }).click({ clickCount: 10, delay: 20 });

  await expect(app.getByText('Mon, Apr 19 · in 10 nights')).toBeVisible();
  await expect(getMarker(app, DEATH_VALLEY)).not.toHaveText(tonightTotal);
});

test('the whole-world view requests no forecast', async ({ app }) => {
  await app.open({ path, origin: null });
  await waitForMarkers(app);

  await expect(app.getByText(/Zoom in to load forecasts/)).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('the list’s search moves the map across the date line', async ({ app, page }) => {
  await openMap(app);

  await page.getByRole('button', { name: 'List the places in view' }).click();
  await page.getByRole('textbox').fill('tongariro');
  await page
    .getByRole('button', { name: /Tongariro/ })
    .first()
    .click();

  await expect(app.getByTestId('map-card')).toContainText('Tongariro');
  await expect.poll(() => getCenterX(getMarker(app, /^Tongariro/))).toBeCloseTo(195, 0);
  await expect(getMarker(app, /Abel Tasman|Kahurangi|Nelson Lakes/).first()).toBeVisible();
});
