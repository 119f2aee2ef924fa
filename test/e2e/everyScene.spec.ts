import AxeBuilder from '@axe-core/playwright';
import { PNG } from 'pngjs';

import { expect, test } from './support/app';
import { listScenes, openScene, waitForAnimations } from '../scenes/support/scene';

/** The night-vision colour is (255, 90, 31). Antialiasing and translucency only darken it. */
const MAX_GREEN = 100;
const MAX_BLUE = 44;

function countWhiteOrBluePixels(screenshot: Buffer): number {
  const { data } = PNG.sync.read(screenshot);
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = [
      data.readUInt8(offset),
      data.readUInt8(offset + 1),
      data.readUInt8(offset + 2),
    ];
    if (green > MAX_GREEN || blue > MAX_BLUE || blue > red + 2) count += 1;
  }
  return count;
}

for (const scene of listScenes()) {
  test(`${scene.name} is accessible, and has no white or blue pixel in night vision`, async ({
    app,
    page,
  }) => {
    await openScene(app, scene);

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html.slice(0, 200)) }));
    expect.soft(seriousViolations).toEqual([]);

    // The browser draws its own white focus ring, which a phone does not.
    await page.addStyleTag({ content: ':focus-visible { outline: none !important; }' });
    await app.updateSettings({ nightVision: 'on' });
    await page.setViewportSize({ width: 390, height: 2000 });
    await waitForAnimations(app);
    await expect.poll(async () => countWhiteOrBluePixels(await page.screenshot())).toBe(0);
  });
}
