import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReadableTextColor } from '../../theme/contrast';
import { MAX_FONT_SCALES } from '../../theme/scales';
import { useTheme } from '../application';
import { Text } from './text';

interface OrganizationBadgeProps {
  abbreviation: string;
  color: string;
  /** For chips and dense rows. */
  isSmall?: boolean;
}

const styles = StyleSheet.create({
  badge: { minWidth: 44, height: 44, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  small: { height: 28 },
});

/** The night theme has no organization colors, so it shows the abbreviation in an outline. */
export const OrganizationBadge = memo(function OrganizationBadge({
  abbreviation,
  color,
  isSmall,
}: OrganizationBadgeProps): ReactNode {
  const { name, colors } = useTheme();
  const isNight = name === 'night';
  const badgeColors = {
    backgroundColor: isNight ? colors.field : color,
    borderColor: name === 'light' ? color : colors.border,
  };
  return (
    <View style={[styles.badge, isSmall && styles.small, badgeColors]}>
      <Text
        variant={isSmall || abbreviation.length > 3 ? 'tag' : 'label'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
        style={{ color: isNight ? colors.text : getReadableTextColor(color) }}
      >
        {abbreviation}
      </Text>
    </View>
  );
});
