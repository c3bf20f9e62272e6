import { MAX_SHORT_TEXT_LENGTH } from '../domain/input/field-schemas';
import { normalizeSingleLine } from '../domain/input/text';
import type { Language } from '../domain/language';
import type { EntryVersion } from '../domain/logbook/entry-form-values';
import type { LogEntry } from '../domain/logbook/readable-entry';
import { formatDateTime } from '../domain/time/format-time';
import { formatSharedText } from './format-entry';
import { logbookMessages } from './logbook-messages';

const MAX_SUMMARY_LENGTH = 80;
/** The last lines of an entry that a merge or a successor deployment has copied. */
const CITATION_PATTERN = /(\n.* [0-9a-f]{64})+$/;

/** The subject without the reference that `formatCorrectionSubject` has added in any language. */
export function removeCorrectionTitle(subject: string): string {
  const [prefix = '', title, seq] = /^(\D+(\d+))(?:: |$)/.exec(subject) ?? [];
  const isTitle = Object.values(logbookMessages).some(
    ({ correctionTitle }) => correctionTitle(Number(seq)) === title,
  );
  return isTitle ? subject.slice(prefix.length) : subject;
}

/** Example: `Correction of no. 2: Bridge closed`. */
export function formatCorrectionSubject({ seq, subject }: LogEntry, language: Language): string {
  return [logbookMessages[language].correctionTitle(seq), removeCorrectionTitle(subject)]
    .filter(Boolean)
    .join(': ')
    .slice(0, MAX_SHORT_TEXT_LENGTH);
}

/** The subject, else the start of the text. */
export function summarizeEntry({ subject, text }: Pick<LogEntry, 'subject' | 'text'>): string {
  const summary = removeCorrectionTitle(subject) || normalizeSingleLine(text.replace(CITATION_PATTERN, ''));
  if (summary.length <= MAX_SUMMARY_LENGTH) return summary;
  // Anonymisation would not recognize a part of a word or of a phone number.
  return `${summary.slice(0, MAX_SUMMARY_LENGTH).replace(/( [\d+/().-]+)* \S*$/, '')} …`;
}

/** The latest version as text to share. The first line of a corrected version names the correction. */
export function formatLatestVersion({ original, latest }: EntryVersion, language: Language): string {
  if (latest.seq === original.seq) return formatSharedText(original);
  const note = logbookMessages[language].correctedVersion(formatDateTime(latest.ts, language));
  const subject = removeCorrectionTitle(latest.subject) || original.subject;
  return `${note}\n${formatSharedText({ subject, text: latest.text })}`;
}
