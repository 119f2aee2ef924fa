import { getTonightDate } from '../astronomy/tonight';
import { computeCivilNight } from '../astronomy/twilight';
import type { NightLocation } from '../astronomy/types';
import { UPCOMING_NIGHT_COUNT } from '../planningHorizon';
import { findCurrentStep, type Step } from './timeline';
import { listNightDates } from '../time/nightDate';

export interface NightVisionState {
  mode: 'off' | 'on' | 'auto';
  /** Set while the user has flipped automatic night vision. It lasts until the next dusk or dawn. */
  override: boolean | null;
}

/** When night vision is on, from `nowMs`. Automatic mode follows civil dusk and dawn at `home`. */
export function listNightVisionSteps(
  { mode, override }: NightVisionState,
  home: NightLocation | null,
  nowMs: number,
): Step<boolean>[] {
  if (mode !== 'auto') return [{ startMs: nowMs, value: mode === 'on' }];
  if (home === null) return [{ startMs: nowMs, value: override ?? false }];

  // One more night, because a saved place in another time zone can end its last night after the home place.
  const steps = listNightDates(getTonightDate(home, nowMs), UPCOMING_NIGHT_COUNT + 1)
    .flatMap((nightDate) => computeCivilNight(home, nightDate) ?? [])
    .flatMap(({ startMs, endMs }) => [
      { startMs, value: true },
      { startMs: endMs, value: false },
    ]);
  return [
    { startMs: nowMs, value: override ?? findCurrentStep(steps, nowMs)?.value ?? false },
    ...steps.filter(({ startMs }) => startMs > nowMs),
  ];
}
