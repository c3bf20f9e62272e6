import type { LogEntryKind } from '../log/log-entry';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';

export interface EntryWriter {
  writer_number: number;
  /** Null once the deployment is anonymised. */
  writer_name: string | null;
  writer_role: string | null;
}

/** An entry as the screens and the exports show it. */
export interface LogEntry extends EntryWriter {
  id: string;
  deployment_id: string;
  seq: number;
  ts: Timestamp;
  occurred_at: Timestamp;
  kind: LogEntryKind;
  subject: string;
  text: string;
  sender: string | null;
  recipient: string | null;
  medium: string | null;
  control_mark: string | null;
  flagged_names: string[];
  /** The entry that this one corrects. */
  corrects_seq: number | null;
  /** The entries that correct this one, in ascending order. */
  corrected_by_seqs: number[];
  hash: string;
}

/** Readers then show both times. A station's entry that arrives within a minute is not backdated. */
export function isBackdated({ ts, occurred_at }: Pick<LogEntry, 'ts' | 'occurred_at'>): boolean {
  return !(Math.abs(Date.parse(ts) - Date.parse(occurred_at)) < MINUTE_MS);
}

export const CONTROL_FIELDS = ['sender', 'recipient', 'medium', 'control_mark'] as const;
export type ControlField = (typeof CONTROL_FIELDS)[number];
