import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { Icon, Surface, Text, type IconComponent } from '../components';

/** At a font scale of 1, the longest word of a label fits beside the icon. */
const MIN_TILE_WIDTH = 178;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    // Limits a row to two tiles.
    minWidth: '40%',
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.gap,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});

/** A half-width menu item for a `TileRow`. It takes the full width on a narrow screen or with a large font. */
export function MenuTile({
  icon,
  label,
  onPress,
}: {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Surface
      kind="neutral"
      isLarge
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon icon={icon} size={20} />
      <Text variant="label">{label}</Text>
    </Surface>
  );
}
