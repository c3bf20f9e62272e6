import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Strength } from '../../domain/entities/unit';
import { getStrengthTotal } from '../../domain/units/strength';
import { MAX_FONT_SCALES } from '../../theme/scales';
import { getMaxFontScale, Text, type TextVariant } from './text';

interface StrengthFigureProps {
  strength: Strength;
  variant?: TextVariant;
  testID?: string;
}

const styles = StyleSheet.create({ total: { textDecorationLine: 'underline' } });

/** `1/3/9/13` with the total underlined, as on paper forms. */
export function StrengthFigure({ strength, variant = 'heading', testID }: StrengthFigureProps): ReactNode {
  // A line break inside the figure would be read as another number.
  const textProps = {
    variant,
    maxFontSizeMultiplier: Math.min(getMaxFontScale(variant), MAX_FONT_SCALES.fixedWidth),
  };
  return (
    <Text {...textProps} testID={testID}>
      {`${strength.leaders}/${strength.subleaders}/${strength.crew}/`}
      <Text {...textProps} style={styles.total}>
        {getStrengthTotal(strength)}
      </Text>
    </Text>
  );
}
