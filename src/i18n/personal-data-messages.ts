import type { PersonalDataRecord } from '../domain/personal-data/personal-data';
import type { Language } from '../domain/language';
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
      'No entry and no writer profile holds this name. Check the spelling, or export the result as confirmation.',
    summary: (entryCount: number, deploymentCount: number) =>
      `${formatCount(entryCount, 'entry', 'entries')} in ${formatCount(deploymentCount, 'deployment', 'deployments')}`,
    result: 'Result',
    severalPeople: 'Several recorded names match. Choose one, or the export hides all but an exact match.',
    redactionNote:
      'In the export, other people whom the app knows read “[anonymised]”. Read it before handing it over: free text can name further people.',
    profile: 'Writer profile',
    redactionLegend: 'Details of other people are replaced with “[anonymised]”.',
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
      'Kein Eintrag und kein Profil enthält diesen Namen. Schreibweise prüfen oder das Ergebnis als Negativauskunft exportieren.',
    summary: (entryCount, deploymentCount) =>
      `${formatCount(entryCount, 'Eintrag', 'Einträge')} in ${formatCount(deploymentCount, 'Einsatz', 'Einsätzen')}`,
    result: 'Ergebnis',
    severalPeople:
      'Mehrere erfasste Namen passen. Bitte einen wählen, sonst verbirgt der Export alle außer einem genauen Treffer.',
    redactionNote:
      'Andere der App bekannte Personen stehen im Export als „[anonymised]“. Vor der Herausgabe bitte lesen: Freitexte können weitere Personen nennen.',
    profile: 'Profil',
    redactionLegend: 'Angaben zu anderen Personen sind durch „[anonymised]“ ersetzt.',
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
