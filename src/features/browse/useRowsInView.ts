import { useCallback, useMemo, useState } from 'react';

interface RowsInView<Item> {
  items: Item[];
  /** For a list's `onViewableItemsChanged`. */
  handleChange(change: { viewableItems: { index: number | null }[] }): void;
}

/** Rows are taken in whole pages, so that scrolling makes one request for many rows. */
const PAGE_SIZE = 20;

/** The pages of `allItems` that have a row in view. */
export function useRowsInView<Item>(allItems: readonly Item[]): RowsInView<Item> {
  const [start, setStart] = useState(0);
  const [end, setEnd] = useState(PAGE_SIZE);

  const handleChange = useCallback<RowsInView<Item>['handleChange']>(({ viewableItems }) => {
    const pageIndexes = viewableItems.map(({ index }) => Math.floor((index ?? 0) / PAGE_SIZE));
    if (pageIndexes.length === 0) return;
    setStart(Math.min(...pageIndexes) * PAGE_SIZE);
    setEnd((Math.max(...pageIndexes) + 1) * PAGE_SIZE);
  }, []);

  const items = useMemo(() => allItems.slice(start, end), [allItems, start, end]);
  return { items, handleChange };
}
