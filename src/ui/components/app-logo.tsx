import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { APP_LOGO } from '../../theme/app-logo';
import { useTheme } from '../application';
import { Surface } from './surface';

export function AppLogo({ size = 64 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Surface kind="bar" aria-hidden style={{ width: size, height: size, padding: size / 5 }}>
      <Svg viewBox={APP_LOGO.viewBox} width="100%" height="100%">
        <Path d={APP_LOGO.formationPath} fill={colors.onBar} />
        <Path d={APP_LOGO.departurePath} fill={colors.warning} />
      </Svg>
    </Surface>
  );
}
