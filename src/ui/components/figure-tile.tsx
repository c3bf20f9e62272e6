import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { Tile } from './tile';

interface FigureTileProps {
  caption: string;
  /** A number or a string is rendered with the `figure` variant. */
  value: ReactNode;
  testID?: string;
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' } });

/** A caption above a large figure, for a `TileRow`. */
export function FigureTile({ caption, value, testID }: FigureTileProps): ReactNode {
  return (
    <Tile isCompact style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="figure" testID={testID}>
          {value}
        </Text>
      )}
    </Tile>
  );
}

/** Wraps if a long value or a large font needs more than the row's width. */
export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="gap" align="stretch" isWrapping>
      {children}
    </Row>
  );
}
