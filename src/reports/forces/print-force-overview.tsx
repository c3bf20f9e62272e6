/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { ExportContent } from '../../core/exports/run-export';
import { getAsOfTime } from '../../domain/exports/log-snapshot';
import type { Unit } from '../../domain/entities/unit';
import { isInRestPeriod } from '../../domain/units/unit-state';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { statusMessages } from '../../i18n/status-messages';
import { formatTableTime } from '../format-values';
import { printReport } from '../parts/print-report';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { createPresentForceBlocks } from './present-force-blocks';
import { formatTask } from './stay-remarks';
import { listStrengthCells, listStrengthColumns, renderUnitCell, renderVehicleCell } from './unit-cells';

function renderWithNote(text: string | null, note: string | null | undefined): VNode {
  return (
    <>
      {text}
      <div className="note">{note}</div>
    </>
  );
}

function createUnitRow({ snapshot, options: { language } }: ReportScope, unit: Unit): TableRow {
  const reference = snapshot.deployment.started_at;
  const task = snapshot.tasksById.get(unit.task_id ?? '');
  const restUntil = isInRestPeriod(unit, new Date(getAsOfTime(snapshot))) ? unit.rest_until : null;
  const restNote =
    restUntil && forceReportMessages[language].restUntil(formatTableTime(restUntil, reference, language));
  return {
    cells: [
      unit.unit_number,
      renderUnitCell(unit),
      renderWithNote(unit.org_name, unit.home_station),
      renderVehicleCell(unit.vehicles, language),
      ...listStrengthCells(unit),
      renderWithNote(statusMessages[language][unit.status], restNote),
      formatTableTime(unit.status_since, reference, language),
      renderWithNote(task ? formatTask(task) : unit.parking_area, task?.destination),
    ],
  };
}

export function printForceOverview(scope: ReportScope): ExportContent {
  const { snapshot } = scope;
  const { language } = scope.options;
  const messages = forceReportMessages[language];
  const records = snapshot.unitRecords.filter(({ unit }) => unit.status !== 'checked_out');
  const unitTable: ReportTable = {
    heading: reportMessages[language].units,
    columns: [
      { label: messages.number, widthPercent: 4, isNumeric: true },
      { label: messages.unitColumn },
      { label: messages.organizationColumn, widthPercent: 14 },
      { label: messages.vehicleColumn, widthPercent: 15 },
      ...listStrengthColumns(language),
      { label: reportMessages[language].status, widthPercent: 12 },
      { label: messages.since, widthPercent: 10.5 },
      { label: messages.position, widthPercent: 14 },
    ],
    rows: records.map(({ unit }) => createUnitRow(scope, unit)),
    emptyText: messages.noPresentUnits,
  };
  return printReport(scope, {
    title: messages.overviewTitle,
    isLandscape: true,
    blocks: [...createPresentForceBlocks(records, new Date(getAsOfTime(snapshot)), language), unitTable],
  });
}
