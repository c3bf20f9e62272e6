import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '../application';
import { Header, type HeaderProps } from './header';
import { layoutStyles } from './layout';
import { Pane, type PaneProps } from './pane';
import { useSystemBack } from './use-system-back';

export function Screen({
  title,
  onBack,
  actions,
  isFullWidth = false,
  ...paneProps
}: HeaderProps & PaneProps): ReactNode {
  useSystemBack(onBack);
  return (
    <View style={layoutStyles.fill}>
      <Header title={title} onBack={onBack === undefined ? goBack : onBack} actions={actions} />
      <View role="main" style={layoutStyles.fill}>
        <Pane {...paneProps} isFullWidth={isFullWidth} avoidsKeyboard />
      </View>
    </View>
  );
}
