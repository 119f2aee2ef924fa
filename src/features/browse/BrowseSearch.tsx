import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { RowPanel } from '@/components/Panel';
import { PlaceSearchResults } from '@/components/PlaceSearchResults';
import { SearchField } from '@/components/TextField';
import { useLocalizer } from '@/state/RuntimeContext';
import { useCountries } from '@/state/useCountries';

import { createCountrySearch } from './countries';
import { CountryRow } from './CountryRow';

interface BrowseSearchProps {
  query: string;
  onChangeQuery(query: string): void;
}

const MAX_COUNTRY_COUNT = 3;

function SearchResults({ query }: { query: string }): ReactElement {
  const { language } = useLocalizer();
  const navigation = useNavigation();
  const countries = useCountries();
  const searchCountries = useMemo(
    () => createCountrySearch(countries ?? [], language),
    [countries, language],
  );
  const matches = searchCountries(query).slice(0, MAX_COUNTRY_COUNT);
  return (
    <>
      {matches.length > 0 && (
        <RowPanel>
          {matches.map((country) => (
            <CountryRow key={country.code} country={country} icon="earth-outline" />
          ))}
        </RowPanel>
      )}
      <PlaceSearchResults
        query={query}
        otherResultCount={matches.length}
        onSelect={(place) => navigation.navigate('Place', { placeId: place.id })}
      />
    </>
  );
}

/** One search over the world's countries, parks and towns. */
export function BrowseSearch({ query, onChangeQuery }: BrowseSearchProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <SearchField label={t('browse.search')} value={query} onChangeText={onChangeQuery} />
      {query.trim() !== '' && <SearchResults query={query} />}
    </>
  );
}
