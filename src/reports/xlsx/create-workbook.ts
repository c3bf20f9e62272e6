import { writeXlsxStreamSheets, type XlsxStreamSheet } from 'hucre/xlsx';
import { readSelectedEntries } from '../../core/exports/read-export-entries';
import type { ExportContent } from '../../core/exports/run-export';
import { buildFileStem } from '../../domain/exports/file-name';
import { selectEntries } from '../../domain/exports/select-entries';
import { collectStays } from '../../domain/exports/stays';
import { computeTaskTotals } from '../../domain/exports/task-totals';
import { scaleProgress } from '../../domain/progress';
import { workbookMessages } from '../../i18n/workbook-messages';
import { formatFilterSubtitle } from '../forces/describe-filters';
import type { ReportScope } from '../report-scope';
import { listEntryColumns } from '../tables/entry-columns';
import { generatePages } from '../tables/generate-pages';
import { listStatusColumns } from '../tables/status-columns';
import { listDispatchColumns, listStayColumns } from '../tables/stay-columns';
import { createSheet } from './create-sheet';
import { deflateArchive } from './deflate-archive';
import { createDeploymentSheet } from './deployment-sheet';
import { createHoursSheet } from './hours-sheet';
import { listTaskColumns } from './task-columns';

const STAYS_END_FRACTION = 0.08;
const TASKS_END_FRACTION = 0.15;

async function createSheets(scope: ReportScope): Promise<XlsxStreamSheet[]> {
  const { context, snapshot, options, progress } = scope;
  const { language } = options;
  const names = workbookMessages[language].sheets;
  const stays = await collectStays(snapshot, options, progress.signal);
  const tasks = await computeTaskTotals(snapshot, stays, options, progress.signal);
  const entries = selectEntries(snapshot.entries, options);
  // An exercise or a chain break must also be visible on the first sheet, which can be the only one that is read.
  const needsWarning = snapshot.deployment.is_exercise || snapshot.chain.chainBreak !== null;
  const staysSheet = {
    name: names.stays,
    columns: [
      ...(needsWarning ? listStatusColumns(scope) : []),
      ...listStayColumns(scope, 'hours'),
      ...listDispatchColumns(language),
    ],
    pages: generatePages(stays, scaleProgress(progress, 0, STAYS_END_FRACTION)),
    itemCount: stays.length,
  };
  const tasksSheet = {
    name: names.tasks,
    columns: listTaskColumns(language),
    pages: generatePages(tasks, scaleProgress(progress, STAYS_END_FRACTION, TASKS_END_FRACTION)),
    itemCount: tasks.length,
  };
  const logbookSheet = {
    name: names.logbook,
    columns: listEntryColumns(language),
    pages: readSelectedEntries(
      context.database,
      snapshot,
      entries,
      scaleProgress(progress, TASKS_END_FRACTION, 1),
    ),
    itemCount: entries.length,
  };
  return [
    createSheet(staysSheet, language),
    createHoursSheet(scope, stays),
    createSheet(tasksSheet, language),
    createSheet(logbookSheet, language),
    createDeploymentSheet(scope),
  ];
}

/** The rows are read, written and compressed while `chunks` are consumed, so the logbook is never all in memory. */
export async function createWorkbook(scope: ReportScope): Promise<ExportContent> {
  const { deployment, createdAt } = scope.snapshot;
  const title = `${workbookMessages[scope.options.language].title} ${formatFilterSubtitle(scope)}`;
  const archive = writeXlsxStreamSheets(await createSheets(scope), { compress: false });
  return {
    fileStem: buildFileStem(deployment.name, createdAt, title),
    chunks: deflateArchive(archive, scope.progress.signal),
  };
}
