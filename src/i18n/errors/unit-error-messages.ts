import type { ErrorParameters } from '../../domain/errors/app-error';
import type { UNIT_ERROR_STATUSES } from '../../domain/errors/unit-errors';
import { getBaseLanguage, type Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import type { ErrorCatalog } from './error-catalog';

/** Names the entry that blocks a change. Example: `(2025-03-14 04:40, entry no. 17)`. */
function citeEntry({ time, seq }: ErrorParameters, language: Language): string {
  return `(${formatDateTime(String(time), language)}, ${getBaseLanguage(language) === 'de' ? 'Eintrag Nr.' : 'entry no.'} ${seq})`;
}

export const unitErrorMessages: ErrorCatalog<keyof typeof UNIT_ERROR_STATUSES> = {
  en: {
    unit_already_assigned: ({ unit_number }) => `Unit #${unit_number} is already on an open task.`,
    unit_not_assigned: ({ unit_number }) => `Unit #${unit_number} is no longer on this task.`,
    unit_checked_out: ({ unit_number }) => `Unit #${unit_number} has already checked out.`,
    unit_not_checked_out: 'This unit has not checked out.',
    unit_voided: 'This check-in was voided.',
    task_closed: 'This task is already closed.',
    unit_not_reserved: (parameters) => `Unit #${parameters.unit_number} is not reserved for this task.`,
    unit_not_deployed: (parameters) => `Unit #${parameters.unit_number} is not deployed.`,
    units_not_split: 'Only the parts of one split unit can be joined.',
    task_not_closed: 'This task is still open.',
    revert_blocked: (parameters, language) =>
      `Another entry about unit #${parameters.unit_number} depends on this one ${citeEntry(parameters, language)}. Undo or correct that entry first.`,
    entry_not_revertible: 'This entry cannot be undone. Add a correction to it instead.',
    entry_already_reverted: 'This has already been undone.',
    future_times_exist: (parameters, language) =>
      `A recorded time lies in the future ${citeEntry(parameters, language)}. Check the phone’s clock, then correct that time.`,
    split_remainder_empty: 'At least 1 person must stay in the original unit.',
    strength_negative: (parameters, language) =>
      `Unit #${parameters.unit_number} would have too few persons for another change ${citeEntry(parameters, language)}. Correct that entry first.`,
    rest_end_in_past: 'The rest period must end after it starts.',
    arrival_after_change: (parameters, language) =>
      `The arrival cannot be later than a recorded change ${citeEntry(parameters, language)}.`,
    time_before_arrival: (parameters, language) =>
      `This is before unit #${parameters.unit_number} arrived ${citeEntry(parameters, language)}.`,
    time_after_departure: (parameters, language) =>
      `This is after unit #${parameters.unit_number} left ${citeEntry(parameters, language)}.`,
    time_after_return: (parameters, language) =>
      `This is after unit #${parameters.unit_number} came back ${citeEntry(parameters, language)}.`,
    time_before_last_change: (parameters, language) =>
      `This is before a recorded change of unit #${parameters.unit_number} ${citeEntry(parameters, language)}. Enter a later time, or correct that entry.`,
    stays_overlap: (parameters, language) =>
      `This overlaps the unit’s other stay #${parameters.unit_number} ${citeEntry(parameters, language)}. Correct that stay’s time first.`,
    time_before_split: (parameters, language) =>
      `The parts of unit #${parameters.unit_number} would no longer add up at its split or join ${citeEntry(parameters, language)}. Correct the strength there.`,
    time_before_task: (parameters, language) =>
      `This is before the task was issued ${citeEntry(parameters, language)}.`,
    time_after_task: (parameters, language) =>
      `This is after the task ended ${citeEntry(parameters, language)}.`,
    task_after_assignment: (parameters, language) =>
      `Unit #${parameters.unit_number} was on the task before this time ${citeEntry(parameters, language)}.`,
    task_ends_before_start: 'A task cannot end before it was issued.',
    end_before_entry: (parameters, language) =>
      `Something was recorded after this time ${citeEntry(parameters, language)}. Enter a later end, or correct that entry.`,
    edit_conflict: ({ label, seq, stored_value, edited_value }) =>
      `“${label}” was changed in the meantime (entry no. ${seq}).` +
      (stored_value ? ` Now recorded: ${stored_value}. Your input: ${edited_value}.` : ''),
  },
  de: {
    unit_already_assigned: ({ unit_number }) => `Einheit #${unit_number} hat bereits einen offenen Auftrag.`,
    unit_not_assigned: ({ unit_number }) => `Einheit #${unit_number} gehört nicht mehr zu diesem Auftrag.`,
    unit_checked_out: ({ unit_number }) => `Einheit #${unit_number} ist bereits abgemeldet.`,
    unit_not_checked_out: 'Diese Einheit ist nicht abgemeldet.',
    unit_voided: 'Diese Anmeldung wurde storniert.',
    task_closed: 'Dieser Auftrag ist bereits beendet.',
    unit_not_reserved: (parameters) =>
      `Einheit #${parameters.unit_number} ist für diesen Auftrag nicht vorgemerkt.`,
    unit_not_deployed: (parameters) => `Einheit #${parameters.unit_number} ist nicht im Einsatz.`,
    units_not_split: 'Nur Teile derselben aufgeteilten Einheit lassen sich zusammenführen.',
    task_not_closed: 'Dieser Auftrag ist noch offen.',
    revert_blocked: (parameters, language) =>
      `Ein anderer Eintrag zu Einheit #${parameters.unit_number} baut darauf auf ${citeEntry(parameters, language)}. Bitte zuerst diesen zurücknehmen oder korrigieren.`,
    entry_not_revertible:
      'Dieser Eintrag lässt sich nicht zurücknehmen. Bitte stattdessen eine Korrektur dazu schreiben.',
    entry_already_reverted: 'Das wurde bereits zurückgenommen.',
    future_times_exist: (parameters, language) =>
      `Eine erfasste Zeit liegt in der Zukunft ${citeEntry(parameters, language)}. Bitte die Uhr des Telefons prüfen und dann diese Zeit korrigieren.`,
    split_remainder_empty: 'Mindestens 1 Person muss in der bisherigen Einheit bleiben.',
    strength_negative: (parameters, language) =>
      `Einheit #${parameters.unit_number} hätte zu wenige Personen für eine andere Änderung ${citeEntry(parameters, language)}. Bitte zuerst diesen Eintrag korrigieren.`,
    rest_end_in_past: 'Das Ende der Ruhezeit muss nach ihrem Beginn liegen.',
    arrival_after_change: (parameters, language) =>
      `Die Ankunft kann nicht nach einer erfassten Änderung liegen ${citeEntry(parameters, language)}.`,
    time_before_arrival: (parameters, language) =>
      `Das liegt vor der Ankunft von Einheit #${parameters.unit_number} ${citeEntry(parameters, language)}.`,
    time_after_departure: (parameters, language) =>
      `Das liegt nach der Abfahrt von Einheit #${parameters.unit_number} ${citeEntry(parameters, language)}.`,
    time_after_return: (parameters, language) =>
      `Das liegt nach der Rückkehr von Einheit #${parameters.unit_number} ${citeEntry(parameters, language)}.`,
    time_before_last_change: (parameters, language) =>
      `Das liegt vor einer erfassten Änderung von Einheit #${parameters.unit_number} ${citeEntry(parameters, language)}. Bitte eine spätere Zeit eingeben oder diesen Eintrag korrigieren.`,
    stays_overlap: (parameters, language) =>
      `Das überschneidet sich mit dem anderen Aufenthalt #${parameters.unit_number} der Einheit ${citeEntry(parameters, language)}. Zuerst dort die Zeit korrigieren.`,
    time_before_split: (parameters, language) =>
      `Die Teile von Einheit #${parameters.unit_number} ergäben bei der Aufteilung oder Zusammenführung nicht mehr die Summe ${citeEntry(parameters, language)}. Bitte dort die Stärke korrigieren.`,
    time_before_task: (parameters, language) =>
      `Das liegt vor der Erteilung des Auftrags ${citeEntry(parameters, language)}.`,
    time_after_task: (parameters, language) =>
      `Das liegt nach dem Ende des Auftrags ${citeEntry(parameters, language)}.`,
    task_after_assignment: (parameters, language) =>
      `Einheit #${parameters.unit_number} war schon vorher in diesem Auftrag ${citeEntry(parameters, language)}.`,
    task_ends_before_start: 'Ein Auftrag kann nicht vor seiner Erteilung enden.',
    end_before_entry: (parameters, language) =>
      `Nach dieser Zeit wurde noch etwas erfasst ${citeEntry(parameters, language)}. Bitte ein späteres Ende eingeben oder diesen Eintrag korrigieren.`,
    edit_conflict: ({ label, seq, stored_value, edited_value }) =>
      `„${label}“ wurde inzwischen geändert (Eintrag Nr. ${seq}).` +
      (stored_value ? ` Jetzt erfasst: ${stored_value}. Eigene Eingabe: ${edited_value}.` : ''),
  },
};
