import { getTonightDate } from '@/domain/astronomy/tonight';
import type { PlaceCluster } from '@/domain/map/clusters';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { addNights } from '@/domain/time/nightDate';
import type { Scorer } from '@/state/scorer';

export interface ScoredPlace {
  place: Place;
  score: NightScore;
}

export interface ScoredCluster extends PlaceCluster {
  best: ScoredPlace;
}

export type PlaceScorer = (place: Place) => ScoredPlace;

/** One view can span the sunrise line, so `nightIndex` counts from each place's own tonight. */
export function createPlaceScorer(
  scorer: Pick<Scorer, 'getScore'>,
  nowMs: number,
  nightIndex: number,
): PlaceScorer {
  return (place) => ({
    place,
    score: scorer.getScore(place, addNights(getTonightDate(place, nowMs), nightIndex)),
  });
}

export function compareBestFirst(first: ScoredPlace, second: ScoredPlace): number {
  return second.score.total - first.score.total || second.place.glowMag - first.place.glowMag;
}

export function scoreClusters(clusters: readonly PlaceCluster[], scorePlace: PlaceScorer): ScoredCluster[] {
  return clusters.map((cluster) => ({
    ...cluster,
    best: cluster.places
      .map(scorePlace)
      .reduce((best, next) => (compareBestFirst(next, best) < 0 ? next : best)),
  }));
}
