/** @jsxImportSource preact */
import { Trash2 } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { commonMessages } from '../../../i18n/common-messages';
import { stationMessages } from '../../../i18n/station-messages';
import { Banner } from '../../shared/banner';
import { Dialog } from '../../shared/dialog';
import { formatClockTime } from '../../shared/format-clock-time';
import { useMessages, usePreferences } from '../../shared/preferences';
import { useStation } from '../station-context';
import type { QueueEntry } from './queue-entry';
import { RefusalPanel } from './refusal-panel';

/** A renderer returns null for an entry that needs only the default. */
export interface EntryRenderers {
  /** Replaces `detail`. */
  renderDetail?: (entry: QueueEntry) => ComponentChildren;
  /** Replaces the "Try again" button of a refused entry. */
  renderRefusalActions?: (entry: QueueEntry) => ComponentChildren;
}

export function EntryTitle({
  entry: { label, time },
}: {
  entry: Pick<QueueEntry, 'label' | 'time'>;
}): ComponentChildren {
  const { clock } = useStation();
  const { language } = usePreferences();
  return (
    <p className="row">
      <span className="fill label">{label}</span>
      <span className="detail entry-time">
        {formatClockTime(clock.toServerTimestamp(time.timeMs), clock, language)}
      </span>
    </p>
  );
}

export function QueueItem({
  entry,
  isSendable,
  renderDetail,
  renderRefusalActions,
}: EntryRenderers & { entry: QueueEntry; isSendable: boolean }): ComponentChildren {
  const messages = { ...useMessages(commonMessages), ...useMessages(stationMessages) };
  const { client, state } = useStation();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const { commandId, detail, refusal, deployment } = entry;

  function renderStatus(): ComponentChildren {
    if (state.deployment && state.deployment.id !== deployment.id)
      return <Banner tone="warning" title={messages.otherDeployment(deployment.name)} />;
    if (refusal) return <RefusalPanel entry={entry} actions={renderRefusalActions?.(entry)} />;
    return !isSendable && <p className="detail">{messages.followsRefusedEntry}</p>;
  }

  return (
    <li className="tile fields">
      <div className="queue-entry">
        <div>
          <EntryTitle entry={entry} />
          {renderDetail?.(entry) ?? (detail && <p className="detail entry-detail">{detail}</p>)}
        </div>
        <button aria-label={messages.discard} onClick={() => setIsDiscardDialogOpen(true)}>
          <Trash2 />
        </button>
      </div>
      {renderStatus()}
      {isDiscardDialogOpen && (
        <Dialog
          title={messages.discardTitle}
          confirmLabel={messages.discard}
          closeLabel={messages.cancel}
          onConfirm={() => client.discardEntry(commandId)}
          onClose={() => setIsDiscardDialogOpen(false)}
        >
          <EntryTitle entry={entry} />
          <p>{messages.discardWarning}</p>
        </Dialog>
      )}
    </li>
  );
}
