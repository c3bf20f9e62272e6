import type { UnitRecord } from '../../domain/identity/unit-identity';

export interface LabeledRecord {
  /** The column heading, such as "#12, checked in". */
  label: string;
  record: UnitRecord;
}

export interface RecordPair {
  known: LabeledRecord;
  candidate: LabeledRecord;
}

/** From left to right. */
export const RECORD_SIDES = ['known', 'candidate'] as const;
