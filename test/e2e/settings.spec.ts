import type { Page } from '@playwright/test';

import { expect, test } from './support/app';

const NIGHT_VISION_COLOR = 'rgb(255, 90, 31)';
const DEFAULT_TITLE_COLOR = 'rgb(246, 242, 232)';
/** Civil twilight in Las Vegas ends at 19:35 on 9 April 2027, and begins at 05:48 the next morning. */
const BEFORE_DUSK = '2027-04-10T02:30:00Z';
const AFTER_DUSK = '2027-04-10T02:40:00Z';
const AFTER_DAWN = '2027-04-10T12:55:00Z';

const getTitle = (page: Page) => page.getByRole('heading', { name: 'Settings' });

test('acceptance 10: automatic night vision turns the theme red at dusk without user action', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings', now: BEFORE_DUSK });
  await page.getByRole('radio', { name: 'Dusk to dawn' }).click();
  await expect(getTitle(page)).toHaveCSS('color', DEFAULT_TITLE_COLOR);

  await app.setNow(AFTER_DUSK);

  await expect(getTitle(page)).toHaveCSS('color', NIGHT_VISION_COLOR);
});

test('automatic night vision ends at dawn', async ({ app, page }) => {
  await app.open({ path: '/settings', now: AFTER_DUSK, settings: { nightVision: 'auto' } });
  await expect(getTitle(page)).toHaveCSS('color', NIGHT_VISION_COLOR);

  await app.setNow(AFTER_DAWN);

  await expect(getTitle(page)).toHaveCSS('color', DEFAULT_TITLE_COLOR);
});

test('one tap in the brand bar turns night vision on, and it survives a restart', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Turn night vision on' }).click();

  await app.restart('/settings');

  await expect(getTitle(page)).toHaveCSS('color', NIGHT_VISION_COLOR);
});

test('imperial units change distances', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await page.getByRole('button', { name: /^Units/ }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await expect(page.getByRole('slider', { name: 'Search radius' })).toHaveAttribute(
    'aria-valuetext',
    '93 mi',
  );
});

test('a larger radius reaches Tonight', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await page.getByRole('slider', { name: 'Search radius' }).press('ArrowRight');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(app.getByTestId('darkest-place')).toContainText('Darkest within 175 km');
});
