/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { sumResourceMinutes } from '../../domain/exports/force-totals';
import { groupByHomeStation, groupByOrganization } from '../../domain/exports/group-units';
import { getDeployedMinutes, type CountedStrengthPeriod, type Stay } from '../../domain/exports/stays';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { formatHours, formatHoursAndMinutes, formatTableTime } from '../format-values';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { formatStayRemarks } from './stay-remarks';
import { listStrengthCells, listStrengthColumns, renderUnitCell, renderVehicleCell } from './unit-cells';

function listHourCells(periods: readonly CountedStrengthPeriod[], language: Language): string[] {
  const { personMin, vehicleMin } = sumResourceMinutes(periods);
  return [formatHours(personMin, language), formatHours(vehicleMin, language)];
}

/** The cells from vehicles to hours: of one `period`, or the sums of a stay that has several. */
function listFigureCells(
  { snapshot, options: { language } }: ReportScope,
  stay: Stay,
  period?: CountedStrengthPeriod,
): ComponentChildren[] {
  const periods = period ? [period] : stay.strengthPeriods;
  const firstPeriod = period ?? stay.firstPeriod;
  const { end, isOpen } = period ?? stay.lastPeriod;
  const referenceTime = snapshot.deployment.started_at;
  return [
    period && renderVehicleCell(period.vehicles, language),
    ...listStrengthCells(firstPeriod.strength).map((personCount) => period && personCount),
    formatTableTime(firstPeriod.start, referenceTime, language),
    isOpen ? forceReportMessages[language].stillPresent : formatTableTime(end, referenceTime, language),
    formatHoursAndMinutes(sumResourceMinutes(periods).durationMin),
    formatHoursAndMinutes(getDeployedMinutes(stay, period)),
    ...listHourCells(periods, language),
  ];
}

function* generateStayRows(scope: ReportScope, stay: Stay): Generator<TableRow> {
  const { language } = scope.options;
  const { unit, strengthPeriods } = stay;
  const singlePeriod = strengthPeriods.length === 1 ? strengthPeriods[0] : undefined;
  yield {
    cells: [
      unit.unit_number,
      renderUnitCell(unit, unit.contact_name),
      ...listFigureCells(scope, stay, singlePeriod),
    ],
  };
  for (const [index, period] of singlePeriod ? [] : strengthPeriods.entries()) {
    const label = forceReportMessages[language].period(index + 1);
    yield { variant: 'detail', cells: [null, label, ...listFigureCells(scope, stay, period)] };
  }
  const remarks = formatStayRemarks(stay, scope.snapshot, language);
  const remarksCell = <div className="text unit-remarks">{remarks}</div>;
  if (remarks) yield { variant: 'detail', cells: [remarksCell] };
}

function createSumRow(
  label: string,
  stays: readonly Stay[],
  language: Language,
  variant: TableRow['variant'],
): TableRow {
  const periods = stays.flatMap(({ strengthPeriods }) => strengthPeriods);
  return { variant, cells: [label, ...listHourCells(periods, language)] };
}

function* generateRows(scope: ReportScope, stays: readonly Stay[]): Generator<TableRow> {
  const { language } = scope.options;
  for (const organization of groupByOrganization(stays)) {
    for (const { name, items } of groupByHomeStation(organization.items)) {
      yield createSumRow(joinTextParts([organization.name, name]), items, language, 'group');
      for (const stay of items) yield* generateStayRows(scope, stay);
    }
  }
  if (stays.length > 0) yield createSumRow(reportMessages[language].total, stays, language, 'total');
}

/** One row per stay, grouped by organization and home station. */
export function createStayTable(scope: ReportScope, stays: readonly Stay[]): ReportTable {
  const { language } = scope.options;
  const messages = forceReportMessages[language];
  return {
    heading: reportMessages[language].stays,
    columns: [
      { label: messages.number, widthPercent: 4, isNumeric: true },
      { label: messages.stayUnitColumn },
      { label: messages.vehicleColumn, widthPercent: 16 },
      ...listStrengthColumns(language),
      { label: messages.arrival, widthPercent: 10.5, isNumeric: true },
      { label: messages.departure, widthPercent: 10.5, isNumeric: true },
      { label: messages.duration, widthPercent: 5.3, isNumeric: true },
      { label: messages.deployedDuration, widthPercent: 5.3, isNumeric: true },
      { label: messages.personHours, widthPercent: 7, isNumeric: true },
      { label: messages.vehicleHours, widthPercent: 7, isNumeric: true },
    ],
    rows: generateRows(scope, stays),
    // Most stays have a row of remarks.
    rowCount: 2 * stays.length,
    emptyText: messages.noStays,
  };
}
