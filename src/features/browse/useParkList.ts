import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { Place } from '@/domain/place';
import { useRuntime } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';

import { type ParkSort, sortParks } from './parkOrder';

export interface Sorting {
  /** True until the order that was asked for last is shown. */
  isPending: boolean;
  /** True while the list may sort itself again without being asked. */
  isAutomatic: boolean;
  sortAutomatically(): void;
  /** Ends automatic sorting, so that no row moves under the finger. */
  freeze(): void;
  /** Sorts by the current scores, and resumes automatic sorting. */
  restart(): void;
}

/** Each sort can bring rows without a forecast to the top. The limit keeps that from loading the whole country. */
const MAX_AUTOMATIC_SORT_COUNT = 3;

/** A country's parks, sorted by the scores known at that moment; undefined while loading. */
export function useParkList(
  countryCode: string,
  sort: ParkSort,
): { parks: Place[] | undefined; sorting: Sorting } {
  const { catalog, feeds, scorer, services, queryClient } = useRuntime();
  const origin = useOrigin();
  const [sortIndex, setSortIndex] = useState(0);
  const [remainingSortCount, setRemainingSortCount] = useState(MAX_AUTOMATIC_SORT_COUNT);

  const { data, isPlaceholderData } = useQuery({
    queryKey: ['sortedParks', countryCode, sort, sort === 'nearest' && origin?.id, sortIndex],
    async queryFn() {
      const parks = await queryClient.fetchQuery({
        queryKey: ['parksInCountry', countryCode],
        queryFn: () => catalog.listParksInCountry(countryCode),
      });
      await feeds.forecasts.restore(parks.map((park) => park.regionId));
      return {
        // A screen reader's focus moves over the rows without any event, so they must stay put from the start.
        isScreenReaderEnabled: await services.system.isScreenReaderEnabled(),
        parks: sortParks(parks, sort, {
          scorer: scorer.getState(),
          nowMs: services.clock.getNowMs(),
          origin,
        }),
      };
    },
    placeholderData: keepPreviousData,
    // An order that is no longer shown is out of date.
    gcTime: 0,
  });

  const sortAutomatically = useCallback(() => {
    setRemainingSortCount((count) => count - 1);
    setSortIndex((index) => index + 1);
  }, []);

  return {
    parks: data?.parks,
    sorting: {
      isPending: isPlaceholderData,
      isAutomatic: remainingSortCount > 0 && data?.isScreenReaderEnabled === false,
      sortAutomatically,
      freeze: () => setRemainingSortCount(0),
      restart() {
        setRemainingSortCount(MAX_AUTOMATIC_SORT_COUNT);
        setSortIndex(sortIndex + 1);
      },
    },
  };
}
