import { getLocalDate, getUtcOffsetMs, listLocalHours } from './timeZone';
import { HOUR_MS } from './units';

function listClockHours(timeZone: string, start: string, end: string) {
  return listLocalHours(timeZone, { startMs: Date.parse(start), endMs: Date.parse(end) }).map((timeMs) =>
    new Date(timeMs + getUtcOffsetMs(timeZone, timeMs)).getUTCHours(),
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/Denver', '2026-03-08T08:59:59Z', -7],
  ['America/Denver', '2026-03-08T09:00:00Z', -6],
  ['Europe/Berlin', '2026-10-25T00:59:59Z', 2],
  ['Europe/Berlin', '2026-10-25T01:00:00Z', 1],
  ['Australia/Lord_Howe', '2026-10-03T15:29:59Z', 10.5],
  ['Australia/Lord_Howe', '2026-10-03T15:30:00Z', 11],
  ['Asia/Kathmandu', '2027-01-10T13:00:00Z', 5.75],
  ['America/St_Johns', '2027-01-10T13:00:00Z', -3.5],
  ['Europe/London', '2027-01-10T13:00:00Z', 0],
])('%s at %s is %d h from UTC', (timeZone, time, expectedHours) => {
  expect(getUtcOffsetMs(timeZone, Date.parse(time))).toBe(expectedHours * HOUR_MS);
});

test('uses the alias of a zone that Intl rejects', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locales, options);
  });
  expect(getUtcOffsetMs('Asia/Kolkata', Date.parse('2027-01-10T13:00:00Z'))).toBe(5.5 * HOUR_MS);
  expect(spy.mock.calls.map(([, options]) => options?.timeZone)).toContain('Asia/Calcutta');
});

test('names an unknown zone', () => {
  expect(() => getUtcOffsetMs('Mars/Olympus', 0)).toThrow(
    'timeZone must be an IANA time zone name, got "Mars/Olympus"',
  );
});

test('the local date can differ from the UTC date in either direction', () => {
  const timeMs = Date.parse('2027-01-10T10:30:00Z');
  expect(getLocalDate('Pacific/Kiritimati', timeMs)).toBe('2027-01-11');
  expect(getLocalDate('Pacific/Pago_Pago', timeMs)).toBe('2027-01-09');
});

describe('listLocalHours', () => {
  test('lists each elapsed hour once when DST starts', () => {
    expect(listClockHours('America/Denver', '2026-03-08T06:30Z', '2026-03-08T10:30Z')).toEqual([0, 1, 3, 4]);
  });

  test('lists each elapsed hour once when DST ends', () => {
    expect(listClockHours('America/Denver', '2026-11-01T05:30Z', '2026-11-01T09:30Z')).toEqual([0, 1, 1, 2]);
  });

  test('falls on a quarter past the UTC hour at +05:45', () => {
    const interval = { startMs: Date.parse('2027-01-10T13:00Z'), endMs: Date.parse('2027-01-10T14:00Z') };
    expect(listLocalHours('Asia/Kathmandu', interval)).toEqual([Date.parse('2027-01-10T13:15Z')]);
  });
});
