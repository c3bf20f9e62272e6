import type { Language } from '../../domain/language';
import { CONTROL_FIELDS, type LogEntry } from '../../domain/logbook/readable-entry';
import { dataFileMessages } from '../../i18n/data-file-messages';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import type { DataColumn } from './data-column';

export function listEntryColumns(language: Language): DataColumn<LogEntry>[] {
  const { fields, kinds } = entryMessages[language];
  const labels = { ...logbookReportMessages[language], ...dataFileMessages[language] };
  return [
    [labels.number, ({ seq }) => seq, 'integer'],
    [fields.occurred_at, ({ occurred_at }) => occurred_at, 'time'],
    [fields.ts, ({ ts }) => ts, 'time'],
    [fields.kind, ({ kind }) => kinds[kind] ?? kind],
    [fields.subject, ({ subject }) => subject, 'longText'],
    [fields.text, ({ text }) => text, 'longText'],
    ...CONTROL_FIELDS.map((field): DataColumn<LogEntry> => [fields[field], (entry) => entry[field]]),
    [fields.writer, (entry) => formatWriter(entry, language)],
    [labels.corrects, ({ corrects_seq }) => corrects_seq, 'integer'],
    [
      labels.correctedBy,
      ({ corrected_by_seqs: seqs }) => (seqs.length > 1 ? seqs.join(' | ') : (seqs[0] ?? null)),
      'integer',
    ],
    [fields.hash, ({ hash }) => hash, 'longText'],
  ];
}
