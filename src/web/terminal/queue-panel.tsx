/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { terminalMessages } from '../../i18n/terminal-messages';
import { useMessages } from '../shared/preferences';
import { EntrySummary } from './entry-summary';
import { QueueFileTile } from './queue-file-tile';
import { QueueItem } from './queue-item';
import type { TerminalProps } from './terminal-services';

export const QUEUE_PANEL_ID = 'queue';

export function QueuePanel({
  services,
  state,
  onEdit,
}: TerminalProps & { onEdit: (key: string) => void }): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const title = messages.queue(state.entries.length);
  return (
    <section id={QUEUE_PANEL_ID} className="stack" aria-label={title}>
      <div className="tile">
        <h2 className="caption">{title}</h2>
        {state.entries.length === 0 && <p>{messages.queueEmpty}</p>}
      </div>
      <ul className="stack">
        {state.entries.map((entry) => (
          <QueueItem key={entry.key} services={services} state={state} entry={entry} onEdit={onEdit} />
        ))}
      </ul>
      <QueueFileTile services={services} state={state} />
    </section>
  );
}

export function DeliveryList({ services, state: { deliveries } }: TerminalProps): ComponentChildren {
  const messages = useMessages(terminalMessages);
  if (deliveries.length === 0) return null;
  return (
    <section className="tile fields" aria-label={messages.delivered}>
      <h2 className="caption">{messages.delivered}</h2>
      {deliveries.map((delivery) => (
        <EntrySummary key={delivery.key} entry={delivery} clock={services.clock} />
      ))}
    </section>
  );
}
