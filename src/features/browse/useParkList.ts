import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Place } from '@/domain/place';
import { useRuntime } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';

import { type ParkSort, sortParks } from './parkOrder';

interface ParkList {
  /** Undefined while loading. */
  parks: Place[] | undefined;
  sortAgain(): void;
}

/** A country's parks, sorted by the scores known at that moment. A forecast that arrives later moves no row. */
export function useParkList(countryCode: string, sort: ParkSort): ParkList {
  const { catalog, feeds, scorer, services, queryClient } = useRuntime();
  const origin = useOrigin();

  const { data: parks, refetch } = useQuery({
    queryKey: ['sortedParks', countryCode, sort, sort === 'nearest' && origin?.id],
    async queryFn() {
      const unsortedParks = await queryClient.fetchQuery({
        queryKey: ['parksInCountry', countryCode],
        queryFn: () => catalog.listParksInCountry(countryCode),
      });
      await feeds.forecasts.restore(unsortedParks.map((park) => park.regionId));
      return sortParks(unsortedParks, sort, {
        scorer: scorer.getState(),
        nowMs: services.clock.getNowMs(),
        origin,
      });
    },
    placeholderData: keepPreviousData,
    // An order that is no longer shown is out of date.
    gcTime: 0,
  });
  return { parks, sortAgain: () => void refetch() };
}
