import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { selectDeployment } from '../../core/deployments/deployment-commands';
import { deploymentMessages } from '../../i18n/deployment-messages';
import { settingsMessages } from '../../i18n/settings-messages';
import { openDashboard, useCommand, useCoreContext, useMessages } from '../application';
import { Button, EmptyState, IconButton, Screen, SectionHeader, VirtualList } from '../components';
import { DeploymentRow } from './deployment-row';
import { useDeploymentOverviews } from './use-deployment-overviews';

export function DeploymentsScreen(): ReactNode {
  const messages = useMessages(deploymentMessages);
  const settingsTitle = useMessages(settingsMessages).title;
  const context = useCoreContext();
  const overviews = useDeploymentOverviews();
  const selectCommand = useCommand((id: string) => selectDeployment(context, id), {
    onSuccess: openDashboard,
  });
  const anonymiseCommand = useCommand((id: string) => selectDeployment(context, id), {
    onSuccess: () => router.navigate('/anonymise'),
  });
  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      actions={
        <IconButton icon={Settings} label={settingsTitle} onPress={() => router.navigate('/settings')} />
      }
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={messages.newDeployment}
          onPress={() => router.navigate('/deployment/new')}
        />
      }
    >
      <VirtualList
        query={overviews}
        getKey={({ deployment }) => deployment.id}
        empty={<EmptyState icon={Flag} title={messages.noDeployments} />}
        renderItem={(overview, index) => {
          const { id, status } = overview.deployment;
          return (
            <>
              {overviews.data?.[index - 1]?.deployment.status !== status && (
                <SectionHeader title={messages.statuses[status]} />
              )}
              <DeploymentRow
                overview={overview}
                onPress={() => selectCommand.run(id)}
                onAnonymise={() => anonymiseCommand.run(id)}
              />
            </>
          );
        }}
      />
    </Screen>
  );
}
