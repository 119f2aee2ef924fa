import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { PLACE_ICONS, PlaceSearchResults } from '@/components/PlaceSearchResults';
import { Sheet } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import type { Place } from '@/domain/place';
import { describePlaceKind, describePlaceName } from '@/i18n/placeText';
import { createPlaceNameFilter } from '@/state/placeNameFilter';
import { useLocalizer } from '@/state/RuntimeContext';
import { useOrigin, useSavedPlaces } from '@/state/usePlaces';

/** The search finds the rest. */
const MAX_SUGGESTION_COUNT = 20;

interface PlaceSheetProps {
  onSelect(place: Place | null): void;
  onClose(): void;
}

/** Offers the saved places and the Tonight origin, and searches those and the catalog. */
export function PlaceSheet({ onSelect, onClose }: PlaceSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [query, setQuery] = useState('');
  const origin = useOrigin();
  const ownPlaces = useSavedPlaces().map(({ place }) => place);
  if (origin && !ownPlaces.some(({ id }) => id === origin.id)) ownPlaces.push(origin);

  const isSearching = query.trim() !== '';
  const suggestions = ownPlaces
    .filter(createPlaceNameFilter(localizer, query))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Sheet title={t('journal.placePicker.title')} onClose={onClose}>
      <SearchField label={t('common.search.label')} value={query} onChangeText={setQuery} />
      {(suggestions.length > 0 || !isSearching) && (
        <RowPanel>
          {suggestions.map((place) => (
            <ListRow
              key={place.id}
              icon={PLACE_ICONS[place.kind]}
              title={describePlaceName(localizer, place)}
              subtitle={describePlaceKind(localizer, place)}
              onPress={() => onSelect(place)}
            />
          ))}
          {!isSearching && (
            <ListRow
              icon="remove-outline"
              title={t('journal.placePicker.none')}
              onPress={() => onSelect(null)}
            />
          )}
        </RowPanel>
      )}
      <PlaceSearchResults query={query} otherResultCount={suggestions.length} onSelect={onSelect} />
    </Sheet>
  );
}
