/** @jsxImportSource preact */
import { CircleCheck, ClockArrowDown, FileDiff, ListTodo } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import { joinTextParts } from '../../../domain/join-text-parts';
import type { ListedEntry } from '../../../domain/logbook/open-items';
import { formatDate, formatTime, isSameDate } from '../../../domain/time/format-time';
import { deskMessages } from '../../../i18n/desk-messages';
import { entryMessages } from '../../../i18n/entry-messages';
import { formatBackdatingNote, formatWriter, listAmendmentNotes } from '../../../i18n/format-entry';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { openItemMessages } from '../../../i18n/open-item-messages';
import { usePreferences } from '../../shared/preferences';
import { createCorrectionDraft, createReplyDraft, type Draft } from '../drafts/draft';
import { EntryContent } from './entry-content';
import { ItemStateButton } from './item-state-button';
import { LinkedEntry } from './linked-entry';

interface EntryRowProps {
  entry: ListedEntry;
  /** `entry.item_state` after the station's queued commands. */
  itemState: ListedEntry['item_state'];
  /** Undefined in a read-only deployment. */
  onOpenDraft?: (draft: Draft) => void;
}

function EntryActions({ entry, itemState, onOpenDraft }: Required<EntryRowProps>): ComponentChildren {
  const { language } = usePreferences();
  const messages = deskMessages[language];
  return (
    <div className="row entry-actions">
      {itemState && <ItemStateButton seq={entry.seq} isOpen={itemState === 'open'} />}
      {entry.sender && (
        <button
          className="plain link"
          aria-label={messages.replyTo(entry.seq)}
          onClick={() => onOpenDraft(createReplyDraft(entry))}
        >
          {messages.reply}
        </button>
      )}
      {entry.corrected_by_seqs.length === 0 && (
        <button
          className="plain link"
          aria-label={messages.correct(entry.seq)}
          onClick={() => onOpenDraft(createCorrectionDraft(entry, language))}
        >
          {logbookMessages[language].correct}
        </button>
      )}
    </div>
  );
}

function EntryArticle({ entry, itemState, onOpenDraft }: EntryRowProps): ComponentChildren {
  const { language } = usePreferences();
  const messages = entryMessages[language];
  const [linkedSeq, setLinkedSeq] = useState<number | null>(null);
  const { seq, kind, occurred_at } = entry;
  const backdatingNote = formatBackdatingNote(entry, language);
  return (
    <article className="tile log-row" data-kind={kind} aria-label={messages.entryNumber(seq)}>
      <div className="log-time">
        {!isSameDate(occurred_at, entry.ts) && (
          <p className="detail label">{formatDate(occurred_at, language)}</p>
        )}
        <p className="label">{formatTime(occurred_at)}</p>
        <p className="detail label">{messages.entryNumber(seq)}</p>
      </div>
      <div>
        <EntryContent entry={entry} />
        <div className="row entry-footer">
          {itemState && (
            <span className={`badge ${itemState === 'open' ? 'selected' : ''}`}>
              {itemState === 'open' ? <ListTodo /> : <CircleCheck />}
              {openItemMessages[language].states[itemState]}
            </span>
          )}
          {backdatingNote && (
            <span className="badge">
              <ClockArrowDown />
              {backdatingNote}
            </span>
          )}
          {listAmendmentNotes(entry, language).map((note) => (
            <button
              key={note.seq}
              className={`badge ${note.seq > seq ? 'warning' : ''}`}
              aria-expanded={note.seq === linkedSeq}
              onClick={() => setLinkedSeq(note.seq === linkedSeq ? null : note.seq)}
            >
              <FileDiff />
              {note.text}
            </button>
          ))}
          <p className="detail entry-writer">
            {joinTextParts([
              !itemState && entry.control_mark,
              (kind === 'auto' || kind === 'report') && messages.kinds[kind],
              formatWriter(entry, language),
            ])}
          </p>
          {onOpenDraft && <EntryActions entry={entry} itemState={itemState} onOpenDraft={onOpenDraft} />}
        </div>
      </div>
      {linkedSeq !== null && (
        <LinkedEntry
          key={linkedSeq}
          seq={linkedSeq}
          renderEntry={(linkedEntry) => (
            <EntryRow entry={linkedEntry} itemState={linkedEntry.item_state} onOpenDraft={onOpenDraft} />
          )}
        />
      )}
    </article>
  );
}

/** The list renders after each poll, and a row only when its props change. */
export function EntryRow({ entry, itemState, onOpenDraft }: EntryRowProps): ComponentChildren {
  return useMemo(
    () => <EntryArticle entry={entry} itemState={itemState} onOpenDraft={onOpenDraft} />,
    [entry, itemState, onOpenDraft],
  );
}
