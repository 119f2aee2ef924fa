import type { Page } from '@playwright/test';

import { type AppDriver, expect, test } from './support/app';
import { getMarker, waitForMarkers } from './support/map';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();

/** Visits every screen that shows tonight's score for Death Valley, and expects the one on Tonight's dial. */
async function expectDialScoreEverywhere(app: AppDriver): Promise<string> {
  const { page } = app;
  await expect(app.getByTestId('darkest-place')).toContainText(/Death Valley.*Forecast/);
  const total = await app.getByTestId('dial-total').innerText();

  await openTab(page, 'Browse');
  await page
    .getByRole('button', { name: /^United States/ })
    .first()
    .click();
  await page.getByText('Nearest', { exact: true }).click();
  const row = app.getByTestId('park-row').filter({ hasText: 'Death Valley' });
  await expect(row.getByTestId('score-total')).toHaveText(total);
  await page.getByRole('button', { name: 'Countries' }).click();

  await openTab(page, 'Map');
  await waitForMarkers(app);
  await expect(getMarker(app, /^Death Valley/)).toHaveText(total);

  await openTab(page, 'Saved');
  await expect(app.getByTestId('score-total')).toHaveText(total);

  await openTab(page, 'Tonight');
  await app.getByTestId('darkest-place').click();
  await expect(app.getByTestId('place-score').getByTestId('score-total')).toHaveText(total);
  await expect(app.getByTestId('timeline-total')).toHaveText(total);
  await expect(app.getByTestId('calendar-2027-04-09').getByTestId('calendar-total')).toHaveText(total);

  await app.getByTestId('calendar-2027-04-09').click();
  await expect(app.getByTestId('cloud-source')).toBeVisible();
  await expect(app.getByTestId('dial-total')).toHaveText(total);
  await goBack(page);
  await goBack(page);
  return total;
}

test('one place and night have one score on every screen, before and after a refresh', async ({ app }) => {
  test.slow();
  await app.open({ origin: { lat: 36.3, lon: -116.7 }, settings: { radiusKm: 25 } });
  await app.savePlace('us-deva');
  const totalBefore = await expectDialScoreEverywhere(app);

  app.weather = 'cloudy';
  await app.setNow('2027-04-09T23:00:00Z');
  await expect(app.getByTestId('cap-line')).toContainText('Clouds cap this night');
  const totalAfter = await expectDialScoreEverywhere(app);

  expect(Number(totalAfter)).toBeLessThan(Number(totalBefore));
});
