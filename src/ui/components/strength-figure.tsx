import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Strength } from '../../domain/entities/unit';
import { getStrengthTotal } from '../../domain/units/strength';
import { Text, type TextVariant } from './text';

interface StrengthFigureProps {
  strength: Strength;
  variant?: TextVariant;
  testID?: string;
}

const styles = StyleSheet.create({ total: { textDecorationLine: 'underline' } });

/** `1/3/9/13` with the total underlined, as on paper forms. */
export function StrengthFigure({ strength, variant = 'heading', testID }: StrengthFigureProps): ReactNode {
  return (
    <Text variant={variant} testID={testID}>
      {`${strength.leaders}/${strength.subleaders}/${strength.crew}/`}
      <Text variant={variant} style={styles.total}>
        {getStrengthTotal(strength)}
      </Text>
    </Text>
  );
}
