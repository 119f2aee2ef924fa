import { computeBearingDegrees, computeDistanceKm } from '@/domain/geo/distance';
import { isPointId } from '@/domain/geo/pointId';
import { type Coordinates, getPlaceName, type Place } from '@/domain/place';

import type { Localizer } from './localizer';

/** The name to show for a place. A point is named after its nearest town until the user renames it. */
export function describePlaceName({ t, language }: Localizer, place: Place): string {
  const name = getPlaceName(place, language);
  if (!isPointId(place.id) || place.isRenamed) return name;
  return name === '' ? t('common.placeKind.point') : t('common.nearTown', { town: name });
}

export function describePlaceKind({ t }: Localizer, place: Place): string {
  if (isPointId(place.id)) return t('common.placeKind.point');
  return t(`common.placeKind.${place.isProtectedArea ? 'protectedArea' : place.kind}`);
}

/** "142 km WNW", in a straight line. */
export function describeOffset(localizer: Localizer, from: Coordinates, to: Coordinates): string {
  return localizer.t('format.offset', {
    distance: localizer.formatDistance(computeDistanceKm(from, to)),
    direction: localizer.formatDirection(computeBearingDegrees(from, to), 'short'),
  });
}
