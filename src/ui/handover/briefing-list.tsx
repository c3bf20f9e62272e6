import type { ComponentProps, ReactNode } from 'react';
import { handoverMessages } from '../../i18n/handover-messages';
import { useMessages } from '../application';
import { Badge, layoutStyles, Row, Text, Tile } from '../components';

interface BriefingListProps extends ComponentProps<typeof Tile> {
  totalCount: number;
  /** The first of `totalCount` items. */
  items: readonly { id: string; title: string; tag: string | null; isUrgent?: boolean }[];
}

/** Absent while `totalCount` is 0. */
export function BriefingList({ totalCount, items, ...tileProps }: BriefingListProps): ReactNode {
  const { moreItems } = useMessages(handoverMessages);
  if (totalCount === 0) return null;
  return (
    <Tile {...tileProps}>
      {items.map(({ id, title, tag, isUrgent }) => (
        <Row key={id} align="flex-start">
          <Text variant="strong" numberOfLines={2} style={layoutStyles.fill}>
            {title}
          </Text>
          {tag !== null && <Badge label={tag} tone={isUrgent ? 'selected' : 'neutral'} />}
        </Row>
      ))}
      {totalCount > items.length && <Text variant="detail">{moreItems(totalCount - items.length)}</Text>}
    </Tile>
  );
}
