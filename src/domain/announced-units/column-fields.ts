import { toCompactKey } from '../input/text';

/** The recognized headers of each field, most specific first. */
const HEADERS_BY_FIELD = {
  callsign:
    'Funkrufname, Callsign, Rufname, Funkrufnamen, FRN, Funkkennung, Funkkenner, Funkname, Funk, Radio callsign, Radio name, Radio ID, Unit ID, Unit number, Unit no, Unit name, Resource ID, Resource name, Resource identifier, OPTA, Unit, Einheit, Resource, Einsatzmittel',
  org: 'Organisation, Organization, Org, HiOrg, Hilfsorganisation, Agency, Department, Dept, BOS, Träger',
  vehicle:
    'Fahrzeugtyp, Vehicle type, Fahrzeugart, Fzg-Typ, Kfz-Typ, Apparatus type, Resource type, Fahrzeug, Fahrzeuge, Vehicle, Vehicles, Typ, Type, Fzg, Kfz, Apparatus, Unit type, Klassifizierung, Kind, Art',
  plate:
    'Kennzeichen, Plate, Kfz-Kennzeichen, Amtliches Kennzeichen, Amtl. Kennzeichen, Fahrzeugkennzeichen, Kfz-Kennz, Kennz, Nummernschild, Plates, License plate, Licence plate, Number plate, Plate number, Registration, Registration number, Reg',
  quantity:
    'Anzahl Fahrzeuge, Fahrzeuganzahl, Anzahl Fzg, Number of vehicles, Vehicle count, Anzahl, Quantity, Anz, Qty, Stück, Stückzahl, Stk, Menge, Count',
  strength:
    'Stärke, Strength, Personalstärke, Mannschaftsstärke, Besatzung, Gesamtstärke, Personal, Personen, Personnel, Staffing, Crew size, Anzahl Personen, Personenzahl, Gesamt, Total',
  leaders: 'Führer, Leaders, Leader, Führungskräfte, Fü, F, Officers',
  subleaders: 'Unterführer, Sub-leaders, Sub-leader, UFü, UF',
  crew: 'Mannschaft, Crew, Helfer, Helfende, Einsatzkräfte, Mannschaften, He, M',
  home_station:
    'Heimatstandort, Home station, Standort, Wache, Feuerwache, Station, Ortsverband, OV, Ortsfeuerwehr, Ortswehr, Home unit, Home base, Herkunft, Ort',
  formation:
    'Verband, Formation, Zug, Bereitschaft, Kontingent, Marschverband, Strike team, Task force, Convoy',
  expected_at:
    'Erwartete Ankunft, Expected arrival, Voraussichtliche Ankunft, ETA, Ankunft, Ankunftszeit, Eintreffzeit, Eintreffen, Arrival, Arrival time, Expected at',
  contact_name:
    'Ansprechperson, Contact name, Ansprechpartner, Ansprechpartner/in, Contact person, Kontakt, Contact, Einheitsführer, Einheitenführer, Fahrzeugführer, Leader name',
  contact_phone:
    'Telefon, Phone, Contact phone, Telefonnummer, Phone number, Tel, Tel-Nr, Telephone, Handy, Handynummer, Mobil, Mobilnummer, Mobile, Cell, Rufnummer, Erreichbarkeit',
  notes:
    'Bemerkungen, Notes, Bemerkung, Note, Notizen, Notiz, Anmerkungen, Anmerkung, Hinweise, Hinweis, Kommentar, Remarks, Comments, Comment',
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

/** Ignores case, punctuation and an explanation, as in "Stärke (F/UF/M)" or "Einheit / Funkrufname". */
export function matchHeader(cell: string): HeaderMatch | undefined {
  if (cell.length > MAX_HEADER_LENGTH) return undefined;
  if (/\b(f|fü)\/(uf|ufü)\//i.test(cell)) return { field: 'strength', rank: 0 };
  const [firstPart = ''] = cell.split(/[([/\n]/);
  return MATCH_BY_HEADER_KEY.get(toCompactKey(cell)) ?? MATCH_BY_HEADER_KEY.get(toCompactKey(firstPart));
}
