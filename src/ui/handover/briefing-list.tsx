import type { ComponentProps, ReactNode } from 'react';
import { handoverMessages } from '../../i18n/handover-messages';
import { useMessages } from '../application';
import { Badge, Column, layoutStyles, Row, Text, Tile } from '../components';

interface BriefingListProps extends ComponentProps<typeof Tile> {
  totalCount: number;
  /** The first of `totalCount` items. */
  items: readonly {
    id: string;
    title: string;
    detail?: string | null;
    tag: string | null;
    isUrgent?: boolean;
  }[];
}

/** Renders nothing while `totalCount` is 0. */
export function BriefingList({ totalCount, items, ...tileProps }: BriefingListProps): ReactNode {
  const { moreItems } = useMessages(handoverMessages);
  if (totalCount === 0) return null;
  return (
    <Tile {...tileProps}>
      {items.map(({ id, title, detail, tag, isUrgent }) => (
        <Row key={id} align="flex-start">
          <Column gap={0} style={layoutStyles.fill}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="detail" color="secondaryText" numberOfLines={3}>
                {detail}
              </Text>
            )}
          </Column>
          {tag !== null && <Badge label={tag} tone={isUrgent ? 'selected' : 'neutral'} />}
        </Row>
      ))}
      {totalCount > items.length && <Text variant="detail">{moreItems(totalCount - items.length)}</Text>}
    </Tile>
  );
}
