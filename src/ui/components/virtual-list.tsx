import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import type { QueryResult } from '../application';
import { layoutStyles } from './layout';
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

const SCROLL_EVENT_INTERVAL_MS = 16;

/** FlashList would render this many rows too, but in several passes with a layout after each. */
const MAX_INITIAL_SHORT_LIST_LENGTH = 12;
/** Below every page size, since a short list does not call `onEndReached`. */
const MAX_SHORT_LIST_LENGTH = 25;

/** Virtualizing remounts the header and the rows, so a list that has started short gets a higher limit. */
function useIsVirtualized(itemCount: number): boolean {
  const [isVirtualized, setIsVirtualized] = useState(itemCount > MAX_INITIAL_SHORT_LIST_LENGTH);
  if (!isVirtualized && itemCount > MAX_SHORT_LIST_LENGTH) setIsVirtualized(true);
  return isVirtualized;
}

/** A list of items that are already in memory. It is virtualized unless it is short. */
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
  const isVirtualized = useIsVirtualized(items.length);
  const listRef = useRef<FlashListRef<Item>>(null);
  const shortListRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const shortListOffsetRef = useRef(0);
  const previousFilterKeyRef = useRef(filterKey);
  useEffect(() => {
    if (filterKey === previousFilterKeyRef.current) return;
    previousFilterKeyRef.current = filterKey;
    shortListOffsetRef.current = 0;
    shortListRef.current?.scrollTo({ y: 0, animated: false });
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  function restoreShortListOffset(): void {
    const offset = shortListOffsetRef.current;
    shortListOffsetRef.current = 0;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} key="empty" contentContainerStyle={styles.empty}>
        {header}
        {empty}
      </ScrollView>
    );
  }
  if (!isVirtualized) {
    return (
      <ScrollView
        {...scrollProps}
        ref={shortListRef}
        style={layoutStyles.fill}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => void (shortListOffsetRef.current = nativeEvent.contentOffset.y)}
        onScrollBeginDrag={Keyboard.dismiss}
      >
        {header && <View style={styles.header}>{header}</View>}
        {items.map((item, index) => (
          <View key={getKey(item)} style={styles.row}>
            {renderItem(item, index)}
          </View>
        ))}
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
      onLoad={restoreShortListOffset}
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
