import { UNIT_FIELD_DEFINITIONS } from '../check-in/unit-field-definitions';
import { toCompactKey } from '../input/text';

/** The recognized headers of each field, most specific first. */
const HEADERS_BY_FIELD = {
  callsign: UNIT_FIELD_DEFINITIONS.callsign.importHeaders,
  org: UNIT_FIELD_DEFINITIONS.org_name.importHeaders,
  vehicle:
    'Fahrzeugtyp, Vehicle type, Fahrzeugart, Fzg-Typ, Kfz-Typ, Apparatus type, Resource type, Fahrzeug, Fahrzeuge, Vehicle, Vehicles, Typ, Type, Fzg, Kfz, Apparatus, Klassifizierung, Kind, Art',
  plate:
    'Kennzeichen, Plate, Kfz-Kennzeichen, Amtliches Kennzeichen, Amtl. Kennzeichen, Fahrzeugkennzeichen, Kfz-Kennz, Kennz, Nummernschild, Plates, License plate, Licence plate, Number plate, Plate number, Registration, Registration number, Reg',
  quantity:
    'Anzahl Fahrzeuge, Fahrzeuganzahl, Anzahl Fzg, Number of vehicles, Vehicle count, Anzahl, Quantity, Anz, Qty, Stück, Stückzahl, Stk, Menge, Count',
  strength:
    'Stärke, Strength, Personalstärke, Mannschaftsstärke, Besatzung, Gesamtstärke, Personal, Personen, Total number of personnel, Total personnel, Total no. personnel, Number of personnel, Personnel, Head count, Persons, People, Kopfzahl, Staffing, Crew size, Anzahl Personen, Personenzahl, Gesamt, Total',
  leaders: UNIT_FIELD_DEFINITIONS.leaders.importHeaders,
  subleaders: UNIT_FIELD_DEFINITIONS.subleaders.importHeaders,
  crew: UNIT_FIELD_DEFINITIONS.crew.importHeaders,
  home_station: UNIT_FIELD_DEFINITIONS.home_station.importHeaders,
  formation: UNIT_FIELD_DEFINITIONS.formation.importHeaders,
  unit_type: UNIT_FIELD_DEFINITIONS.unit_type.importHeaders,
  expected_at:
    'Erwartete Ankunft, Expected arrival, Voraussichtliche Ankunft, ETA, Ankunft, Ankunftszeit, Eintreffzeit, Eintreffen, Arrival, Arrival time, Expected at, Date/time check-in, Check-in date and time, Check-in date/time, Check-in',
  available_until: UNIT_FIELD_DEFINITIONS.available_until.importHeaders,
  request_number: UNIT_FIELD_DEFINITIONS.request_number.importHeaders,
  parking_area: UNIT_FIELD_DEFINITIONS.parking_area.importHeaders,
  contact_name: UNIT_FIELD_DEFINITIONS.contact_name.importHeaders,
  contact_phone: UNIT_FIELD_DEFINITIONS.contact_phone.importHeaders,
  vegetarian_count: UNIT_FIELD_DEFINITIONS.vegetarian_count.importHeaders,
  vegan_count: UNIT_FIELD_DEFINITIONS.vegan_count.importHeaders,
  notes: UNIT_FIELD_DEFINITIONS.notes.importHeaders,
};

export type ColumnField = keyof typeof HEADERS_BY_FIELD;
export const COLUMN_FIELDS = Object.keys(HEADERS_BY_FIELD) as ColumnField[];

export interface HeaderMatch {
  field: ColumnField;
  /** Lower is more specific. */
  rank: number;
}

const MAX_HEADER_LENGTH = 100;

const MATCH_BY_HEADER_KEY = new Map(
  COLUMN_FIELDS.flatMap((field) =>
    HEADERS_BY_FIELD[field]
      .split(', ')
      .map((header, rank): [string, HeaderMatch] => [toCompactKey(header), { field, rank }]),
  ),
);

/** Ignores case, punctuation, a form's block number ("6. ") and an explanation, as in "Einheit / Funkrufname". */
export function matchHeader(cell: string): HeaderMatch | undefined {
  if (!cell || cell.length > MAX_HEADER_LENGTH) return undefined;
  if (/\b(f|fü)\/(uf|ufü)\//i.test(cell)) return { field: 'strength', rank: 0 };
  const title = cell.replace(/^\d\d?\.\s/, '');
  const [firstPart = ''] = title.split(/[([/\n]/);
  return MATCH_BY_HEADER_KEY.get(toCompactKey(title)) ?? MATCH_BY_HEADER_KEY.get(toCompactKey(firstPart));
}
