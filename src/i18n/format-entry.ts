import type { Language } from '../domain/language';
import type { ListedEntry } from '../domain/logbook/open-items';
import { isBackdated, type EntryWriter, type LogEntry } from '../domain/logbook/readable-entry';
import { formatDateTime, formatTime, isSameDate } from '../domain/time/format-time';
import { entryMessages } from './entry-messages';

/** Example: `Alex Example (Leader)`. */
export function formatNameAndRole({ name, role }: { name: string; role: string | null }): string {
  return role ? `${name} (${role})` : name;
}

/** `Alex Example (Leader)`, or `Writer 1 (Leader)` once anonymised. */
export function formatWriter(writer: EntryWriter, language: Language): string {
  const name = writer.writer_name ?? entryMessages[language].numberedWriter(writer.writer_number);
  return formatNameAndRole({ name, role: writer.writer_role });
}

/** Example: `Heros 22/51 → Staging area`. Empty without a sender and a recipient. */
export function formatCorrespondents({ sender, recipient }: Pick<LogEntry, 'sender' | 'recipient'>): string {
  return sender || recipient ? `${sender || '–'} → ${recipient || '–'}` : '';
}

/** `Backdated, recorded 14:20`, with the date if it differs from the event's. Null unless backdated. */
export function formatBackdatingNote(
  entry: Pick<LogEntry, 'ts' | 'occurred_at'>,
  language: Language,
): string | null {
  if (!isBackdated(entry)) return null;
  return entryMessages[language].backdated(
    isSameDate(entry.ts, entry.occurred_at) ? formatTime(entry.ts) : formatDateTime(entry.ts, language),
  );
}

/** The links in both directions, as `Corrects no. 3` and `Corrected by no. 9`, each with its target. */
export function listCorrectionNotes(entry: LogEntry, language: Language): { seq: number; text: string }[] {
  const { corrects, correctedBy } = entryMessages[language];
  const notes = entry.corrected_by_seqs.map((seq) => ({ seq, text: correctedBy(seq) }));
  const seq = entry.corrects_seq;
  return seq === null ? notes : [{ seq, text: corrects(seq) }, ...notes];
}

/** `listCorrectionNotes`, followed by `Undo in no. 9` for each revert. */
export function listAmendmentNotes(entry: ListedEntry, language: Language): { seq: number; text: string }[] {
  const { revertMark } = entryMessages[language];
  const revertNotes = entry.reverted_by_seqs.map((seq) => ({ seq, text: revertMark(seq) }));
  return [...listCorrectionNotes(entry, language), ...revertNotes];
}

export function formatSharedText({ subject, text }: Pick<LogEntry, 'subject' | 'text'>): string {
  return `${subject}\n\n${text}`;
}
