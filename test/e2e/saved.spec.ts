import { type AppDriver, expect, LAS_VEGAS, test } from './support/app';
import { DEATH_VALLEY, openOptions, savePreview, saveSpot, typeCoordinates } from './support/savedPlaces';

const listScheduled = ({ page }: AppDriver) => page.evaluate(() => dusklineNotifications.scheduled);
const listRequestedRegionIds = ({ apiRequests }: AppDriver) =>
  apiRequests.flatMap(({ searchParams }) =>
    [...searchParams.getAll('regionIds'), ...searchParams.getAll('regionId')].flatMap((ids) =>
      ids.split(','),
    ),
  );

test('acceptance 01: on a fresh install Saved and Journal show empty states with an Add action', async ({
  app,
  page,
}) => {
  await app.open({ origin: null });

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(app.getByText('Keep your dark places')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a place' })).toBeVisible();

  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('button', { name: 'Add an entry' })).toBeVisible();
});

test('acceptance 08: a spot at 44.4287, −110.5885 is requested as 44.4, −110.6', async ({ app }) => {
  await app.open({ path: '/saved', origin: null });

  await typeCoordinates(app, '44.4287, −110.5885');
  await savePreview(app, 'West Thumb');

  await expect(app.getByTestId('saved-card')).toContainText('West Thumb');
  await expect.poll(() => [...new Set(listRequestedRegionIds(app))]).toEqual(['r-44.4--110.6']);
  expect(app.apiRequests.join()).not.toMatch(/44\.42|110\.58|Thumb/);
});

test('the current position is previewed by its 0.5° cell, and by 0.1° only once saved', async ({
  app,
  page,
}) => {
  const position = { lat: 44.3287, lon: -110.7185 };
  await app.open({
    path: '/saved',
    origin: null,
    controls: { locationPermission: 'undetermined', position },
  });

  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('button', { name: /Where I am now/ }).click();
  await expect.poll(() => listRequestedRegionIds(app)).toEqual(['r-44.5--110.5']);
  await savePreview(app, 'Camp');

  await expect.poll(() => listRequestedRegionIds(app)).toContain('r-44.3--110.7');
});

test('a searched park is saved once, and survives a restart', async ({ app, page }) => {
  async function selectPark() {
    await page.getByRole('button', { name: /^Add( a place)?$/ }).click();
    await page.getByRole('textbox', { name: 'Search parks and towns' }).fill('joshua tree');
    await page.getByRole('button', { name: /Joshua Tree.*National park/ }).click();
  }
  await app.open({ path: '/saved' });
  await selectPark();
  await savePreview(app, 'Joshua Tree');

  await app.restart('/saved');
  await selectPark();

  await expect(app.getByText('This place is already in Saved.')).toBeVisible();
});

test('a spot is added and scored offline', async ({ app }) => {
  await app.open({ path: '/saved', controls: { isOnline: false } });

  await typeCoordinates(app, `44°25'43"N 110°35'19"W`);
  await expect(app.getByTestId('spot-preview')).toContainText('44.4286° N, 110.5886° W');
  await savePreview(app, 'West Thumb');

  await expect(app.getByTestId('saved-card')).toContainText('Best this week');
  expect(app.apiRequests).toEqual([]);
});

test('going back with a typed name asks first', async ({ app, page }) => {
  await app.open({ path: '/saved' });
  await typeCoordinates(app, '48,137; 11,575');
  await page.getByRole('textbox', { name: 'Name' }).fill('Balkon');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(app.getByText('Keep your dark places')).toBeVisible();
});

test('a place is renamed, set as home and deleted', async ({ app, page }) => {
  await app.open({ path: '/saved' });
  await app.savePlace(DEATH_VALLEY);

  await openOptions(app, 'Death Valley');
  await page.getByRole('switch', { name: /Home place/ }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Dunes</b> {{place}}');
  await page.keyboard.press('Enter');
  await expect(app.getByTestId('saved-card')).toContainText('<b>Dunes</b> {{place}}Home');

  await openOptions(app, '<b>Dunes</b>');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(app.getByText(/Your journal entries stay/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(app.getByText('Keep your dark places')).toBeVisible();
});

test('a reminder is scheduled for noon, opens its night, and goes with its place', async ({ app, page }) => {
  await app.open({ path: '/saved', weather: 'clear', now: '2027-04-09T17:00:00Z' });
  await app.savePlace(DEATH_VALLEY);

  await page.getByRole('switch', { name: /Reminders off/ }).click();
  await expect(page.getByRole('switch', { name: /Remind me at 70 or more/ })).toBeChecked();
  await expect
    .poll(async () => (await listScheduled(app))[0])
    .toEqual({
      timeMs: Date.parse('2027-04-09T12:00:00-07:00'),
      title: 'Tonight at Death Valley',
      body: expect.stringMatching(/^Scores \d+ out of 100 with the cloud forecast/),
      path: '/place/us-deva/night/2027-04-09',
    });

  await page.evaluate(({ path }) => dusklineNotifications.tap(path), (await listScheduled(app))[0]!);
  await expect(app.getByText(/Fri.*Apr.* 9/).first()).toBeVisible();
  await expect(app.getByTestId('saved-card')).toHaveCount(0);

  await page.evaluate(async (placeId) => (await duskline.loadRuntime()).saved.remove(placeId), DEATH_VALLEY);
  await expect.poll(() => listScheduled(app)).toEqual([]);
});

test('a threshold that a city spot cannot reach is replaced in one tap', async ({ app, page }) => {
  await app.open({ path: '/saved', controls: { notificationPermission: 'granted' } });
  await saveSpot(app, { name: 'Backyard', ...LAS_VEGAS, remindersOn: true });
  await expect(app.getByText(/Sky glow keeps this place at \d+ or less/)).toBeVisible();

  await page.getByRole('button', { name: /^Use \d+$/ }).click();

  await expect(app.getByText(/never reaches/)).toBeHidden();
  await expect.poll(() => listScheduled(app)).not.toEqual([]);
});

test('a trip on Tonight reports its changes once', async ({ app, page }) => {
  await app.open({ weather: 'storm' });
  await app.savePlace(DEATH_VALLEY, { trip: { nightDate: '2027-04-10', seenTotal: 95, seenClosureIds: [] } });
  const card = app.getByTestId('trip-card');
  await expect(card).toContainText(/The score fell from 95 to \d+/);
  await expect(card).toContainText('Sample Canyon Road is closed');

  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(card).toContainText('You’re going · Sat, Apr 10');
  await expect(card).not.toContainText(/score fell|closure/);
});

test('after its night a trip offers a journal entry for that place and date', async ({ app, page }) => {
  await app.open({ path: '/saved' });
  await app.savePlace(DEATH_VALLEY, {
    trip: { nightDate: '2027-04-09', seenTotal: 90, seenClosureIds: null },
  });

  await app.setNow('2027-04-10T16:00:00Z');
  await page.getByRole('button', { name: 'Add a journal entry' }).click();

  await expect(page).toHaveURL(/journal\/entry\?placeId=us-deva&nightDate=2027-04-09/);
});

test('500 places are virtualized, and keep their scroll position under another screen', async ({
  app,
  page,
}) => {
  await app.open({ path: '/saved', controls: { isOnline: false } });
  await page.evaluate(async () => {
    const { catalog, saved, database } = await duskline.loadRuntime();
    const parks = (await catalog.listParks()).slice(0, 500);
    await database.runTransaction((transaction) =>
      transaction.runAsync(
        `INSERT INTO saved_places (place_id, is_user_spot, name, is_renamed, lat, lon, reminders_on, threshold, created_at)
         SELECT value ->> 'id', 0, value ->> 'name', 0, value ->> 'lat', value ->> 'lon', 1, 70, '' FROM json_each(?)`,
        [JSON.stringify(parks)],
      ),
    );
    await saved.reload();
  });
  const cards = app.getByTestId('saved-card');
  const firstName = await cards.first().getByRole('button').first().getAttribute('aria-label');
  await cards.first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByRole('button', { name: firstName! })).toHaveCount(0);
  expect(await cards.count()).toBeLessThan(30);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(cards.first()).toBeVisible();
  await expect(app.getByText('500 places')).not.toBeInViewport();
});
