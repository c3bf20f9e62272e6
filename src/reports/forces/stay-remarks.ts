import { getUnitFieldLabels } from '../../domain/check-in/unit-field-definitions';
import type { TaskFields } from '../../domain/entities/task';
import type { LogSnapshot } from '../../domain/exports/log-snapshot';
import type { Stay } from '../../domain/exports/stays';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { forceReportMessages } from '../../i18n/force-report-messages';

/** Example: `(3) Fill sandbags`. */
export function formatTask({ task_number, title }: TaskFields): string {
  return `(${task_number}) ${title}`;
}

export function formatStayTasks({ statusPeriods }: Stay, { tasksById }: LogSnapshot): string {
  const tasks = new Set(statusPeriods.flatMap(({ taskId }) => tasksById.get(taskId ?? '') ?? []));
  return [...tasks].map(formatTask).join('; ');
}

/** Null unless the time range excludes a part of the stay. */
function formatWholeStay({ unit, firstPeriod, lastPeriod }: Stay, language: Language): string | null {
  const messages = forceReportMessages[language];
  const includesStayEnd = lastPeriod.isOpen || lastPeriod.end === unit.checked_out_at;
  if (firstPeriod.start === unit.checked_in_at && includesStayEnd) return null;
  const departure = unit.checked_out_at
    ? formatDateTime(unit.checked_out_at, language)
    : messages.stillPresent;
  return `${messages.wholeStay}: ${formatDateTime(unit.checked_in_at, language)} – ${departure}`;
}

export function formatStayRemarks(stay: Stay, snapshot: LogSnapshot, language: Language): string {
  const messages = forceReportMessages[language];
  const { split_from_unit_id, request_number, notes } = stay.unit;
  const parent =
    split_from_unit_id && snapshot.unitRecords.find(({ unit }) => unit.id === split_from_unit_id);
  const tasks = formatStayTasks(stay, snapshot);
  const lines = [
    formatWholeStay(stay, language),
    parent && messages.splitFrom(parent.unit.unit_number),
    request_number && `${getUnitFieldLabels(language).request_number}: ${request_number}`,
    tasks && `${messages.tasks}: ${tasks}`,
    notes && `${messages.notes}: ${notes}`,
  ];
  return lines.filter(Boolean).join('\n');
}
