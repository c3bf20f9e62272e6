/** @jsxImportSource preact */
import { Wifi, WifiOff } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { formatError } from '../../i18n/errors/format-error';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { stationMessages } from '../../i18n/station-messages';
import { Banner } from '../shared/banner';
import { useMessages, usePreferences } from '../shared/preferences';
import { QUEUE_PANEL_ID } from './queue/queue-panel';
import { useStation } from './station-context';

export function ConnectionIndicator(): ComponentChildren {
  const messages = useMessages(stationMessages);
  const { failure, deployment } = useStation().state;
  if (!deployment) return null;
  return (
    <p className={`connection-indicator label ${failure ? 'warning' : ''}`}>
      {failure ? <WifiOff /> : <Wifi />}
      {failure ? messages.offline : messages.connected}
    </p>
  );
}

function ConnectionNotice(): ComponentChildren {
  const { language } = usePreferences();
  const { failure, deployment, pinPrompt } = useStation().state;
  const messages = lanPageMessages[language];
  if (!failure) return !deployment && !pinPrompt && <Banner tone="neutral" title={messages.connecting} />;
  if (failure.error && failure.error.code !== 'app_locked')
    return <Banner tone="alarm" title={formatError(failure.error, language)} />;
  return (
    <Banner tone="warning" icon={WifiOff} title={messages.disconnected}>
      {deployment && !pinPrompt ? stationMessages[language].offlineHint : messages.disconnectedHint}
    </Banner>
  );
}

export function StationNotices(): ComponentChildren {
  const messages = useMessages(stationMessages);
  const { entries, isQueuePersisted } = useStation().state;
  const refusedCount = entries.filter(({ refusal }) => refusal).length;
  const showQueueButton = (
    <button className="plain link" onClick={() => document.getElementById(QUEUE_PANEL_ID)?.scrollIntoView()}>
      {messages.show}
    </button>
  );
  return (
    <div className="stack">
      <ConnectionNotice />
      {!isQueuePersisted && (
        <Banner tone="alarm" title={messages.storageFailed} action={showQueueButton}>
          {messages.storageFailedHint}
        </Banner>
      )}
      {refusedCount > 0 && (
        <Banner tone="warning" title={messages.decisionRequired(refusedCount)} action={showQueueButton} />
      )}
    </div>
  );
}
