/** @jsxImportSource preact */
import { CircleCheck, Hourglass } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { getLastSeq } from '../../../domain/commands/command-request';
import { commonMessages } from '../../../i18n/common-messages';
import { deskMessages } from '../../../i18n/desk-messages';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { Banner } from '../../shared/banner';
import { useDesk } from '../use-desk';

interface SaveStatusProps {
  commandId: string | null;
  /** Receives the id of the command that withdraws a request, or null if the request had not been sent. */
  onWithdraw: (commandId: string | null) => void;
}

/** The delivery status of the command with `commandId`. Without one, it renders the keyboard hint. */
export function SaveStatus({ commandId, onWithdraw }: SaveStatusProps): ComponentChildren {
  const { client, state, pollNow, language } = useDesk();
  const messages = deskMessages[language];
  const delivery = state.deliveries.find((command) => command.commandId === commandId);
  const entry = delivery ?? state.entries.find((command) => command.commandId === commandId);
  if (!entry) return <p className="detail key-hint">{messages.keyHint}</p>;
  if (entry.refusal) return <Banner tone="alarm" title={messages.refused} />;
  if (!delivery)
    return <Banner tone={state.failure ? 'warning' : 'selected'} icon={Hourglass} title={messages.queued} />;

  function withdrawRequest(requestId: string): void {
    onWithdraw(client.revertCommand(requestId, messages.requestWithdrawn));
    void pollNow();
  }

  const title = { createTask: messages.requestSaved, revertEntries: messages.requestWithdrawn }[
    entry.commandName
  ];
  // A station may revert only its last command.
  const canWithdraw =
    entry.commandName === 'createTask' && delivery === [...state.deliveries, ...state.entries].at(-1);
  const undoButton = canWithdraw && (
    <button type="button" className="plain link" onClick={() => withdrawRequest(entry.commandId)}>
      {commonMessages[language].undo}
    </button>
  );
  return (
    <Banner
      tone="selected"
      icon={CircleCheck}
      title={title ?? logbookMessages[language].saved(getLastSeq(delivery.receipt))}
      action={undoButton}
    />
  );
}
