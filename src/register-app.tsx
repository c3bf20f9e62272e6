import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { GeneratedAssets } from './create-application';
import type { UiPorts } from './ui/application/application-context';
import { ApplicationProvider } from './ui/shell/application-provider';
import { startUiApplication } from './ui/shell/start-ui-application';

/** Starts the application on the ports of an entry point and registers its root component. */
export function registerApp(ports: UiPorts, assets: GeneratedAssets): void {
  void preventAutoHideAsync();
  const application = startUiApplication(ports, assets);
  const routes = require.context('./app');
  registerRootComponent(function App(): ReactNode {
    return (
      <ApplicationProvider application={application}>
        <ExpoRoot context={routes} />
      </ApplicationProvider>
    );
  });
}
