import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { listDeployments } from '../../core/deployments/deployment-queries';
import { useActiveWriter, useCoreQuery, useOptionalDeployment } from '../application';
import { QueryView } from '../components';
import { DeploymentForm } from '../deployments/deployment-form-screen';
import { DeploymentsScreen } from '../deployments/deployments-screen';
import { WelcomeScreen } from '../profiles/welcome-screen';

/** A restore can add deployments without selecting one. */
function FirstDeploymentStep(): ReactNode {
  // It watches no table, so that the list does not flash between creating a deployment and the redirect.
  const query = useCoreQuery(['deployments-at-start'], [], listDeployments);
  return (
    <QueryView query={query}>
      {(deployments) =>
        deployments.length > 0 ? (
          <DeploymentsScreen />
        ) : (
          <DeploymentForm onBack={() => router.navigate('/deployments')} />
        )
      }
    </QueryView>
  );
}

/** Prompts for a missing writer, then for a missing deployment, and then redirects to the dashboard. */
export function StartScreen(): ReactNode {
  const writer = useActiveWriter();
  const selection = useOptionalDeployment();
  if (selection) return <Redirect href="/dashboard" />;
  return writer ? <FirstDeploymentStep /> : <WelcomeScreen />;
}
