import type { TaskFields } from '../../domain/entities/task';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { PERSONAL_FIELDS } from '../../domain/log/logged-fields';
import { formatDateTime } from '../../domain/time/format-time';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { describeFieldEdit, type FieldEdit } from '../history/field-edits';

type DescribedField = keyof (typeof taskLogMessages)['en']['fields'];

const DESCRIBED_FIELDS = Object.keys(taskLogMessages.en.fields) as DescribedField[];

function formatTaskField(task: TaskFields, field: DescribedField, language: Language): string | null {
  if (task[field] === null) return null;
  const text = String(task[field]);
  if (field === 'priority') return taskLogMessages[language].priorities[task.priority];
  if (field === 'required_category') return getCategoryName(text, language);
  return field.endsWith('_at') ? formatDateTime(text, language) : text;
}

export function listTaskEdits(task: TaskFields, editedTask: TaskFields, language: Language): FieldEdit[] {
  return DESCRIBED_FIELDS.map((field) => ({
    fields: [field],
    label: taskLogMessages[language].fields[field],
    oldText: formatTaskField(task, field, language),
    newText: formatTaskField(editedTask, field, language),
  })).filter(({ oldText, newText }) => oldText !== newText);
}

export function describeTaskEdit(task: TaskFields, editedTask: TaskFields, language: Language): string {
  return joinTextParts(
    listTaskEdits(task, editedTask, language).map((edit) => describeFieldEdit(edit, language)),
  );
}

/** The non-null fields of `task`, except `title`, `created_at` and personal fields. */
export function describeNewTask(task: TaskFields, language: Language): string {
  const fields = DESCRIBED_FIELDS.filter(
    (field) =>
      task[field] !== null && field !== 'title' && field !== 'created_at' && !PERSONAL_FIELDS.has(field),
  );
  const labels = taskLogMessages[language].fields;
  return joinTextParts(fields.map((field) => `${labels[field]}: ${formatTaskField(task, field, language)}`));
}
