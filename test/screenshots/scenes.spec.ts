import type { Settings } from '@/data/user/settings';

import { type AppDriver, test } from '../e2e/support/app';
import { listScenes, openScene, waitForAnimations } from '../scenes/support/scene';

interface Variant {
  width: number;
  height: number;
  settings?: Partial<Settings>;
  fontScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  default: { width: 390, height: 844 },
  full: { width: 390, height: 1700 },
  night: { width: 390, height: 844, settings: { nightVision: 'on' } },
  'de-320': { width: 320, height: 1400, settings: { language: 'de' } },
  'ja-430': { width: 430, height: 932, settings: { language: 'ja' } },
  'es-390': { width: 390, height: 1400, settings: { language: 'es' } },
  'fr-390': { width: 390, height: 1400, settings: { language: 'fr' } },
  'largest-text': { width: 390, height: 2400, fontScale: 3.1 },
};

/** SCREENSHOT_VARIANTS is a comma-separated subset of the names above. */
const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function applyVariant(
  app: AppDriver,
  { width, height, settings, fontScale = 1 }: Variant,
): Promise<void> {
  await app.page.setViewportSize({ width, height });
  await app.setControls({ preferences: { fontScale } });
  await app.page.evaluate(async () => (await duskline.loadRuntime()).environment.readPreferences());
  await app.updateSettings({ language: 'system', nightVision: 'off', ...settings });
  await waitForAnimations(app);
}

for (const scene of listScenes()) {
  test(`${scene.name}`, async ({ app, page }) => {
    await openScene(app, scene);
    for (const [name, variant] of Object.entries(VARIANTS)) {
      if (!variantNames.includes(name)) continue;
      if (name !== 'default') await applyVariant(app, variant);
      await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });
    }
  });
}
