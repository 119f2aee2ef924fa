import fc from 'fast-check';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { buildSkyList } from '@test/support/sky';

import { computeSeparationDegrees, convertEquatorialToVector, type HorizontalPosition } from './coordinates';
import { getTargetPosition } from './targets';
import type { SkyList, SkyPlace } from './types';
import { getSunAltitudeDegrees } from '../astronomy/twilight';

const placeArbitrary = fc
  .tuple(locationArbitrary, fc.integer({ min: 160, max: 220 }))
  .map(([location, glowTenths]) => ({ ...location, glowMag: glowTenths / 10 }));

function assertForAnyList(check: (list: SkyList, place: SkyPlace, nightDate: string) => void) {
  fc.assert(
    fc.property(placeArbitrary, nightDateArbitrary, (place, nightDate) =>
      check(buildSkyList(place, nightDate), place, nightDate),
    ),
    PROPERTY_OPTIONS,
  );
}

function convertToVector({ azimuthDegrees, altitudeDegrees }: HorizontalPosition) {
  return convertEquatorialToVector({ raDeg: azimuthDegrees, decDeg: altitudeDegrees });
}

test('times are ordered and lie within the window', () => {
  assertForAnyList(({ items, window }) => {
    for (const { visibleIntervals } of items) {
      const timesMs = [
        window.startMs,
        ...visibleIntervals.flatMap(({ startMs, endMs }) => [startMs, endMs]),
        window.endMs,
      ];
      expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
    }
  });
});

test('the best time lies in the best interval', () => {
  assertForAnyList(({ items }) => {
    for (const { visibleIntervals, bestInterval, bestTimeMs } of items) {
      expect(visibleIntervals).toContain(bestInterval);
      expect(bestInterval.startMs <= bestTimeMs && bestTimeMs <= bestInterval.endMs).toBe(true);
    }
  });
});

test('every item is up and the Sun is down at the best time', () => {
  assertForAnyList(({ items }, place) => {
    for (const { altitudeDegrees, bestTimeMs } of items) {
      expect(altitudeDegrees).toBeGreaterThan(-1);
      expect(getSunAltitudeDegrees(place, bestTimeMs)).toBeLessThan(-0.8);
    }
  });
});

test('every targetId resolves to the position of its item', () => {
  assertForAnyList(({ items }, place) => {
    for (const item of items) {
      const position = getTargetPosition(item.targetId, place, item.bestTimeMs, getSkyCatalog())!;
      // The list holds a radiant at its midnight position, and a radiant drifts by up to 0.4° in 12 hours.
      const toleranceDegrees = item.kind === 'meteorShower' ? 0.5 : 0.05;
      expect(computeSeparationDegrees(convertToVector(item), convertToVector(position))).toBeLessThan(
        toleranceDegrees,
      );
    }
  });
});

test('ids are unique', () => {
  assertForAnyList(({ items }) => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });
});

test('a darker sky never removes an item', () => {
  assertForAnyList(({ items }, place, nightDate) => {
    const darkerIds = buildSkyList({ ...place, glowMag: 22 }, nightDate).items.map(({ id }) => id);
    expect(darkerIds).toEqual(expect.arrayContaining(items.map(({ id }) => id)));
  });
});
