import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';

import { RowPanel } from '@/components/Panel';
import { BrandBar } from '@/components/screen/BrandBar';
import { ScreenFrame } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import type { Country } from '@/data/catalog/catalog';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useCountries } from '@/state/useCountries';
import { useOrigin } from '@/state/usePlaces';

import { BrowseList } from './BrowseList';
import { BrowseSearch } from './BrowseSearch';
import { sortCountries } from './countries';
import { CountryRow } from './CountryRow';

const SKELETON_HEIGHTS = [60, 320];
const NO_COUNTRIES: Country[] = [];

const getCountryCode = (country: Country): string => country.code;
const renderRow = (country: Country): ReactElement => <CountryRow country={country} />;

/** Undefined while loading, and null without an origin. A device position takes its nearest town's country. */
function useOriginCountryCode(): string | null | undefined {
  const { catalog } = useRuntime();
  const origin = useOrigin();
  return useQuery({
    queryKey: ['originCountry', origin?.id],
    queryFn: async () =>
      origin && (origin.countryCode || ((await catalog.findNearestTown(origin))?.countryCode ?? null)),
  }).data;
}

export function CountriesScreen(): ReactElement {
  const { t, language, formatNumber } = useLocalizer();
  const allCountries = useCountries();
  const originCountryCode = useOriginCountryCode();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => sortCountries(allCountries?.filter((country) => country.parkCount > 0) ?? [], language),
    [allCountries, language],
  );
  const originCountry = countries.find((country) => country.code === originCountryCode);
  const parkCount = countries.reduce((sum, country) => sum + country.parkCount, 0);
  const isLoading = !allCountries || originCountryCode === undefined;
  const isSearching = query.trim() !== '';
  const isListShown = !isLoading && !isSearching;

  return (
    <ScreenFrame header={<BrandBar />}>
      <BrowseList
        items={isListShown ? countries : NO_COUNTRIES}
        keyExtractor={getCountryCode}
        renderRow={renderRow}
      >
        <ScreenTitle
          overline={allCountries && t('browse.overline', { places: formatNumber(parkCount) })}
          title={t('browse.title')}
        />
        <BrowseSearch query={query} onChangeQuery={setQuery} />
        {isLoading && !isSearching && <Skeleton heights={SKELETON_HEIGHTS} />}
        {isListShown && originCountry && (
          <Section title={t('browse.nearYou')}>
            <RowPanel>
              <CountryRow country={originCountry} icon="navigate-outline" />
            </RowPanel>
          </Section>
        )}
        {isListShown && <Section title={t('browse.allCountries')}>{null}</Section>}
      </BrowseList>
    </ScreenFrame>
  );
}
