import type { Page, Request } from '@playwright/test';

import { type AppDriver, expect, test } from './support/app';
import { getButton, getNotesField } from './support/journal';
import { longPressMap } from './support/map';
import { savePreview, typeCoordinates } from './support/savedPlaces';

const DEVICE_POSITION = { lat: 36.1234, lon: -115.1789 };
const REGION_ID = String.raw`r--?\d{1,2}\.\d--?\d{1,3}\.\d`;
const FEEDS = '&feeds=forecast,smoke';
/** The whole of every address that the app may request. None has room for a name, an id or a finer coordinate. */
const ALLOWED_TARGET = new RegExp(
  `^/(forecast\\?regionId=${REGION_ID}${FEEDS}|forecasts\\?regionIds=${REGION_ID}(,${REGION_ID})*${FEEDS}` +
    '|alerts\\?parkCode=[a-z]{4}|parks/[a-z]{4}|aurora|updates)$',
);
/** Headers that the browser adds by itself. */
const BROWSER_HEADER = /^(accept(-.+)?|connection|host|origin|referer|user-agent|sec-.+)$/;

/** Records everything that leaves the page, except the downloads of the app's own bundle and assets. */
function recordTraffic(page: Page, baseUrl: string | undefined) {
  const { host } = new URL(baseUrl ?? '');
  const isOutgoing = (url: string) => /^(http|ws)/.test(url) && new URL(url).host !== host;
  const traffic = { urls: [] as URL[], requests: [] as Request[], sentFrames: [] as unknown[] };
  page.on('request', (request) => {
    if (!isOutgoing(request.url())) return;
    traffic.urls.push(new URL(request.url()));
    traffic.requests.push(request);
  });
  page.on('websocket', (socket) => {
    if (!isOutgoing(socket.url())) return;
    traffic.urls.push(new URL(socket.url()));
    socket.on('framesent', (frame) => traffic.sentFrames.push(frame));
  });
  return traffic;
}

async function tourApp(app: AppDriver): Promise<void> {
  const { page } = app;
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  await app.getByTestId('darkest-place').waitFor();
  await openTab('Browse');
  await page.getByRole('textbox').fill('death valley');
  await page.getByRole('button', { name: /^Death Valley National park/ }).click();
  await getButton(app, 'I’m going').click();
  for (const tab of ['Sky', 'Park', 'Weather']) await openTab(tab);
  await getButton(app, 'Back').click();

  await openTab('Map');
  await app.getByTestId('map-marker').first().waitFor();
  await longPressMap(app, 150, 250);

  await openTab('Saved');
  await typeCoordinates(app, '44.4287, -110.5885');
  await savePreview(app, 'Secret meadow');

  await openTab('Journal');
  await getButton(app, 'Add an entry').click();
  await getNotesField(app).fill('A private note');
  await getButton(app, 'Save').click();
  await expect(app.getByText('A private note')).toBeVisible();

  // With no place in reach, Tonight scores the device's own position. The aurora grid is requested after dusk.
  await app.updateSettings({ radiusKm: 25 });
  await app.setNow('2027-04-10T06:00:00Z');
  await openTab('Tonight');
  await app.getByText('No parks within 25 km').click();
  await openTab('Sky');
  await expect(app.getByText(/It never changes the score/)).toBeVisible();
}

test('no request holds a fine coordinate, a name or an identifier', async ({ app, page, baseURL }) => {
  test.slow();
  const { urls, requests, sentFrames } = recordTraffic(page, baseURL);
  await app.open({ origin: DEVICE_POSITION, controls: { notificationPermission: 'granted' } });

  await tourApp(app);

  const targets = urls.map((url) => decodeURIComponent(url.pathname + url.search));
  await expect
    .poll(() => [...new Set(urls.map((url) => url.pathname.split('/')[1]))].sort())
    .toEqual(['alerts', 'aurora', 'forecast', 'forecasts', 'parks', 'updates']);
  expect(new Set(urls.map((url) => url.host)).size).toBe(1);
  expect(targets.filter((target) => !ALLOWED_TARGET.test(target))).toEqual([]);
  expect(targets.filter((target) => target.includes('regionId=r-36.1--115.2'))).toEqual([]);
  expect(
    requests
      .flatMap((request) => Object.keys(request.headers()))
      .filter((name) => !BROWSER_HEADER.test(name)),
  ).toEqual([]);
  expect([...requests.flatMap((request) => request.postData() ?? []), ...sentFrames]).toEqual([]);
});

test('with all feeds off there is no request', async ({ app, page, baseURL }) => {
  test.slow();
  const { urls } = recordTraffic(page, baseURL);
  await app.open({
    origin: DEVICE_POSITION,
    controls: { notificationPermission: 'granted' },
    settings: { feeds: { forecast: false, smoke: false, alerts: false, aurora: false } },
  });

  await tourApp(app);

  expect(urls).toEqual([]);
});
