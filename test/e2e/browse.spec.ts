import { type AppDriver, expect, test } from './support/app';
import { waitForForecasts } from './support/map';
import { openCatalog } from '../support/openCatalog';

const path = '/browse/US';

interface Row {
  name: string;
  total: number;
  top: number;
}

/** The rows on screen from the top down. The list recycles its elements, so their document order differs. */
async function readRows(app: AppDriver): Promise<Row[]> {
  const rows = await app.getByTestId('park-row').evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.getAttribute('aria-label')!.replace(/\. \d+ out of.*/s, ''),
      total: Number(element.querySelector('[data-testid="score-total"]')!.textContent),
      top: Math.round(element.getBoundingClientRect().top),
    })),
  );
  return rows.filter(({ top }) => top > 60 && top < 700).sort((first, second) => first.top - second.top);
}

async function openRows(app: AppDriver): Promise<void> {
  await app.open({ path });
  await app.getByTestId('park-row').first().waitFor();
  await waitForForecasts(app);
  await expectSortedByTotal(app);
}

async function scrollDown(app: AppDriver, distance: number): Promise<void> {
  const requestCount = app.apiRequests.length;
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, distance);
  await expect(app.page.getByRole('textbox')).not.toBeInViewport();
  await expect.poll(() => app.apiRequests.length).toBeGreaterThan(requestCount);
  await waitForForecasts(app);
}

async function expectSortedByTotal(app: AppDriver): Promise<void> {
  await expect(async () => {
    const totals = (await readRows(app)).map(({ total }) => total);
    expect(totals).toEqual([...totals].sort((first, second) => second - first));
  }).toPass();
}

const selectPositions = (rows: Row[]) => rows.map(({ name, top }) => ({ name, top }));
const countRequestedRegions = (app: AppDriver) =>
  app.apiRequests.flatMap((url) => url.searchParams.get('regionIds')?.split(',') ?? []).length;

test('the origin’s country comes first and leads to its parks, then to a place', async ({ app, page }) => {
  await app.open({ path: '/browse' });

  await app.getByTestId('country-row').first().getByText('United States').click();
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await app.getByText('Death Valley').click();

  await expect(page).toHaveURL(/place\/us-deva/);
});

test('the search finds a country, and a town from inside that country', async ({ app, page }) => {
  await app.open({ path: '/browse' });

  await page.getByRole('textbox').fill('new zea');
  await app.getByTestId('country-row').click();
  await expect(page.getByRole('heading', { name: 'New Zealand' })).toBeVisible();
  await page.getByRole('textbox').fill('christchurch');
  await page.getByRole('button', { name: /Christchurch.*New Zealand/ }).click();

  await expect(page).toHaveURL(/place\/town-/);
});

test('an untouched list sorts itself when the forecasts arrive', async ({ app }) => {
  await app.open({ path });
  await app.getByTestId('park-row').first().waitFor();
  await waitForForecasts(app);

  await expectSortedByTotal(app);
  expect(app.apiRequests).not.toEqual([]);
});

test('once the list is touched, a forecast moves no row until the user sorts again', async ({
  app,
  page,
}) => {
  await app.open({ path, controls: { isOnline: false } });
  await expect.poll(async () => (await readRows(app)).length).toBeGreaterThan(4);
  await page.getByRole('heading', { name: 'United States' }).click();
  const rowsBefore = await readRows(app);

  await app.setControls({ isOnline: true });
  const sortAgainButton = page.getByRole('button', { name: /Sort again/ });
  await sortAgainButton.waitFor();

  const rowsAfter = await readRows(app);
  expect(rowsAfter).not.toEqual(rowsBefore);
  expect(selectPositions(rowsAfter)).toEqual(selectPositions(rowsBefore));

  await sortAgainButton.click();
  await expectSortedByTotal(app);
});

test('forecasts are requested for the rows in view, not for the whole country', async ({ app }) => {
  await openRows(app);
  const openingCount = countRequestedRegions(app);

  await scrollDown(app, 6000);

  expect(openingCount).toBeLessThan(100);
  expect(countRequestedRegions(app) - openingCount).toBeLessThanOrEqual(60);
});

test('the list keeps its scroll position after opening a place and going back', async ({ app, page }) => {
  await openRows(app);
  await scrollDown(app, 6000);
  const rowsBefore = await readRows(app);

  await app.getByText(rowsBefore[2]!.name, { exact: true }).click();
  await expect(page).toHaveURL(/\/place\//);
  await app.setNow('2027-04-09T21:05:00Z');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(async () => selectPositions(await readRows(app))).toEqual(selectPositions(rowsBefore));
});

test('the Certified filter leaves only certified places', async ({ app, page }) => {
  await app.open({ path: '/browse/DE' });
  await page.getByRole('checkbox', { name: 'Certified' }).click();

  await expect(app.getByText(/^Westhavelland/)).toBeVisible();
  await expect(app.getByText('Harz', { exact: true })).toHaveCount(0);
});

test('the browser reads the same places from the catalog as Node does', async ({ app, page }) => {
  await app.open({ origin: null });
  const expectedParks = await (await openCatalog()).listParksInCountry('NZ');

  const parks = await page.evaluate(async () =>
    (await duskline.loadRuntime()).catalog.listParksInCountry('NZ'),
  );

  expect(parks).toEqual(expectedParks);
});
