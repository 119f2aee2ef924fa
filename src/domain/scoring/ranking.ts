import type { NightScore, ScorablePlace } from './types';

export interface RankedPlace {
  score: Pick<NightScore, 'total'>;
  place: Pick<ScorablePlace, 'glowMag'>;
  distanceKm: number;
}

/** Sorts by the higher total, then the darker sky, then the shorter distance. */
export function compareDarkestFirst(first: RankedPlace, second: RankedPlace): number {
  return (
    second.score.total - first.score.total ||
    second.place.glowMag - first.place.glowMag ||
    first.distanceKm - second.distanceKm
  );
}
