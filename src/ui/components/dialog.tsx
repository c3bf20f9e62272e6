import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/common-messages';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { createThemedStyles, useIsScreenFocused, useIsWide, useMessages } from '../application';
import { IconButton } from './button';
import { DialogScrollView } from './dialog-scroll-view';
import { DoubleTapGuard } from './double-tap-guard';
import { layoutStyles } from './layout';
import { NestedDialogOutlet } from './nested-dialog';
import { ScrollIntoViewContext } from './scroll-body';
import { Surface } from './surface';
import { Text } from './text';
import { useIsShortWindow } from './use-is-short-window';
import { UserActivityView } from './user-activity-view';

interface DialogProps {
  title: string;
  /** Without it, the dialog has no close button and ignores Android's back button. */
  onClose?: () => void;
  /** Buttons, stacked at the bottom with the main one last. */
  actions?: ReactNode;
  /** False gives the dialog the full height, for a body that contains a virtualized list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: SPACING.sm },
  wideFrame: { justifyContent: 'center' },
  panel: { width: '100%', maxWidth: 520, flexShrink: 1, borderWidth: 1 },
  titleBar: { minHeight: TARGET_SIZES.standard, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  fixedContent: { flex: 1, gap: SPACING.gap, backgroundColor: colors.background },
  actions: { padding: SPACING.md, gap: SPACING.sm },
}));

/** iOS refuses to present a modal until the previous one has been dismissed. */
const IOS_PRESENTATION_DELAY_MS = 100;

function useIsPresentable(): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (hasDelayElapsed) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasDelayElapsed]);
  return useIsScreenFocused() && hasDelayElapsed;
}

/** An open keyboard would reduce the height available to the dialog. */
function dismissKeyboard(): void {
  if (Keyboard.isVisible()) Keyboard.dismiss();
}

function TitleBar({ title, onClose }: DialogProps): ReactNode {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  return (
    <Surface kind="bar" style={styles.titleBar}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {onClose && <IconButton icon={X} label={messages.close} onPress={onClose} />}
    </Surface>
  );
}

/**
 * Open while it is mounted. In the narrow layout it is aligned to the bottom. iOS shows a second dialog only if it is a
 * descendant of the first, and does not dismiss a dialog that presents a share sheet or a file picker.
 */
export function Dialog({ title, onClose, actions, isScrollable = true, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // The title and the actions would fill the space above the keyboard, and hide the focused field.
  const showsOnlyBody = useIsShortWindow() && isKeyboardVisible;
  useEffect(dismissKeyboard, []);
  const panel = (
    <Surface kind="neutral" style={[styles.panel, !isScrollable && layoutStyles.fill]}>
      {!showsOnlyBody && <TitleBar title={title} onClose={onClose} />}
      {isScrollable ? (
        <DialogScrollView>
          {children}
          {showsOnlyBody && actions}
        </DialogScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {!showsOnlyBody && !!actions && <View style={styles.actions}>{actions}</View>}
    </Surface>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={useIsPresentable()}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <UserActivityView tabIndex={-1} onAccessibilityEscape={onClose} style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          <DoubleTapGuard style={layoutStyles.fill}>
            <SafeAreaProvider>
              <SafeAreaView style={[styles.frame, isWide && styles.wideFrame]}>
                <ScrollIntoViewContext value={null}>{panel}</ScrollIntoViewContext>
              </SafeAreaView>
            </SafeAreaProvider>
          </DoubleTapGuard>
        </KeyboardAvoidingView>
      </UserActivityView>
      <NestedDialogOutlet />
    </Modal>
  );
}
