import type { ANNOUNCEMENT_CONFIRMATIONS } from '../../domain/announced-units/announcement-confirmations';
import type { ConfirmationCatalog } from './confirmation-catalog';

export const announcementConfirmationMessages: ConfirmationCatalog<keyof typeof ANNOUNCEMENT_CONFIRMATIONS> =
  {
    en: {
      similar_announcement: ({ units }) => ({
        title: 'Another unit?',
        message: `With this callsign or plate, the unit resembles one that is already announced or checked in: ${units}.`,
        answerLabels: { confirmed: 'Save as another unit' },
      }),
      skip_possible_duplicates: ({ units }) => ({
        title: 'Already recorded?',
        message: `These units resemble a recorded unit: ${units}. They stay expected. Check them in one by one to compare.`,
        answerLabels: { confirmed: 'Continue without them' },
      }),
    },
    de: {
      similar_announcement: ({ units }) => ({
        title: 'Andere Einheit?',
        message: `Mit diesem Funkrufnamen oder Kennzeichen ähnelt die Einheit einer angekündigten oder angemeldeten: ${units}.`,
        answerLabels: { confirmed: 'Als andere Einheit speichern' },
      }),
      skip_possible_duplicates: ({ units }) => ({
        title: 'Bereits erfasst?',
        message: `Diese Einheiten ähneln einer erfassten Einheit: ${units}. Sie werden weiter erwartet. Zum Vergleichen bitte einzeln anmelden.`,
        answerLabels: { confirmed: 'Ohne diese fortfahren' },
      }),
    },
  };
