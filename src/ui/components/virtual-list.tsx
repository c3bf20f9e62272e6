import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import type { QueryResult } from '../application';
import { ListCell } from './list-cell';
import { QueryView } from './query-view';
import { useScrollProps } from './use-scroll-props';

interface ItemListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  /** Rows are recycled within their type. */
  getItemType?: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the rows. It remounts when the list becomes empty, so a search field belongs above the list. */
  header?: ReactElement;
  /** Identifies the filter. A new value scrolls to the top and, unlike a new `key`, recycles the rows. */
  filterKey?: string;
  onEndReached?: () => void;
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.gap },
  header: { paddingBottom: SPACING.gap, gap: SPACING.gap },
  empty: { flexGrow: 1, gap: SPACING.gap },
});

// With the default, a row inserted at the top would stay out of view.
const CONTENT_POSITION = { disabled: true };

/** About two rows beyond each edge of the viewport. */
const DRAW_DISTANCE = 200;

/** A virtualized list of items that are already in memory. */
export function ItemList<Item>({
  items,
  renderItem,
  getKey,
  empty,
  header,
  filterKey,
  ...listProps
}: ItemListProps<Item>): ReactNode {
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousFilterKeyRef = useRef(filterKey);
  useEffect(() => {
    if (filterKey !== previousFilterKeyRef.current) listRef.current?.scrollToTop({ animated: false });
    previousFilterKeyRef.current = filterKey;
  }, [filterKey]);
  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.empty}>
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={CONTENT_POSITION}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

interface VirtualListProps<Item> extends Omit<ItemListProps<Item>, 'items' | 'onEndReached'> {
  query: QueryResult<readonly Item[]> & { loadMore?: () => void };
}

/** A virtualized list with the loading, error and empty states of `query`. A paged query loads on scrolling. */
export function VirtualList<Item>({ query, ...listProps }: VirtualListProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) => <ItemList {...listProps} items={items} onEndReached={query.loadMore} />}
    </QueryView>
  );
}
