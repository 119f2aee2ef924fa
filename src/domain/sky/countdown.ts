import { computeNight } from '../astronomy/night';
import { getTonightDate } from '../astronomy/tonight';
import type { Night, NightLocation } from '../astronomy/types';
import { addNights } from '../time/nightDate';
import type { Interval } from '../time/types';

export type Countdown = { night: Night } & (
  | {
      /** The event at `interval.endMs`. */
      kind: 'darknessStart' | 'darknessEnd' | 'sunrise';
      /** The twilight or darkness that the event ends. It can start after the current time. */
      interval: Interval;
    }
  | { kind: 'noDarkness' | 'continuousDarkness'; interval: null }
);

function getNightCountdown(location: NightLocation, night: Night, nowMs: number): Countdown {
  const { darkness, span, sunsetMs, sunriseMs } = night;
  if (!darkness) return { night, kind: 'noDarkness', interval: null };
  if (nowMs < darkness.startMs) {
    const interval = { startMs: sunsetMs ?? span.startMs, endMs: darkness.startMs };
    return { night, kind: 'darknessStart', interval };
  }
  if (darkness.endMs >= span.endMs) return { night, kind: 'continuousDarkness', interval: null };
  if (nowMs < darkness.endMs) return { night, kind: 'darknessEnd', interval: darkness };
  if (sunriseMs !== null)
    return { night, kind: 'sunrise', interval: { startMs: darkness.endMs, endMs: sunriseMs } };
  // In polar night no sunrise follows, so the next event is the next night's darkness.
  return getNightCountdown(location, computeNight(location, addNights(night.nightDate, 1)), nowMs);
}

/** What an observer at `location` is waiting for at `nowMs`. */
export function getCountdown(location: NightLocation, nowMs: number): Countdown {
  return getNightCountdown(location, computeNight(location, getTonightDate(location, nowMs)), nowMs);
}
