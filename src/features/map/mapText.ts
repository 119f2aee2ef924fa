import { computeDistanceKm } from '@/domain/geo/distance';
import { MAX_RADIUS_KM } from '@/domain/geo/searchRadius';
import type { Place } from '@/domain/place';
import type { Localizer } from '@/i18n/localizer';
import { describeOffset, describePlaceKind } from '@/i18n/placeText';

/** "142 km WNW" for a place within `MAX_RADIUS_KM` of `origin`, and otherwise the place's kind. */
export function describeOffsetOrKind(localizer: Localizer, origin: Place | null, place: Place): string {
  return origin && origin.id !== place.id && computeDistanceKm(origin, place) <= MAX_RADIUS_KM
    ? describeOffset(localizer, origin, place)
    : describePlaceKind(localizer, place);
}
