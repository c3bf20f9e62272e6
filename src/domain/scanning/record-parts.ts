import type { ByteReader, CodedValue } from './byte-reader';

// Fields have no tags or lengths, so each one is read, in wire order, even if it is discarded.

export const ROLE = { subleader: 1, leader: 2 } as const;
export const CONTACT_KIND = { mobile: 0, landline: 1, email: 2, radio: 3 } as const;

export interface LevelRecord {
  name: string;
  abbreviation: string;
}

export interface ContactRecord {
  kind: number;
  isOfficial: boolean;
  value: string;
}

export interface PersonRecord {
  name: string;
  /** 0 male, 1 female, 2 diverse. */
  gender: number;
  role: number;
  /** 0 meat, 1 vegetarian, 2 vegan. */
  diet: number;
  contacts: ContactRecord[];
}

export interface CallsignRecord {
  prefix: CodedValue;
  /** Null stands for the unit's location. */
  location: string | null;
  numbers: number[];
}

export interface VehicleRecord {
  type: CodedValue;
  plate: string;
  callsign: CallsignRecord | null;
  special_equipment: string | null;
  seat_count: number | null;
  symbol_color: number | null;
}

export interface Needs {
  meal_count: number;
  diesel_liters: number;
  petrol_liters: number;
  two_stroke_mix_liters: number;
  accommodation_required: boolean;
  rest_required: boolean;
}

export function readLevel(reader: ByteReader): LevelRecord {
  const flags = reader.readByte();
  reader.readCodedValue(); // level_type
  const name = reader.readString();
  if (flags & 0x01) reader.readDigits(); // phone
  if (flags & 0x02) reader.readString(); // email
  return { name, abbreviation: flags & 0x04 ? reader.readString() : '' };
}

function readContact(reader: ByteReader): ContactRecord {
  const flags = reader.readByte();
  const contact = { kind: flags & 0x03, isOfficial: Boolean(flags & 0x04), value: '' };
  if (flags & 0x08) {
    reader.readByte(); // email template id
    return contact;
  }
  return {
    ...contact,
    value: contact.kind >= CONTACT_KIND.email ? reader.readString() : reader.readDigits(),
  };
}

export function readPerson(reader: ByteReader, version: number): PersonRecord {
  const name = `${reader.readString().trim()} ${reader.readString().trim()}`.trim();
  const attributes = reader.readByte();
  const diet = version >= 3 ? reader.readByte() : 0;
  if (version >= 8) reader.readList(() => reader.readByte()); // additional_licenses
  if (version >= 10) reader.readString(); // home_station
  reader.readList(() => reader.readCodedValue()); // functions
  const contacts = reader.readList(() => readContact(reader));
  reader.readList(() => reader.readCodedValue()); // qualifications
  return { name, gender: (attributes >> 4) & 0x03, role: attributes >> 6, diet, contacts };
}

function readCallsign(reader: ByteReader): CallsignRecord {
  const usesUnitLocation = reader.readByte() === 1;
  return {
    prefix: reader.readCodedValue(),
    location: usesUnitLocation ? null : reader.readString(),
    numbers: reader.readList(() => reader.readByte()),
  };
}

export function readVehicle(reader: ByteReader): VehicleRecord {
  const flags = reader.readByte();
  const type = reader.readCodedValue();
  if (flags & 0x10) reader.readVarint(); // legacy_plate_number
  return {
    type,
    plate: flags & 0x10 ? '' : reader.readString(),
    callsign: flags & 0x04 ? readCallsign(reader) : null,
    special_equipment: flags & 0x08 ? reader.readString() : null,
    seat_count: flags & 0x20 ? reader.readByte() : null,
    symbol_color: flags & 0x40 ? reader.readByte() : null,
  };
}

export function readNeeds(
  reader: ByteReader,
  version: number,
): { needs: Needs; legacyVegetarianCount: number } {
  const meal_count = reader.readByte();
  const legacyVegetarianCount = version === 2 ? reader.readByte() : 0;
  const fuel = {
    diesel_liters: reader.readVarint(),
    petrol_liters: reader.readVarint(),
    two_stroke_mix_liters: reader.readVarint(),
  };
  const flags = reader.readByte();
  return {
    needs: {
      meal_count,
      ...fuel,
      accommodation_required: Boolean(flags & 0x01),
      rest_required: Boolean(flags & 0x02),
    },
    legacyVegetarianCount,
  };
}
