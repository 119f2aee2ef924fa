import fc from 'fast-check';

import { locationArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { createScorablePlace } from '@test/support/scoring';

import { iterateBestNights } from './bestNights';
import { getRolloverMs, getTonightDate } from '../astronomy/tonight';
import { computeNightScore } from '../scoring/nightScore';
import type { ScorablePlace } from '../scoring/types';
import { listNightDates } from '../time/nightDate';
import { DAY_MS } from '../time/units';

const NOW_MS = Date.parse('2027-04-09T22:00:00Z');
const NEVADA = { lat: 38, lon: -116, timeZone: 'America/Los_Angeles' };

function listBestNights(places: ScorablePlace[]) {
  const placeScores = places.map((place) => ({
    place,
    scores: listNightDates(getTonightDate(place, NOW_MS), 14).map((date) =>
      computeNightScore(place, date, null),
    ),
  }));
  return [...iterateBestNights(placeScores)];
}

it('yields nothing without places', () => {
  expect(listBestNights([])).toEqual([]);
});

it('yields each date once for neighbouring places, although their sunrises differ', () => {
  const east = createScorablePlace({ ...NEVADA, id: 'east', glowMag: 22 });
  const west = createScorablePlace({ ...NEVADA, id: 'west', lon: -120, glowMag: 21.9 });

  expect(listBestNights([east, west]).map(({ score }) => score.nightDate)).toEqual(
    listNightDates('2027-04-09', 14),
  );
});

it('gives a tie to the darker sky', () => {
  const places = [21.99, 22].map((glowMag) =>
    createScorablePlace({ ...NEVADA, id: String(glowMag), glowMag }),
  );

  expect(listBestNights(places)[0]!.place.id).toBe('22');
});

it("compares each place's own tonight across the date line", () => {
  const city = createScorablePlace({ ...NEVADA, id: 'city', glowMag: 18 });
  const outback = createScorablePlace({
    id: 'outback',
    lat: -25,
    lon: 145,
    timeZone: 'Australia/Brisbane',
    glowMag: 22,
  });

  expect(listBestNights([city, outback])[0]!.score).toMatchObject({
    placeId: 'outback',
    nightDate: '2027-04-10',
  });
});

it('covers at least 12 days with increasing rollover times, anywhere on Earth', () => {
  fc.assert(
    fc.property(fc.array(locationArbitrary, { minLength: 1, maxLength: 5 }), (locations) => {
      const rollovers = listBestNights(locations.map((location) => createScorablePlace(location))).map(
        ({ score }) => getRolloverMs(score.night),
      );

      expect(rollovers.every((timeMs, index) => timeMs > (rollovers[index - 1] ?? NOW_MS))).toBe(true);
      expect(rollovers.at(-1)).toBeGreaterThan(NOW_MS + 12 * DAY_MS);
    }),
    PROPERTY_OPTIONS,
  );
});
