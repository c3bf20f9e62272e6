import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/scales';
import { createThemedStyles } from '../application';
import { DoubleTapGuard } from './double-tap-guard';
import { ScrollBody } from './scroll-body';
import { ToastOutlet } from './toast-outlet';
import { useIsShortWindow } from './use-is-short-window';

export interface PaneProps {
  /** The primary action. In a scrollable pane it stays above the keyboard, unless the window is short. */
  footer?: ReactNode;
  /** False for a body that contains a virtualized list. */
  isScrollable?: boolean;
  /** False limits the content to `MAX_CONTENT_WIDTH`. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.ground },
  fixedBody: { flex: 1, gap: SPACING.gap },
  limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.ground,
  },
}));

/** A screen without its header: the body, the toast and the footer. */
export function Pane({ footer, isScrollable = true, isFullWidth = true, children }: PaneProps): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = !useIsShortWindow();
  const widthStyle = !isFullWidth && styles.limitedWidth;
  const footerContent = (
    <View style={widthStyle}>
      <ToastOutlet />
      {!!footer && <DoubleTapGuard style={styles.footer}>{footer}</DoubleTapGuard>}
    </View>
  );
  return (
    <View style={[styles.pane, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      {isScrollable ? (
        <>
          <ScrollBody keyboardOffset={isFooterSticky ? footerHeight : 0} contentStyle={widthStyle}>
            {children}
          </ScrollBody>
          <KeyboardStickyView
            enabled={isFooterSticky}
            offset={{ opened: bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footerContent}
          </KeyboardStickyView>
        </>
      ) : (
        <>
          <View style={[styles.fixedBody, widthStyle]}>{children}</View>
          {footerContent}
        </>
      )}
    </View>
  );
}
