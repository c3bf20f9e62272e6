import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/scales';
import { createThemedStyles } from '../application';
import { DoubleTapGuard } from './double-tap-guard';
import { layoutStyles } from './layout';
import { ScrollBody } from './scroll-body';
import { ToastOutlet } from './toast-outlet';
import { useIsShortWindow } from './use-is-short-window';

export interface PaneProps {
  /** The primary action. */
  footer?: ReactNode;
  /** False for a body that contains a virtualized list. */
  isScrollable?: boolean;
  /** False limits the content to `MAX_CONTENT_WIDTH`. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

interface KeyboardProps {
  /**
   * Keeps the footer of a non-scrollable pane above the keyboard, unless the window is short. A scrollable pane always
   * does. The tabs omit it, to leave the height to their search results.
   */
  avoidsKeyboard?: boolean;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.background },
  fixedBody: { flex: 1, gap: SPACING.gap },
  limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));

/** A screen without its header: the body, the toast and the footer. */
export function Pane({
  footer,
  isScrollable = true,
  isFullWidth = true,
  avoidsKeyboard = false,
  children,
}: PaneProps & KeyboardProps): ReactNode {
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
  const fixedContent = (
    <>
      <View style={[styles.fixedBody, widthStyle]}>{children}</View>
      {footerContent}
    </>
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
      ) : avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          enabled={isFooterSticky}
          style={layoutStyles.fill}
        >
          {fixedContent}
        </KeyboardAvoidingView>
      ) : (
        fixedContent
      )}
    </View>
  );
}
