import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Written by `expo export`: Hermes bytecode, source maps and metadata.json. */
export const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/native/export');

/** Written by `expo prebuild`: ios/, android/ and a copy of targets/. */
export const PREBUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/native/prebuild');

/** Settings of the build under test. Nothing connects to the address or uses the keys. */
export const BUILD_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  APPLE_TEAM_ID: 'TESTTEAMID',
  GOOGLE_MAPS_IOS_API_KEY: 'test-ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'test-android-key',
};

export function readPrebuildFile(relativePath: string): string {
  return readFileSync(path.join(PREBUILD_DIRECTORY, relativePath), 'utf8');
}
