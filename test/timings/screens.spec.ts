/** Prints how long each interaction takes from the input to its result, React and layout included. It sets no limit. */
import type { Locator, Page } from '@playwright/test';

import { type AppDriver, test } from '../e2e/support/app';

const MUNICH = { lat: 48.14, lon: 11.58 };
/** Lets requests and deferred work of the previous step finish. */
const IDLE_MS = 1_500;

/** The time from a click or arrow key on `target` to the frame after `selector` matches, measured in the page. */
async function printInteraction(
  page: Page,
  name: string,
  target: Locator,
  selector: string,
  key?: string,
): Promise<void> {
  await page.waitForTimeout(IDLE_MS);
  const durationMs = await target.evaluate(
    async (element: HTMLElement, [resultSelector, pressedKey]) => {
      const startMs = performance.now();
      if (pressedKey) element.dispatchEvent(new KeyboardEvent('keydown', { key: pressedKey, bubbles: true }));
      else element.click();
      do await new Promise(requestAnimationFrame);
      while (!document.querySelector(resultSelector));
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - startMs;
    },
    [selector, key] as const,
  );
  console.log(`${name}: ${durationMs.toFixed(0)} ms`);
}

const selectTestId = (testId: string) => `[data-testid="${testId}"]`;
const getTab = ({ page }: AppDriver, name: string) => page.getByRole('tab', { name });

for (const radiusKm of [150, 500]) {
  test(`Tonight at ${radiusKm} km`, async ({ app, page }) => {
    await app.open({ origin: MUNICH, settings: { radiusKm } });
    for (const index of [1, 2, 3]) {
      await printInteraction(
        page,
        `dial step ${index}, ${radiusKm} km`,
        page.getByRole('slider'),
        `[aria-valuenow="${index}"]`,
        'ArrowUp',
      );
    }
  });
}

test('Place and its screens', async ({ app, page }) => {
  await app.open();
  await printInteraction(
    page,
    'open Place',
    app.getByTestId('darkest-place'),
    selectTestId('timeline-total'),
  );
  const timeline = page.getByRole('slider', { name: 'Next 30 nights' });
  await printInteraction(
    page,
    'timeline step',
    timeline,
    '[aria-valuemax="29"][aria-valuenow="1"]',
    'ArrowUp',
  );
  await printInteraction(page, 'open the Sky tab', getTab(app, 'Sky'), '[aria-label^="Jupiter"]');
  await printInteraction(
    page,
    'open the sky chart',
    page.getByRole('button', { name: /^Jupiter/ }),
    `${selectTestId('constellation-lines')}[d*="L"]`,
  );
});

test('Browse and Map', async ({ app, page }) => {
  await app.open({ origin: { lat: -33.87, lon: 151.21 } });
  await getTab(app, 'Browse').click();
  await printInteraction(
    page,
    'open the largest country',
    page.getByRole('button', { name: /^Australia/ }).first(),
    selectTestId('park-row'),
  );
  await printInteraction(page, 'open the map', getTab(app, 'Map'), selectTestId('map-marker'));
});
