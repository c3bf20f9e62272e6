import type { ReactNode } from 'react';
import type { AppError } from '../../domain/errors/app-error';
import { restoreMessages } from '../../i18n/restore-messages';
import { useApplication, useMessages } from '../application';
import { Banner, ErrorBanner } from '../components';

/** A corrupt SQLite page cannot be rewritten in place, so `database_corrupt` offers a new database. */
export function RestoreError({ error }: { error: AppError | null }): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(restoreMessages);
  if (error?.code !== 'database_corrupt') return <ErrorBanner error={error} />;
  const action = { label: messages.newDatabase, onPress: () => void lock.reportCorruption() };
  return <Banner tone="alarm" message={messages.newDatabaseNeeded} action={action} />;
}
