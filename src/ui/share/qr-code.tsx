import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { THEMES } from '../../theme/themes';
import { useTheme } from '../application';

const QUIET_ZONE_MODULE_COUNT = 4;

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 260, aspectRatio: 1, alignSelf: 'center' },
});

interface QrCodeProps {
  text: string;
  /** The accessible name. */
  label: string;
}

/** Dark on light in every theme, because not every scanner reads an inverted code. */
export const QrCode = memo(function QrCode({ text, label }: QrCodeProps): ReactNode {
  const { name, colors } = useTheme();
  const [lightColor, darkColor] =
    name === 'night' ? [colors.text, colors.field] : [THEMES.light.colors.field, THEMES.light.colors.text];
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const pathData = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={lightColor} />
        <Path d={pathData} fill={darkColor} />
      </Svg>
    </View>
  );
});
