import type { ARRIVAL_CONFIRMATIONS } from '../../domain/announced-units/arrival-confirmations';
import type { ConfirmationCatalog } from './confirmation-catalog';

export const arrivalConfirmationMessages: ConfirmationCatalog<keyof typeof ARRIVAL_CONFIRMATIONS> = {
  en: {
    skip_possible_duplicates: ({ units }) => ({
      title: 'Already recorded?',
      message: `These units resemble a recorded unit: ${units}. They stay expected. Check them in one by one to compare.`,
      answerLabels: { confirmed: 'Continue without them' },
    }),
  },
  de: {
    skip_possible_duplicates: ({ units }) => ({
      title: 'Bereits erfasst?',
      message: `Diese Einheiten ähneln einer erfassten Einheit: ${units}. Sie werden weiter erwartet. Zum Vergleichen bitte einzeln anmelden.`,
      answerLabels: { confirmed: 'Ohne diese fortfahren' },
    }),
  },
};
