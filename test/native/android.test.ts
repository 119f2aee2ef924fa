import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';

import { BUILD_ENVIRONMENT, PREBUILD_DIRECTORY, readPrebuildFile } from './output';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function readManifest() {
  return readAndroidManifestAsync(path.join(PREBUILD_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'));
}

async function readPermissions({ isRemoved }: { isRemoved: boolean }) {
  const { manifest } = await readManifest();
  return manifest['uses-permission']
    ?.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('the Android project', () => {
  it('declares only the permissions that the app uses', async () => {
    expect(await readPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that library manifests would merge in', async () => {
    expect(await readPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'ACTIVITY_RECOGNITION',
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'WRITE_EXTERNAL_STORAGE',
        'WRITE_SETTINGS',
      ]),
    );
  });

  it('opts out of Auto Backup', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$['android:allowBackup']).toBe('false');
  });

  it('opens duskline:// links', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toEqual(['duskline']);
  });

  it('takes the Google Maps key from the environment', async () => {
    expect(getMainApplicationMetaDataValue(await readManifest(), 'com.google.android.geo.API_KEY')).toBe(
      BUILD_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY,
    );
  });

  it.each(['splashscreen_background', 'activityBackground'])('sets %s to black', (colorName) => {
    expect(readPrebuildFile('android/app/src/main/res/values/colors.xml')).toContain(
      `<color name="${colorName}">#000000</color>`,
    );
  });

  it.each(LANGUAGES)('lists %s in the per-app language setting', (language) => {
    expect(readPrebuildFile('android/app/src/main/res/xml/locales_config.xml')).toContain(
      `android:name="${language}"`,
    );
  });
});
