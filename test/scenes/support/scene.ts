import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { AppDriver, OpenOptions } from '../../e2e/support/app';

/** One screen in one state. Every scene is screenshot, scanned for accessibility and checked in night vision. */
export interface Scene extends OpenOptions {
  name: string;
  /** Brings the opened app to the state, in English, and waits until that state is on screen. */
  prepare(app: AppDriver): Promise<unknown>;
}

const SCENE_DIRECTORY = join(__dirname, '..');

/** The default exports of the files in test/scenes. */
export function listScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => (loadModule(join(SCENE_DIRECTORY, fileName)) as { default: Scene[] }).default);
}

/** Longer than the app's transitions. */
const ANIMATION_SETTLE_MS = 450;

export async function waitForAnimations(app: AppDriver): Promise<void> {
  await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
}

export async function openScene(app: AppDriver, scene: Scene): Promise<void> {
  await app.open(scene);
  await scene.prepare(app);
  await waitForAnimations(app);
}
