/** @jsxImportSource preact */
import { PenLine } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { deskMessages } from '../../../i18n/desk-messages';
import { Banner } from '../../shared/banner';
import { useStoreState } from '../../shared/use-store-state';
import type { CommandDraft } from '../../station/queue/queue-entry';
import { useDesk } from '../use-desk';
import { useShortcut } from '../use-shortcut';
import {
  createEntryDraft,
  createReplyDraft,
  createRequestDraft,
  hasTypedContent,
  summarizeDraft,
  type Draft,
} from './draft';
import { DraftForm } from './draft-form';
import { SaveStatus } from './save-status';

interface NewDraftButtonProps {
  label: string;
  shortcut: string;
  createDraft: () => Draft;
}

function NewDraftButton({ label, shortcut, createDraft }: NewDraftButtonProps): ComponentChildren {
  const { drafts } = useDesk().store;
  const openDraft = (): void => drafts.setActiveDraft(createDraft());
  useShortcut(shortcut, openDraft);
  return (
    <button aria-keyshortcuts={shortcut} onClick={openDraft}>
      {label}
      <kbd aria-hidden>{shortcut}</kbd>
    </button>
  );
}

export function DraftPanel(): ComponentChildren {
  const { store, client, pollNow, language, isReadOnly } = useDesk();
  const { drafts } = store;
  const messages = deskMessages[language];
  useStoreState(drafts);
  // Read on each poll, because a change in another tab notifies no subscriber.
  const { activeDraft, inactiveDrafts, isPersisted } = drafts.getState();
  const [lastCommandId, setLastCommandId] = useState<string | null>(null);
  const [lastValues, setLastValues] = useState(() => createEntryDraft().values);
  const createNextDraft = ({ medium } = lastValues): Draft => createEntryDraft({ medium });
  if (isReadOnly && !hasTypedContent(activeDraft) && inactiveDrafts.length === 0) return null;

  function enqueueCommand(command: CommandDraft): void {
    setLastCommandId(client.enqueueCommand(command));
    const values = activeDraft.kind === 'entry' && !activeDraft.original ? activeDraft.values : lastValues;
    setLastValues(values);
    drafts.replaceActiveDraft(createNextDraft(values));
    void pollNow();
  }

  return (
    <div className="stack draft-panel">
      <div className="tile row toolbar">
        <NewDraftButton label={messages.draftKinds.entry} shortcut="F2" createDraft={createNextDraft} />
        <NewDraftButton
          label={messages.reply}
          shortcut="F4"
          createDraft={() => createReplyDraft(lastValues)}
        />
        <NewDraftButton label={messages.draftKinds.request} shortcut="F8" createDraft={createRequestDraft} />
      </div>
      {!isPersisted && (
        <Banner tone="warning" title={messages.draftStorageFailed}>
          {messages.draftStorageFailedHint}
        </Banner>
      )}
      {inactiveDrafts.map((draft) => (
        <button
          key={draft.id}
          className="warning inactive-draft"
          onClick={() => drafts.setActiveDraft(draft)}
        >
          <PenLine />
          <span className="fill truncated">
            {messages.unfinished(summarizeDraft(draft) || messages.draftKinds[draft.kind])}
          </span>
        </button>
      ))}
      <DraftForm
        key={activeDraft.id}
        draft={activeDraft}
        onSave={enqueueCommand}
        onDiscard={() => drafts.replaceActiveDraft(createNextDraft())}
      >
        <SaveStatus commandId={lastCommandId} onWithdraw={setLastCommandId} />
      </DraftForm>
    </div>
  );
}
