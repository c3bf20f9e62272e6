import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { APP_MARK } from '../../theme/app-mark';
import { useTheme } from '../application';
import { Surface } from './surface';

export function AppMark({ size = 64 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Surface kind="bar" aria-hidden style={{ width: size, height: size, padding: size / 5 }}>
      <Svg viewBox={APP_MARK.viewBox} width="100%" height="100%">
        <Path d={APP_MARK.formationPath} fill={colors.onBar} />
        <Path d={APP_MARK.departurePath} fill={colors.warning} />
      </Svg>
    </Surface>
  );
}
