import type { Place } from '@/domain/place';
import { listNightDates } from '@/domain/time/nightDate';

import { listCandidates, selectWeekendNights } from './ranking';

const ORIGIN = { lat: 0, lon: 0 };
const createPlace = (id: string, lat: number, name = id) => ({ id, name, lat, lon: 0 }) as Place;

test('a saved place outside the radius is no candidate', () => {
  const candidates = listCandidates(ORIGIN, 150, [], [createPlace('near', 1), createPlace('far', 2)]);

  expect(candidates.map(({ place }) => place.id)).toEqual(['near']);
});

test('a saved park is listed once, under its saved name', () => {
  const candidates = listCandidates(
    ORIGIN,
    150,
    [createPlace('park', 1)],
    [createPlace('park', 1, 'Renamed')],
  );

  expect(candidates.map(({ place }) => place.name)).toEqual(['Renamed']);
});

test.each([
  ['2027-04-07', ['2027-04-09', '2027-04-10']],
  ['2027-04-09', ['2027-04-09', '2027-04-10']],
  ['2027-04-10', ['2027-04-10']],
  ['2027-04-11', ['2027-04-16', '2027-04-17']],
])('the weekend seen from %s is %j', (tonightDate, expected) => {
  expect(selectWeekendNights(listNightDates(tonightDate, 14))).toEqual(expected);
});
