import { findContactDetails } from './find-contact-details';

/** The distinct values of a log from which its terms are derived. */
export interface TermSources {
  /** Contacts, writers and flagged names. */
  personNames: Set<string>;
  /** Senders, recipients and requesters: people, but as often units and command posts. */
  correspondents: Set<string>;
  contactDetails: Set<string>;
  /** Callsigns, organizations, vehicle types and plates. */
  unitIdentifiers: Set<string>;
  /** Locations, formations and roles. */
  contextNames: Set<string>;
}

const SOURCE_BY_FIELD: Readonly<Record<string, keyof TermSources>> = {
  contact_name: 'personNames',
  flagged_names: 'personNames',
  writer_name: 'personNames',
  recipient: 'correspondents',
  requester: 'correspondents',
  sender: 'correspondents',
  callsign: 'unitIdentifiers',
  org_abbreviation: 'unitIdentifiers',
  org_name: 'unitIdentifiers',
  plate: 'unitIdentifiers',
  type: 'unitIdentifiers',
  address: 'contextNames',
  formation: 'contextNames',
  home_station: 'contextNames',
  writer_role: 'contextNames',
};

const MIN_PHONE_DIGIT_COUNT = 5;
/** A capitalized word that is no label of a phone number. */
const NAME_IN_PHONE_PATTERN =
  /(?<!\p{L})(?!(?:Tel|Telefon|Handy|Mobile?|Festnetz|Funk|Kanal|Privat|Wache|Keine?|Unbekannt|Phone|Cell|Radio|Office|Ext|None|Unknown)(?!\p{L}))\p{Lu}\p{Ll}{2,}/gu;

export function createTermSources(): TermSources {
  return {
    personNames: new Set(),
    correspondents: new Set(),
    contactDetails: new Set(),
    unitIdentifiers: new Set(),
    contextNames: new Set(),
  };
}

export function addTermSource(sources: TermSources, field: string, value: string): void {
  const source = SOURCE_BY_FIELD[field];
  if (source) sources[source].add(value);
  if (field === 'contact_phone')
    for (const name of value.match(NAME_IN_PHONE_PATTERN) ?? []) sources.correspondents.add(name);
  const details = findContactDetails(value);
  const digits = field === 'contact_phone' ? value.replace(/\D/g, '') : '';
  // No pattern finds the unspaced form of a number that starts with neither + nor 0.
  if (digits.length >= MIN_PHONE_DIGIT_COUNT)
    details.push(value, ...(/^\(?[+0]/.test(value) ? [] : [digits]));
  for (const detail of details) sources.contactDetails.add(detail);
}
