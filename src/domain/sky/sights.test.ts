import { BERLIN, DEATH_VALLEY, LAKE_TEKAPO, listSkyItems } from '@test/support/sky';

import { computeMoonlitSkyMag } from './sights';
import { computeNight } from '../astronomy/night';
import { computeOverlapMs } from '../time/interval';

const NEW_MOON_NIGHT = '2026-11-09';
const FIRST_QUARTER_NIGHT = '2026-11-17';
const FULL_MOON_NIGHT = '2026-11-24';

function listSightIds(place: typeof BERLIN, nightDate: string) {
  return listSkyItems('sight', place, nightDate).map(({ sight }) => sight.id);
}

test('a dark, moonless sky allows a faint galaxy', () => {
  expect(listSightIds(DEATH_VALLEY, NEW_MOON_NIGHT)).toContain('triangulum-galaxy');
});

test.each([
  ['city glow', BERLIN, NEW_MOON_NIGHT],
  ['a full Moon', DEATH_VALLEY, FULL_MOON_NIGHT],
])('%s leaves bright clusters and hides faint galaxies', (_condition, place, nightDate) => {
  const sightIds = listSightIds(place, nightDate);

  expect(sightIds).toContain('pleiades');
  expect(sightIds).not.toContain('triangulum-galaxy');
});

test('a faint galaxy is listed only for the time after moonset', () => {
  const { moonUpIntervals } = computeNight(DEATH_VALLEY, FIRST_QUARTER_NIGHT);
  const galaxy = listSkyItems('sight', DEATH_VALLEY, FIRST_QUARTER_NIGHT).find(
    ({ sight }) => sight.id === 'triangulum-galaxy',
  )!;

  expect(galaxy.requiresMoonDown).toBe(true);
  expect(computeOverlapMs(moonUpIntervals, galaxy.bestInterval)).toBe(0);
});

test('the best time for a setting sight is the start of true darkness, not twilight', () => {
  const { darkness } = computeNight(DEATH_VALLEY, '2027-04-09');
  const nebula = listSkyItems('sight', DEATH_VALLEY, '2027-04-09').find(
    ({ sight }) => sight.id === 'orion-nebula',
  )!;

  expect(nebula.bestInterval.startMs).toBeLessThan(darkness!.startMs);
  expect(nebula.bestTimeMs).toBeGreaterThanOrEqual(darkness!.startMs);
});

test('the Magellanic Clouds are listed only in the south', () => {
  expect(listSightIds(LAKE_TEKAPO, NEW_MOON_NIGHT)).toContain('large-magellanic-cloud');
  expect(listSightIds(DEATH_VALLEY, NEW_MOON_NIGHT)).not.toContain('large-magellanic-cloud');
});

test('high, first-rank sights come first', () => {
  expect(listSightIds(DEATH_VALLEY, NEW_MOON_NIGHT).slice(0, 2).sort()).toEqual([
    'andromeda-galaxy',
    'pleiades',
  ]);
});

test.each([
  [0, 21.9],
  [0.5, 20.3],
  [1, 18],
])('a Moon with illumination %d brightens a 21.9 sky to %d', (illumination, expected) => {
  expect(computeMoonlitSkyMag(21.9, illumination)).toBeCloseTo(expected, 1);
});
