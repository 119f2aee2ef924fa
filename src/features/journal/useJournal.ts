import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readDrafts } from '@/data/journal/records';
import { countEntries, type EntrySummary, PAGE_SIZE, searchEntries } from '@/data/journal/search';
import type { JournalDraft } from '@/domain/journal/entry';
import { describePlaceName } from '@/i18n/placeText';
import { JOURNAL_KEYS } from '@/state/journal/journal';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useSavedPlaces } from '@/state/usePlaces';

export function useEntryCount(): number | undefined {
  const { database } = useRuntime();
  return useQuery({ queryKey: [...JOURNAL_KEYS.records, 'count'], queryFn: () => countEntries(database) })
    .data;
}

export function useDrafts(): JournalDraft[] | undefined {
  const { database } = useRuntime();
  return useQuery({ queryKey: JOURNAL_KEYS.drafts, queryFn: () => readDrafts(database) }).data;
}

/** The entries that match `query`, loaded a page at a time. */
export function useEntries(query: string): { entries: EntrySummary[] | undefined; loadMore(): void } {
  const { database } = useRuntime();
  const localizer = useLocalizer();
  const savedPlaces = useSavedPlaces();
  // Being part of the key, this also reloads the entries when deleting a place has cleared their `placeId`.
  const places = useMemo(
    () => savedPlaces.map(({ place }) => ({ id: place.id, name: describePlaceName(localizer, place) })),
    [savedPlaces, localizer],
  );
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...JOURNAL_KEYS.records, 'entries', query, places],
    queryFn: ({ pageParam: offset }) => searchEntries(database, { query, places, offset }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    entries: useMemo(() => data?.pages.flat(), [data]),
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
