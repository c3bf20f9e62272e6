import type { ReactNode } from 'react';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { RunningServerScreen } from './running-server-screen';
import { StartServerScreen } from './start-server-screen';
import { useShareState } from './use-share-state';

export function ShareScreen(): ReactNode {
  const title = useMessages(shellMessages).links.share;
  const { session } = useShareState();
  return session ? (
    <RunningServerScreen title={title} session={session} />
  ) : (
    <StartServerScreen title={title} />
  );
}
