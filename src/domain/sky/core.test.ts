import { BERLIN, buildSkyList, DEATH_VALLEY, LAKE_TEKAPO, TROMSO } from '@test/support/sky';

import { getMoonAltitudeDegrees } from '../astronomy/moon';

test.each([
  ['moonFree', DEATH_VALLEY, '2027-04-09'],
  ['moonlit', DEATH_VALLEY, '2027-07-18'],
  ['outOfSeason', DEATH_VALLEY, '2027-12-20'],
  ['noDarkness', { ...BERLIN, lat: 50 }, '2027-06-21'],
  ['neverHighEnough', TROMSO, '2027-01-08'],
])('reports %s', (status, place, nightDate) => {
  expect(buildSkyList(place, nightDate).core.status).toBe(status);
});

test('is low in the south from 36° N', () => {
  const { viewing } = buildSkyList(DEATH_VALLEY, '2027-07-03').core;

  expect(viewing?.altitudeDegrees).toBeCloseTo(90 - 36.46 - 29.02, 1);
  expect(viewing?.azimuthDegrees).toBeCloseTo(180, -1);
});

test('is high in the north from 44° S', () => {
  const { viewing } = buildSkyList(LAKE_TEKAPO, '2027-07-03').core;

  expect(viewing?.altitudeDegrees).toBeCloseTo(90 - 44 + 29.02, 0);
  expect(Math.cos((viewing!.azimuthDegrees * Math.PI) / 180)).toBeGreaterThan(0.99);
});

test.each([
  [18.5, true],
  [21, false],
])('at a glow of %d, isHiddenByGlow is %s', (glowMag, expected) => {
  expect(buildSkyList({ ...DEATH_VALLEY, glowMag }, '2027-07-03').core.isHiddenByGlow).toBe(expected);
});

test('the altitude curve spans the window', () => {
  const { core, window } = buildSkyList(DEATH_VALLEY, '2027-04-13');

  expect({ startMs: core.altitudeCurve[0]?.timeMs, endMs: core.altitudeCurve.at(-1)?.timeMs }).toEqual(
    window,
  );
});

test('the altitude curve follows the Moon', () => {
  for (const { timeMs, moonDegrees } of buildSkyList(DEATH_VALLEY, '2027-04-13').core.altitudeCurve) {
    expect(moonDegrees).toBeCloseTo(getMoonAltitudeDegrees(DEATH_VALLEY, timeMs), 1);
  }
});
