import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/screen/Screen';
import { SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { PanelListItem } from './PanelListItem';

interface BrowseListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'onViewableItemsChanged'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
  footer?: ReactElement | null;
  /** Called when the user touches, scrolls or focuses the list. */
  onInteraction?(): void;
}

/** A new order starts at the top, instead of following the row that was first. */
const KEEP_OFFSET = { disabled: true };

/** A header over a panel of recycled rows. */
export function BrowseList<Item>({
  items,
  renderRow,
  children,
  footer,
  onInteraction,
  ...props
}: BrowseListProps<Item>): ReactElement {
  const { isNightVision } = useTheme();
  const bottomInset = useBottomInset();
  // FlashList does not render a row again when only its index changes, so each new order needs a new function.
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <PanelListItem index={index} count={items.length}>
        {renderRow(item)}
      </PanelListItem>
    ),
    [items, renderRow],
  );

  function handleTouch(): boolean {
    onInteraction?.();
    return false;
  }

  return (
    <View style={styles.list} onStartShouldSetResponderCapture={handleTouch} onFocus={onInteraction}>
      <FlashList
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && onInteraction?.()}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!isNightVision}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
