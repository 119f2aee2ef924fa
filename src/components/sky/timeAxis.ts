import { clamp } from '@/domain/clamp';
import type { Interval } from '@/domain/time/types';

import { getDialFraction } from '../dial/dialModel';

/** The position of `timeMs` along `window`, from 0 to 100. */
export function getAxisPercent(window: Interval, timeMs: number): number {
  return 100 * clamp(getDialFraction(window, timeMs), 0, 1);
}
