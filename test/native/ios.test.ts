import plist from '@expo/plist';

import { LANGUAGES } from '@/domain/language';

import { BUILD_ENVIRONMENT, readPrebuildFile } from './output';

const PERMISSION_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Added by expo-dev-client, whose build phase deletes it from release builds. */
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

function readPlist(fileName: string) {
  return plist.parse(readPrebuildFile(`ios/Duskline/${fileName}`));
}

describe('the iOS project', () => {
  const info = readPlist('Info.plist');

  it('declares only the permissions that the app uses', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual([DEVELOPMENT_PERMISSION_KEY, ...PERMISSION_KEYS]);
  });

  it("strips the development client's permission from release builds", () => {
    expect(readPrebuildFile('ios/Duskline.xcodeproj/project.pbxproj')).toContain(
      `Delete :${DEVELOPMENT_PERMISSION_KEY}`,
    );
  });

  it('runs in the background only for scheduled tasks', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('has no push entitlement', () => {
    expect(readPlist('Duskline.entitlements')).not.toHaveProperty('aps-environment');
  });

  it('opens duskline:// links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('duskline');
  });

  it('starts in the dark interface style', () => {
    expect(info.UIUserInterfaceStyle).toBe('Dark');
  });

  it('takes the Google Maps key from the environment', () => {
    expect(info.GMSApiKey).toBe(BUILD_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for using the %s APIs',
    (category) => {
      expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );

  it.each(LANGUAGES)('has the app name and every permission prompt in %s', (language) => {
    const strings = readPrebuildFile(`ios/Duskline/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/^\w+(?= = ".+";$)/gm)?.sort()).toEqual(['CFBundleDisplayName', ...PERMISSION_KEYS]);
  });
});
