import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { SPACING } from '../../theme/scales';
import { useIsWide, useMessages } from '../application';
import { layoutStyles, Row, SearchField, Tile, useIsShortWindow } from '../components';

interface SearchToolbarProps {
  search: string;
  onSearch: (text: string) => void;
  /** Buttons beside the search field. */
  actions?: ReactNode;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  toolbar: { padding: SPACING.xs, gap: SPACING.xs },
  trailingContent: { flex: 2.5, minWidth: 0 },
});

/** Compact, because a small phone has room for only a few rows below it. */
export function ToolbarTile({ children }: { children: ReactNode }): ReactNode {
  return <Tile style={styles.toolbar}>{children}</Tile>;
}

export function SearchToolbar({ search, onSearch, actions, children }: SearchToolbarProps): ReactNode {
  const label = useMessages(unitListMessages).search;
  const placeholder = useMessages(commonMessages).search;
  const isWide = useIsWide();
  const isSingleRow = useIsShortWindow() || isWide;
  return (
    <ToolbarTile>
      <Row gap="xs">
        <View style={layoutStyles.fill}>
          <SearchField label={label} placeholder={placeholder} value={search} onChange={onSearch} />
        </View>
        {actions}
        {isSingleRow && !!children && <View style={styles.trailingContent}>{children}</View>}
      </Row>
      {!isSingleRow && children}
    </ToolbarTile>
  );
}
