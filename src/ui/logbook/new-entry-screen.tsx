import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useDeployment, useMessages } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { EntryForm } from './entry-form';
import { useLogEntry } from './use-log-entry';

function CorrectionForm({ title, originalSeq }: { title: string; originalSeq: number }): ReactNode {
  return (
    <QueryScreen title={title} query={useLogEntry(originalSeq)}>
      {(original) => <EntryForm title={title} original={original} />}
    </QueryScreen>
  );
}

export function NewEntryScreen(): ReactNode {
  const originalSeq = Number(useLocalSearchParams<{ corrects?: string }>().corrects);
  const messages = useMessages(logbookMessages);
  const title = originalSeq ? messages.correctionTitle(originalSeq) : messages.newEntry;
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return originalSeq ? (
    <CorrectionForm key={originalSeq} title={title} originalSeq={originalSeq} />
  ) : (
    <EntryForm title={title} />
  );
}
