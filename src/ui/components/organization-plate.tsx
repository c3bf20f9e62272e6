import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReadableTextColor } from '../../theme/contrast';
import { MAX_FONT_SCALES } from '../../theme/scales';
import { useTheme } from '../application';
import { Text } from './text';

interface OrganizationPlateProps {
  abbreviation: string;
  color: string;
  /** For chips and dense rows. */
  isSmall?: boolean;
}

const styles = StyleSheet.create({
  plate: { minWidth: 44, height: 44, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  small: { height: 28 },
});

/** The night theme has no organization colors, so it shows the abbreviation in an outline. */
export const OrganizationPlate = memo(function OrganizationPlate({
  abbreviation,
  color,
  isSmall,
}: OrganizationPlateProps): ReactNode {
  const { name, colors } = useTheme();
  const isNight = name === 'night';
  const plateColors = {
    backgroundColor: isNight ? colors.field : color,
    borderColor: name === 'light' ? color : colors.border,
  };
  return (
    <View style={[styles.plate, isSmall && styles.small, plateColors]}>
      <Text
        variant={isSmall || abbreviation.length > 3 ? 'tag' : 'label'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
        style={{ color: isNight ? colors.ink : getReadableTextColor(color) }}
      >
        {abbreviation}
      </Text>
    </View>
  );
});
