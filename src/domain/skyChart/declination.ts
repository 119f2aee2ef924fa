import { model as getMagneticModel } from 'geomagnetism';

import { clamp } from '../clamp';
import type { Coordinates } from '../place';

/** The period of WMM2025, outside which the library throws. */
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 1);

/** The angle from true north to magnetic north, positive to the east. Dates outside the model use its nearest date. */
export function getDeclinationDegrees({ lat, lon }: Coordinates, timeMs: number): number {
  return getMagneticModel(new Date(clamp(timeMs, MODEL_START_MS, MODEL_END_MS))).point([lat, lon]).decl;
}
