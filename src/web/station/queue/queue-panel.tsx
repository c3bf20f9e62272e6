/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { stationMessages } from '../../../i18n/station-messages';
import { useMessages } from '../../shared/preferences';
import { useStation } from '../station-context';
import { listSendableEntries } from './queue-entry';
import { QueueFileTile } from './queue-file-tile';
import { QueueItem, type EntryRenderers } from './queue-item';

export const QUEUE_PANEL_ID = 'queue';

export function QueuePanel(renderers: EntryRenderers): ComponentChildren {
  const messages = useMessages(stationMessages);
  const { entries } = useStation().state;
  const sendableEntries = new Set(listSendableEntries(entries));
  const title = messages.queue(entries.length);
  return (
    <section id={QUEUE_PANEL_ID} className="stack" aria-label={title}>
      <div className="tile">
        <h2 className="caption">{title}</h2>
        {entries.length === 0 && <p>{messages.queueEmpty}</p>}
      </div>
      <ul className="stack">
        {entries.map((entry) => (
          <QueueItem
            key={entry.commandId}
            {...renderers}
            entry={entry}
            isSendable={sendableEntries.has(entry)}
          />
        ))}
      </ul>
      <QueueFileTile />
    </section>
  );
}
