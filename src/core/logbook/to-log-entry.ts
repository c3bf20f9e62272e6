import { ANONYMISED_PLACEHOLDER } from '../../domain/log/log-entry';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { parseEvent, parseJsonColumn } from '../hash-chain/json-columns';
import { type StoredEntry } from '../hash-chain/stored-entries';

export interface CorrectionLink {
  originalSeq: number;
  correctionSeq: number;
}

/** An anonymised entry of 0.1.0 or 0.2.0 does not record whether it had the field, and claims nothing. */
function getCorrespondent(entry: StoredEntry, field: 'sender' | 'recipient'): string | null {
  if (entry.personal_salt !== null) return entry[field];
  const recordedFields = parseEvent(entry.event)?.correspondent_fields;
  return Array.isArray(recordedFields) && recordedFields.includes(field) ? ANONYMISED_PLACEHOLDER : null;
}

export function toLogEntry(entry: StoredEntry, links: readonly CorrectionLink[]): LogEntry {
  const flaggedNames = entry.flagged_names && parseJsonColumn(entry.flagged_names);
  return {
    id: entry.id,
    deployment_id: entry.deployment_id,
    seq: entry.seq,
    ts: entry.ts,
    occurred_at: entry.occurred_at,
    kind: entry.kind,
    subject: entry.subject,
    text: entry.text,
    sender: getCorrespondent(entry, 'sender'),
    recipient: getCorrespondent(entry, 'recipient'),
    medium: entry.medium,
    control_mark: entry.control_mark,
    flagged_names: Array.isArray(flaggedNames) ? flaggedNames.map(String) : [],
    writer_number: entry.writer_number,
    writer_name: entry.writer_name,
    writer_role: entry.writer_role,
    corrects_seq: links.find((link) => link.correctionSeq === entry.seq)?.originalSeq ?? null,
    corrected_by_seqs: links
      .filter((link) => link.originalSeq === entry.seq)
      .map((link) => link.correctionSeq),
    hash: entry.hash,
  };
}
