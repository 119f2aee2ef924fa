import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_ROOT } from './output';

describe('a production export', () => {
  it.each(['', 'http://api.example.com'])('fails when EXPO_PUBLIC_API_URL is %p', (apiUrl) => {
    const outputDirectory = path.join(REPOSITORY_ROOT, 'build/native/refused');
    // Jest sets NODE_ENV, which Expo would keep instead of choosing `production`.
    const environment = {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    };
    Reflect.deleteProperty(environment, 'NODE_ENV');

    const { status, stderr } = spawnSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--platform', 'ios', '--output-dir', outputDirectory],
      {
        cwd: REPOSITORY_ROOT,
        encoding: 'utf8',
        env: environment,
      },
    );

    expect(status).toBe(1);
    expect(stderr).toContain('A production build needs EXPO_PUBLIC_API_URL to be an https:// URL');
  });
});
