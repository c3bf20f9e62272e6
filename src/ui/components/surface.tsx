import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  getLargeSurfaceColors,
  getSurfaceColors,
  type SurfaceColors,
  type SurfaceKind,
} from '../../theme/surfaces';
import { THEMES, type ThemeName } from '../../theme/themes';
import { useTheme } from '../application';
import { ForegroundColorContext } from './foreground-color';
import { createStyleCache } from './style-cache';
import { Touchable } from './touchable';

interface SurfaceProps extends ViewProps {
  kind: SurfaceKind;
  /** In the night theme, a large surface is outlined instead of filled. */
  isLarge?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

function getColors(themeName: ThemeName, kind: SurfaceKind, isLarge?: boolean): SurfaceColors {
  return (isLarge ? getLargeSurfaceColors : getSurfaceColors)(THEMES[themeName], kind);
}

const getSurfaceStyle = createStyleCache((...tokens: Parameters<typeof getColors>) => {
  const { color, ...surfaceStyle } = getColors(...tokens);
  return surfaceStyle;
});

/** A themed background that sets the color of the text and icons on it. With `onPress` it is a button. */
export function Surface({
  kind,
  isLarge,
  onPress,
  isDisabled,
  style,
  ...viewProps
}: SurfaceProps): ReactNode {
  const themeName = useTheme().name;
  const surfaceStyle = getSurfaceStyle(themeName, kind, isLarge);
  const isFilled = kind !== 'neutral' && kind !== 'control';
  return (
    <ForegroundColorContext value={isFilled ? getColors(themeName, kind, isLarge).color : null}>
      {onPress ? (
        <Touchable {...viewProps} onPress={onPress} isDisabled={isDisabled} style={[style, surfaceStyle]} />
      ) : (
        <View {...viewProps} style={[style, surfaceStyle]} />
      )}
    </ForegroundColorContext>
  );
}
