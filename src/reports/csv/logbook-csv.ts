import { readSelectedEntries } from '../../core/exports/read-export-entries';
import type { ExportContent } from '../../core/exports/run-export';
import { selectEntries } from '../../domain/exports/select-entries';
import type { Language } from '../../domain/language';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { csvMessages } from '../../i18n/csv-messages';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import type { ReportScope } from '../report-scope';
import { createCsv, type CsvColumn } from './create-csv';

function listColumns(language: Language): CsvColumn<LogEntry>[] {
  const { fields, kinds } = entryMessages[language];
  const labels = { ...logbookReportMessages[language], ...csvMessages[language] };
  const textFields = ['subject', 'text', 'sender', 'recipient', 'medium', 'control_mark'] as const;
  return [
    [labels.number, ({ seq }) => seq],
    [fields.occurred_at, ({ occurred_at }) => occurred_at],
    [fields.ts, ({ ts }) => ts],
    [fields.kind, ({ kind }) => kinds[kind] ?? kind],
    ...textFields.map((field): CsvColumn<LogEntry> => [fields[field], (entry) => entry[field]]),
    [fields.writer, (entry) => formatWriter(entry, language)],
    [labels.corrects, ({ corrects_seq }) => corrects_seq],
    [
      labels.correctedBy,
      ({ corrected_by_seqs: seqs }) => (seqs.length > 1 ? seqs.join(' | ') : (seqs[0] ?? null)),
    ],
    [fields.hash, ({ hash }) => hash],
  ];
}

export function createLogbookCsv(scope: ReportScope): ExportContent {
  const { context, snapshot, options, progress } = scope;
  const { language, from, until } = options;
  const title = [
    logbookReportMessages[language].logbookTitle,
    (from ?? until) && reportMessages[language].excerpt,
  ];
  const pages = readSelectedEntries(
    context.database,
    snapshot,
    selectEntries(snapshot.entries, options),
    progress,
  );
  return createCsv(scope, title.join(' '), listColumns(language), pages);
}
