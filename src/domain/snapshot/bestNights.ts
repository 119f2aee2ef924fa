import { getRolloverMs } from '../astronomy/tonight';
import { compareDarkestFirst } from '../scoring/ranking';
import type { NightScore, ScorablePlace } from '../scoring/types';

export interface PlaceScores<Place> {
  place: Place;
  /** Consecutive nights, starting with the place's own tonight. */
  scores: readonly NightScore[];
}

export interface PlaceNight<Place> {
  place: Place;
  score: NightScore;
}

/** The best of each place's first night that still has darkness after `timeMs`. Null once any place has run out. */
function findBestNightAfter<Place extends ScorablePlace>(
  places: readonly PlaceScores<Place>[],
  timeMs: number,
): PlaceNight<Place> | null {
  const isAhead = ({ night }: NightScore): boolean =>
    night.scoringWindow.endMs > timeMs && getRolloverMs(night) > timeMs;
  let best = null;
  for (const { place, scores } of places) {
    const score = scores.find(isAhead);
    if (!score) return null;
    const candidate = { place, score, distanceKm: 0 };
    if (best === null || compareDarkestFirst(candidate, best) < 0) best = candidate;
  }
  return best && { place: best.place, score: best.score };
}

/**
 * Yields the best place tonight, then the best at that night's sunrise, and so on. It steps by time instead of by
 * date, because places in different time zones do not agree on which date is tonight.
 */
export function* iterateBestNights<Place extends ScorablePlace>(
  places: readonly PlaceScores<Place>[],
): Generator<PlaceNight<Place>> {
  let best = findBestNightAfter(places, -Infinity);
  while (best) {
    yield best;
    best = findBestNightAfter(places, getRolloverMs(best.score.night));
  }
}
