import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatTacticalTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { commonMessages } from '../../i18n/common-messages';
import { MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import type { Tone } from '../../theme/surfaces';
import { useMessages, useNow } from '../application';
import { IconButton } from './button';
import { Icon, type IconComponent } from './icon';
import { memoizeControl } from './memoize-control';
import { Surface } from './surface';
import { Text } from './text';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  titles: { flex: 1, minHeight: TARGET_SIZES.standard, justifyContent: 'center', paddingRight: SPACING.xs },
  inset: { paddingLeft: SPACING.md },
  limitedWidth: { maxWidth: 76 },
  indicator: {
    minWidth: TARGET_SIZES.standard,
    minHeight: TARGET_SIZES.standard,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.xs + SPACING.gap,
  },
});

const TacticalClock = memo(function TacticalClock(): ReactNode {
  return (
    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
      {formatTacticalTime(toTimestamp(useNow()))}
    </Text>
  );
});

export interface HeaderProps {
  title: string;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
  /** Icon buttons or indicators at the trailing edge. */
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactNode {
  const messages = useMessages(commonMessages);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Surface
      kind="bar"
      role="banner"
      style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {onBack && <IconButton icon={ArrowLeft} label={messages.back} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.inset]}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
        >
          {title}
        </Text>
        <TacticalClock />
      </View>
      {actions}
    </Surface>
  );
}

interface HeaderIndicatorProps {
  icon: IconComponent;
  /** About 8 characters fit, unless `hasFullText`. */
  text: string;
  /** For the only indicator of a header. */
  hasFullText?: boolean;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export const HeaderIndicator = memoizeControl(function HeaderIndicator({
  icon,
  text,
  hasFullText,
  label,
  tone = 'neutral',
  onPress,
}: HeaderIndicatorProps): ReactNode {
  return (
    <Surface
      kind={tone === 'neutral' ? 'bar' : tone}
      aria-label={label}
      onPress={onPress}
      style={[styles.indicator, !hasFullText && styles.limitedWidth]}
    >
      <Icon icon={icon} size={20} />
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
        {text}
      </Text>
    </Surface>
  );
});
