import type { ChainBreakCause } from '../domain/log/log-entry';
import { defineMessages } from './define-messages';

export const chainBreakCauseMessages = defineMessages<Record<ChainBreakCause, string>>({
  en: {
    link: 'An entry is missing, added or out of order.',
    header: 'The time, kind or hash of the entry was changed.',
    content: 'The content of the entry was changed.',
    personal_data: 'The personal data of the entry was changed or removed.',
    checkpoint: 'The logbook lacks the last entry that this device recorded.',
    unreadable_page: 'A part of the database file cannot be read.',
    row: 'A unit, task or other record differs from the logbook.',
  },
  de: {
    link: 'Ein Eintrag fehlt, wurde hinzugefügt oder umgestellt.',
    header: 'Zeit, Art oder Hash des Eintrags wurde verändert.',
    content: 'Der Inhalt des Eintrags wurde verändert.',
    personal_data: 'Die personenbezogenen Daten des Eintrags wurden verändert oder entfernt.',
    checkpoint: 'Im Tagebuch fehlt der letzte Eintrag, den dieses Gerät erfasst hat.',
    unreadable_page: 'Ein Teil der Datenbankdatei ist nicht lesbar.',
    row: 'Eine Einheit, ein Auftrag oder ein anderer Datensatz weicht vom Tagebuch ab.',
  },
});
