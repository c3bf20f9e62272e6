import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getEntryDetails } from '../../core/logbook/entry-queries';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { EntryForm } from './entry-form';

function CorrectionForm({ title, originalSeq }: { title: string; originalSeq: number }): ReactNode {
  const { id } = useDeployment().deployment;
  const { correctionTitle } = useMessages(logbookMessages);
  // It watches no table, so that a station's correction does not replace the form while the user types.
  const query = useCoreQuery(['corrected-entry', id, originalSeq], [], (reader) =>
    getEntryDetails(reader, id, originalSeq),
  );
  return (
    <QueryScreen title={title} query={query}>
      {({ latest }) => <EntryForm key={latest.seq} title={correctionTitle(latest.seq)} original={latest} />}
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
