import { expect, test } from './support/app';

test('the language changes without a restart, on the screen below too', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.getByRole('button', { name: 'Zurück', exact: true }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /Freitag, 9\. April/);
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('the app follows the phone, in dates and place names too', async ({ app, page }) => {
    await app.open({ origin: { lat: 36.3, lon: -116.7 }, settings: { radiusKm: 25 } });

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /4月9日金曜日.*デス・?[バヴ]/);
  });
});
