/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { terminalMessages } from '../../i18n/terminal-messages';
import { PageHeader } from '../shared/page-header';
import { useMessages } from '../shared/preferences';
import { useStoreState } from '../shared/use-store-state';
import { CheckInForm } from './form/check-in-form';
import { EditEntryForm } from './form/edit-entry-form';
import { DeliveryList, QueuePanel } from './queue-panel';
import { StationNameField, StationPinForm } from './station-forms';
import { ConnectionIndicator, TerminalNotices } from './terminal-notices';
import type { TerminalServices } from './terminal-services';

export function TerminalPage({ services }: { services: TerminalServices }): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const state = useStoreState(services.client);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const { config, isPinRequired } = state;
  const editedEntry = state.entries.find(({ key, rejection }) => key === editedKey && rejection);

  function editEntry(key: string): void {
    setEditedKey(key);
    scrollTo(0, 0);
  }

  function renderForm(): ComponentChildren {
    if (isPinRequired) return <StationPinForm services={services} state={state} />;
    if (!config) return null;
    if (!editedEntry) return <CheckInForm services={services} state={state} config={config} />;
    return (
      <EditEntryForm
        key={editedKey}
        services={services}
        config={config}
        entry={editedEntry}
        onClose={() => setEditedKey(null)}
      />
    );
  }

  const isReady = config !== null && !isPinRequired;
  return (
    <>
      <PageHeader pageTitle={messages.title} deployment={config?.deployment}>
        <ConnectionIndicator state={state} />
      </PageHeader>
      <main>
        <TerminalNotices state={state} />
        <div className="panels">
          {renderForm()}
          {(isReady || state.entries.length > 0) && (
            <div className="stack side-panel">
              <QueuePanel services={services} state={state} onEdit={editEntry} />
              <DeliveryList services={services} state={state} />
              {isReady && (
                <div className="tile">
                  <StationNameField services={services} state={state} />
                </div>
              )}
            </div>
          )}
        </div>
      </main>
    </>
  );
}
