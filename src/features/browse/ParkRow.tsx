import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { PlaceScoreRow } from '@/components/score/PlaceScoreRow';
import type { Coordinates, Place } from '@/domain/place';
import { DAYS_PER_WEEK } from '@/domain/planning/calendar';
import { findBestNight } from '@/domain/scoring/bestNight';
import { describeOffset } from '@/i18n/placeText';
import { describeBestThisWeek } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useSavedPlace } from '@/state/usePlaces';
import { useNightScore, useTonightDate, useUpcomingScores } from '@/state/useScores';

import type { ParkSort } from './parkOrder';

interface ParkRowProps {
  park: Place;
  /** `nearest` adds the distance from `origin`. With `week`, the row shows and opens the week's best night. */
  sort: ParkSort;
  origin: Coordinates | null;
}

export const ParkRow = memo(function ParkRow({ park, sort, origin }: ParkRowProps): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const place = useSavedPlace(park.id)?.place ?? park;
  const tonightDate = useTonightDate(place);
  const tonightScore = useNightScore(place, tonightDate);
  const bestScore = findBestNight(useUpcomingScores(place, DAYS_PER_WEEK)) ?? tonightScore;
  const lines = [
    sort === 'nearest' && origin && describeOffset(localizer, origin, place),
    describeBestThisWeek(localizer, bestScore, tonightDate),
  ];
  const score = sort === 'week' ? bestScore : tonightScore;
  return (
    <PlaceScoreRow
      testID="park-row"
      place={place}
      score={score}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Place', { placeId: place.id, nightDate: score.nightDate })}
    />
  );
});
