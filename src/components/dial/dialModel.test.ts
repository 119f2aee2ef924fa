import fc from 'fast-check';

import type { Place } from '@/domain/place';
import { findBestHours } from '@/domain/scoring/bestHours';
import { computeNightScore } from '@/domain/scoring/nightScore';
import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createScorablePlace } from '@test/support/scoring';

import { buildDialModel } from './dialModel';

function buildModel(location: Pick<Place, 'lat' | 'lon' | 'timeZone'>, nightDate: string) {
  const place = createScorablePlace(location) as Place;
  const score = computeNightScore(place, nightDate, null);
  return { night: score.night, model: buildDialModel(place, score, findBestHours(score, place, null), null) };
}

test('without a sunset the dial spans the whole night span and shows the darkness', () => {
  const { night, model } = buildModel(
    { lat: 67.856, lon: 20.225, timeZone: 'Europe/Stockholm' },
    '2018-12-18',
  );

  expect(model.interval).toEqual(night.span);
  expect(model.darkness).not.toBeNull();
});

test('hours are labelled in a zone with a 45-minute offset', () => {
  const { model } = buildModel({ lat: 27.96, lon: 86.71, timeZone: 'Asia/Kathmandu' }, '2027-01-08');

  expect(new Date(model.hourLabels[0]?.timeMs ?? 0).toISOString()).toBe('2027-01-08T12:15:00.000Z');
});

test('every arc lies within the sweep', () => {
  fc.assert(
    fc.property(locationArbitrary, nightDateArbitrary, (location, nightDate) => {
      const { darkness, bestHours, moonUp, moonlitDarkness } = buildModel(location, nightDate).model;
      const arcs = [darkness, bestHours, ...moonUp, ...moonlitDarkness].filter((arc) => arc !== null);
      expect(arcs.filter(({ start, end }) => !(start >= 0 && start <= end && end <= 1))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
