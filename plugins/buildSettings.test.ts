import { readBuildSettings } from './buildSettings';

describe('readBuildSettings', () => {
  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses the API address %p in a production build',
    (apiUrl) => {
      expect(() => readBuildSettings({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        'EXPO_PUBLIC_API_URL',
      );
    },
  );

  it.each(['preview', 'production'])('refuses a missing API address in the EAS profile %s', (profile) => {
    expect(() => readBuildSettings({ EAS_BUILD_PROFILE: profile })).toThrow('received no value');
  });

  it('accepts an HTTPS address with surrounding whitespace in a production build', () => {
    const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: ' https://api.example.com\n' };

    expect(readBuildSettings(environment).apiUrl).toBe('https://api.example.com');
  });

  it('accepts a LAN address over HTTP in development', () => {
    const environment = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.20:8000' };

    expect(readBuildSettings(environment).apiUrl).toBe('http://192.168.1.20:8000');
  });

  it('treats a blank Google Maps key as missing', () => {
    const environment = { GOOGLE_MAPS_IOS_API_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_API_KEY: ' ' };

    expect(readBuildSettings(environment).googleMapsKeys).toEqual({ ios: 'ios-key', android: undefined });
  });
});
