import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import { commonMessages } from '../../i18n/common-messages';
import { formatError } from '../../i18n/errors/format-error';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import type { Tone } from '../../theme/surfaces';
import { useLanguage } from '../application';
import { findErrorLink, toLinkAction } from '../application/error-link';
import { Icon, type IconComponent } from './icon';
import { Surface } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export const TONE_ICONS = { neutral: Info, warning: TriangleAlert, alarm: OctagonAlert };

interface InlineActionProps {
  label: string;
  onPress: () => void;
  /** On a line of its own, below a text. */
  isStandalone?: boolean;
}

interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  action?: InlineActionProps;
}

export const bannerStyles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.md },
  content: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TARGET_SIZES.standard,
    minWidth: TARGET_SIZES.standard,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  standaloneAction: { maxWidth: '100%', alignSelf: 'flex-start' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});

/** An underlined text button in the color of its surface. */
export function InlineAction({ label, onPress, isStandalone }: InlineActionProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[bannerStyles.action, isStandalone && bannerStyles.standaloneAction]}>
      <Text variant="label" style={bannerStyles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Banner({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactNode {
  return (
    <Surface
      kind={tone}
      isLarge
      {...(tone === 'alarm' && { role: 'alert', 'aria-live': 'assertive' })}
      style={bannerStyles.banner}
    >
      <Icon icon={icon} size={22} />
      <View style={bannerStyles.content}>
        {!!title && <Text variant="label">{title}</Text>}
        {!!message && <Text variant="detail">{message}</Text>}
        {action?.isStandalone && <InlineAction {...action} />}
      </View>
      {action && !action.isStandalone && <InlineAction {...action} />}
    </Surface>
  );
}

interface ErrorBannerProps {
  error: ErrorDescriptor | null;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const language = useLanguage();
  const message = error && formatError(error, language);
  useAnnouncement(message);
  if (!message) return null;
  const link = findErrorLink(error, language);
  const action = link
    ? { ...toLinkAction(link), isStandalone: true }
    : onRetry && { label: commonMessages[language].retry, onPress: onRetry };
  return <Banner tone="alarm" message={message} action={action} />;
}
