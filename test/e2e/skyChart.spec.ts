import { expect, test } from './support/app';
import {
  BEFORE_DAWN,
  DEATH_VALLEY_CHART,
  pointPhone,
  restartWithSensors,
  waitForChart,
} from './support/skyChart';

test('without sensors the chart says why, and a drag turns it', async ({ app, page }) => {
  await app.open({ path: DEATH_VALLEY_CHART });
  await waitForChart(app);
  await expect(app.getByText(/no motion sensors/)).toBeVisible();

  await app.dragSideways(page.getByRole('img', { name: /Sky chart for Death Valley/ }), -150);

  await expect(app.getByText('Facing SSW')).toBeVisible();
});

test('the list gives each object’s direction, and picking one turns the chart to it', async ({
  app,
  page,
}) => {
  await app.open({ path: DEATH_VALLEY_CHART, now: BEFORE_DAWN });
  await page.getByRole('button', { name: 'Find something in the sky' }).click();

  await page.getByRole('textbox').fill('POLARIS ');
  await page.getByRole('button', { name: /Polaris North · 36° up/ }).click();

  await expect(app.getByText('Facing N', { exact: true })).toBeVisible();
  await expect(app.getByTestId('reticle')).toHaveCSS('opacity', '1');
});

test('a tap on a star makes it the target', async ({ app, page }) => {
  await app.open({ path: DEATH_VALLEY_CHART, now: BEFORE_DAWN });
  const label = app.getByTestId('label:star:80763');
  await expect(label).toHaveCSS('opacity', '1');

  await label.click({ force: true });

  await expect(page.getByRole('button', { name: 'Stop looking for Antares' })).toBeVisible();
});

test('a target below the horizon offers the time to see it', async ({ app, page }) => {
  await app.open({ path: `${DEATH_VALLEY_CHART}?targetId=core` });

  await page.getByRole('button', { name: /Show it at 4:/ }).click();

  await expect(app.getByText(/South · 24° up/)).toBeVisible();
});

test('zooming in pushes a star at the edge off the screen', async ({ app, page }) => {
  await app.open({ path: DEATH_VALLEY_CHART, now: BEFORE_DAWN });
  const label = app.getByTestId('label:star:85927');
  await expect(label).toHaveCSS('opacity', '1');

  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 4 });

  await expect(label).toHaveCSS('opacity', '0');
});

test('the arrow and the directions lead to the target', async ({ app }) => {
  await app.open({ now: BEFORE_DAWN });
  await restartWithSensors(app, `${DEATH_VALLEY_CHART}?targetId=core`);

  await pointPhone(app, 60, 22);
  await expect(app.getByText('Turn right 90 degrees')).toBeVisible();
  await expect(app.getByTestId('arrow')).toHaveCSS('opacity', '1');

  await pointPhone(app, 151, 22);
  await expect(app.getByText('Straight ahead: Milky Way core')).toBeVisible();
  await expect(app.getByTestId('arrow')).toHaveCSS('opacity', '0');
});

test('a sideways drag corrects the compass until it is reset', async ({ app, page }) => {
  await app.open({ now: BEFORE_DAWN });
  await restartWithSensors(app, DEATH_VALLEY_CHART);
  await pointPhone(app, 78, 20);
  await expect(app.getByText('Facing E', { exact: true })).toBeVisible();

  await app.dragSideways(page.getByRole('img', { name: /Sky chart/ }), -150);
  await expect(app.getByText('Facing ESE')).toBeVisible();

  await page.getByRole('button', { name: /Compass corrected by/ }).click();
  await expect(app.getByText('Facing E', { exact: true })).toBeVisible();
});

test('spreading two fingers zooms in', async ({ app, page }) => {
  await app.open({ path: DEATH_VALLEY_CHART, now: BEFORE_DAWN });
  const label = app.getByTestId('label:star:85927');
  await expect(label).toHaveCSS('opacity', '1');
  const session = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 160; spread += 20) {
    const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195, y: 330 + offset }));
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }

  await expect(label).toHaveCSS('opacity', '0');
});

test('isNightVision turns the chart red while the setting is off', async ({ app }) => {
  await app.open({ path: `${DEATH_VALLEY_CHART}?isNightVision=true`, settings: { nightVision: 'off' } });

  await expect(app.getByText('Where to look')).toHaveCSS('color', 'rgb(255, 90, 31)');
});
