import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { createContext, memo, use, useDeferredValue, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { useApplication, useCommand, useIsScreenFocused, useMessages } from '../application';
import { toLinkAction } from '../application/error-link';
import type { Toast } from '../application/toast-store';
import { bannerStyles, InlineAction, TONE_ICONS } from './banner';
import { IconButton } from './button';
import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** False in the second pane of a split view, so that a toast appears once. */
export const ToastOutletContext = createContext(true);

const styles = StyleSheet.create({ toast: { paddingRight: 0, gap: 8, borderWidth: 1 } });

const ToastBar = memo(function ToastBar({
  toast: { message, tone = 'neutral', onUndo, link },
}: {
  toast: Toast;
}): ReactNode {
  const messages = useMessages(commonMessages);
  const { dismissToast } = useApplication().toasts;
  const undoCommand = useCommand(async () => {
    dismissToast();
    await onUndo?.();
  });
  useAnnouncement(message);
  return (
    <Surface
      kind={tone === 'neutral' ? 'bar' : tone}
      isLarge
      role={tone === 'alarm' ? 'alert' : 'status'}
      aria-live="polite"
      style={[bannerStyles.banner, styles.toast]}
    >
      <Icon icon={tone === 'neutral' ? Check : TONE_ICONS[tone]} size={22} />
      <View style={bannerStyles.content}>
        <Text variant="detail">{message}</Text>
        {link && (
          <InlineAction
            isStandalone
            label={link.label}
            onPress={() => {
              dismissToast();
              toLinkAction(link).onPress();
            }}
          />
        )}
      </View>
      {onUndo && <InlineAction label={messages.undo} onPress={undoCommand.run} />}
      <IconButton icon={X} label={messages.dismiss} onPress={dismissToast} />
    </Surface>
  );
});

function CurrentToast(): ReactNode {
  const { toasts } = useApplication();
  // Deferred like a navigation, so that a form that closes after saving does not render the toast first.
  const toast = useDeferredValue(useSyncExternalStore(toasts.subscribe, toasts.getToast));
  return toast && <ToastBar toast={toast} />;
}

/** Part of the layout flow instead of an overlay, so that it covers neither content nor the primary action. */
export const ToastOutlet = memo(function ToastOutlet(): ReactNode {
  const isFocused = useIsScreenFocused();
  return isFocused && use(ToastOutletContext) && <CurrentToast />;
});
