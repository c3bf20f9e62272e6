import type { Unit } from '../domain/entities/unit';
import { joinTextParts } from '../domain/join-text-parts';
import type { Language } from '../domain/language';
import { formatLocation } from '../domain/location/location-values';
import type { WrittenOrder } from '../domain/tasks/written-order';
import { formatDateTime } from '../domain/time/format-time';
import { formatStrength, sumStrengths } from '../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../domain/units/unit-labels';
import { formatWriter } from './format-entry';
import { reportMessages } from './report-messages';
import { taskLogMessages } from './task-log-messages';
import { writtenOrderMessages } from './written-order-messages';

export type OrderField = keyof (typeof writtenOrderMessages)['en']['fields'];

/** The title of a closed task includes its state, so that its order is not executed. */
export function formatOrderTitle({ task }: WrittenOrder, language: Language): string {
  const title = writtenOrderMessages[language].numberedTitle(task.task_number);
  return task.state === 'open' ? title : `${title} (${taskLogMessages[language].states[task.state]})`;
}

/** In reading order; null where the task has no value. */
export function formatOrderFields(
  { task, deployment, issuer }: WrittenOrder,
  language: Language,
): Record<OrderField, string | null> {
  return {
    task: task.title,
    description: task.description,
    destination: task.destination,
    reportingContact: task.reporting_contact,
    dueAt: task.due_at && formatDateTime(task.due_at, language),
    radioChannel: task.radio_channel,
    returnLocation: joinTextParts([reportMessages[language].stagingArea, formatLocation(deployment)]),
    plannedEndAt: task.planned_end_at && formatDateTime(task.planned_end_at, language),
    priority: taskLogMessages[language].priorities[task.priority],
    requester: task.requester,
    issued: joinTextParts([
      formatDateTime(task.created_at, language),
      issuer && formatWriter(issuer, language),
    ]),
  };
}

function formatUnitLine(unit: Unit, { task }: WrittenOrder, language: Language): string {
  return joinTextParts([
    getUnitLabel(unit),
    // Without a callsign, the label already names the first vehicle.
    formatVehicles(unit.vehicles.slice(unit.callsign ? 0 : 1)),
    formatStrength(unit),
    unit.contact_name,
    unit.contact_phone,
    unit.reserved_task_id === task.id && writtenOrderMessages[language].reserved,
  ]);
}

/** For a messenger, or to read out. Empty fields are omitted. */
export function formatWrittenOrder(order: WrittenOrder, language: Language): string {
  const { deployment, units } = order;
  const { fields, noUnits } = writtenOrderMessages[language];
  const messages = reportMessages[language];
  const titleLines = [
    joinTextParts([deployment.is_exercise && messages.exercise, formatOrderTitle(order, language)]),
    joinTextParts([deployment.name, deployment.incident_number]),
  ];
  const fieldLines = Object.entries(formatOrderFields(order, language)).flatMap(([field, value]) =>
    value ? `${fields[field as OrderField]}: ${value}` : [],
  );
  const unitLines = [
    units.length > 0 ? `${messages.units}: ${formatStrength(sumStrengths(units))}` : noUnits,
    ...units.map((unit) => formatUnitLine(unit, order, language)),
  ];
  return [titleLines, fieldLines, unitLines].map((lines) => lines.join('\n')).join('\n\n');
}
