import { computeCivilNight, getSunAltitudeDegrees } from './twilight';

test('the Sun is at −6° at civil dusk and dawn', () => {
  const munich = { lat: 48.137, lon: 11.575, timeZone: 'Europe/Berlin' };
  const { startMs, endMs } = computeCivilNight(munich, '2027-01-10')!;
  expect(getSunAltitudeDegrees(munich, startMs)).toBeCloseTo(-6, 1);
  expect(getSunAltitudeDegrees(munich, endMs)).toBeCloseTo(-6, 1);
});

test('Reykjavík has no civil night at midsummer', () => {
  expect(
    computeCivilNight({ lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' }, '2027-06-21'),
  ).toBeNull();
});
