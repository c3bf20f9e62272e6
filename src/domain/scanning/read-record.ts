import type { Strength } from '../entities/unit';
import { AppError } from '../errors/app-error';
import { DAY_MS, MINUTE_MS } from '../time/timestamp';
import { ByteReader, createDamagedError, type CodedValue } from './byte-reader';
import {
  readLevel,
  readNeeds,
  readPerson,
  readVehicle,
  type LevelRecord,
  type Needs,
  type PersonRecord,
  type VehicleRecord,
} from './record-parts';

const MIN_SCHEMA_VERSION = 2;
const MAX_SCHEMA_VERSION = 13;
const EPOCH_MS = Date.UTC(2020, 0, 1);
const ZONED_TIME_LENGTH = 3;

export interface EebUnitRecord {
  organizationCode: number;
  organizationName: string | null;
  isIndividual: boolean;
  type: CodedValue;
  siteReference: number | null;
  /** The lowest level of the hierarchy. */
  homeLevel: LevelRecord;
}

/** Dates and times are the sender's local ones, with no UTC offset. */
export interface Mission {
  period_start: string;
  period_end: string;
  /** In UTC. Only if the sheet states a time for `period_end`. */
  period_ends_at?: string;
  description: string;
  started_at: string | null;
  ended_at: string | null;
}

export interface PersonnelRecord {
  isCountsOnly: boolean;
  isExercise: boolean;
  manualStrength: Strength | null;
  manualAccommodation: { male: number; female: number; diverse: number } | null;
  manualDiet: { vegetarian: number; vegan: number } | null;
  persons: PersonRecord[];
}

export interface EebRecord {
  version: number;
  modifiedAt: string;
  unit: EebUnitRecord;
  mission: Mission;
  personnel: PersonnelRecord;
  vehicles: VehicleRecord[];
  needs: Needs | null;
  notes: string | null;
}

function readDate(reader: ByteReader): string {
  return new Date(EPOCH_MS + reader.readUint(2) * DAY_MS).toISOString().slice(0, 10);
}

function readDateTime(reader: ByteReader): string {
  return new Date(EPOCH_MS + reader.readUint(4) * MINUTE_MS).toISOString().replace(':00.000Z', '');
}

function readZonedTime(reader: ByteReader, date: string): string {
  const minuteOfDay = reader.readUint(2);
  const offsetMinutes = (reader.readByte() - 128) * 15;
  return new Date(Date.parse(date) + (minuteOfDay - offsetMinutes) * MINUTE_MS).toISOString();
}

function readVersion(reader: ByteReader): number {
  const version = reader.readVarint();
  const reason = `expected schema_version from ${MIN_SCHEMA_VERSION} to ${MAX_SCHEMA_VERSION}, got ${version}`;
  if (version < MIN_SCHEMA_VERSION) throw createDamagedError(reason);
  if (version > MAX_SCHEMA_VERSION) {
    throw new AppError('scan_version_unsupported', `Unsupported EEB record: ${reason}`, {
      parameters: { version, max: MAX_SCHEMA_VERSION },
    });
  }
  return version;
}

function readHomeLevel(reader: ByteReader): LevelRecord {
  const legacyName = reader.readString();
  return reader.readList(() => readLevel(reader))[0] ?? { name: legacyName, abbreviation: '' };
}

function readUnit(reader: ByteReader): EebUnitRecord {
  const organizationCode = reader.readByte();
  const flags = reader.readByte();
  return {
    organizationCode,
    isIndividual: Boolean(flags & 0x04),
    organizationName: flags & 0x01 ? reader.readString() : null,
    type: reader.readCodedValue(),
    siteReference: flags & 0x02 ? reader.readVarint() : null,
    homeLevel: flags & 0x02 ? { name: '', abbreviation: '' } : readHomeLevel(reader),
  };
}

function readMission(reader: ByteReader): Mission {
  const flags = reader.readByte();
  const mission = {
    period_start: readDate(reader),
    period_end: readDate(reader),
    description: reader.readString(),
    started_at: flags & 0x01 ? readDateTime(reader) : null,
    ended_at: flags & 0x02 ? readDateTime(reader) : null,
  };
  if (flags & 0x04) reader.readBytes(ZONED_TIME_LENGTH); // period_start_time
  return flags & 0x08 ? { ...mission, period_ends_at: readZonedTime(reader, mission.period_end) } : mission;
}

function readPersonnel(reader: ByteReader, version: number): PersonnelRecord {
  const flags = reader.readByte();
  return {
    isCountsOnly: Boolean(flags & 0x01),
    isExercise: Boolean(flags & 0x10),
    manualStrength:
      flags & 0x02
        ? { leaders: reader.readByte(), subleaders: reader.readByte(), crew: reader.readByte() }
        : null,
    manualAccommodation:
      flags & 0x04
        ? { male: reader.readByte(), female: reader.readByte(), diverse: reader.readByte() }
        : null,
    manualDiet: flags & 0x08 ? { vegetarian: reader.readByte(), vegan: reader.readByte() } : null,
    persons: reader.readList(() => readPerson(reader, version)),
  };
}

export function readRecord(bytes: Uint8Array): EebRecord {
  const reader = new ByteReader(bytes);
  const version = readVersion(reader);
  const modifiedAt = version >= 7 ? readDateTime(reader) : `${readDate(reader)}T00:00`;
  const unit = readUnit(reader);
  const mission = readMission(reader);
  const personnel = readPersonnel(reader, version);
  const vehicles = reader.readList(() => readVehicle(reader));
  const needsPart = reader.readByte() === 1 ? readNeeds(reader, version) : null;
  if (needsPart?.legacyVegetarianCount)
    personnel.manualDiet ??= { vegetarian: needsPart.legacyVegetarianCount, vegan: 0 };
  const notes = reader.readByte() === 1 ? reader.readString() : null;
  if (reader.remainingLength > 0)
    throw createDamagedError(`${reader.remainingLength} bytes follow the record`);
  return { version, modifiedAt, unit, mission, personnel, vehicles, needs: needsPart?.needs ?? null, notes };
}
