import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookText from 'lucide-react-native/icons/book-text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shellMessages } from '../../i18n/shell-messages';
import { MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import { useMessages } from '../application';
import { Icon, memoizeControl, Surface, Text } from '../components';
import { isTabName, type TabName } from './routes';
import { useHasTabRail } from './use-has-tab-rail';

const TAB_ICONS = {
  dashboard: LayoutDashboard,
  units: Truck,
  tasks: ClipboardList,
  logbook: BookText,
  more: Menu,
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
  barTab: { width: '20%', minHeight: TARGET_SIZES.standard },
  // A short window is too low for five large buttons.
  railTab: { width: 96, height: TARGET_SIZES.large, flexShrink: 1 },
});

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

const TabButton = memoizeControl(function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const messages = useMessages(shellMessages);
  const hasRail = useHasTabRail();
  return (
    <Surface
      kind={isSelected ? 'selectedOnBar' : 'bar'}
      isLarge
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, hasRail ? styles.railTab : styles.barTab]}
    >
      <Icon icon={TAB_ICONS[name]} />
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
        {messages.tabs[name]}
      </Text>
    </Surface>
  );
});

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const hasRail = useHasTabRail();
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: hasRail ? 0 : insets.right,
  };
  return (
    <Surface kind="bar" role="tablist" style={[hasRail ? styles.rail : styles.bar, insetStyle]}>
      {state.routes.map(
        ({ key, name }, index) =>
          isTabName(name) && (
            <TabButton
              key={name}
              name={name}
              isSelected={index === state.index}
              onPress={() => navigateToTab(key)}
            />
          ),
      )}
    </Surface>
  );
}
