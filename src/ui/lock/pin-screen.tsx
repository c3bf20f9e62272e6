import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_PIN_LENGTH, validatePin } from '../../domain/lock/pin';
import { formatError } from '../../i18n/errors/format-error';
import { lockMessages } from '../../i18n/lock-messages';
import { FONT_SIZES, SPACING } from '../../theme/scales';
import { useApplication, useClockValue, useCommand, useLanguage } from '../application';
import {
  AppLogo,
  Banner,
  Columns,
  ErrorBanner,
  layoutStyles,
  Row,
  Screen,
  Text,
  TextInput,
  ThemeSwitchButton,
  Tile,
  useIsShortWindow,
  useScrollProps,
} from '../components';
import { PinPad } from './pin-pad';

const MIN_LOGO_LAYOUT_HEIGHT = 800;

interface PinScreenProps {
  title: string;
  prompt: string;
  hint?: string;
  /** Replaces the hint until the user types. */
  warning?: string;
  submitLabel: string;
  /** Receives a well-formed PIN. A rejection is shown above the pad. */
  onSubmit: (pin: string) => Promise<void> | void;
  /** False while a new PIN is chosen, which the delay after failed attempts must not block. */
  isRateLimited: boolean;
  onBack: (() => void) | null;
  /** Secondary buttons, side by side. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stackedPanel: { flex: 1, width: '100%', maxWidth: 480, maxHeight: 880 },
  sideBySidePanel: { flex: 1, width: '100%', flexDirection: 'row' },
  scrollContent: { flexGrow: 1 },
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  input: { textAlign: 'center', fontSize: FONT_SIZES.title, letterSpacing: SPACING.sm },
  status: { minHeight: 40, justifyContent: 'center' },
  pad: { padding: SPACING.xs, justifyContent: 'center' },
  sidePad: { width: 380 },
});

export function PinScreen({
  title,
  prompt,
  hint,
  warning,
  submitLabel,
  onSubmit,
  isRateLimited,
  onBack,
  children,
}: PinScreenProps): ReactNode {
  const { lock, ports } = useApplication();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const isCompact = useIsShortWindow();
  const [pin, setPin] = useState('');
  const delaySeconds = useClockValue(() => (isRateLimited ? Math.ceil(lock.getPinDelayMs() / 1000) : 0));
  const submitCommand = useCommand(
    async () => {
      try {
        validatePin(pin);
        await onSubmit(pin);
      } catch (error) {
        ports.deviceControls.playHaptic('warning');
        throw error;
      } finally {
        setPin('');
      }
    },
    { isErrorInline: true },
  );

  function submitPin(): void {
    // The second tap of a double tap finds the field empty.
    if (pin !== '' && delaySeconds === 0) submitCommand.run();
  }

  function editPin(getNextPin: (currentPin: string) => string): void {
    ports.deviceControls.playHaptic('selection');
    setPin((currentPin) =>
      getNextPin(currentPin)
        .replace(/\D/g, '')
        .slice(0, MAX_PIN_LENGTH + 1),
    );
  }

  function renderStatus(): ReactNode {
    if (delaySeconds > 0) {
      const message = formatError({ code: 'pin_delayed', parameters: { seconds: delaySeconds } }, language);
      return <Banner tone="warning" icon={Timer} message={message} />;
    }
    if (pin === '' && submitCommand.error) return <ErrorBanner error={submitCommand.error} />;
    if (pin === '' && warning) return <Banner tone="alarm" message={warning} />;
    return (
      <Text variant="detail" color="secondaryText" style={layoutStyles.centeredText}>
        {hint}
      </Text>
    );
  }

  return (
    <Screen title={title} onBack={onBack} actions={<ThemeSwitchButton />} isScrollable={false} isFullWidth>
      <View style={styles.frame}>
        <View style={isCompact ? styles.sideBySidePanel : styles.stackedPanel}>
          <ScrollView
            {...useScrollProps()}
            style={layoutStyles.fill}
            contentContainerStyle={styles.scrollContent}
          >
            <Tile style={styles.prompt}>
              <View style={styles.prompt}>
                {height >= MIN_LOGO_LAYOUT_HEIGHT && (
                  <Row justify="center">
                    <AppLogo />
                  </Row>
                )}
                <Text role="heading" aria-level={2} variant="title" style={layoutStyles.centeredText}>
                  {prompt}
                </Text>
                <Row>
                  {/* A real input, so that a hardware keyboard works too. */}
                  <TextInput
                    label={lockMessages[language].pin}
                    value={pin}
                    onChange={(text) => editPin(() => text)}
                    onSubmitEditing={submitPin}
                    submitBehavior="submit"
                    blurOnSubmit={false}
                    inputMode="none"
                    secureTextEntry
                    autoFocus
                    caretHidden
                    contextMenuHidden
                    style={styles.input}
                  />
                </Row>
                <View style={styles.status}>{renderStatus()}</View>
              </View>
              {!!children && <Columns>{children}</Columns>}
            </Tile>
          </ScrollView>
          <View style={[styles.pad, isCompact && styles.sidePad]}>
            <PinPad
              isCompact={isCompact}
              isDisabled={delaySeconds > 0 || submitCommand.isRunning}
              isBusy={submitCommand.isRunning}
              submitLabel={submitLabel}
              onDigit={(digit) => editPin((currentPin) => currentPin + digit)}
              onDelete={() => editPin((currentPin) => currentPin.slice(0, -1))}
              onSubmit={submitPin}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}
