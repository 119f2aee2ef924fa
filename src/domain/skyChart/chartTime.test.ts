import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { BEFORE_DAWN_MS, DEATH_VALLEY } from '@test/support/skyChart';

import { chooseInitialTimeMs, findBestTimeMs, getScrubWindow } from './chartTime';
import { computeNight } from '../astronomy/night';
import { containsTime, getDurationMs } from '../time/interval';
import { DAY_MS } from '../time/units';

const night = computeNight(DEATH_VALLEY, '2027-04-09');
const AFTERNOON_MS = Date.parse('2027-04-09T21:00:00Z');
const DUSK_MS = Date.parse('2027-04-10T03:50:00Z');

test.each([
  ['follows the clock during the night', BEFORE_DAWN_MS, undefined, null],
  ['opens at true darkness by day', AFTERNOON_MS, undefined, DUSK_MS],
  ['opens at a requested time', AFTERNOON_MS, BEFORE_DAWN_MS, BEFORE_DAWN_MS],
  ['ignores a requested time outside the night', AFTERNOON_MS, 1e20, DUSK_MS],
])('the chart %s', (_name, nowMs, requestedMs, expectedMs) => {
  expect(chooseInitialTimeMs(night, nowMs, requestedMs)).toBe(expectedMs);
});

test('under the midnight Sun the slider spans the whole day', () => {
  const polarDay = computeNight({ lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' }, '2027-06-21');

  expect(getDurationMs(getScrubWindow(polarDay))).toBeGreaterThanOrEqual(DAY_MS);
});

test('the best time of a target that rises late is at the end of true darkness', () => {
  const bestTimeMs = findBestTimeMs('core', DEATH_VALLEY, night, getSkyCatalog())!;

  expect(containsTime({ startMs: BEFORE_DAWN_MS, endMs: night.darkness!.endMs }, bestTimeMs)).toBe(true);
});

test('a target that never rises has no best time', () => {
  expect(findBestTimeMs('constellation:Cru', DEATH_VALLEY, night, getSkyCatalog())).toBeNull();
});
