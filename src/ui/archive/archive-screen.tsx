import type { ReactNode } from 'react';
import { archiveMessages } from '../../i18n/archive-messages';
import { useDeployment, useMessages } from '../application';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { ArchiveForm } from './archive-form';
import { ArchiveSummary } from './archive-summary';

export function ArchiveScreen(): ReactNode {
  const messages = useMessages(archiveMessages);
  const { deployment, isReadOnly } = useDeployment();
  if (deployment.status === 'archived') return <ArchiveSummary />;
  return isReadOnly ? <ReadOnlyScreen title={messages.title} /> : <ArchiveForm key={deployment.id} />;
}
