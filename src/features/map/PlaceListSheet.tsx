import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowPanel } from '@/components/Panel';
import { PlaceSearchResults } from '@/components/PlaceSearchResults';
import { PlaceScoreRow } from '@/components/score/PlaceScoreRow';
import { WeatherCredit } from '@/components/score/WeatherCredit';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import type { Place } from '@/domain/place';
import { joinFacts } from '@/i18n/joinText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';

import { describeOffsetOrKind } from './mapText';
import { compareBestFirst, type PlaceScorer, type ScoredPlace } from './markerScores';

interface PlaceListSheetProps {
  places: readonly Place[];
  scorePlace: PlaceScorer;
  nightHeading: string;
  /** Moves the map to a search result. */
  onShowPlace(place: Place): void;
  onClose(): void;
}

const PAGE_SIZE = 20;

/** The map as a list, with a search that does the job of panning. */
export function PlaceListSheet(props: PlaceListSheetProps): ReactElement {
  const { places, scorePlace, nightHeading, onShowPlace, onClose } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const origin = useOrigin();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // Sorted once, so that a forecast that arrives later moves no row.
  const [sortedPlaces] = useState(() =>
    places
      .map(scorePlace)
      .sort(compareBestFirst)
      .map(({ place }) => place),
  );
  const isSearching = query.trim() !== '';

  function openPlace({ place, score }: ScoredPlace): void {
    onClose();
    navigation.navigate('Place', { placeId: place.id, nightDate: score.nightDate });
  }

  return (
    <Sheet title={t('map.list.title')} onClose={onClose}>
      <SearchField label={t('common.search.label')} value={query} onChangeText={setQuery} />
      <PlaceSearchResults query={query} onSelect={onShowPlace} />
      {!isSearching && sortedPlaces.length === 0 && (
        <EmptyState picture="map-outline" title={t('map.list.emptyTitle')} message={t('map.list.empty')} />
      )}
      {!isSearching && sortedPlaces.length > 0 && (
        <>
          <Text variant="caption" tone="textMuted">
            {t('map.list.count', { count: sortedPlaces.length, night: nightHeading })}
          </Text>
          <RowPanel>
            {sortedPlaces
              .slice(0, rowCount)
              .map(scorePlace)
              .map((row) => (
                <PlaceScoreRow
                  key={row.place.id}
                  testID="map-list-row"
                  {...row}
                  subtitle={joinFacts(
                    describeOffsetOrKind(localizer, origin, row.place),
                    t(`score.source.${row.score.cloudSource}`),
                  )}
                  onPress={() => openPlace(row)}
                />
              ))}
            {sortedPlaces.length > rowCount && (
              <Button
                variant="plain"
                label={t('map.list.showMore')}
                onPress={() => setRowCount(rowCount + PAGE_SIZE)}
              />
            )}
          </RowPanel>
          <WeatherCredit />
        </>
      )}
    </Sheet>
  );
}
