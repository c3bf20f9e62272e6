import type { ErrorParameters } from '../../domain/errors/app-error';
import type { HISTORY_CONFIRMATIONS } from '../../domain/history/history-confirmations';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import type { ConfirmationCatalog } from './confirmation-catalog';

function formatTimeParameter({ time }: ErrorParameters, language: Language): string {
  return formatDateTime(String(time), language);
}

/** `units` has one line for each unit concerned. */
export const historyConfirmationMessages: ConfirmationCatalog<keyof typeof HISTORY_CONFIRMATIONS> = {
  en: {
    unit_not_operational: ({ units }) => ({
      title: 'Not operational',
      message: String(units),
      answerLabels: { confirmed: 'Use anyway' },
    }),
    unit_in_rest_period: ({ units }) => ({
      title: 'In a rest period',
      message: String(units),
      answerLabels: { confirmed: 'Use anyway' },
    }),
    unit_reserved: ({ units }) => ({
      title: 'Reserved for another task',
      message: String(units),
      answerLabels: { confirmed: 'Use anyway' },
    }),
    unit_on_task: ({ units }) => ({
      title: 'Still on another task',
      message: String(units),
      answerLabels: { confirmed: 'Release and send' },
    }),
    task_outlasts_availability: ({ units }) => ({
      title: 'Must leave before the task ends',
      message: String(units),
      answerLabels: { confirmed: 'Use anyway' },
    }),
    unit_back: ({ units }) => ({
      title: 'Back in the staging area?',
      message: `Already Deployed before this task:\n${units}`,
      answerLabels: { is_back: 'Yes, back', still_deployed: 'No, still deployed' },
    }),
    later_changes: (parameters, language) => ({
      title: 'Was the later change a mistake?',
      message: `${parameters.units}\nEntry no. ${parameters.seq} records another status or task from ${formatTimeParameter(parameters, language)}.`,
      answerLabels: { revert_later: 'Yes, undo it', keep_later: 'No, keep it' },
    }),
    edit_mode: () => ({
      title: 'Correction or change?',
      message: 'A correction also changes the hours so far. A change counts from now.',
      answerLabels: { correction: 'It was recorded wrongly', change: 'It has changed now' },
    }),
    later_strengths: ({ units }) => ({
      title: 'Are the later strengths wrong too?',
      message: `${units}\nThe strength changed again after this time.`,
      answerLabels: { shift_later: 'Yes, by the same amount', keep_later: 'No, keep them' },
    }),
    later_vehicles: ({ units }) => ({
      title: 'Are the later vehicles wrong too?',
      message: `${units}\nThe vehicles changed again after this time.`,
      answerLabels: { correct_later: 'Yes, correct them too', keep_later: 'No, keep them' },
    }),
    reopened_task_units: ({ units }) => ({
      title: 'Were these units on the task all along?',
      message: String(units),
      answerLabels: { still_on_task: 'Yes, never came back', stay_released: 'No, they came back' },
    }),
    join_differing_status: ({ units }) => ({
      title: 'The parts differ in status or task',
      message: `The joined unit keeps those of ${units}.`,
      answerLabels: { confirmed: 'Join anyway' },
    }),
    revert_duplicate: ({ units }) => ({
      title: 'The unit might count twice',
      message: `${units} is checked in with the same plate or callsign.`,
      answerLabels: { confirmed: 'Undo anyway' },
    }),
    status_since_arrival: ({ units }) => ({
      title: 'Is this also the time of arrival?',
      message: `In this status since arriving:\n${units}\nThe hours count from the arrival.`,
      answerLabels: { move_arrival: 'Yes, correct the arrival', keep_arrival: 'No, keep the arrival' },
    }),
    status_before_split: ({ units }) => ({
      title: 'The status began before the split',
      message: `The new time also applies to:\n${units}`,
      answerLabels: { confirmed: 'Change for all parts' },
    }),
    skip_changed_units: ({ units }) => ({
      title: 'Leave these units out?',
      message: `Their task or status has been changed in the meantime:\n${units}`,
      answerLabels: { confirmed: 'Save for the others' },
    }),
  },
  de: {
    unit_not_operational: ({ units }) => ({
      title: 'Nicht einsatzbereit',
      message: String(units),
      answerLabels: { confirmed: 'Trotzdem einsetzen' },
    }),
    unit_in_rest_period: ({ units }) => ({
      title: 'In der Ruhezeit',
      message: String(units),
      answerLabels: { confirmed: 'Trotzdem einsetzen' },
    }),
    unit_reserved: ({ units }) => ({
      title: 'Für anderen Auftrag vorgemerkt',
      message: String(units),
      answerLabels: { confirmed: 'Trotzdem einsetzen' },
    }),
    unit_on_task: ({ units }) => ({
      title: 'Noch in einem anderen Auftrag',
      message: String(units),
      answerLabels: { confirmed: 'Herauslösen und entsenden' },
    }),
    task_outlasts_availability: ({ units }) => ({
      title: 'Muss vor Auftragsende abrücken',
      message: String(units),
      answerLabels: { confirmed: 'Trotzdem einsetzen' },
    }),
    unit_back: ({ units }) => ({
      title: 'Zurück im Bereitstellungsraum?',
      message: `Schon vor diesem Auftrag im Einsatz:\n${units}`,
      answerLabels: { is_back: 'Ja, zurück', still_deployed: 'Nein, noch im Einsatz' },
    }),
    later_changes: (parameters, language) => ({
      title: 'War die spätere Änderung ein Irrtum?',
      message: `${parameters.units}\nEintrag Nr. ${parameters.seq} nennt ab ${formatTimeParameter(parameters, language)} einen anderen Status oder Auftrag.`,
      answerLabels: { revert_later: 'Ja, zurücknehmen', keep_later: 'Nein, beibehalten' },
    }),
    edit_mode: () => ({
      title: 'Korrektur oder Änderung?',
      message: 'Eine Korrektur ändert auch die bisherigen Stunden. Eine Änderung zählt ab jetzt.',
      answerLabels: { correction: 'Es war falsch erfasst', change: 'Es hat sich jetzt geändert' },
    }),
    later_strengths: ({ units }) => ({
      title: 'Sind auch die späteren Stärken falsch?',
      message: `${units}\nDie Stärke hat sich danach noch einmal geändert.`,
      answerLabels: { shift_later: 'Ja, um dieselbe Zahl', keep_later: 'Nein, beibehalten' },
    }),
    later_vehicles: ({ units }) => ({
      title: 'Sind auch die späteren Fahrzeuge falsch?',
      message: `${units}\nDie Fahrzeuge haben sich danach noch einmal geändert.`,
      answerLabels: { correct_later: 'Ja, mitkorrigieren', keep_later: 'Nein, beibehalten' },
    }),
    reopened_task_units: ({ units }) => ({
      title: 'Waren diese Einheiten durchgehend im Auftrag?',
      message: String(units),
      answerLabels: { still_on_task: 'Ja, nie zurückgekehrt', stay_released: 'Nein, sie kamen zurück' },
    }),
    join_differing_status: ({ units }) => ({
      title: 'Status oder Auftrag der Teile weicht ab',
      message: `Die zusammengeführte Einheit behält die Angaben von ${units}.`,
      answerLabels: { confirmed: 'Trotzdem zusammenführen' },
    }),
    revert_duplicate: ({ units }) => ({
      title: 'Die Einheit könnte doppelt zählen',
      message: `${units} ist mit demselben Kennzeichen oder Funkrufnamen angemeldet.`,
      answerLabels: { confirmed: 'Trotzdem zurücknehmen' },
    }),
    status_since_arrival: ({ units }) => ({
      title: 'Ist das auch die Ankunftszeit?',
      message: `Seit der Ankunft in diesem Status:\n${units}\nDie Stunden zählen ab der Ankunft.`,
      answerLabels: { move_arrival: 'Ja, Ankunft korrigieren', keep_arrival: 'Nein, Ankunft bleibt' },
    }),
    status_before_split: ({ units }) => ({
      title: 'Der Status begann vor der Aufteilung',
      message: `Die neue Zeit gilt auch für:\n${units}`,
      answerLabels: { confirmed: 'Für alle Teile ändern' },
    }),
    skip_changed_units: ({ units }) => ({
      title: 'Diese Einheiten auslassen?',
      message: `Ihr Auftrag oder Status wurde inzwischen geändert:\n${units}`,
      answerLabels: { confirmed: 'Für die übrigen speichern' },
    }),
  },
};
