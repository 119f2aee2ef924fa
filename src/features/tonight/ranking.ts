import { computeDistanceKm } from '@/domain/geo/distance';
import type { Coordinates, Place } from '@/domain/place';
import { compareDarkestFirst } from '@/domain/scoring/ranking';
import type { NightScore } from '@/domain/scoring/types';
import { getWeekday } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import type { Scorer } from '@/state/scorer';

export interface Candidate {
  place: Place;
  distanceKm: number;
}

export interface ScoredCandidate extends Candidate {
  score: NightScore;
}

const FRIDAY = 5;
const SATURDAY = 6;

/** The parks and saved places within `radiusKm`. A saved park replaces its catalog row, to keep its new name. */
export function listCandidates(
  origin: Coordinates,
  radiusKm: number,
  parks: readonly Place[],
  savedPlaces: readonly Place[],
): Candidate[] {
  const placesById = new Map([...parks, ...savedPlaces].map((place) => [place.id, place]));
  return [...placesById.values()]
    .map((place) => ({ place, distanceKm: computeDistanceKm(origin, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
}

export function rankCandidates(
  scorer: Scorer,
  candidates: readonly Candidate[],
  nightDate: NightDate,
): ScoredCandidate[] {
  return candidates
    .map(({ place, distanceKm }) => ({ place, distanceKm, score: scorer.getScore(place, nightDate) }))
    .sort(compareDarkestFirst);
}

/** The Friday and Saturday nights of the coming weekend. On a Saturday that is tonight alone. */
export function selectWeekendNights(nightDates: readonly NightDate[]): NightDate[] {
  const saturdayIndex = nightDates.findIndex((nightDate) => getWeekday(nightDate) === SATURDAY);
  return nightDates.slice(0, saturdayIndex + 1).filter((nightDate) => getWeekday(nightDate) >= FRIDAY);
}
