import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { readStrength } from '../../domain/check-in/form-updates';
import { RANKS } from '../../domain/check-in/parse-strength';
import {
  listStrengthInterpretations,
  readStepperStrength,
  setRankCount,
} from '../../domain/check-in/strength-input';
import { formatStrength } from '../../domain/units/strength';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { commonMessages } from '../../i18n/common-messages';
import { MAX_FONT_SCALES, SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import {
  Button,
  Chip,
  Column,
  Columns,
  layoutStyles,
  memoizeControl,
  Row,
  StrengthFigure,
  Text,
  TextField,
} from '../components';

/** Digits with a separator: iOS has the slash on its punctuation keyboard, Android the space on its phone pad. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** A longer strength would wrap inside a number on a 360 dp screen. */
const MAX_LARGE_FIGURE_LENGTH = 8;

/** From this window width, the buttons fit inside the tile's padding with a gap between the ranks. */
const MIN_SPACED_STEPPERS_WIDTH = 390;

interface StrengthFieldProps {
  /** Text for `parseStrength`. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

interface RankStepperProps {
  label: string;
  /** Undefined while the typed strength is invalid. */
  personCount: number | undefined;
  onChange: (personCount: number) => void;
}

const styles = StyleSheet.create({
  // Six buttons of 56 dp fit a 360 dp screen only by extending into the tile's padding.
  narrowSteppers: { marginHorizontal: -SPACING.sm },
  button: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});

/** A third of a row wide, so that the three ranks appear in the order of the notation. */
function RankStepper({ label, personCount, onChange }: RankStepperProps): ReactNode {
  const messages = useMessages(commonMessages);
  return (
    <Column gap="xs">
      <Text
        variant="tag"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
        style={layoutStyles.centeredText}
      >{`${label}: ${personCount ?? '–'}`}</Text>
      <Row gap="gap">
        <Button
          label=""
          icon={Minus}
          accessibilityLabel={messages.decrease(label)}
          isDisabled={!personCount}
          onPress={() => onChange((personCount ?? 0) - 1)}
          style={styles.button}
        />
        <Button
          label=""
          icon={Plus}
          accessibilityLabel={messages.increase(label)}
          isDisabled={personCount === undefined}
          onPress={() => onChange((personCount ?? 0) + 1)}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

/** Has the height of the steppers that it replaces, to avoid a layout shift while a strength is typed. */
function StrengthReadings({
  readings,
  onSelect,
}: {
  readings: string[];
  onSelect: (text: string) => void;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="tag" color="secondaryText">
        {useMessages(checkInFormMessages).strengthReadings}
      </Text>
      <Columns>
        {readings.map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </Columns>
    </Column>
  );
}

export const StrengthField = memoizeControl(function StrengthField({
  value,
  onChange,
  error,
}: StrengthFieldProps): ReactNode {
  const { strengthPlaceholder } = useMessages(checkInMessages);
  const { fields } = useMessages(checkInFormMessages);
  const isNarrow = useWindowDimensions().width < MIN_SPACED_STEPPERS_WIDTH;
  const strength = readStrength(value);
  const stepperStrength = readStepperStrength(value);
  const readings = listStrengthInterpretations(value);
  const figure = (
    <Column align="center" style={layoutStyles.fill} aria-live="polite">
      <StrengthFigure
        strength={strength}
        variant={formatStrength(strength).length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'figure'}
        testID="entered-strength"
      />
    </Column>
  );
  return (
    <Column>
      <TextField
        label={fields.strength}
        placeholder={strengthPlaceholder}
        keyboardType={KEYBOARD_TYPE}
        selectTextOnFocus
        value={value}
        onChange={onChange}
        error={error}
        trailing={figure}
      />
      {readings.length > 0 ? (
        <StrengthReadings readings={readings} onSelect={onChange} />
      ) : (
        <Columns gap={isNarrow ? 'xs' : 'md'} style={isNarrow && styles.narrowSteppers}>
          {RANKS.map((rank) => (
            <RankStepper
              key={rank}
              label={fields[rank]}
              personCount={stepperStrength?.[rank]}
              onChange={(personCount) => onChange(setRankCount(value, rank, personCount))}
            />
          ))}
        </Columns>
      )}
    </Column>
  );
});
