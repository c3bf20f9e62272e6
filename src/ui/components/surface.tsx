import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { getLargeSurfaceColors, getSurfaceColors, type SurfaceKind } from '../../theme/surfaces';
import { useTheme } from '../application';
import { ForegroundColorContext } from './foreground-color';
import { Touchable } from './touchable';

interface SurfaceProps extends ViewProps {
  kind: SurfaceKind;
  /** In the night theme, a large surface is outlined instead of filled. */
  isLarge?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A themed background that sets the color of the text and icons on it. With `onPress` it is a button. */
export function Surface({
  kind,
  isLarge,
  onPress,
  isDisabled,
  style,
  ...viewProps
}: SurfaceProps): ReactNode {
  const { color, ...surfaceStyle } = (isLarge ? getLargeSurfaceColors : getSurfaceColors)(useTheme(), kind);
  return (
    <ForegroundColorContext value={kind === 'neutral' || kind === 'control' ? null : color}>
      {onPress ? (
        <Touchable {...viewProps} onPress={onPress} isDisabled={isDisabled} style={[style, surfaceStyle]} />
      ) : (
        <View {...viewProps} style={[style, surfaceStyle]} />
      )}
    </ForegroundColorContext>
  );
}
