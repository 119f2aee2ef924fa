import { buildSkyList, listSkyItems, TROMSO } from '@test/support/sky';

import { HOUR_MS } from '../time/units';

const FAIRBANKS = { lat: 64.8, lon: -147.7, timeZone: 'America/Anchorage', glowMag: 20 };
const WINTER_NIGHT = '2027-01-08';
const WINTER_EVENING_MS = Date.parse('2027-01-08T20:00:00Z');

function createRequest({ lon = 19, lat = 70, prob = 70, nowMs = WINTER_EVENING_MS, ageMs = 0 } = {}) {
  const fetchedAt = new Date(nowMs - ageMs).toISOString();
  const forecastTime = new Date(nowMs - ageMs + HOUR_MS).toISOString();
  return { nowMs, auroraGrid: { fetchedAt, forecastTime, cells: [{ lon, lat, prob }] } };
}

function getStatus(options: Parameters<typeof createRequest>[0], nightDate = WINTER_NIGHT) {
  return buildSkyList(TROMSO, nightDate, createRequest(options)).auroraStatus;
}

test('lists the probability, the forecast time and the poleward direction', () => {
  expect(listSkyItems('aurora', TROMSO, WINTER_NIGHT, createRequest())).toMatchObject([
    { probabilityPct: 70, forecastTimeMs: WINTER_EVENING_MS + HOUR_MS, azimuthDegrees: 0 },
  ]);
});

test('is not listed while the Sun stays up, at a probability of 70', () => {
  const list = buildSkyList(
    TROMSO,
    '2027-06-21',
    createRequest({ nowMs: Date.parse('2027-06-21T21:00:00Z') }),
  );

  expect(list).toMatchObject({ auroraStatus: 'tooBright', items: [] });
});

test('is not listed when the Sun sets but stays above −12°', () => {
  expect(getStatus({ nowMs: Date.parse('2027-04-25T21:00:00Z') }, '2027-04-25')).toBe('tooBright');
});

test('is not listed after nautical dawn', () => {
  expect(getStatus({ nowMs: Date.parse('2027-01-09T09:00:00Z') })).toBe('tooBright');
});

test('is listed after midnight for the night in progress', () => {
  expect(getStatus({ nowMs: Date.parse('2027-01-09T02:00:00Z') })).toBe('listed');
});

test.each(['2027-01-07', '2027-01-09'])('is not listed for the other night %s', (nightDate) => {
  expect(getStatus({}, nightDate)).toBe('notTonight');
});

test.each([
  [9, 'unlikely'],
  [10, 'listed'],
])('a probability of %d is %s', (prob, expected) => {
  expect(getStatus({ prob })).toBe(expected);
});

test('ignores a neighbouring cell', () => {
  expect(getStatus({ lat: 69 })).toBe('unlikely');
});

test.each([
  [3 * HOUR_MS - 1, 'listed'],
  [3 * HOUR_MS, 'unknown'],
])('a grid aged %d ms is %s', (ageMs, expected) => {
  expect(getStatus({ ageMs })).toBe(expected);
});

test('is unknown without a grid', () => {
  expect(buildSkyList(TROMSO, WINTER_NIGHT).auroraStatus).toBe('unknown');
});

test.each([
  [-147.7, 212],
  [-147.7, -148],
  [179.8, -180],
])('a place at longitude %d matches the cell at %d', (placeLon, lon) => {
  const request = createRequest({ lon, lat: 65, nowMs: Date.parse('2027-01-09T08:00:00Z') });

  expect(buildSkyList({ ...FAIRBANKS, lon: placeLon }, WINTER_NIGHT, request).auroraStatus).toBe('listed');
});
