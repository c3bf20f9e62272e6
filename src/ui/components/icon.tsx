import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../theme/themes';
import { useForegroundColor } from './foreground-color';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: keyof ThemeColors;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

/** Decorative: the text or the control beside it carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, size = 24, color }: IconProps): ReactNode {
  return <Glyph aria-hidden size={size} color={useForegroundColor(color)} style={styles.icon} />;
});
