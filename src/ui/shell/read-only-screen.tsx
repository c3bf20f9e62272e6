import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { formatError } from '../../i18n/errors/format-error';
import { shellMessages } from '../../i18n/shell-messages';
import { useDeployment, useLanguage, useMessages } from '../application';
import { Button, EmptyState, Screen } from '../components';

/** Replaces a form while the deployment is archived or transferred. */
export function ReadOnlyScreen({ title }: { title: string }): ReactNode {
  const language = useLanguage();
  const messages = useMessages(shellMessages);
  const isArchived = useDeployment().deployment.status === 'archived';
  const code = isArchived ? 'deployment_sealed' : 'deployment_transferred';
  const footer = (
    <>
      <Button
        label={isArchived ? messages.links.successor : messages.details}
        onPress={() => router.replace(isArchived ? '/successor' : '/transfer')}
      />
      <Button
        variant="primary"
        label={messages.openDeployments}
        onPress={() => router.replace('/deployments')}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon={Lock}
        title={formatError({ code, parameters: {} }, language)}
        message={messages.readOnlyHint}
      />
    </Screen>
  );
}
