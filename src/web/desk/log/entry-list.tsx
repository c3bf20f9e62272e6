/** @jsxImportSource preact */
import { Hourglass } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { entrySchema } from '../../../domain/logbook/entry-schema';
import { formatTime, isSameDate } from '../../../domain/time/format-time';
import { deskMessages } from '../../../i18n/desk-messages';
import { formatWeekdayAndDate } from '../../../i18n/format-relative-time';
import type { QueueEntry } from '../../station/queue/queue-entry';
import { ENTRY_COMMAND_NAMES } from '../drafts/draft-commands';
import { EditCommandButton } from '../drafts/edit-command-button';
import { getItemState, listPendingCommands } from '../pending-commands';
import { useDesk } from '../use-desk';
import { EntryContent } from './entry-content';
import { EntryRow } from './entry-row';
import type { LogList } from './log-list';

function PendingEntryRow({ command }: { command: QueueEntry }): ComponentChildren {
  const { clock, language } = useDesk();
  const status = deskMessages[language][command.refusal ? 'refused' : 'queued'];
  const entry = entrySchema.safeParse(command.input).data;
  return (
    <article className="tile log-row" aria-label={status}>
      <p className="label">
        {command.hasEventTime && formatTime(clock.toServerTimestamp(command.time.timeMs))}
      </p>
      <div>
        {entry && <EntryContent entry={entry} />}
        <div className="row entry-footer">
          <span className={`badge ${command.refusal ? 'alarm' : ''}`}>
            <Hourglass />
            {status}
          </span>
          {!command.refusal && <EditCommandButton command={command} />}
        </div>
      </div>
    </article>
  );
}

/** Clicks itself when it is scrolled into view. */
function OlderEntriesButton({ list }: { list: LogList }): ComponentChildren {
  const { pollNow, language } = useDesk();
  const buttonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    const observer = new IntersectionObserver(
      ([entry]) => entry?.isIntersecting && buttonRef.current?.click(),
    );
    if (buttonRef.current) observer.observe(buttonRef.current);
    return () => observer.disconnect();
  }, []);

  function loadOlderEntries(): void {
    list.requestOlderEntries();
    void pollNow();
  }

  return (
    <button ref={buttonRef} onClick={loadOlderEntries}>
      {deskMessages[language].olderEntries}
    </button>
  );
}

/** The entries in descending order, preceded by the pending commands. */
export function EntryList({ list }: { list: LogList }): ComponentChildren {
  const { state, store, language, isReadOnly } = useDesk();
  const { entries = [], deliveries = [], next_before_seq = null } = list.getLog() ?? {};
  const pendingCommands = listPendingCommands(state, deliveries);
  return (
    <>
      {pendingCommands
        .filter(({ commandName }) => ENTRY_COMMAND_NAMES.includes(commandName))
        .reverse()
        .map((command) => (
          <PendingEntryRow key={command.commandId} command={command} />
        ))}
      {entries.flatMap((entry, index) => [
        !isSameDate(entry.ts, entries[index - 1]?.ts ?? '') && (
          <h2 key={`date ${entry.seq}`} className="caption date-header">
            {formatWeekdayAndDate(entry.ts, language)}
          </h2>
        ),
        <EntryRow
          key={entry.id}
          entry={entry}
          itemState={getItemState(entry, pendingCommands)}
          onOpenDraft={isReadOnly ? undefined : store.drafts.setActiveDraft}
        />,
      ])}
      {next_before_seq !== null && <OlderEntriesButton key={next_before_seq} list={list} />}
    </>
  );
}
