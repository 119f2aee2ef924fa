import type { Settings } from '@/data/user/settings';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import type { SystemPreferences } from '@/services/system';
import { US_PREFERENCES } from '@test/support/testServices';

import { createLocalizer } from './localizer';

function localize(preferences: Partial<SystemPreferences> = {}, settings: Partial<Settings> = {}) {
  return createLocalizer(
    { language: 'system', units: 'system', ...settings },
    { ...US_PREFERENCES, ...preferences },
  );
}

const SAMPLE_MS = Date.parse('2027-01-08T13:00:00Z');

test('the language is the first supported one of the phone', () => {
  expect(localize({ languageTags: ['nl-NL', 'de-AT', 'en-US'] })).toMatchObject({
    language: 'de',
    locale: 'de-AT',
  });
});

test('an unsupported language falls back to English', () => {
  expect(localize({ languageTags: ['ko-KR'] }).language).toBe('en');
});

test('a time has the offset of its place', () => {
  expect(localize({ uses24HourClock: true }).formatTime(SAMPLE_MS, 'Asia/Kathmandu')).toBe('18:45');
});

test('a 12-hour phone gets 12-hour times', () => {
  expect(localize().formatTime(SAMPLE_MS, 'Asia/Kolkata')).toMatch(/^6:30\sPM$/);
});

test('without a system preference the locale decides the clock', () => {
  expect(localize({ uses24HourClock: null, languageTags: ['en-GB'] }).formatTime(SAMPLE_MS, 'UTC')).toBe(
    '13:00',
  );
});

test('a duration never shows 60 minutes', () => {
  expect(localize().formatDuration(2 * HOUR_MS - MINUTE_MS / 4)).toBe('2\u00a0h');
});

test('a temperature just below zero has no minus sign', () => {
  expect(localize().formatTemperature(-0.2)).toBe('0 °C');
});

test('miles and Celsius can follow the phone separately', () => {
  const { formatDistance, formatTemperature } = localize({ usesMiles: true });

  expect([formatDistance(161), formatTemperature(14)]).toEqual(['100 mi', '14 °C']);
});

test('interpolated user text stays text', () => {
  const name = '<b>{{town}} $t(common.back)';

  expect(localize().t('common.nearTown', { town: name })).toBe(`Near ${name}`);
});
