import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Country } from '@/data/catalog/catalog';

import { useLocalizer, useRuntime } from './RuntimeContext';

/** Every country of the catalog; undefined while loading. */
export function useCountries(): Country[] | undefined {
  const { catalog } = useRuntime();
  return useQuery({ queryKey: ['countries'], queryFn: catalog.listCountries }).data;
}

/** Returns a function from a country code to its name in the app's language. */
export function useCountryNames(): (countryCode: string) => string | undefined {
  const countries = useCountries();
  const { language } = useLocalizer();
  return useCallback(
    (countryCode) => countries?.find((country) => country.code === countryCode)?.names[language],
    [countries, language],
  );
}
