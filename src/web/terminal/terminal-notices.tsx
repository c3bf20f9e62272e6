/** @jsxImportSource preact */
import { Wifi, WifiOff } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { formatPageError } from '../shared/format-page-error';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { terminalMessages } from '../../i18n/terminal-messages';
import { Banner } from '../shared/banner';
import { useMessages, usePreferences } from '../shared/preferences';
import type { TerminalState } from './queue/terminal-client';
import { QUEUE_PANEL_ID } from './queue-panel';

export function ConnectionIndicator({
  state: { failure, config },
}: {
  state: TerminalState;
}): ComponentChildren {
  const messages = useMessages(terminalMessages);
  if (!config) return null;
  return (
    <p className={`indicator label ${failure ? 'warning' : ''}`}>
      {failure ? <WifiOff /> : <Wifi />}
      {failure ? messages.offline : messages.connected}
    </p>
  );
}

function ConnectionNotice({
  state: { failure, config, isPinRequired },
}: {
  state: TerminalState;
}): ComponentChildren {
  const { language } = usePreferences();
  const messages = lanPageMessages[language];
  if (isPinRequired) return null;
  if (!failure) return !config && <Banner tone="neutral" title={messages.connecting} />;
  if (failure.error && failure.error.code !== 'app_locked')
    return <Banner tone="alarm" title={formatPageError(failure.error, language)} />;
  return (
    <Banner tone="warning" icon={WifiOff} title={messages.disconnected}>
      {config ? terminalMessages[language].offlineHint : messages.disconnectedHint}
    </Banner>
  );
}

export function TerminalNotices({ state }: { state: TerminalState }): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const rejectedCount = state.entries.filter(({ rejection }) => rejection).length;
  const showQueueButton = (
    <button className="plain link" onClick={() => document.getElementById(QUEUE_PANEL_ID)?.scrollIntoView()}>
      {messages.show}
    </button>
  );
  return (
    <div className="stack">
      <ConnectionNotice state={state} />
      {!state.isQueuePersisted && (
        <Banner tone="alarm" title={messages.storageFailed} action={showQueueButton}>
          {messages.storageFailedHint}
        </Banner>
      )}
      {rejectedCount > 0 && (
        <Banner tone="warning" title={messages.decisionRequired(rejectedCount)} action={showQueueButton} />
      )}
    </div>
  );
}
