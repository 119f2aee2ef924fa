import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { normalizeLongitude, RADIANS_PER_DEGREE } from '@/domain/geo/angle';
import { getDeclinationDegrees } from '@/domain/skyChart/declination';
import { addHeading, getViewPosition, type Orientation } from '@/domain/skyChart/orientation';

import { createDeviceMotion } from './motion';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const isIos = Platform.OS === 'ios';

/** Each platform's alpha, beta and gamma in degrees, and the magnetic direction of the phone's back. */
const POSES = [
  { name: 'tilted down, facing north', ios: [-90, 60, 0], android: [0, 60, 0], azimuth: 0, altitude: -30 },
  { name: 'upright, facing west', ios: [0, 90, 0], android: [90, 90, 0], azimuth: 270, altitude: 0 },
  { name: 'raised, facing east', ios: [0, 60, 180], android: [90, 60, 180], azimuth: 90, altitude: 30 },
  {
    name: 'raised high, facing south',
    ios: [-90, 20, 180],
    android: [0, 20, 180],
    azimuth: 180,
    altitude: 70,
  },
  { name: 'on its side, facing east', ios: [-90, 0, -135], android: [0, 0, -135], azimuth: 90, altitude: 45 },
];

const SITES = [
  { site: 'Death Valley', location: { lat: 36.46, lon: -116.87 }, declination: 11.5 },
  { site: 'Lake Tekapo', location: { lat: -44, lon: 170.48 }, declination: 24.5 },
];

function emitMeasurement(measurement: object): Orientation | undefined {
  const listener = jest.fn();
  createDeviceMotion().subscribe(listener);
  jest.mocked(DeviceMotion.addListener).mock.lastCall![0](measurement as DeviceMotionMeasurement);
  return listener.mock.lastCall?.[0];
}

describe.each(SITES)('at $site', ({ location, declination }) => {
  test.each(POSES)(
    'a phone $name gives the true direction within 1°',
    ({ ios, android, azimuth, altitude }) => {
      const [alpha, beta, gamma] = (isIos ? ios : android).map((degrees) => degrees * RADIANS_PER_DEGREE);

      const orientation = emitMeasurement({ rotation: { alpha, beta, gamma } })!;
      const view = getViewPosition(
        addHeading(orientation, getDeclinationDegrees(location, Date.UTC(2027, 3, 9))),
      );

      expect(Math.abs(normalizeLongitude(view.azimuthDegrees - azimuth - declination))).toBeLessThan(1);
      expect(view.altitudeDegrees).toBeCloseTo(altitude);
    },
  );
});

test('a measurement without a rotation is skipped', () => {
  expect(emitMeasurement({ interval: 16 })).toBeUndefined();
});

test('a phone without the sensors is reported as unavailable', async () => {
  jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValueOnce(false);

  expect(await createDeviceMotion().hasSensors()).toBe(false);
});
