import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lockMessages } from '../../i18n/lock-messages';
import { CONTROL_BORDER, MAX_FONT_SCALES, TARGET_SIZES } from '../../theme/scales';
import { useMessages } from '../application';
import { Column, Icon, memoizeControl, Row, Spinner, Surface, Text } from '../components';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['delete', '0', 'submit'],
];
const COMPACT_KEY_ROWS = [
  ['1', '2', '3', 'delete'],
  ['4', '5', '6', '0'],
  ['7', '8', '9', 'submit'],
];

interface PinPadProps {
  /** Three rows instead of four, for a phone in landscape orientation. */
  isCompact: boolean;
  isDisabled: boolean;
  isBusy: boolean;
  submitLabel: string;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

const styles = StyleSheet.create({
  key: {
    ...CONTROL_BORDER,
    flex: 1,
    height: TARGET_SIZES.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export const PinPad = memoizeControl(function PinPad({
  isCompact,
  isDisabled,
  isBusy,
  submitLabel,
  onDigit,
  onDelete,
  onSubmit,
}: PinPadProps): ReactNode {
  const messages = useMessages(lockMessages);
  const keyProps = { isDisabled, isLarge: true, style: styles.key };

  function renderKey(key: string): ReactNode {
    if (key === 'delete') {
      return (
        <Surface key={key} {...keyProps} kind="neutral" aria-label={messages.deleteDigit} onPress={onDelete}>
          <Icon icon={Delete} size={28} />
        </Surface>
      );
    }
    if (key === 'submit') {
      return (
        <Surface
          key={key}
          {...keyProps}
          kind="primary"
          testID="pin-submit"
          aria-label={submitLabel}
          aria-busy={isBusy}
          onPress={onSubmit}
        >
          {isBusy ? (
            <Spinner aria-hidden />
          ) : (
            <Text
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
            >
              {submitLabel}
            </Text>
          )}
        </Surface>
      );
    }
    return (
      <Surface key={key} {...keyProps} kind="control" testID={`pin-key-${key}`} onPress={() => onDigit(key)}>
        <Text variant="figure">{key}</Text>
      </Surface>
    );
  }

  return (
    <Column gap="xs">
      {(isCompact ? COMPACT_KEY_ROWS : KEY_ROWS).map((keys) => (
        <Row key={keys[0]} gap="xs">
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
});
