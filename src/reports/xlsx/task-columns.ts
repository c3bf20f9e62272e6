import type { TaskTotals } from '../../domain/exports/task-totals';
import type { Language } from '../../domain/language';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { workbookMessages } from '../../i18n/workbook-messages';
import { writtenOrderMessages } from '../../i18n/written-order-messages';
import type { DataColumn } from '../tables/data-column';
import { listHourColumns } from './hours-sheet';

export function listTaskColumns(language: Language): DataColumn<TaskTotals>[] {
  const { fields, priorities, states } = taskLogMessages[language];
  const orderFields = writtenOrderMessages[language].fields;
  return [
    [forceReportMessages[language].number, ({ task }) => task.task_number, 'integer'],
    [fields.title, ({ task }) => task.title],
    [fields.destination, ({ task }) => task.destination],
    [fields.requester, ({ task }) => task.requester],
    [fields.priority, ({ task }) => priorities[task.priority]],
    [reportMessages[language].status, ({ task }) => states[task.state]],
    [orderFields.issued, ({ task }) => task.created_at, 'time'],
    [orderFields.dueAt, ({ task }) => task.due_at, 'time'],
    [workbookMessages[language].closedAt, ({ task }) => task.done_at, 'time'],
    ...listHourColumns(language),
    [reportMessages[language].units, ({ units }) => units.map(getUnitLabel).join('; '), 'longText'],
    [fields.description, ({ task }) => task.description, 'longText'],
  ];
}
