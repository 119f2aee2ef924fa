import { computeNight } from './night';
import { getMoonStatus, listScheduleEvents } from './nightSchedule';

const DEATH_VALLEY = { lat: 36.22, lon: -116.73, timeZone: 'America/Los_Angeles' };
const TROMSO = { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' };

const listEventNames = (location: typeof TROMSO, nightDate: string) =>
  listScheduleEvents(location, computeNight(location, nightDate)).map(({ name }) => name);

test('a night lists its Sun and Moon events in time order', () => {
  expect(listEventNames(DEATH_VALLEY, '2027-04-11')).toEqual([
    'sunset',
    'civilDusk',
    'darknessStart',
    'moonset',
    'darknessEnd',
    'civilDawn',
    'sunrise',
    'moonrise',
  ]);
});

test('a polar night with a Moon that never sets has only twilight events', () => {
  expect(listEventNames(TROMSO, '2026-12-21')).toEqual([
    'civilDusk',
    'darknessStart',
    'darknessEnd',
    'civilDawn',
  ]);
});

test.each([
  [DEATH_VALLEY, '2027-04-11', 'moonset'],
  [DEATH_VALLEY, '2027-04-27', 'moonrise'],
  [TROMSO, '2026-12-21', 'moonUp'],
  [TROMSO, '2026-12-09', 'moonDown'],
])('at %j on %s the Moon status is %s', (location, nightDate, name) => {
  expect(getMoonStatus(computeNight(location, nightDate)).name).toBe(name);
});
