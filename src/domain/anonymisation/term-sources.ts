import { findDigitRuns, findEmailAddresses } from './find-contact-details';
import { findNamesInPhoneField, findTitledNames, findUncertainNames } from './name-words';

/** The distinct values of a log from which its terms are derived. */
export interface TermSources {
  /** Contacts, writers, flagged names, and names that follow a title. */
  personNames: Set<string>;
  /** Senders, recipients, requesters and reporting contacts: people, but as often units and command posts. */
  correspondents: Set<string>;
  /** Email addresses, and the digit runs of phone fields or with a dialling prefix. */
  contactDetails: Set<string>;
  /** Dates, times, coordinates and strengths, and the digit runs of identifiers. */
  knownNumbers: Set<string>;
  otherNumbers: Set<string>;
  /** Callsigns, organizations, unit and vehicle types, and plates. */
  unitIdentifiers: Set<string>;
  /** Locations, formations, roles and reference numbers. */
  contextNames: Set<string>;
}

const SOURCE_BY_FIELD: Readonly<Record<string, keyof TermSources>> = {
  contact_name: 'personNames',
  flagged_names: 'personNames',
  writer_name: 'personNames',
  recipient: 'correspondents',
  reporting_contact: 'correspondents',
  requester: 'correspondents',
  sender: 'correspondents',
  callsign: 'unitIdentifiers',
  org_abbreviation: 'unitIdentifiers',
  org_name: 'unitIdentifiers',
  plate: 'unitIdentifiers',
  type: 'unitIdentifiers',
  unit_type: 'unitIdentifiers',
  address: 'contextNames',
  destination: 'contextNames',
  formation: 'contextNames',
  home_station: 'contextNames',
  incident_number: 'contextNames',
  request_number: 'contextNames',
  writer_role: 'contextNames',
};

const IDENTIFIER_FIELDS = new Set(['callsign', 'plate', 'type', 'incident_number', 'request_number']);
const PREFIXED_PHONE_PATTERN = /^(?:\+\d|0)(?:\D*\d){8}/;

/** True for a field whose whole value can be a person's name. */
export function isNameField(field: string): boolean {
  return SOURCE_BY_FIELD[field] === 'personNames' || SOURCE_BY_FIELD[field] === 'correspondents';
}

export function createTermSources(): TermSources {
  return {
    personNames: new Set(),
    correspondents: new Set(),
    contactDetails: new Set(),
    knownNumbers: new Set(),
    otherNumbers: new Set(),
    unitIdentifiers: new Set(),
    contextNames: new Set(),
  };
}

/** The times and strengths of a generated text are not offered. */
export function addTermSource(sources: TermSources, field: string, value: string, isGenerated = false): void {
  const source = SOURCE_BY_FIELD[field];
  if (source && sources[source].has(value)) return;
  if (source) sources[source].add(value);
  const isPhoneField = field === 'contact_phone';
  if (isPhoneField) for (const name of findNamesInPhoneField(value)) sources.correspondents.add(name);
  for (const name of findTitledNames(value)) sources.personNames.add(name);
  for (const name of findUncertainNames(value)) sources.correspondents.add(name);
  for (const address of findEmailAddresses(value)) sources.contactDetails.add(address);
  for (const { text, hasKnownFormat } of findDigitRuns(value)) {
    if (isGenerated && hasKnownFormat) continue;
    if (isPhoneField || (!hasKnownFormat && PREFIXED_PHONE_PATTERN.test(text)))
      sources.contactDetails.add(text);
    else if (hasKnownFormat || IDENTIFIER_FIELDS.has(field)) sources.knownNumbers.add(text);
    else sources.otherNumbers.add(text);
  }
}
