import type { Page } from '@playwright/test';

import { type AppDriver, expect, LAS_VEGAS, test } from './support/app';

/** Great Basin on the night of a new Moon with about 9 hours of darkness, and no other place in the radius. */
const DARK_NEW_MOON = {
  origin: { lat: 39, lon: -114.3 },
  now: '2027-03-07T21:00:00Z',
  settings: { radiusKm: 25 },
};

const getDial = (page: Page) => page.getByRole('slider', { name: 'Night' });
const readTotal = async (app: AppDriver) => Number(await app.getByTestId('dial-total').textContent());
const waitForForecast = (app: AppDriver) => app.getByText(/Forecast updated/).waitFor();

test('acceptance 02: a clear, dark new-Moon night scores 90 or more with no cap line', async ({ app }) => {
  await app.open({ ...DARK_NEW_MOON, weather: 'clear' });
  await waitForForecast(app);

  await expect(app.getByTestId('darkest-place')).toContainText('Great Basin');
  expect(await readTotal(app)).toBeGreaterThanOrEqual(90);
  await expect(app.getByTestId('cap-line')).toHaveCount(0);
});

test('acceptance 03: 90% cloud caps the same night at 20, and the cap line names clouds', async ({ app }) => {
  await app.open({ ...DARK_NEW_MOON, weather: 'cloudy' });
  await waitForForecast(app);

  expect(await readTotal(app)).toBeLessThanOrEqual(20);
  await expect(app.getByTestId('cap-line')).toContainText('Clouds cap this night');
});

test('acceptance 12: stepping the dial announces the next date, place and score', async ({ app, page }) => {
  await app.open(DARK_NEW_MOON);
  await waitForForecast(app);

  await getDial(page).press('ArrowUp');

  await expect(getDial(page)).toHaveAttribute(
    'aria-valuetext',
    /^Monday, March 8\. Great Basin\. \d+ out of 100/,
  );
  await expect(getDial(page)).toHaveAttribute(
    'aria-valuetext',
    new RegExp(`${await readTotal(app)} out of 100`),
  );
});

test('the dial keeps focus through 14 increments and stops at night 13', async ({ app, page }) => {
  await app.open();
  await getDial(page).focus();

  for (let step = 0; step < 14; step += 1) await page.keyboard.press('ArrowUp');

  await expect(getDial(page)).toBeFocused();
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', /^Thursday, April 22/);
});

test('dragging the dial to the left steps to later nights', async ({ app, page }) => {
  await app.open();

  await app.dragSideways(getDial(page), -150);

  await expect(getDial(page)).toHaveAttribute('aria-valuenow', '3');
});

test('tapping a bar of the strip selects that night', async ({ app, page }) => {
  await app.open();
  await waitForForecast(app);

  await app.getByTestId('night-strip').tap({ position: { x: 350, y: 20 } });

  await expect(getDial(page)).toHaveAttribute('aria-valuenow', '13');
});

test('the first run explains location, then starts from the device position', async ({ app, page }) => {
  await app.open({ origin: null, controls: { locationPermission: 'undetermined', position: LAS_VEGAS } });
  await expect(app.getByText(/Your position stays on this phone/)).toBeVisible();

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(app.getByText('Near Las Vegas · 150 km')).toBeVisible();
});

for (const town of ['Las Vegas', 'Munich', 'Christchurch']) {
  test(`after a refusal, picking ${town} shows a park with a forecast from the server`, async ({
    app,
    page,
  }) => {
    await app.open({
      origin: null,
      now: new Date().toISOString(),
      weather: 'server',
      controls: { locationPermission: 'denied' },
    });
    await page.getByRole('button', { name: 'Use my location' }).click();

    await page.getByRole('textbox').fill(town);
    await page
      .getByRole('button', { name: new RegExp(`^${town} Town`) })
      .first()
      .click();

    await expect(app.getByTestId('darkest-place')).toContainText('Darkest within 150 km');
    await expect(app.getByTestId('darkest-place')).toContainText('· Forecast');
  });
}

test('the forecast survives a restart, and a failing server leaves it with its age', async ({ app }) => {
  await app.open();
  await waitForForecast(app);
  await app.setControls({ apiMode: '429' });
  await app.setNow('2027-04-10T00:00:00Z');

  await app.restart();

  await expect(app.getByText('The server is busy. Forecast updated 3 h ago')).toBeVisible();
  await expect(app.getByTestId('darkest-place')).toContainText('· Forecast');
});

test('an empty response leaves usual clouds and names the unknown feeds', async ({ app }) => {
  await app.open({ controls: { apiMode: 'empty' } });

  await expect(app.getByTestId('cap-line')).toContainText('Forecast and smoke unknown');
  await expect(app.getByTestId('darkest-place')).toContainText('Usual clouds only');
});

test('tonight rolls over at sunrise while the screen is open', async ({ app, page }) => {
  await app.open({ now: '2027-04-10T12:00:00Z' });
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', /^Tonight\. Friday, April 9/);

  await app.setNow('2027-04-10T14:00:00Z');

  await expect(getDial(page)).toHaveAttribute('aria-valuetext', /^Tonight\. Saturday, April 10/);
});

test('a poor night points to the nearest dark land', async ({ app }) => {
  await app.open({ weather: 'storm' });

  await expect(app.getByText('Nearest dark land')).toBeVisible();
  await expect(app.getByText(/^\d+ km [a-z-]+$/)).toBeVisible();
});
