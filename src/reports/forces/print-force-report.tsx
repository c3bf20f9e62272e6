/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { computeStatusTimeline } from '../../domain/exports/status-timeline';
import { collectStays } from '../../domain/exports/stays';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { listTimeRangeTiles, printReport } from '../parts/print-report';
import { createStrengthOverview } from '../parts/strength-overview';
import type { ReportScope } from '../report-scope';
import { describeFilters, formatFilterSubtitle } from './describe-filters';
import { StatusChart } from './status-chart';
import { createStayTable } from './stay-table';

export async function printForceReport(scope: ReportScope): Promise<ExportContent> {
  const { snapshot, options, progress } = scope;
  const messages = forceReportMessages[options.language];
  const stays = await collectStays(snapshot, options, progress.signal);
  // The report of one unit is its proof of attendance, which fits one page without the chart.
  const steps = options.unit_id ? [] : await computeStatusTimeline(stays, progress.signal);
  const chart = <StatusChart steps={steps} language={options.language} />;
  const hasHomeStations = stays.some(({ unit }) => unit.home_station);
  const filterTiles = describeFilters(scope).map(({ label, text }) => ({ label, value: <b>{text}</b> }));
  const note = <p className="note">{messages.hoursNote}</p>;
  return printReport(scope, {
    title: messages.reportTitle,
    subtitle: formatFilterSubtitle(scope),
    isLandscape: true,
    extraTiles: [...filterTiles, ...listTimeRangeTiles(options)],
    blocks: [
      ...createStrengthOverview(stays, options.language, { hasHomeStations, chart }),
      createStayTable(scope, stays),
      note,
    ],
  });
}
