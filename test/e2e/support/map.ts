import type { Locator } from '@playwright/test';

import type { AppDriver } from './app';

export function getMarker(app: AppDriver, label: RegExp): Locator {
  return app.getByTestId('map-marker').and(app.page.getByLabel(label));
}

/** Waits until the markers are drawn and no forecast is pending. */
export async function waitForMarkers(app: AppDriver): Promise<void> {
  await getMarker(app, /out of 100/)
    .first()
    .waitFor();
  await waitForForecasts(app);
}

export async function waitForForecasts(app: AppDriver): Promise<void> {
  await app.getByText(/Getting the forecast|No forecast yet/).waitFor({ state: 'hidden' });
}

/** Holds the pointer down at a position on the screen until the spot's card opens. */
export async function longPressMap(app: AppDriver, x: number, y: number): Promise<void> {
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.getByRole('button', { name: 'Save spot here' }).waitFor();
  await app.page.mouse.up();
}
