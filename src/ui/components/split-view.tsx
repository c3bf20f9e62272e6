import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import { useIsWide } from '../application';
import { layoutStyles } from './layout';
import { ToastOutletContext } from './toast-outlet';

interface SplitViewProps {
  list: ReactNode;
  /** Without it, `list` has the full width. */
  detail: ReactNode;
  isListWider?: boolean;
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  list: { flex: 4, minWidth: 0 },
  widerList: { flex: 7 },
  detail: { flex: 5, minWidth: 0 },
  tiles: { gap: SPACING.gap },
});

/** Shows `detail` beside `list` in the wide layout, and only `list` otherwise. */
export function SplitView({ list, detail, isListWider }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={[styles.list, isListWider && styles.widerList]}>{list}</View>
      {isWide && !!detail && (
        <View style={styles.detail}>
          <ToastOutletContext value={false}>{detail}</ToastOutletContext>
        </View>
      )}
    </View>
  );
}

/** Two columns of tiles in the wide layout, and one otherwise. */
export function TileColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const columnStyle = [styles.tiles, isWide && layoutStyles.fill];
  return (
    <View style={[styles.tiles, isWide && layoutStyles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}
