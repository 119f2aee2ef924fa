import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createDeviceDisplay } from './display';

jest.mock('expo-brightness', () => ({
  BrightnessMode: jest.requireActual('expo-brightness').BrightnessMode,
  getBrightnessAsync: jest.fn(async () => 0.5),
  getSystemBrightnessModeAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

test.each([
  [Brightness.BrightnessMode.UNKNOWN, 0.5],
  [Brightness.BrightnessMode.MANUAL, 0.5],
  [Brightness.BrightnessMode.AUTOMATIC, null],
])('in brightness mode %s the level is %s', async (mode, expectedLevel) => {
  jest.mocked(Brightness.getSystemBrightnessModeAsync).mockResolvedValue(mode);

  expect(await createDeviceDisplay().getBrightness()).toBe(expectedLevel);
});

test('a restore removes the override on Android and sets the previous level on iOS', async () => {
  const isAndroid = Platform.OS === 'android';

  await createDeviceDisplay().restoreBrightness(0.8);

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls).toEqual(isAndroid ? [] : [[0.8]]);
});
