import { NATURAL_SKY_MAG } from '@/domain/scoring/skyBrightness';

const STEPS_PER_MAG = 40;

/** The glow grid stores how many steps brighter than the natural sky a cell is. */
export function convertStepToMag(step: number): number {
  return (NATURAL_SKY_MAG * STEPS_PER_MAG - step) / STEPS_PER_MAG;
}

export function convertMagToStep(glowMag: number): number {
  return (NATURAL_SKY_MAG - glowMag) * STEPS_PER_MAG;
}
