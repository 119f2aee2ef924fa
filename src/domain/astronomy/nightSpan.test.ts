import fc from 'fast-check';

import { coordinatesArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { getNightSpan } from './nightSpan';
import { getLocalDate } from '../time/timeZone';

const TIME_ZONES = [
  'Africa/Nairobi',
  'America/Adak',
  'America/Danmarkshavn',
  'Antarctica/McMurdo',
  'Asia/Anadyr',
  'Asia/Beirut',
  'Atlantic/Bermuda',
  'Australia/Lord_Howe',
  'Europe/Samara',
  'Indian/Christmas',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

test('starts at mean solar noon', () => {
  expect(getNightSpan({ lat: 30, lon: -90, timeZone: 'America/Chicago' }, '2027-01-10')).toEqual({
    startMs: Date.parse('2027-01-10T18:00Z'),
    endMs: Date.parse('2027-01-11T18:00Z'),
  });
});

test('starts on the local date for any longitude in any zone', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.constantFrom(...TIME_ZONES),
      nightDateArbitrary,
      (coordinates, timeZone, nightDate) => {
        const { startMs } = getNightSpan({ ...coordinates, timeZone }, nightDate);
        expect(getLocalDate(timeZone, startMs)).toBe(nightDate);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
