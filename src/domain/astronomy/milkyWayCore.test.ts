import { computeCoreWindow } from './milkyWayCore';
import { computeNight } from './night';
import type { NightLocation } from './types';

const ATACAMA = { lat: -23, lon: -68, timeZone: 'America/Santiago' };

function computeWindow(location: NightLocation, nightDate: string) {
  return computeCoreWindow(location, computeNight(location, nightDate));
}

test('moonrise ends the Moon-free hours', () => {
  const guadeloupe = { lat: 16.252, lon: -61.273, timeZone: 'America/Guadeloupe' };
  // JPL DE421 through Skyfield gives 1.32 h.
  expect(computeWindow(guadeloupe, '2029-09-26').moonFreeHours).toBeCloseTo(1.32, 1);
});

test('the core passes almost overhead in a moonless southern winter night', () => {
  const window = computeWindow(ATACAMA, '2027-06-04');
  expect(window.highestAltitudeDegrees).toBeCloseTo(84, 0);
  expect(window.moonFreeHours).toBeGreaterThan(10);
});

test('under a full Moon the core is visible but has no Moon-free hours', () => {
  expect(computeWindow(ATACAMA, '2027-06-18')).toMatchObject({
    moonFreeHours: 0,
    visibleIntervals: [expect.anything()],
  });
});

test('the core is out of season in December', () => {
  const window = computeWindow(ATACAMA, '2027-12-20');
  expect(window).toMatchObject({ canReachMinAltitude: true, visibleIntervals: [] });
  expect(window.highestAltitudeDegrees).toBeLessThan(0);
});

test('the core never reaches 10° in Berlin', () => {
  expect(
    computeWindow({ lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin' }, '2027-04-06').canReachMinAltitude,
  ).toBe(false);
});
