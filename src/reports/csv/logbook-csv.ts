import { readSelectedEntries } from '../../core/exports/read-export-entries';
import type { ExportContent } from '../../core/exports/run-export';
import { selectEntries } from '../../domain/exports/select-entries';
import { logbookReportMessages } from '../../i18n/logbook-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import type { ReportScope } from '../report-scope';
import { listEntryColumns } from '../tables/entry-columns';
import { listStatusColumns } from '../tables/status-columns';
import { createCsv } from './create-csv';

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
  return createCsv(
    scope,
    title.join(' '),
    [...listEntryColumns(language), ...listStatusColumns(scope)],
    pages,
  );
}
