import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useBottomInset } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import type { JournalDraft } from '@/domain/journal/entry';
import type { NightDate } from '@/domain/time/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { EntryCard } from './EntryCard';
import { buildListItems, type ListItem } from './listItems';
import { useEntries } from './useJournal';

function MonthHeading({ monthStart }: { monthStart: NightDate }): ReactElement {
  return (
    <Text variant="overline" role="heading" style={styles.month}>
      {useLocalizer().formatDate(monthStart, 'monthYear')}
    </Text>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.kind === 'month') return <MonthHeading monthStart={item.monthStart} />;
  return <EntryCard entry={item.entry} isDraft={item.kind === 'draft'} />;
}

/** A new draft or entry at the top must come into view, instead of being inserted above it. */
const SCROLL_ANCHORING = { disabled: true };

export function EntryList({ query, drafts }: { query: string; drafts: JournalDraft[] }): ReactElement {
  const { t } = useLocalizer();
  const { isNightVision } = useTheme();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { entries, loadMore } = useEntries(query);
  const items = useMemo(
    () => buildListItems(query === '' ? drafts : [], entries ?? []),
    [query, drafts, entries],
  );

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={!isNightVision}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
      ListEmptyComponent={
        query !== '' && entries ? (
          <EmptyState
            picture="search-outline"
            title={t('common.search.noResultsTitle')}
            message={t('journal.search.noResults', { query })}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs } });
