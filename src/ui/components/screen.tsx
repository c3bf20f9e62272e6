import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { goBack, useIsScreenFocused } from '../application';
import { Header, type HeaderProps } from './header';
import { layoutStyles } from './layout';
import { Pane, type PaneProps } from './pane';

/** Makes Android's back button run `onBack`. Without one, the navigator handles the button. */
function useHardwareBack(onBack: HeaderProps['onBack']): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}

export function Screen({
  title,
  onBack,
  actions,
  isFullWidth = false,
  ...paneProps
}: HeaderProps & PaneProps): ReactNode {
  useHardwareBack(onBack);
  return (
    <View style={layoutStyles.fill}>
      <Header title={title} onBack={onBack === undefined ? goBack : onBack} actions={actions} />
      <View role="main" style={layoutStyles.fill}>
        <Pane {...paneProps} isFullWidth={isFullWidth} />
      </View>
    </View>
  );
}
