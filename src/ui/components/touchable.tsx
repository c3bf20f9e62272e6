import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useApplication } from '../application';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The browser's own focus ring contains white, which the night theme forbids.
  base: { outlineStyle: 'solid', outlineWidth: 0, outlineColor: colors.border, outlineOffset: -3 },
  focused: { outlineWidth: 3 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));

/** The base of every control: role, pressed and disabled feedback, and a focus ring for keyboard users. */
export function Touchable({ onPress, isDisabled, style, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  const { lock } = useApplication();
  const isPointerFocusRef = useRef(false);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        // A screen reader or a keyboard presses without a touch, which `UserActivityView` would record.
        lock.recordUserActivity();
        onPress();
      }}
      onPointerDown={() => void (isPointerFocusRef.current = true)}
      onFocus={() => setHasKeyboardFocus(!isPointerFocusRef.current)}
      onBlur={() => setHasKeyboardFocus(false)}
      style={({ pressed }) => [
        styles.base,
        style,
        hasKeyboardFocus && styles.focused,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}
