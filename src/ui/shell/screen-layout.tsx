import { useIsFocused } from 'expo-router';
import { Fragment, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useApplication, useOptionalDeployment } from '../application';
import { ScreenFocusProvider } from '../application/screen-focus';
import { createRouteStateStore, RouteStateContext } from '../application/use-route-state';
import { ConfirmProvider } from '../components/confirm-dialog';
import { ErrorBoundary } from './error-boundary';
import { NoDeploymentScreen } from './no-deployment-screen';
import { isTabName, requiresDeployment, TAB_GROUP_NAME } from './routes';
import { ScreenFailure } from './screen-failure';
import { useWorkspaceAccess } from './workspace-provider';

interface ScreenLayoutProps {
  routeName: string;
  children: ReactNode;
}

function DeploymentGuard({ routeName, children }: ScreenLayoutProps): ReactNode {
  const selection = useOptionalDeployment();
  if (!selection) return <NoDeploymentScreen isTab={isTabName(routeName)} />;
  // A new `key` keeps one deployment's filters, selections and form values out of the next.
  return <Fragment key={selection.deployment.id}>{children}</Fragment>;
}

function GuardedScreen({ routeName, children }: ScreenLayoutProps): ReactNode {
  if (useWorkspaceAccess() !== 'unlocked') return null;
  return (
    <ErrorBoundary
      renderFallback={(onRetry) => <ScreenFailure isTab={isTabName(routeName)} onRetry={onRetry} />}
    >
      <ConfirmProvider>
        {requiresDeployment(routeName) ? (
          <DeploymentGuard routeName={routeName}>{children}</DeploymentGuard>
        ) : (
          children
        )}
      </ConfirmProvider>
    </ErrorBoundary>
  );
}

function ScreenLayout({ routeName, children }: ScreenLayoutProps): ReactNode {
  const [routeStateStore] = useState(createRouteStateStore);
  const { repeatedTaps } = useApplication();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) repeatedTaps.blockRepeatedTap();
  }, [isFocused, repeatedTaps]);
  return (
    <ScreenFocusProvider isFocused={isFocused}>
      {routeName === TAB_GROUP_NAME ? (
        children
      ) : (
        <RouteStateContext value={routeStateStore}>
          <GuardedScreen routeName={routeName}>{children}</GuardedScreen>
        </RouteStateContext>
      )}
    </ScreenFocusProvider>
  );
}

/** Wraps each route of a navigator. While the app is locked, the navigators stay mounted and every screen unmounts. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return <ScreenLayout routeName={route.name}>{children}</ScreenLayout>;
}
