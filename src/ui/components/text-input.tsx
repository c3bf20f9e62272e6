import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { CONTROL_BORDER, FONT_SIZES, MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import { createThemedStyles, useApplication, useTheme } from '../application';
import type { ValueProps } from './field';
import { FONT_FAMILIES } from './fonts';

export interface TextInputProps
  extends Omit<NativeTextInputProps, 'value' | 'onChange' | 'onChangeText'>, ValueProps<string> {
  label: string;
  isInvalid?: boolean;
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...CONTROL_BORDER,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZES.standard,
    paddingHorizontal: SPACING.md,
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineOffset: -2,
    outlineColor: colors.text,
  },
  // The font weight distinguishes a value from a placeholder, also in the night theme with its single text color.
  filled: { fontFamily: FONT_FAMILIES.semibold },
  multiline: { minHeight: 2 * TARGET_SIZES.standard, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  focused: { outlineWidth: 2 },
  invalid: { outlineWidth: 2, outlineColor: colors.alarm },
}));

/** The themed input without a visible label. It fills a row. Each keystroke restarts the idle timeout. */
export function TextInput({
  label,
  onChange,
  isInvalid,
  selectTextOnFocus,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const { lock } = useApplication();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  // Android's `selectTextOnFocus` selects again at the next layout pass, which the first keystroke can cause.
  const selectsNatively = Platform.OS !== 'android';
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={isInvalid}
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bodyText}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.text}
      selectionColor={colors.textSelection}
      selectionHandleColor={colors.text}
      keyboardAppearance={name === 'light' ? 'light' : 'dark'}
      selectTextOnFocus={selectTextOnFocus && selectsNatively}
      {...inputProps}
      onChangeText={(text) => {
        lock.recordUserActivity();
        onChange(text);
      }}
      onFocus={(event) => {
        setIsFocused(true);
        if (selectTextOnFocus && !selectsNatively) inputRef.current?.setSelection(0, inputProps.value.length);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline ? styles.multiline : inputProps.value !== '' && styles.filled,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}
