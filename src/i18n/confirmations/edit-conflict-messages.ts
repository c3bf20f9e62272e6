import type { ErrorParameters } from '../../domain/errors/app-error';
import { defineMessages } from '../define-messages';
import type { ConfirmationText } from './confirmation-catalog';

/** `parameters` are those of an `edit_conflict` error, which has no values for a personal field. */
export const editConflictMessages = defineMessages<(parameters: ErrorParameters) => ConfirmationText>({
  en: ({ label, seq, stored_value, edited_value }) => ({
    title: `${label}: which is correct?`,
    message:
      `Entry no. ${seq} has changed this in the meantime.` +
      (stored_value ? `\n\nRecorded: ${stored_value}\nYour input: ${edited_value}` : ''),
    answerLabels: { overwrite: 'Save my input', keep_stored: 'Keep the recorded value' },
  }),
  de: ({ label, seq, stored_value, edited_value }) => ({
    title: `${label}: Was ist richtig?`,
    message:
      `Eintrag Nr. ${seq} hat diese Angabe inzwischen geändert.` +
      (stored_value ? `\n\nErfasst: ${stored_value}\nEigene Eingabe: ${edited_value}` : ''),
    answerLabels: { overwrite: 'Eigene Eingabe speichern', keep_stored: 'Erfassten Wert behalten' },
  }),
});
