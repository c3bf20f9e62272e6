import type { UNIT_ERROR_STATUSES } from '../../domain/errors/unit-errors';
import { formatDateTime } from '../../domain/time/format-time';
import type { ErrorCatalog } from './error-catalog';

export const unitErrorMessages: ErrorCatalog<keyof typeof UNIT_ERROR_STATUSES> = {
  en: {
    unit_already_assigned: ({ unit_number }) => `Unit #${unit_number} is already on an open task.`,
    unit_not_assigned: ({ unit_number }) => `Unit #${unit_number} is no longer on this task.`,
    unit_checked_out: ({ unit_number }) => `Unit #${unit_number} has already checked out.`,
    unit_not_checked_out: 'This unit has not checked out.',
    unit_voided: 'This check-in was voided.',
    task_closed: 'This task is already closed.',
    undo_conflict: 'This can no longer be undone: the unit or its task has changed since.',
    split_remainder_empty: 'At least 1 person must stay in the original unit.',
    rest_end_in_past: 'The rest period must end after it starts.',
    arrival_after_change: ({ time }) =>
      `The arrival cannot be later than the change recorded for ${formatDateTime(String(time), 'en')}.`,
    time_before_arrival: ({ unit_number, time }) =>
      `This is before unit #${unit_number} arrived (${formatDateTime(String(time), 'en')}).`,
    time_before_last_change: ({ unit_number, time }) =>
      `This is before the previous change of unit #${unit_number} (${formatDateTime(String(time), 'en')}).`,
    stays_overlap: ({ unit_number }) =>
      `This overlaps the unit’s other stay (#${unit_number}). Correct that stay’s time first.`,
    time_before_split: ({ time }) =>
      `This is before the unit was split (${formatDateTime(String(time), 'en')}).`,
    time_before_task: ({ time }) =>
      `This is before the task was issued (${formatDateTime(String(time), 'en')}).`,
    time_fixed_by_split: 'This is the time of a split, and cannot be changed.',
  },
  de: {
    unit_already_assigned: ({ unit_number }) => `Einheit #${unit_number} hat bereits einen offenen Auftrag.`,
    unit_not_assigned: ({ unit_number }) => `Einheit #${unit_number} gehört nicht mehr zu diesem Auftrag.`,
    unit_checked_out: ({ unit_number }) => `Einheit #${unit_number} ist bereits abgemeldet.`,
    unit_not_checked_out: 'Diese Einheit ist nicht abgemeldet.',
    unit_voided: 'Diese Anmeldung wurde storniert.',
    task_closed: 'Dieser Auftrag ist bereits beendet.',
    undo_conflict: 'Rückgängig ist nicht mehr möglich: Einheit oder Auftrag wurde inzwischen geändert.',
    split_remainder_empty: 'Mindestens 1 Person muss in der bisherigen Einheit bleiben.',
    rest_end_in_past: 'Das Ende der Ruhezeit muss nach ihrem Beginn liegen.',
    arrival_after_change: ({ time }) =>
      `Die Ankunft kann nicht nach der Änderung vom ${formatDateTime(String(time), 'de')} liegen.`,
    time_before_arrival: ({ unit_number, time }) =>
      `Das liegt vor der Ankunft von Einheit #${unit_number} (${formatDateTime(String(time), 'de')}).`,
    time_before_last_change: ({ unit_number, time }) =>
      `Das liegt vor der vorigen Änderung von Einheit #${unit_number} (${formatDateTime(String(time), 'de')}).`,
    stays_overlap: ({ unit_number }) =>
      `Das überschneidet sich mit dem anderen Aufenthalt der Einheit (#${unit_number}). Zuerst dort die Zeit korrigieren.`,
    time_before_split: ({ time }) =>
      `Das liegt vor der Aufteilung der Einheit (${formatDateTime(String(time), 'de')}).`,
    time_before_task: ({ time }) =>
      `Das liegt vor der Erteilung des Auftrags (${formatDateTime(String(time), 'de')}).`,
    time_fixed_by_split: 'Das ist der Zeitpunkt einer Aufteilung. Er lässt sich nicht ändern.',
  },
};
