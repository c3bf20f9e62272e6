/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { LOG_ENTRY_QUERY } from '../../../domain/desk/desk-queries';
import { commonMessages } from '../../../i18n/common-messages';
import type { QueueEntry } from '../../station/queue/queue-entry';
import { useDesk } from '../use-desk';
import { restoreDraft } from './draft-commands';

/** False if the phone may have applied the command. */
function isEditable({ refusal, isAttempted }: QueueEntry): boolean {
  return refusal !== null || !isAttempted;
}

/** Moves a queued or refused command back into the form. A correction then refers to the entry's latest version. */
export function EditCommandButton({ command }: { command: QueueEntry }): ComponentChildren {
  const { client, state, store, clock, language } = useDesk();
  const { commandId, baseSeq } = command;
  if (!state.entries.includes(command) || !isEditable(command) || (baseSeq && state.failure)) return null;

  async function editCommand(): Promise<void> {
    const result = baseSeq ? await client.sendQuery(LOG_ENTRY_QUERY, { seq: baseSeq }) : null;
    const currentCommand = client.getState().entries.find((entry) => entry.commandId === commandId);
    if (result?.isOk === false || !currentCommand || !isEditable(currentCommand)) return;
    store.drafts.setActiveDraft(
      restoreDraft(currentCommand, result?.value.latest ?? null, { clock, language }),
    );
    client.discardEntry(commandId);
  }

  return <button onClick={editCommand}>{commonMessages[language].edit}</button>;
}
