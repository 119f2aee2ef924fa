export const MAX_PART = 25;
/** A part below this value caps the total. */
export const CAP_THRESHOLD = 10;
const FULL_DARKNESS_HOURS = 8;
const ZERO_PART_GLOW_MAG = 18;
const FULL_PART_GLOW_MAG = 22;

export function computeMoonPart(moonlight: number): number {
  return MAX_PART * (1 - moonlight);
}

export function computeCloudPart(cloudPct: number): number {
  return (MAX_PART * (100 - cloudPct)) / 100;
}

export function computeGlowPart(glowMag: number): number {
  const part = (MAX_PART * (glowMag - ZERO_PART_GLOW_MAG)) / (FULL_PART_GLOW_MAG - ZERO_PART_GLOW_MAG);
  return part < 0 ? 0 : part > MAX_PART ? MAX_PART : part;
}

export function computeDarkHoursPart(darknessHours: number): number {
  return darknessHours < FULL_DARKNESS_HOURS ? (MAX_PART * darknessHours) / FULL_DARKNESS_HOURS : MAX_PART;
}

/** Limits `sum`, which adds the rounded parts, by the unrounded `weakestPart`. */
export function applyPartCap(sum: number, weakestPart: number): number {
  return weakestPart < CAP_THRESHOLD ? Math.min(sum, Math.round(4 * weakestPart + 10)) : sum;
}
