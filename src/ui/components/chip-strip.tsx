import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { layoutStyles, Row } from './layout';

interface ChipStripProps {
  children: ReactNode;
  /** Rendered beside the scroll view. */
  trailing?: ReactNode;
}

/** One horizontally scrolling line of chips. A tap works while the keyboard is open. */
export function ChipStrip({ children, trailing }: ChipStripProps): ReactNode {
  return (
    <Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={layoutStyles.fill}
      >
        <Row gap="xs" align="stretch">
          {children}
        </Row>
      </ScrollView>
      {trailing}
    </Row>
  );
}
