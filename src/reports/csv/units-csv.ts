import type { ExportContent } from '../../core/exports/run-export';
import { collectStays } from '../../domain/exports/stays';
import { reportMessages } from '../../i18n/report-messages';
import { formatFilterSubtitle } from '../forces/describe-filters';
import type { ReportScope } from '../report-scope';
import { generatePages } from '../tables/generate-pages';
import { listStatusColumns } from '../tables/status-columns';
import { listDispatchColumns, listStayColumns } from '../tables/stay-columns';
import { createCsv } from './create-csv';

export async function createUnitsCsv(scope: ReportScope): Promise<ExportContent> {
  const { snapshot, options, progress } = scope;
  const stays = await collectStays(snapshot, options, progress.signal);
  const title = `${reportMessages[options.language].units} ${formatFilterSubtitle(scope)}`;
  // A new column goes last, because users' formulas refer to the existing ones by position.
  const columns = [
    ...listStayColumns(scope, 'minutes'),
    ...listStatusColumns(scope),
    ...listDispatchColumns(options.language),
  ];
  return createCsv(scope, title, columns, generatePages(stays, progress));
}
