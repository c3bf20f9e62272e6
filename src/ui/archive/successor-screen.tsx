import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { listContinuableUnits, listSuccessors } from '../../core/archive/successor-queries';
import { archiveMessages } from '../../i18n/archive-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { QueryScreen } from '../components';
import { SuccessorForm } from './successor-form';

export function SuccessorScreen(): ReactNode {
  const messages = useMessages(archiveMessages);
  // Creating the successor selects it while this screen is still mounted.
  const [predecessor] = useState(useDeployment().deployment);
  const query = useCoreQuery(['successor', predecessor.id], ['deployments', 'units'], async (reader) => ({
    successors: await listSuccessors(reader, predecessor.id),
    unitCount: (await listContinuableUnits(reader, predecessor.id)).length,
  }));
  if (predecessor.status !== 'archived') return <Redirect href="/dashboard" />;
  return (
    <QueryScreen title={messages.successorTitle} query={query}>
      {(data) => <SuccessorForm predecessor={predecessor} {...data} />}
    </QueryScreen>
  );
}
