import type * as z from 'zod';
import type { UnitFields } from '../entities/unit';
import {
  createIntegerSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  requiredShortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { localizeText, type Language, type LocalizedText } from '../language';
import { MAX_RANK_COUNT } from './parse-strength';

/** Anonymisation replaces a `personal` value whole, and redacts the names within `free_text`. */
type PrivacyClass = 'personal' | 'free_text' | 'none';

interface UnitFieldDefinition {
  schema: z.ZodType;
  label: LocalizedText;
  /** Part of the log format: a field never returns to `none`. */
  privacyClass: PrivacyClass;
  /** The recognized column headers, separated by ", ", most specific first. Empty if a list cannot set the field. */
  importHeaders: string;
}

const rankCountSchema = createIntegerSchema(0, MAX_RANK_COUNT);
const personCountSchema = createIntegerSchema(0, 3 * MAX_RANK_COUNT)
  .nullable()
  .default(null);
const literCountSchema = createIntegerSchema(0, 99_999).nullable().default(null);

/** Every single-valued field of a unit that a user enters. */
export const UNIT_FIELD_DEFINITIONS = {
  org_name: {
    schema: requiredShortTextSchema,
    label: { en: 'Organization', de: 'Organisation' },
    privacyClass: 'free_text',
    importHeaders:
      'Organisation, Organization, Org, HiOrg, Hilfsorganisation, Agency, Department, Dept, BOS, Träger',
  },
  callsign: {
    schema: optionalShortTextSchema,
    label: { en: 'Callsign', de: 'Funkrufname' },
    privacyClass: 'free_text',
    importHeaders:
      'Funkrufname, Callsign, Rufname, Funkrufnamen, FRN, Funkkennung, Funkkenner, Funkname, Funk, Radio callsign, Radio name, Radio ID, Unit ID, Unit number, Unit no, Unit name, Resource ID, Resource name or identifier, Resource name, Resource identifier, OPTA, Unit, Einheit, Resource, Einsatzmittel',
  },
  leaders: {
    schema: rankCountSchema,
    label: { en: 'Leaders', de: 'Führer' },
    privacyClass: 'none',
    importHeaders: 'Führer, Leaders, Leader, Führungskräfte, Fü, F, Officers',
  },
  subleaders: {
    schema: rankCountSchema,
    label: { en: 'Sub-leaders', de: 'Unterführer' },
    privacyClass: 'none',
    importHeaders: 'Unterführer, Sub-leaders, Sub-leader, UFü, UF',
  },
  crew: {
    schema: rankCountSchema,
    label: { en: 'Crew', de: 'Mannschaft' },
    privacyClass: 'none',
    importHeaders: 'Mannschaft, Crew, Helfer, Helfende, Einsatzkräfte, Mannschaften, He, M',
  },
  home_station: {
    schema: optionalShortTextSchema,
    label: { en: 'Home station', de: 'Heimatstandort' },
    privacyClass: 'free_text',
    importHeaders:
      'Heimatstandort, Home station, Standort, Dienststelle, Wache, Feuerwache, Station, Ortsverband, OV, Ortsfeuerwehr, Ortswehr, Home unit or agency, Home unit, Home base, Herkunft, Ort',
  },
  formation: {
    schema: optionalShortTextSchema,
    label: { en: 'Formation', de: 'Verband', 'en-US': 'Strike team or task force' },
    privacyClass: 'free_text',
    importHeaders:
      'Verband, Formation, Zug, Bereitschaft, Kontingent, Marschverband, Strike team or task force, Strike team, Task force, ST or TF, ST/TF, Convoy',
  },
  parking_area: {
    schema: optionalShortTextSchema,
    label: { en: 'Parking area', de: 'Stellplatz' },
    privacyClass: 'free_text',
    importHeaders: 'Stellplatz, Parking area, Parkplatz, Aufstellfläche, Parking',
  },
  unit_type: {
    schema: optionalShortTextSchema,
    label: { en: 'Unit type', de: 'Einheitstyp' },
    privacyClass: 'free_text',
    importHeaders: 'Einheitstyp, Unit type, Einheitsart, Art der Einheit, Teileinheit, Fachgruppe',
  },
  request_number: {
    schema: optionalShortTextSchema,
    label: { en: 'Request number', de: 'Anforderungs-ID' },
    privacyClass: 'free_text',
    importHeaders:
      'Anforderungs-ID, Request number, Anforderungsnummer, Anforderungs-Nr, Anforderung, Request no, Request ID, Order request number, Order request no, Order request, Order number, Request',
  },
  available_until: {
    schema: timestampSchema.nullable().default(null),
    label: { en: 'Available until', de: 'Verfügbar bis' },
    privacyClass: 'none',
    importHeaders:
      'Verfügbar bis, Available until, Einsatzbereit bis, Verfügbarkeit, Last work day, Release date',
  },
  contact_name: {
    schema: optionalShortTextSchema,
    label: { en: 'Contact', de: 'Ansprechperson' },
    privacyClass: 'personal',
    importHeaders:
      'Ansprechperson, Contact name, Ansprechpartner, Ansprechpartner/in, Contact person, Kontakt, Contact, Einheitsführer, Einheitenführer, Fahrzeugführer, Leader name, Leaders name',
  },
  contact_phone: {
    schema: optionalShortTextSchema,
    label: { en: 'Phone', de: 'Telefon' },
    privacyClass: 'personal',
    importHeaders:
      'Telefon, Phone, Contact phone, Telefonnummer, Phone number, Tel, Tel-Nr, Telephone, Handy, Handynummer, Mobil, Mobilnummer, Mobile, Cell, Rufnummer, Erreichbarkeit, Incident contact information',
  },
  notes: {
    schema: optionalLongTextSchema,
    label: { en: 'Notes', de: 'Bemerkungen' },
    privacyClass: 'personal',
    importHeaders:
      'Bemerkungen, Notes, Bemerkung, Note, Notizen, Notiz, Anmerkungen, Anmerkung, Hinweise, Hinweis, Kommentar, Remarks, Comments, Comment',
  },
  vegetarian_count: {
    schema: personCountSchema,
    label: { en: 'Vegetarians', de: 'Vegetarisch' },
    privacyClass: 'none',
    importHeaders: 'Vegetarisch, Vegetarians, Vegetarier, Vegetarian, davon vegetarisch, davon Vegetarier',
  },
  vegan_count: {
    schema: personCountSchema,
    label: { en: 'Vegans', de: 'Vegan' },
    privacyClass: 'none',
    importHeaders: 'Vegan, Vegans, Veganer, davon vegan, davon Veganer',
  },
  bed_count: {
    schema: personCountSchema,
    label: { en: 'Beds needed', de: 'Schlafplätze' },
    privacyClass: 'none',
    importHeaders: '',
  },
  diesel_liters: {
    schema: literCountSchema,
    label: { en: 'Diesel (l)', de: 'Diesel (l)', 'en-US': 'Diesel (gal)', 'de-US': 'Diesel (gal)' },
    privacyClass: 'none',
    importHeaders: '',
  },
  petrol_liters: {
    schema: literCountSchema,
    label: { en: 'Petrol (l)', de: 'Benzin (l)', 'en-US': 'Gasoline (gal)', 'de-US': 'Benzin (gal)' },
    privacyClass: 'none',
    importHeaders: '',
  },
  two_stroke_mix_liters: {
    schema: literCountSchema,
    label: {
      en: 'Two-stroke mix (l)',
      de: 'Gemisch (l)',
      'en-US': 'Saw mix (gal)',
      'de-US': 'Gemisch (gal)',
    },
    privacyClass: 'none',
    importHeaders: '',
  },
} satisfies Partial<Record<keyof UnitFields, UnitFieldDefinition>>;

type DefinedField = keyof typeof UNIT_FIELD_DEFINITIONS;
const DEFINED_FIELDS = Object.keys(UNIT_FIELD_DEFINITIONS) as DefinedField[];

/** The part of an object schema's shape that validates `fields`. */
export function pickFieldSchemas<Field extends DefinedField>(
  fields: readonly Field[],
): { [Key in Field]: (typeof UNIT_FIELD_DEFINITIONS)[Key]['schema'] } {
  return Object.fromEntries(
    fields.map((field) => [field, UNIT_FIELD_DEFINITIONS[field].schema]),
  ) as ReturnType<typeof pickFieldSchemas<Field>>;
}

export function getUnitFieldLabels(language: Language): Record<DefinedField, string> {
  return Object.fromEntries(
    DEFINED_FIELDS.map((field) => [field, localizeText(UNIT_FIELD_DEFINITIONS[field].label, language)]),
  ) as Record<DefinedField, string>;
}

export function listUnitFields(privacyClass: PrivacyClass): DefinedField[] {
  return DEFINED_FIELDS.filter((field) => UNIT_FIELD_DEFINITIONS[field].privacyClass === privacyClass);
}
