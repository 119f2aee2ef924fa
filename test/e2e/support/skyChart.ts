import type { AppDriver } from './app';

/** 04:00 at Death Valley on 10 April 2027: no Moon, and the Milky Way's core in the south-southeast. */
export const BEFORE_DAWN = '2027-04-10T11:00:00Z';
export const DEATH_VALLEY_CHART = '/place/us-deva/sky';

export async function waitForChart(app: AppDriver): Promise<void> {
  await app.page.locator('[data-testid="constellation-lines"][d*="L"]').waitFor({ state: 'attached' });
  await app.page.locator('[data-testid^="label:"]').first().waitFor({ state: 'attached' });
}

/** Opens `path` on a phone that has motion sensors. */
export async function restartWithSensors(app: AppDriver, path: string): Promise<void> {
  await app.page.addInitScript(() => (globalThis.hasMotionSensors = true));
  await app.restart(path);
  await waitForChart(app);
  await app.page.getByRole('switch', { name: 'Follow the phone' }).waitFor();
}

/** The azimuth is magnetic, as a sensor reports it. */
export async function pointPhone(
  app: AppDriver,
  azimuthDegrees: number,
  altitudeDegrees: number,
): Promise<void> {
  await app.page.evaluate((detail) => dispatchEvent(new CustomEvent('phonepointing', { detail })), {
    azimuthDegrees,
    altitudeDegrees,
  });
}
