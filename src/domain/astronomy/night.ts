import { createObserver, type Observer } from './altitude';
import { evaluateQuadratic, getEphemerisSegment, type Track } from './ephemeris';
import { findMoonUpIntervals } from './moon';
import { getNightSpan } from './nightSpan';
import { findSunBelow, SUN_THRESHOLDS } from './twilight';
import type { Night, NightLocation } from './types';
import { computeOverlapMs } from '../time/interval';
import type { Interval, NightDate } from '../time/types';
import { DAY_MS, HOUR_MS } from '../time/units';

/** The two hours around the Sun's lower meridian transit. */
function getSolarMidnightWindow(sun: Track, observer: Observer): Interval {
  const hourAngle = sun.hourAngle.value + observer.lonRadians;
  const transitAngle = (2 * Math.floor(hourAngle / (2 * Math.PI)) + 1) * Math.PI;
  const midnightMs = Math.round(sun.epochMs + ((transitAngle - hourAngle) / sun.hourAngle.slope) * DAY_MS);
  return { startMs: midnightMs - HOUR_MS, endMs: midnightMs + HOUR_MS };
}

/** The Sun and Moon events of the night that begins on the evening of `nightDate` at `location`. */
export function computeNight(location: NightLocation, nightDate: NightDate): Night {
  const span = getNightSpan(location, nightDate);
  const segment = getEphemerisSegment(span.startMs + DAY_MS / 2);
  const observer = createObserver(location);

  const sunDown = findSunBelow(segment.sun, observer, span, SUN_THRESHOLDS.horizon);
  const sunsetMs = sunDown && sunDown.startMs > span.startMs ? sunDown.startMs : null;
  const sunriseMs = sunDown && sunDown.endMs < span.endMs ? sunDown.endMs : null;
  const hasSunEvent = sunsetMs !== null || sunriseMs !== null;
  const darkness = sunDown && findSunBelow(segment.sun, observer, sunDown, SUN_THRESHOLDS.astronomical);

  const scoringWindow = darkness ?? getSolarMidnightWindow(segment.sun, observer);
  const windowMs = scoringWindow.endMs - scoringWindow.startMs;
  const midpointDays = (scoringWindow.startMs + windowMs / 2 - segment.moon.epochMs) / DAY_MS;
  const illumination = evaluateQuadratic(segment.moonIllumination, midpointDays);
  const moonUpIntervals = findMoonUpIntervals(segment, observer, span);

  return {
    nightDate,
    span,
    sunsetMs,
    sunriseMs,
    polarState: hasSunEvent ? null : sunDown ? 'sunStaysDown' : 'sunStaysUp',
    darkness,
    darknessHours: darkness ? windowMs / HOUR_MS : 0,
    scoringWindow,
    moonUpIntervals,
    moonIllumination: illumination < 0 ? 0 : illumination > 1 ? 1 : illumination,
    isMoonWaxing: segment.moonIllumination.slope + 2 * segment.moonIllumination.curvature * midpointDays > 0,
    moonUpFraction: computeOverlapMs(moonUpIntervals, scoringWindow) / windowMs,
  };
}
