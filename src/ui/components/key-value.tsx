import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import { Text } from './text';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});

/** A long value wraps below its label. An empty value hides the row. */
export function KeyValue({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (value === null || value === undefined || value === '') return null;
  return (
    <View style={styles.row}>
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
      {typeof value === 'object' ? value : <Text variant="strong">{value}</Text>}
    </View>
  );
}
