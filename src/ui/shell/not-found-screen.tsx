import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { Button, EmptyState, Screen } from '../components';

export function NotFoundScreen(): ReactNode {
  const messages = useMessages(shellMessages);
  return (
    <Screen
      title={messages.notFound}
      footer={
        <Button variant="primary" label={messages.openStartScreen} onPress={() => router.replace('/')} />
      }
    >
      <EmptyState icon={SearchX} title={messages.screenMissing} />
    </Screen>
  );
}
