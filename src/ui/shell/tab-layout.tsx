import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../components';
import { LazyTabContent } from './lazy-tab-content';
import { TAB_NAMES } from './routes';
import { renderScreenLayout } from './screen-layout';
import { TabBar } from './tab-bar';
import { TabHeader } from './tab-header';
import { useHasTabRail } from './use-has-tab-rail';
import { useWorkspaceAccess } from './workspace-provider';

/** Only the most used tab, because a tap has to wait while a list renders in the background. */
const PRELOADED_TAB_NAME = 'units';

/** Hides an inactive tab from screen readers, and removes the safe area insets that the bars already cover. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const hasRail = useHasTabRail();
  const remainingInsets = useMemo(
    () => ({ ...insets, top: 0, [hasRail ? 'left' : 'bottom']: 0 }),
    [insets, hasRail],
  );
  return (
    <SafeAreaInsetsContext value={remainingInsets}>
      <View collapsable={false} aria-hidden={!isFocused} style={layoutStyles.fill}>
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
}

export function TabLayout(): ReactNode {
  const hasRail = useHasTabRail();
  const isUnlocked = useWorkspaceAccess() === 'unlocked';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      tabBar={(props) => isUnlocked && <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <TabScene>
          {renderScreenLayout({
            route,
            children: (
              <LazyTabContent isPreloaded={route.name === PRELOADED_TAB_NAME}>{children}</LazyTabContent>
            ),
          })}
        </TabScene>
      )}
      layout={({ state, children }) => (
        <View style={layoutStyles.fill}>
          {isUnlocked && <TabHeader routeName={state.routes[state.index]?.name ?? ''} />}
          <View role="main" style={layoutStyles.fill}>
            {children}
          </View>
        </View>
      )}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: name !== PRELOADED_TAB_NAME }} />
      ))}
    </Tabs>
  );
}
