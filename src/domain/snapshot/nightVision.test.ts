import { listNightVisionSteps, type NightVisionState } from './nightVision';
import { findCurrentStep } from './timeline';
import { getSunAltitudeDegrees } from '../astronomy/twilight';
import { HOUR_MS } from '../time/units';

const BERLIN = { lat: 52.5, lon: 13.4, timeZone: 'Europe/Berlin' };
const SVALBARD = { lat: 78.2, lon: 15.6, timeZone: 'Arctic/Longyearbyen' };
const NOON_MS = Date.parse('2027-01-10T11:00:00Z');

function sampleEveryTwelveHours(state: NightVisionState, nowMs: number, home: typeof BERLIN | null = BERLIN) {
  const steps = listNightVisionSteps(state, home, nowMs);
  return [0, 12, 24].map((hours) => findCurrentStep(steps, nowMs + hours * HOUR_MS)!.value);
}

it.each([
  ['on', true],
  ['off', false],
] as const)('never changes in mode %s', (mode, value) => {
  expect(listNightVisionSteps({ mode, override: null }, BERLIN, NOON_MS)).toEqual([
    { startMs: NOON_MS, value },
  ]);
});

it.each([BERLIN, SVALBARD])('is on exactly while the Sun is below −6° in $timeZone', (home) => {
  const steps = listNightVisionSteps({ mode: 'auto', override: null }, home, NOON_MS);
  const timesMs = Array.from({ length: 14 * 24 }, (_, hours) => NOON_MS + hours * HOUR_MS);

  expect(timesMs.map((timeMs) => findCurrentStep(steps, timeMs)!.value)).toEqual(
    timesMs.map((timeMs) => getSunAltitudeDegrees(home, timeMs) < -6),
  );
});

it('keeps an override from the day until the next dawn', () => {
  expect(sampleEveryTwelveHours({ mode: 'auto', override: true }, NOON_MS)).toEqual([true, true, false]);
});

it('keeps an override from the night until the next dusk', () => {
  const midnightMs = NOON_MS + 12 * HOUR_MS;

  expect(sampleEveryTwelveHours({ mode: 'auto', override: false }, midnightMs)).toEqual([false, false, true]);
});

it('stays off in automatic mode without a home place', () => {
  expect(sampleEveryTwelveHours({ mode: 'auto', override: null }, NOON_MS, null)).toEqual([
    false,
    false,
    false,
  ]);
});
