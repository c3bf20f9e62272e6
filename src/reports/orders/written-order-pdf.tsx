/** @jsxImportSource preact */
import { getNow } from '../../core/context';
import type { ExportContent, ExportJob, ExportScope } from '../../core/exports/run-export';
import { getWrittenOrder } from '../../core/tasks/get-written-order';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { WrittenOrder } from '../../domain/tasks/written-order';
import { sumStrengths } from '../../domain/units/strength';
import { getUnitName } from '../../domain/units/unit-labels';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { formatOrderFields, formatOrderTitle, type OrderField } from '../../i18n/format-written-order';
import { reportMessages } from '../../i18n/report-messages';
import { writtenOrderMessages } from '../../i18n/written-order-messages';
import { renderContactCell, renderVehicleCell, renderWithNotes } from '../forces/unit-cells';
import { ReportHeader } from '../parts/report-header';
import { renderStrength } from '../parts/strength-overview';
import type { Tile } from '../parts/tiles';
import type { ReportTable, TableRow } from '../pdf/pdf-document';
import { printPdf } from '../pdf/print-pdf';

const TILE_WIDTHS: Partial<Record<OrderField, Tile['width']>> = {
  task: 'full',
  description: 'full',
  destination: 'full',
  reportingContact: 'half',
  returnLocation: 'half',
  requester: 'half',
  issued: 'half',
};
/** Printed in a larger font, for reading in a moving vehicle. */
const EMPHASIZED_FIELDS: readonly OrderField[] = [
  'task',
  'destination',
  'reportingContact',
  'dueAt',
  'radioChannel',
];

/** An empty field leaves room to write in. */
function listFieldTiles(order: WrittenOrder, language: Language): Tile[] {
  const values = formatOrderFields(order, language);
  return (Object.keys(values) as OrderField[]).map((field) => ({
    label: writtenOrderMessages[language].fields[field],
    width: TILE_WIDTHS[field],
    value: values[field] ? (
      <div className={EMPHASIZED_FIELDS.includes(field) ? 'text emphasized' : 'text'}>{values[field]}</div>
    ) : (
      <div className="handwriting-space" />
    ),
  }));
}

function createUnitTable({ task, units }: WrittenOrder, language: Language): ReportTable {
  const labels = { ...reportMessages[language], ...forceReportMessages[language] };
  const { reserved, noUnits } = writtenOrderMessages[language];
  const rows: TableRow[] = units.map((unit) => ({
    cells: [
      unit.unit_number,
      renderWithNotes(<b>{getUnitName(unit)}</b>, [
        joinTextParts([unit.org_abbreviation, unit.unit_type, unit.reserved_task_id === task.id && reserved]),
      ]),
      renderVehicleCell(unit.vehicles, language),
      renderContactCell(unit),
      unit.parking_area,
      renderStrength(unit),
    ],
  }));
  if (units.length > 1)
    rows.push({ variant: 'total', cells: [labels.total, renderStrength(sumStrengths(units))] });
  return {
    heading: labels.units,
    columns: [
      { label: labels.number, widthPercent: 6, isNumeric: true },
      { label: labels.unit },
      { label: labels.vehicleColumn },
      { label: labels.contactColumn, widthPercent: 19 },
      { label: labels.parkingArea, widthPercent: 10 },
      { label: labels.strength, widthPercent: 13, isNumeric: true },
    ],
    rows,
    emptyText: noUnits,
  };
}

function printWrittenOrder(scope: ExportScope, order: WrittenOrder, language: Language): ExportContent {
  const { deployment } = order;
  const messages = writtenOrderMessages[language];
  const title = formatOrderTitle(order, language);
  const header = (
    <ReportHeader
      title={title}
      isExercise={deployment.is_exercise}
      chainBreak={scope.verifications.get(deployment.id)?.chainBreak ?? null}
      tiles={listFieldTiles(order, language)}
      language={language}
    />
  );
  const signatures = (
    <div className="signatures note">
      <div>{messages.issuerSignature}</div>
      <div>{messages.recipientSignature}</div>
    </div>
  );
  const blocks = [header, createUnitTable(order, language), signatures];
  return printPdf(scope, { title, language, createdAt: getNow(scope.context), deployment, blocks });
}

export function createWrittenOrderJob(deploymentId: string, taskId: string, language: Language): ExportJob {
  return {
    kind: 'written_order_pdf',
    deploymentIds: [deploymentId],
    createContent: async (scope) =>
      printWrittenOrder(scope, await getWrittenOrder(scope.context.database, deploymentId, taskId), language),
  };
}
