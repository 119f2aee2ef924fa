import { clamp } from '../clamp';
import { computeDestination } from '../geo/distance';
import type { Coordinates } from '../place';
import { NATURAL_SKY_MAG } from '../scoring/skyBrightness';

export const GLOW_SECTOR_COUNT = 24;

/** Each ring is about 1.5 times as far as the last, so a sample's area grows with the square of its distance. */
const RING_DISTANCES_KM = [6, 10, 16, 25, 38, 55, 80, 110, 150, 200];
const EXTINCTION_DISTANCE_KM = 150;
/** The weighted sum of artificial light, in natural skies, that draws at full strength. */
const SATURATION_LIGHT = 40;

export function getSectorAzimuthDegrees(sectorIndex: number): number {
  return (360 * sectorIndex) / GLOW_SECTOR_COUNT;
}

/** The points at which to sample the glow grid, sector by sector. */
export function listGlowSamplePoints(location: Coordinates): Coordinates[] {
  return Array.from({ length: GLOW_SECTOR_COUNT }, (_, sectorIndex) =>
    RING_DISTANCES_KM.map((km) => computeDestination(location, getSectorAzimuthDegrees(sectorIndex), km)),
  ).flat();
}

/** The strength of each sector's glow, from 0 to 1. `glowMags` holds the grid's values at `listGlowSamplePoints`. */
export function computeTownGlow(glowMags: readonly (number | null)[]): number[] {
  return Array.from({ length: GLOW_SECTOR_COUNT }, (_, sectorIndex) => {
    const light = RING_DISTANCES_KM.reduce((sum, distanceKm, ringIndex) => {
      const glowMag = glowMags[sectorIndex * RING_DISTANCES_KM.length + ringIndex] ?? NATURAL_SKY_MAG;
      const artificialLight = 10 ** (0.4 * (NATURAL_SKY_MAG - glowMag)) - 1;
      // Walker's law, distance^−2.5, times the sample's area.
      return sum + (artificialLight * Math.exp(-distanceKm / EXTINCTION_DISTANCE_KM)) / Math.sqrt(distanceKm);
    }, 0);
    return clamp(Math.log1p(light) / Math.log1p(SATURATION_LIGHT), 0, 1);
  });
}
