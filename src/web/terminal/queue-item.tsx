/** @jsxImportSource preact */
import { Trash2 } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { commonMessages } from '../../i18n/common-messages';
import { formatPageError } from '../shared/format-page-error';
import { terminalMessages } from '../../i18n/terminal-messages';
import { Banner } from '../shared/banner';
import { usePreferences } from '../shared/preferences';
import { Dialog } from './dialog';
import { DuplicateDialog } from './duplicate-dialog';
import { EntrySummary } from './entry-summary';
import type { QueueEntry } from './queue/queue-entry';
import type { TerminalProps } from './terminal-services';

interface QueueItemProps extends TerminalProps {
  entry: QueueEntry;
  onEdit: (key: string) => void;
}

export function QueueItem({
  services: { client, clock, pollNow },
  state,
  entry,
  onEdit,
}: QueueItemProps): ComponentChildren {
  const { language } = usePreferences();
  const messages = { ...commonMessages[language], ...terminalMessages[language] };
  const [openDialog, setOpenDialog] = useState<'duplicate' | 'discard' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { key, input, rejection, deployment } = entry;
  const isDuplicate = rejection?.code === 'duplicate_unit';
  const isForOtherDeployment = state.config !== null && state.config.deployment_id !== deployment.id;

  function resubmitEntry(): void {
    closeDialog();
    client.resubmitEntry(key, isDuplicate ? { ...input, confirm_duplicate: true } : input);
    void pollNow();
  }

  return (
    <li className="tile fields">
      <div className="entry">
        <EntrySummary entry={entry} clock={clock} isDetailed />
        <button aria-label={messages.discard} onClick={() => setOpenDialog('discard')}>
          <Trash2 />
        </button>
      </div>
      {isForOtherDeployment && <Banner tone="warning" title={messages.otherDeployment(deployment.name)} />}
      {rejection && !isForOtherDeployment && (
        <>
          <Banner
            tone="warning"
            title={formatPageError(Object.values(rejection.fields ?? {})[0] ?? rejection, language)}
          />
          <div className="columns">
            <button onClick={() => onEdit(key)}>{messages.edit}</button>
            {isDuplicate ? (
              <button onClick={() => setOpenDialog('duplicate')}>{messages.review}</button>
            ) : (
              <button onClick={resubmitEntry}>{messages.retry}</button>
            )}
          </div>
        </>
      )}
      {openDialog === 'duplicate' && rejection && (
        <DuplicateDialog
          error={rejection}
          closeLabel={messages.back}
          onConfirm={resubmitEntry}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'discard' && (
        <Dialog
          title={messages.discardTitle}
          confirmLabel={messages.discard}
          closeLabel={messages.cancel}
          onConfirm={() => client.discardEntry(key)}
          onClose={closeDialog}
        >
          <EntrySummary entry={entry} clock={clock} />
          <p>{messages.discardWarning}</p>
        </Dialog>
      )}
    </li>
  );
}
