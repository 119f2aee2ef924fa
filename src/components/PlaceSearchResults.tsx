import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Place, PlaceKind } from '@/domain/place';
import { joinFacts } from '@/i18n/joinText';
import { describePlaceKind, describePlaceName } from '@/i18n/placeText';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useAnnouncement } from '@/state/useAnnouncement';
import { useCountryNames } from '@/state/useCountries';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowPanel } from './Panel';

const RESULT_LIMIT = 20;

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  nationalPark: 'leaf-outline',
  darkSite: 'sparkles-outline',
  town: 'business-outline',
  userSpot: 'location-outline',
};

interface PlaceSearchResultsProps {
  query: string;
  /** Matches that the screen lists itself, such as countries. */
  otherResultCount?: number;
  onSelect(place: Place): void;
}

/** The parks and towns that match `query`, or advice when none does. Renders nothing for a blank query. */
export function PlaceSearchResults({
  query,
  otherResultCount = 0,
  onSelect,
}: PlaceSearchResultsProps): ReactElement | null {
  const { catalog } = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const getCountryName = useCountryNames();
  const trimmedQuery = query.trim();
  const { data: places } = useQuery({
    queryKey: ['placeSearch', trimmedQuery],
    queryFn: () => catalog.searchPlaces(trimmedQuery, { limit: RESULT_LIMIT }),
    enabled: trimmedQuery !== '',
    placeholderData: keepPreviousData,
  });
  const resultCount = trimmedQuery === '' || !places ? undefined : places.length + otherResultCount;

  useAnnouncement(resultCount !== undefined && t('common.search.resultCount', { count: resultCount }));

  if (!places || resultCount === undefined) return null;
  if (resultCount === 0) {
    return (
      <EmptyState
        picture="search-outline"
        title={t('common.search.noResultsTitle')}
        message={t('common.search.noResults', { query: trimmedQuery })}
      />
    );
  }
  if (places.length === 0) return null;
  return (
    <RowPanel>
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          title={describePlaceName(localizer, place)}
          subtitle={joinFacts(
            describePlaceKind(localizer, place),
            place.adminArea,
            getCountryName(place.countryCode),
          )}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowPanel>
  );
}
