import type { Language } from '../domain/language';
import type { PersonalDataRecord } from '../domain/personal-data/personal-data';
import { defineMessages, formatCount } from './define-messages';

export const personalDataMessages = defineMessages({
  en: {
    title: 'Personal data',
    name: 'Name',
    search: 'Search all deployments',
    searching: 'Searching',
    introTitle: 'What is stored about a person?',
    intro:
      'Enter a name to search every deployment on this device. Case and the spelling of umlauts do not matter.',
    noResultTitle: 'Nothing found',
    noResult:
      'No entry and no writer profile holds this name. Check the spelling, or continue to export a confirmation.',
    summary: (entryCount: number, deploymentCount: number) =>
      `${formatCount(entryCount, 'entry', 'entries')} in ${formatCount(deploymentCount, 'deployment', 'deployments')}`,
    result: 'Result',
    spellingsTitle: 'Which of these are this person?',
    partialMatches: 'Part of the name matches',
    reviewHint: 'Each entry is shown as it will be exported. Tap a text to hide or show words.',
    noRecords: 'No entry holds this name. The export confirms that.',
    reviewSection: 'May also concern others',
    ownSection: 'Concerns only this person',
    include: 'Include',
    omit: 'Leave out',
    includeBatch: (entryCount: number) => `Include the rest of the last ${entryCount}`,
    hideWordsHint: 'Selected words are hidden in the export.',
    pending: (entryCount: number) => `${formatCount(entryCount, 'entry', 'entries')} not checked yet`,
    included: (includedCount: number, entryCount: number) =>
      `In the export: ${includedCount} of ${entryCount}`,
    pendingConsequence: 'An entry that may also concern others is exported only if you include it.',
    exportWithoutPending: 'Export without them',
    omittedRecords: (entryCount: number) =>
      `Withheld because others may be concerned: ${formatCount(entryCount, 'entry', 'entries')}.`,
    profile: 'Writer profile',
    redactionLegend:
      'Details of other people are replaced with “[anonymised]”. Entries that the person only wrote are listed without their text.',
    seq: 'No.',
    time: 'Time',
    role: 'Recorded as',
    content: 'Content',
    roles: {
      writer: 'Writer',
      sender: 'Sender',
      recipient: 'Recipient',
      contact: 'Contact',
      mentioned: 'Mentioned',
    },
    otherField: 'Other field',
  },
  de: {
    title: 'Personenauskunft',
    name: 'Name',
    search: 'Alle Einsätze durchsuchen',
    searching: 'Suche läuft',
    introTitle: 'Was ist zu einer Person gespeichert?',
    intro:
      'Einen Namen eingeben, um alle Einsätze auf diesem Gerät zu durchsuchen. Großschreibung und Schreibweise der Umlaute spielen keine Rolle.',
    noResultTitle: 'Nichts gefunden',
    noResult:
      'Kein Eintrag und kein Profil enthält diesen Namen. Schreibweise prüfen oder mit „Weiter“ eine Negativauskunft exportieren.',
    summary: (entryCount, deploymentCount) =>
      `${formatCount(entryCount, 'Eintrag', 'Einträge')} in ${formatCount(deploymentCount, 'Einsatz', 'Einsätzen')}`,
    result: 'Ergebnis',
    spellingsTitle: 'Welche davon sind diese Person?',
    partialMatches: 'Ein Teil des Namens passt',
    reviewHint:
      'Jeder Eintrag steht hier so wie im Export. Text antippen, um Wörter zu verbergen oder zu zeigen.',
    noRecords: 'Kein Eintrag enthält diesen Namen. Der Export bestätigt das.',
    reviewSection: 'Kann auch andere betreffen',
    ownSection: 'Betrifft nur diese Person',
    include: 'Aufnehmen',
    omit: 'Weglassen',
    includeBatch: (entryCount) => `Rest der letzten ${entryCount} aufnehmen`,
    hideWordsHint: 'Markierte Wörter werden im Export verborgen.',
    pending: (entryCount) => `${formatCount(entryCount, 'Eintrag', 'Einträge')} noch nicht geprüft`,
    included: (includedCount, entryCount) => `Im Export: ${includedCount} von ${entryCount}`,
    pendingConsequence: 'Was auch andere betreffen kann, wird nur nach „Aufnehmen“ exportiert.',
    exportWithoutPending: 'Ohne diese exportieren',
    omittedRecords: (entryCount) =>
      `Zurückgehalten, weil andere betroffen sein können: ${formatCount(entryCount, 'Eintrag', 'Einträge')}.`,
    profile: 'Profil',
    redactionLegend:
      'Angaben zu anderen Personen sind durch „[anonymised]“ ersetzt. Einträge, die die Person nur verfasst hat, stehen ohne ihren Text.',
    seq: 'Nr.',
    time: 'Zeit',
    role: 'Erfasst als',
    content: 'Inhalt',
    roles: {
      writer: 'Verfasser',
      sender: 'Absender',
      recipient: 'Empfänger',
      contact: 'Ansprechperson',
      mentioned: 'Erwähnt',
    },
    otherField: 'Weitere Angabe',
  },
});

const fieldLabels = defineMessages<Record<string, string>>({
  en: {
    writer_name: 'Writer',
    sender: 'Sender',
    recipient: 'Recipient',
    flagged_names: 'Flagged name',
    contact_name: 'Contact',
    contact_phone: 'Phone',
    notes: 'Notes',
    requester: 'Requested by',
    description: 'Description',
    title: 'Title',
    callsign: 'Callsign',
    destination: 'Destination',
    reporting_contact: 'Report to',
    radio_channel: 'Radio channel',
    status_reason: 'Reason',
    unit_type: 'Unit type',
    request_number: 'Request number',
  },
  de: {
    writer_name: 'Verfasser',
    sender: 'Absender',
    recipient: 'Empfänger',
    flagged_names: 'Markierter Name',
    contact_name: 'Ansprechperson',
    contact_phone: 'Telefon',
    notes: 'Bemerkungen',
    requester: 'Angefordert von',
    description: 'Beschreibung',
    title: 'Titel',
    callsign: 'Funkrufname',
    destination: 'Einsatzort',
    reporting_contact: 'Melden bei',
    radio_channel: 'Funkkanal',
    status_reason: 'Grund',
    unit_type: 'Einheitstyp',
    request_number: 'Anforderungs-ID',
  },
});

/** The record's text, then one line for each field. */
export function formatRecordContent({ text, fields }: PersonalDataRecord, language: Language): string {
  const fieldLines = fields.map(
    ({ field, value }) =>
      `${fieldLabels[language][field] ?? personalDataMessages[language].otherField}: ${value}`,
  );
  return [text, ...fieldLines].filter(Boolean).join('\n');
}

export function formatRoles({ roles }: PersonalDataRecord, language: Language): string {
  return roles.map((role) => personalDataMessages[language].roles[role]).join(', ');
}
