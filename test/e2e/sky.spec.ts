import { expect, test } from './support/app';

test('Field mode counts down offline, with location denied and no stored origin', async ({ app, page }) => {
  await app.open({
    path: '/place/us-deva/field',
    now: '2027-04-10T03:05:00Z',
    origin: null,
    controls: { isOnline: false, locationPermission: 'denied' },
  });
  const timer = page.getByRole('timer');

  await expect(timer).toHaveAccessibleName(/^True darkness in \d+\smin, at 8:45\sPM$/);
  await expect(timer).not.toHaveText((await timer.textContent()) ?? '');
  await page.getByRole('button', { name: 'Where to look' }).click();
  await expect(page).toHaveURL(/\/place\/us-deva\/sky\?isNightVision=true/);
  expect(app.apiRequests).toEqual([]);
});

test('a sky-list row opens the chart on that object at its best time', async ({ app, page }) => {
  await app.open({ path: '/place/us-deva/night/2027-04-09' });
  const row = page.getByRole('button', { name: /^Jupiter/ });
  const [bestTime = ''] = /\d+:\d\d\sPM/.exec((await row.getAttribute('aria-label')) ?? '') ?? [];

  await row.click();

  await expect(page).toHaveURL(/\/place\/us-deva\/sky\?.*targetId=planet%3Ajupiter/);
  await expect(app.getByText('Jupiter', { exact: true }).first()).toBeVisible();
  await expect(app.getByText(bestTime, { exact: true }).first()).toBeVisible();
});

test.describe('with the device in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('Field mode gives dusk in the time of the place', async ({ app, page }) => {
    await app.open({ path: '/place/point_44.4287_-110.5885/field', now: '2027-01-09T00:00:00Z' });

    await expect(page.getByRole('timer')).toHaveAccessibleName(/at 6:4[45]\sPM$/);
  });
});
