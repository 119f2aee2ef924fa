import { DEATH_VALLEY, TROMSO } from '@test/support/sky';

import type { SkyPlace } from './types';
import { listUpcomingEvents } from './upcomingEvents';

const listNames = (place: SkyPlace, now: string) =>
  listUpcomingEvents(place, Date.parse(now)).map(({ name }) => name);

test('the events are in time order and leave out a moonrise in daylight', () => {
  expect(listNames(DEATH_VALLEY, '2027-04-09T21:00:00Z')).toEqual([
    'sunset',
    'darknessStart',
    'moonset',
    'coreUp',
    'darknessEnd',
    'sunrise',
  ]);
});

test('the core is left out where sky glow hides it', () => {
  expect(listNames({ ...DEATH_VALLEY, glowMag: 18 }, '2027-04-09T21:00:00Z')).not.toContain('coreUp');
});

test('during an eclipse its remaining contacts come first', () => {
  expect(listNames(DEATH_VALLEY, '2025-03-14T06:00:00Z').slice(0, 3)).toEqual([
    'totalStart',
    'peak',
    'totalEnd',
  ]);
});

test('a Sun that stays down and a Moon that stays up give no rise or set', () => {
  expect(listNames(TROMSO, '2026-12-21T12:00:00Z')).toEqual(['darknessStart', 'darknessEnd']);
});
