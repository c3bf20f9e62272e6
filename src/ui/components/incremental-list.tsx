import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { ListRow } from './list-row';

const PAGE_SIZE = 20;

interface IncrementalListProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  /** Shows at least this many items, as for one with an invalid field. */
  minVisibleCount?: number;
  /** Sets the element's `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** For a list inside a scroll view, where it cannot be virtualized: renders more rows on request. */
export function IncrementalList<Item>({
  items,
  initialCount = PAGE_SIZE,
  minVisibleCount = 0,
  renderItem,
}: IncrementalListProps<Item>): ReactNode {
  const messages = useMessages(commonMessages);
  const [requestedCount, setRequestedCount] = useState(initialCount);
  const visibleCount = Math.max(requestedCount, minVisibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <ListRow
          icon={ChevronDown}
          title={messages.showMore(items.length - visibleCount)}
          trailing={null}
          onPress={() => setRequestedCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
