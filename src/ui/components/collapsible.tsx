import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { Icon } from './icon';
import { layoutStyles } from './layout';
import { Surface } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

interface CollapsibleProps {
  title: string;
  /** One line about the content, shown while it is collapsed. */
  summary?: string;
  isInitiallyOpen?: boolean;
  /** Expands the section, so that an invalid field in it is visible. */
  hasError?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  content: { padding: SPACING.md, paddingTop: 0, gap: SPACING.md },
});

/** A tile whose content is mounted only while it is expanded. */
export function Collapsible({
  title,
  summary,
  isInitiallyOpen = false,
  hasError,
  children,
}: CollapsibleProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Surface kind="neutral">
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <View style={layoutStyles.fill}>
          <Text variant="label">{title}</Text>
          {!isOpen && !!summary && (
            <Text variant="detail" color="secondaryText" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </Surface>
  );
}
