import { getDeclinationDegrees } from './declination';

const DEATH_VALLEY = { lat: 36.46, lon: -116.87 };

test.each([
  ['Death Valley', DEATH_VALLEY, 11.5],
  ['Lake Tekapo', { lat: -44, lon: 170.48 }, 24.5],
  ['Cape Town', { lat: -33.92, lon: 18.42 }, -26.5],
])('the declination at %s in 2027 has the right size and sign', (_name, location, expectedDegrees) => {
  expect(Math.abs(getDeclinationDegrees(location, Date.UTC(2027, 3, 9)) - expectedDegrees)).toBeLessThan(1);
});

test('a date after the model uses the model’s last value', () => {
  expect(getDeclinationDegrees(DEATH_VALLEY, Date.UTC(2035, 0, 1))).toBeCloseTo(
    getDeclinationDegrees(DEATH_VALLEY, Date.UTC(2029, 9, 30)),
  );
});
