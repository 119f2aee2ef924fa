import { Body, Equator, Horizon, Illumination, KM_PER_AU, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { locationArbitrary, nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';

import type { Coordinates } from '../place';
import { computeNight } from './night';
import { containsTime, getDurationMs, getMidpointMs } from '../time/interval';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';

const TROMSO = { lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' };
const MOON_RADIUS_KM = 1737.4;

function expectTimeNear(actualMs: number | null | undefined, expected: string) {
  expect(Math.abs(actualMs! - Date.parse(expected))).toBeLessThanOrEqual(2 * MINUTE_MS);
}

// Expected times come from JPL DE421 through Skyfield.
describe('known nights', () => {
  test('Yellowstone has true darkness from 18:44 in January', () => {
    const night = computeNight({ lat: 44.4287, lon: -110.5885, timeZone: 'America/Denver' }, '2027-01-08');
    expectTimeNear(night.darkness?.startMs, '2027-01-08T18:44-07:00');
  });

  test('without true darkness in Berlin, the scoring window is the two hours around solar midnight', () => {
    const night = computeNight({ lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin' }, '2018-06-07');
    expect(night).toMatchObject({ darkness: null, darknessHours: 0, polarState: null });
    expectTimeNear(night.scoringWindow.startMs, '2018-06-08T00:05+02:00');
    expect(getDurationMs(night.scoringWindow)).toBe(2 * HOUR_MS);
  });

  test('Kiruna has darkness but no sunset in the polar night', () => {
    const night = computeNight({ lat: 67.856, lon: 20.225, timeZone: 'Europe/Stockholm' }, '2018-12-18');
    expect(night).toMatchObject({ sunsetMs: null, sunriseMs: null, polarState: 'sunStaysDown' });
    expectTimeNear(night.darkness?.startMs, '2018-12-18T16:56+01:00');
    expectTimeNear(night.darkness?.endMs, '2018-12-19T06:15+01:00');
  });

  test('the Sun stays up in Tromsø at midsummer', () => {
    expect(computeNight(TROMSO, '2027-06-21')).toMatchObject({ polarState: 'sunStaysUp', darkness: null });
  });

  test('the Moon never sets in Tromsø on 21 December 2026', () => {
    const night = computeNight(TROMSO, '2026-12-21');
    expect(night.moonUpIntervals).toEqual([night.span]);
    expect(night.moonUpFraction).toBe(1);
  });

  test('24 minutes of darkness after midnight in Cork belong to the evening before', () => {
    const night = computeNight({ lat: 51.9, lon: -8.47, timeZone: 'Europe/Dublin' }, '2025-07-22');
    expectTimeNear(night.darkness?.startMs, '2025-07-23T01:28+01:00');
    expectTimeNear(night.darkness?.endMs, '2025-07-23T01:52+01:00');
    expect(night.darknessHours).toBeCloseTo(0.4, 1);
  });

  test('the Chatham Islands, east of 180°, have their sunset on the local date', () => {
    const night = computeNight({ lat: -44, lon: -176.583, timeZone: 'Pacific/Chatham' }, '2024-06-12');
    expectTimeNear(night.sunsetMs, '2024-06-12T16:59+12:45');
  });

  test('the start of DST does not lengthen the darkness', () => {
    const night = computeNight({ lat: 32.174, lon: -107.797, timeZone: 'America/Denver' }, '2026-03-07');
    expectTimeNear(night.darkness?.startMs, '2026-03-07T19:34-07:00');
    expectTimeNear(night.darkness?.endMs, '2026-03-08T06:08-06:00');
    expect(night.darknessHours).toBeCloseTo(9.6, 1);
  });

  test('the Moon waxes after new Moon and wanes after full Moon', () => {
    const tekapo = { lat: -44, lon: 170.48, timeZone: 'Pacific/Auckland' };
    expect(computeNight(tekapo, '2027-01-12').isMoonWaxing).toBe(true);
    expect(computeNight(tekapo, '2027-01-26').isMoonWaxing).toBe(false);
  });
});

describe('against the positions of astronomy-engine', () => {
  const toleranceDegrees = 0.02;

  /** The altitude of the Sun's centre or of the Moon's upper limb. */
  function computeAltitudeDegrees(body: Body, { lat, lon }: Coordinates, timeMs: number) {
    const observer = new Observer(lat, lon, 0);
    const { ra, dec, dist } = Equator(body, new Date(timeMs), observer, true, true);
    const radiusDegrees = body === Body.Moon ? ((MOON_RADIUS_KM / (dist * KM_PER_AU)) * 180) / Math.PI : 0;
    return Horizon(new Date(timeMs), observer, ra, dec).altitude + radiusDegrees;
  }

  test('each event happens at its threshold altitude', () => {
    fc.assert(
      fc.property(locationArbitrary, nightDateArbitrary, (location, nightDate) => {
        const { span, sunsetMs, sunriseMs, darkness, moonUpIntervals } = computeNight(location, nightDate);
        const events = [
          [Body.Sun, -0.833, [sunsetMs, sunriseMs]],
          [Body.Sun, -18, [darkness?.startMs, darkness?.endMs]],
          [Body.Moon, -34 / 60, moonUpIntervals.flatMap(({ startMs, endMs }) => [startMs, endMs])],
        ] as const;
        for (const [body, thresholdDegrees, times] of events) {
          for (const timeMs of times) {
            if (!timeMs || timeMs === span.startMs || timeMs === span.endMs) continue;
            const errorDegrees = computeAltitudeDegrees(body, location, timeMs) - thresholdDegrees;
            expect(Math.abs(errorDegrees)).toBeLessThan(toleranceDegrees);
          }
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the intervals miss no darkness and no Moon', () => {
    const offsetArbitrary = fc.integer({ min: 0, max: DAY_MS - 1 });
    fc.assert(
      fc.property(locationArbitrary, nightDateArbitrary, offsetArbitrary, (location, nightDate, offsetMs) => {
        const { span, darkness, moonUpIntervals } = computeNight(location, nightDate);
        const timeMs = span.startMs + offsetMs;
        const sunExcess = computeAltitudeDegrees(Body.Sun, location, timeMs) + 18;
        const moonExcess = computeAltitudeDegrees(Body.Moon, location, timeMs) + 34 / 60;
        fc.pre(Math.abs(sunExcess) > toleranceDegrees && Math.abs(moonExcess) > toleranceDegrees);
        expect(darkness !== null && containsTime(darkness, timeMs)).toBe(sunExcess < 0);
        expect(moonUpIntervals.some((interval) => containsTime(interval, timeMs))).toBe(moonExcess > 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('illumination is that at the midpoint of the scoring window', () => {
    fc.assert(
      fc.property(locationArbitrary, nightDateArbitrary, (location, nightDate) => {
        const night = computeNight(location, nightDate);
        const expected = Illumination(Body.Moon, new Date(getMidpointMs(night.scoringWindow))).phase_fraction;
        expect(night.moonIllumination).toBeCloseTo(expected, 3);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
