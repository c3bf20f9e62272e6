/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { readSelectedEntries } from '../../core/exports/read-export-entries';
import { indexAmendments, type EntryAmendment } from '../../domain/exports/entry-amendments';
import type { EntrySummary } from '../../domain/exports/log-snapshot';
import type { Language } from '../../domain/language';
import { CONTROL_FIELDS, type LogEntry } from '../../domain/logbook/readable-entry';
import { entryMessages } from '../../i18n/entry-messages';
import { formatBackdatingNote, formatWriter, listCorrectionNotes } from '../../i18n/format-entry';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { formatTableTime } from '../format-values';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';

function renderControlFields(entry: LogEntry, language: Language): VNode | null {
  const labels = logbookReportMessages[language].controlFields;
  const fields = CONTROL_FIELDS.filter((field) => entry[field]);
  if (fields.length === 0) return null;
  return (
    <div className="fields">
      {fields.map((field) => (
        <span key={field}>
          <span className="caption">{labels[field]}</span> {`${entry[field]} `}
        </span>
      ))}
    </div>
  );
}

/** The app's own remarks are framed, so that typed text cannot imitate them. */
function renderDescription(
  entry: LogEntry,
  amendments: readonly EntryAmendment[],
  isBroken: boolean,
  language: Language,
): VNode {
  const remarks = [
    isBroken && logbookReportMessages[language].breakMark,
    ...listCorrectionNotes(entry, language).map(({ text }) => text),
    ...amendments.map(({ kind, seq }) =>
      kind === 'revert' ? entryMessages[language].revertMark(seq) : entryMessages[language].correctedBy(seq),
    ),
    formatBackdatingNote(entry, language),
  ].filter(Boolean);
  return (
    <>
      <b>{entry.subject}</b>
      <div className="text">{entry.text}</div>
      {renderControlFields(entry, language)}
      {remarks.map((remark) => (
        <span key={remark} className="tag">
          {remark}
        </span>
      ))}
    </>
  );
}

async function* generateRows(
  { context, snapshot, options: { language }, progress: { signal } }: ReportScope,
  selection: readonly EntrySummary[],
  formatTime: typeof formatTableTime,
): AsyncGenerator<TableRow> {
  const amendmentsBySeq = indexAmendments(snapshot);
  for await (const page of readSelectedEntries(context.database, snapshot, selection, { signal })) {
    for (const entry of page) {
      const isBroken = entry.seq === snapshot.chain.chainBreak?.seq;
      yield {
        variant: isBroken ? 'alarm' : undefined,
        cells: [
          entry.seq,
          formatTime(entry.occurred_at, snapshot.deployment.started_at, language),
          renderDescription(entry, amendmentsBySeq.get(entry.seq) ?? [], isBroken, language),
          entry.writer_name ?? formatWriter(entry, language),
        ],
      };
    }
  }
}

/** For a form that prescribes its own wording. */
interface EntryTableOptions {
  labels?: Record<'entries' | 'time' | 'description', string>;
  formatTime?: typeof formatTableTime;
}

export function createEntryTable(
  scope: ReportScope,
  selection: readonly EntrySummary[],
  { labels, formatTime = formatTableTime }: EntryTableOptions = {},
): ReportTable {
  const messages = { ...logbookReportMessages[scope.options.language], ...labels };
  return {
    heading: messages.entries,
    columns: [
      { label: messages.number, widthPercent: 7, isNumeric: true },
      { label: messages.time, widthPercent: 12 },
      { label: messages.description },
      { label: entryMessages[scope.options.language].fields.writer, widthPercent: 14 },
    ],
    rows: generateRows(scope, selection, formatTime),
    rowCount: selection.length,
    emptyText: messages.noEntries,
  };
}
