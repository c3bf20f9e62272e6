import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { FONT_SIZES, MAX_FONT_SCALES } from '../../theme/scales';
import { useMessages } from '../application';
import { IconButton } from './button';
import { Field, type FieldProps, type ValueProps } from './field';
import { FONT_FAMILIES } from './fonts';
import { layoutStyles, Row } from './layout';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { TextInput } from './text-input';

export interface StepperProps extends FieldProps, ValueProps<number> {
  /** `min` and `max` limit the buttons. A typed value is passed on unchanged, for the schema to refuse. */
  min?: number;
  max?: number;
  step?: number;
}

const styles = StyleSheet.create({
  controls: { width: 188 },
  input: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.condensed,
    fontSize: FONT_SIZES.title,
  },
});

/** One row: the label, then a number between a minus button and a plus button. */
export const Stepper = memoizeControl(function Stepper({
  value,
  onChange,
  min = 0,
  max = 999,
  step = 1,
  ...fieldProps
}: StepperProps): ReactNode {
  const messages = useMessages(commonMessages);
  const [isBlank, setIsBlank] = useState(false);
  const { label, error } = fieldProps;

  function addToValue(difference: number): void {
    setIsBlank(false);
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  function handleTextChange(text: string): void {
    if (!/^\d{0,9}$/.test(text.trim())) return;
    setIsBlank(text === '');
    onChange(Number(text));
  }

  return (
    <Field {...fieldProps} isLabelHidden>
      <Row>
        <Text variant="label" style={layoutStyles.fill}>
          {label}
        </Text>
        <Row gap="gap" style={styles.controls}>
          <IconButton
            hasBorder
            icon={Minus}
            label={messages.decrease(label)}
            isDisabled={value <= min}
            onPress={() => addToValue(-step)}
          />
          <TextInput
            label={label}
            value={isBlank && value === 0 ? '' : String(value)}
            onChange={handleTextChange}
            onBlur={() => setIsBlank(false)}
            isInvalid={!!error}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
            style={styles.input}
          />
          <IconButton
            hasBorder
            icon={Plus}
            label={messages.increase(label)}
            isDisabled={value >= max}
            onPress={() => addToValue(step)}
          />
        </Row>
      </Row>
    </Field>
  );
});
