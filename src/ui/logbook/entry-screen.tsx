import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useDeployment, useMessages } from '../application';
import { Screen } from '../components';
import { CorrectButton, EntryDetail } from './entry-detail';

export function EntryScreen(): ReactNode {
  const seq = Number(useLocalSearchParams<{ seq: string }>().seq) || 0;
  const messages = useMessages(logbookMessages);
  const { isReadOnly } = useDeployment();
  return (
    <Screen
      key={seq}
      title={messages.entryTitle(seq)}
      footer={!isReadOnly && <CorrectButton seq={seq} variant="primary" />}
    >
      <EntryDetail seq={seq} onOpen={(linkedSeq) => router.setParams({ seq: linkedSeq })} />
    </Screen>
  );
}
