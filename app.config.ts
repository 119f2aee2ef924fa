// Lets this file and the local config plugins import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ios as permissionPrompts } from './assets/locales/en.json';
import { version } from './package.json';
import { readBuildSettings } from './plugins/buildSettings';
import { listDevicePlugins } from './plugins/devicePlugins';
import { LANGUAGES } from './src/domain/language';

const APPLICATION_ID = 'app.duskline';
const APP_GROUP = `group.${APPLICATION_ID}`;
const BLACK = '#000000';
const NAVY = '#081329';
const GOLD = '#DDB05C';

/** A function, because Expo caches this module before it sets NODE_ENV and loads .env. */
export default function createConfig(): ExpoConfig {
  const { apiUrl, appleTeamId, googleMapsKeys } = readBuildSettings(process.env);

  return {
    name: 'Duskline',
    slug: 'duskline',
    scheme: 'duskline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BLACK,
    primaryColor: GOLD,
    icon: './assets/images/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId,
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        // The reasons that React Native and the Expo modules declare in their own manifests.
        NSPrivacyAccessedAPITypes: Object.entries({
          NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
          NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
          NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
          NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
        }).map(([NSPrivacyAccessedAPIType, NSPrivacyAccessedAPITypeReasons]) => ({
          NSPrivacyAccessedAPIType,
          NSPrivacyAccessedAPITypeReasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      // Auto Backup would copy the journal and saved places off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: NAVY,
      },
      // Without it, Android 12 and later give the sky chart only five sensor readings a second.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      // Declared by the project template or a library, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.WRITE_SETTINGS',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      // Mods run in reverse order of this list, so the first plugin sees every other plugin's result.
      './plugins/withoutPushEntitlement.ts',
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-background-task',
      ['expo-dev-client', { addGeneratedScheme: false }],
      [
        'expo-image-picker',
        {
          photosPermission: permissionPrompts.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: [...LANGUAGES] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionPrompts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: permissionPrompts.NSMotionUsageDescription,
        },
      ],
      ['expo-navigation-bar', { enforceContrast: false }],
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: GOLD }],
      ['expo-sensors', { motionPermission: permissionPrompts.NSMotionUsageDescription }],
      // A black background and a dim logo preserve dark adaptation when the app starts in the field.
      [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BLACK },
      ],
      ['expo-status-bar', { style: 'light' }],
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android },
      ],
      ...listDevicePlugins(APPLICATION_ID, APP_GROUP),
    ],
    extra: {
      apiUrl,
      hasGoogleMapsKey: { ios: Boolean(googleMapsKeys.ios), android: Boolean(googleMapsKeys.android) },
    },
  };
}
