import type { ReactNode } from 'react';
import { layoutStyles, Row } from './layout';
import { Text } from './text';
import { Tile } from './tile';

interface FigureTileProps {
  caption: string;
  /** A number or a string is rendered with the `figure` variant. */
  value: ReactNode;
  testID?: string;
}

/** A caption above a large figure, for a `TileRow`. */
export function FigureTile({ caption, value, testID }: FigureTileProps): ReactNode {
  return (
    <Tile caption={caption} isCompact style={layoutStyles.fill}>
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

export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="gap" align="stretch">
      {children}
    </Row>
  );
}
