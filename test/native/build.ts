// Produces the output that this directory's tests read. --skip-export runs only the fast prebuild step.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  BUILD_ENVIRONMENT,
  EXPORT_DIRECTORY,
  PLATFORMS,
  PREBUILD_DIRECTORY,
  REPOSITORY_ROOT,
} from './output';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'src',
  'targets',
  'tsconfig.json',
];

function runExpo(args: string[], cwd: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...BUILD_ENVIRONMENT, CI: '1', EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
  });
}

/** Runs in a temporary copy, because prebuild rewrites package.json and replaces ios/ and android/. */
function generateNativeProjects(): void {
  const projectCopy = mkdtempSync(path.join(tmpdir(), 'duskline-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS.filter((name) => existsSync(path.join(REPOSITORY_ROOT, name)))) {
      cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectCopy, input), {
        recursive: true,
        filter: (source) => path.basename(source) !== 'node_modules',
      });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectCopy);

    rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
    // The Xcode project refers to targets/ beside ios/.
    for (const name of [...PLATFORMS, 'targets']) {
      cpSync(path.join(projectCopy, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
    }
  } finally {
    rmSync(projectCopy, { recursive: true, force: true });
  }
}

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY], REPOSITORY_ROOT);
}

const { values } = parseArgs({ options: { 'skip-export': { type: 'boolean' } } });

generateNativeProjects();
if (!values['skip-export']) {
  exportBundles();
}
