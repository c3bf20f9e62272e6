/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import type { Unit } from '../../domain/entities/unit';
import { getAsOfTime } from '../../domain/exports/log-snapshot';
import { groupByDestination } from '../../domain/tasks/group-by-destination';
import { sumStrengths } from '../../domain/units/strength';
import { getUnitState, isInRestPeriod } from '../../domain/units/unit-state';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { statusMessages, unitStateMessages } from '../../i18n/status-messages';
import { formatTableTime } from '../format-values';
import { printReport } from '../parts/print-report';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { createPresentForceBlocks } from './present-force-blocks';
import { formatTask } from './stay-remarks';
import {
  listStrengthCells,
  listStrengthColumns,
  renderContactCell,
  renderUnitCell,
  renderVehicleCell,
  renderWithNotes,
} from './unit-cells';

function createUnitRow({ snapshot, options: { language } }: ReportScope, unit: Unit): TableRow {
  const messages = forceReportMessages[language];
  const formatTime = (time: string): string =>
    formatTableTime(time, snapshot.deployment.started_at, language);
  const task = snapshot.tasksById.get(unit.task_id ?? '');
  const reservedTask = snapshot.tasksById.get(unit.reserved_task_id ?? '');
  const now = new Date(getAsOfTime(snapshot));
  const restUntil = isInRestPeriod(unit, now) ? unit.rest_until : null;
  return {
    cells: [
      unit.unit_number,
      renderUnitCell(unit),
      renderWithNotes(unit.org_name, [unit.home_station]),
      renderVehicleCell(unit.vehicles, language),
      ...listStrengthCells(unit),
      renderContactCell(unit),
      renderWithNotes(unitStateMessages[language][getUnitState(unit, now)], [
        unit.status_reason,
        // `status_since` is the start of the status, not of a reservation or of the availability.
        unit.status === 'resting' ? statusMessages[language].resting : null,
        messages.sinceTime(formatTime(unit.status_since)),
        restUntil && messages.restUntil(formatTime(restUntil)),
        unit.available_until && messages.availableUntil(formatTime(unit.available_until)),
      ]),
      renderWithNotes(task ? formatTask(task) : unit.parking_area, [
        // The group's row can be on the previous page.
        task?.destination,
        reservedTask && messages.reservedFor(formatTask(reservedTask)),
      ]),
    ],
  };
}

/** The units in the staging area, then the deployed ones by destination. */
function* generateRows(scope: ReportScope, units: readonly Unit[]): Generator<TableRow> {
  const messages = forceReportMessages[scope.options.language];
  const destinations = groupByDestination(
    units.filter(({ status }) => status === 'deployed'),
    ({ task_id }) => scope.snapshot.tasksById.get(task_id ?? '')?.destination,
  );
  const groups = [
    { name: messages.inStagingArea, items: units.filter(({ status }) => status !== 'deployed') },
    ...destinations.map(({ name, items }) => ({
      name: name ? messages.atDestination(name) : messages.noDestination,
      items,
    })),
  ];
  for (const { name, items } of groups.filter((group) => group.items.length > 0)) {
    yield { variant: 'group', cells: [name, ...listStrengthCells(sumStrengths(items)), null, null, null] };
    for (const unit of items) yield createUnitRow(scope, unit);
  }
}

export function printForceOverview(scope: ReportScope): ExportContent {
  const { snapshot } = scope;
  const { language } = scope.options;
  const messages = forceReportMessages[language];
  const records = snapshot.unitRecords.filter(({ unit }) => unit.status !== 'checked_out');
  const units = records.map(({ unit }) => unit);
  const unitTable: ReportTable = {
    heading: reportMessages[language].units,
    columns: [
      { label: messages.number, widthPercent: 3.8, isNumeric: true },
      { label: messages.unitColumn },
      { label: messages.organizationColumn, widthPercent: 13.6 },
      { label: messages.vehicleColumn, widthPercent: 14 },
      ...listStrengthColumns(language),
      { label: messages.contactColumn, widthPercent: 12 },
      { label: reportMessages[language].status, widthPercent: 12.5 },
      { label: messages.position, widthPercent: 14 },
    ],
    rows: generateRows(scope, units),
    rowCount: units.length,
    emptyText: messages.noPresentUnits,
  };
  return printReport(scope, {
    title: messages.overviewTitle,
    isLandscape: true,
    blocks: [...createPresentForceBlocks(records, new Date(getAsOfTime(snapshot)), language), unitTable],
  });
}
