import { existsSync } from 'node:fs';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const APP_PORT = 8101;
const API_PORT = 8100;
const SERVER_SETTINGS_PATH = 'server/.env';
const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/duskline';

/** The address of an app that is already running. When it is set, Playwright starts no server. */
const externalBaseUrl = process.env.E2E_BASE_URL;

/** Returns DATABASE_URL with the database name replaced, so that tests never write to the dev database. */
function getTestDatabaseUrl(): string {
  if (existsSync(SERVER_SETTINGS_PATH)) {
    process.loadEnvFile(SERVER_SETTINGS_PATH);
  }
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = '/duskline_e2e';
  return url.href;
}

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'server',
    command: `poetry run python -m dev --host 127.0.0.1 --port ${API_PORT} --scenario mixed`,
    cwd: 'server',
    env: { DATABASE_URL: getTestDatabaseUrl() },
    url: `http://127.0.0.1:${API_PORT}/health`,
    timeout: 120_000,
  },
  {
    name: 'app',
    command: `expo export dev --platform web && sirv dev/dist --single --no-ignores --quiet --host 127.0.0.1 --port ${APP_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(API_PORT) },
    url: `http://127.0.0.1:${APP_PORT}`,
    timeout: 900_000,
  },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalBaseUrl ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    colorScheme: 'dark',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '**/*.spec.ts' },
    { name: 'timings', testDir: 'test/timings', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '**/*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: externalBaseUrl ? [] : webServers,
});
