/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { listStays } from '../../domain/exports/stays';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { listTimeRangeTiles, printReport } from '../parts/print-report';
import { createStrengthOverview } from '../parts/strength-overview';
import type { ReportScope } from '../report-scope';
import { describeFilters, formatFilterSubtitle } from './describe-filters';
import { createStayTable } from './stay-table';

export function printForceReport(scope: ReportScope): ExportContent {
  const { snapshot, options } = scope;
  const messages = forceReportMessages[options.language];
  const stays = listStays(snapshot, options);
  const hasHomeStations = stays.some(({ unit }) => unit.home_station);
  const filterTiles = describeFilters(scope).map(({ label, text }) => ({ label, value: <b>{text}</b> }));
  const note = <p className="note">{messages.hoursNote}</p>;
  return printReport(scope, {
    title: messages.reportTitle,
    subtitle: formatFilterSubtitle(scope),
    isLandscape: true,
    extraTiles: [...filterTiles, ...listTimeRangeTiles(options)],
    blocks: [
      ...createStrengthOverview(stays, options.language, { hasHomeStations }),
      createStayTable(scope, stays),
      note,
    ],
  });
}
