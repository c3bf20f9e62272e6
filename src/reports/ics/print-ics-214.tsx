/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { countEntriesByWriter } from '../../domain/exports/count-entries';
import { getAsOfTime, type EntrySummary } from '../../domain/exports/log-snapshot';
import { selectEntries } from '../../domain/exports/select-entries';
import { formatWriter } from '../../i18n/format-entry';
import { icsMessages } from '../../i18n/ics-messages';
import { createEntryTable } from '../logbook/entry-table';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { formatIcsTime, formatStagingArea, printIcsForm } from './print-ics-form';

const messages = icsMessages.activityLog;

/** One row per writer of `selection`, and two blank rows for further staff. */
function createStaffTable(selection: readonly EntrySummary[]): ReportTable {
  const blankRow: TableRow = { cells: ['\u00a0', null, null] };
  const writerRows = countEntriesByWriter(selection).map((writer) => ({
    cells: [formatWriter({ ...writer, writer_role: null }, 'en'), writer.writer_role, null],
  }));
  return {
    heading: messages.resources,
    columns: messages.resourceColumns.map((label) => ({ label })),
    rows: [...writerRows, blankRow, blankRow],
  };
}

export function printIcs214(scope: ReportScope): Promise<ExportContent> {
  const { snapshot, options } = scope;
  const { started_at, ended_at } = snapshot.deployment;
  const selection = selectEntries(snapshot.entries, options);
  const activityTable = createEntryTable(
    { ...scope, options: { ...options, language: 'en-US' } },
    selection,
    {
      labels: {
        entries: messages.activities,
        time: icsMessages.dateTime,
        description: messages.notableActivities,
      },
      formatTime: formatIcsTime,
    },
  );
  const note = <p className="note">{messages.resourcesNote}</p>;
  return printIcsForm(scope, {
    title: messages.title,
    tiles: [
      { label: messages.periodFrom, value: formatIcsTime(options.from ?? started_at) },
      { label: messages.periodTo, value: formatIcsTime(options.until ?? ended_at ?? getAsOfTime(snapshot)) },
      { label: messages.name, value: formatStagingArea(scope), width: 'half' },
      { label: messages.icsPosition, value: messages.stagingAreaManager },
      { label: messages.homeAgency, value: '' },
    ],
    blocks: [createStaffTable(selection), note, activityTable],
    preparedByBlockNumber: 8,
  });
}
