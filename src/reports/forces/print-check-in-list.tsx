/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { countPresentForces } from '../../domain/exports/force-totals';
import type { Language } from '../../domain/language';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { printReport } from '../parts/print-report';
import { renderStrength } from '../parts/strength-overview';
import type { ReportTable } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { listStrengthColumns } from './unit-cells';

/** Fills both sides of one sheet. */
const BLANK_ROW_COUNT = 23;

function createBlankTable(language: Language): ReportTable {
  const messages = forceReportMessages[language];
  const columns = [
    { label: messages.number, widthPercent: 3 },
    { label: messages.arrival, widthPercent: 7 },
    { label: messages.organizationColumn },
    { label: messages.callsign },
    { label: messages.vehicle, widthPercent: 8 },
    { label: messages.plate, widthPercent: 10 },
    ...listStrengthColumns(language),
    { label: messages.contactColumn },
    { label: messages.parkingArea, widthPercent: 5.5 },
    { label: messages.departure, widthPercent: 7 },
    { label: messages.entered, widthPercent: 3 },
  ];
  const blankRow = { variant: 'blank' as const, cells: columns.map(() => null) };
  return { columns, rows: Array.from({ length: BLANK_ROW_COUNT }, () => blankRow) };
}

export function printCheckInList(scope: ReportScope): ExportContent {
  const { language } = scope.options;
  const messages = reportMessages[language];
  const { checkInListTitle, checkInListNote } = forceReportMessages[language];
  const { strength, unitCount, vehicleCount } = countPresentForces(scope.snapshot.unitRecords);
  const note = <p className="note">{checkInListNote}</p>;
  return printReport(scope, {
    title: checkInListTitle,
    isLandscape: true,
    extraTiles: [
      { label: messages.presentNow, value: renderStrength(strength), width: 'half' },
      { label: messages.units, value: unitCount },
      { label: messages.vehicles, value: vehicleCount },
    ],
    blocks: [note, createBlankTable(language)],
  });
}
