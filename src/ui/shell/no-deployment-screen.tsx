import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { Button, EmptyState, Pane, Screen } from '../components';

export function NoDeploymentScreen({ isTab }: { isTab: boolean }): ReactNode {
  const messages = useMessages(shellMessages);
  const Container = isTab ? Pane : Screen;
  return (
    <Container
      title={messages.links.deployments}
      footer={
        <Button
          variant="primary"
          label={messages.selectDeployment}
          onPress={() => router.push('/deployments')}
        />
      }
    >
      <EmptyState icon={Flag} title={messages.noDeploymentSelected} />
    </Container>
  );
}
