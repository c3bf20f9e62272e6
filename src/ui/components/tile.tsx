import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import type { Tone } from '../../theme/surfaces';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon, type IconComponent } from './icon';
import { layoutStyles, Row } from './layout';
import { Surface } from './surface';
import { Text } from './text';

interface TileProps extends ViewProps {
  caption?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Reduces the gap between the children, as for a figure under its caption. */
  isCompact?: boolean;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.md, gap: SPACING.md },
  compact: { gap: SPACING.gap },
  pressable: { minHeight: TARGET_SIZES.standard },
  sectionHeader: { paddingHorizontal: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

export function Tile({
  caption,
  icon,
  tone = 'neutral',
  isCompact,
  style,
  children,
  ...surfaceProps
}: TileProps): ReactNode {
  const isPressable = surfaceProps.onPress !== undefined;
  return (
    <Surface
      {...surfaceProps}
      kind={tone}
      isLarge
      style={[styles.tile, isCompact && styles.compact, isPressable && styles.pressable, style]}
    >
      {caption !== undefined && (
        <Row gap="xs">
          {icon && <Icon icon={icon} size={18} color="secondaryText" />}
          <Text variant="caption" color="secondaryText" style={layoutStyles.fill}>
            {caption}
          </Text>
          {isPressable && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
        </Row>
      )}
      {children}
    </Surface>
  );
}

/** Names the tiles or rows that follow it. */
export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="caption" color="secondaryText" style={styles.sectionHeader}>
      {title}
    </Text>
  );
}
