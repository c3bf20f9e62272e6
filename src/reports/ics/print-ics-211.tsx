/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { icsMessages } from '../../i18n/ics-messages';
import type { ReportTable } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import {
  CHECK_IN_COLUMN_WEIGHTS,
  generateCheckInRows,
  listCheckIns,
  type CheckInColumn,
} from './check-in-rows';
import { formatIcsTime, formatStagingArea, printIcsForm } from './print-ics-form';

export function printIcs211(scope: ReportScope): Promise<ExportContent> {
  const messages = icsMessages.checkInList;
  const { snapshot, options } = scope;
  const units = listCheckIns(scope);
  const totalWeight = Object.values(CHECK_IN_COLUMN_WEIGHTS).reduce((sum, weight) => sum + weight);
  const table: ReportTable = {
    isGrid: true,
    columns: Object.entries(CHECK_IN_COLUMN_WEIGHTS).map(([column, weight]) => ({
      label: messages[column as CheckInColumn],
      widthPercent: (100 * weight) / totalWeight,
      isNumeric: column === 'personnel',
    })),
    rows: generateCheckInRows(units, snapshot),
    rowCount: units.length,
    emptyText: messages.noResources,
  };
  const start = formatIcsTime(options.from ?? snapshot.deployment.started_at);
  const note = <p className="note">{messages.note}</p>;
  return printIcsForm(scope, {
    title: messages.title,
    isLandscape: true,
    tiles: [
      { label: messages.incidentNumber, value: snapshot.deployment.incident_number ?? '', width: 'half' },
      { label: messages.location, value: formatStagingArea(scope), width: 'half' },
      { label: messages.start, value: options.until ? `${start} – ${formatIcsTime(options.until)}` : start },
    ],
    blocks: [table, note],
    preparedByBlockNumber: 17,
  });
}
