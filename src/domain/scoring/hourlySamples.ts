import type { Interval } from '../time/types';
import { HOUR_MS } from '../time/units';

type Column = readonly (number | null)[];

/** The linear interpolation at `timeMs`, or null if a sample that it needs is missing or outside [0, `maxValue`]. */
export function interpolateSamples(
  column: Column,
  startMs: number,
  timeMs: number,
  maxValue: number,
): number | null {
  const position = (timeMs - startMs) / HOUR_MS;
  const before = column[Math.floor(position)] ?? -1;
  const after = column[Math.ceil(position)] ?? -1;
  const isValid = before >= 0 && before <= maxValue && after >= 0 && after <= maxValue;
  return isValid ? before + (after - before) * (position % 1) : null;
}

/** The exact mean over `window` of `interpolateSamples`, or null if that is null anywhere in `window`. */
export function averageSamples(
  column: Column,
  startMs: number,
  window: Interval,
  maxValue: number,
): number | null {
  const start = (window.startMs - startMs) / HOUR_MS;
  const end = (window.endMs - startMs) / HOUR_MS;
  if (start < 0 || end > column.length - 1) return null;
  const firstIndex = Math.floor(start);
  const lastIndex = Math.ceil(end);

  let sum = 0;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const value = column[index] ?? -1;
    if (!(value >= 0 && value <= maxValue)) return null;
    sum += value;
  }

  // The trapezoid rule over the whole hours, less the two trapezoids outside the window.
  const first = column[firstIndex]!;
  const last = column[lastIndex]!;
  const hoursBefore = start - firstIndex;
  const hoursAfter = lastIndex - end;
  const areaBefore = hoursBefore * (first + ((column[firstIndex + 1]! - first) * hoursBefore) / 2);
  const areaAfter = hoursAfter * (last + ((column[lastIndex - 1]! - last) * hoursAfter) / 2);
  const mean = (sum - (first + last) / 2 - areaBefore - areaAfter) / (end - start);
  // Rounding removes floating-point error, which would move a constant column across a threshold such as 60%.
  return Math.round(mean * 1e6) / 1e6;
}
