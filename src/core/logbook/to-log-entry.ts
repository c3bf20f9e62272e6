import { ANONYMISED_PLACEHOLDER, type LogEntryKind } from '../../domain/log/log-entry';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { type StoredEntry } from '../hash-chain/stored-entries';

export interface CorrectionLink {
  originalSeq: number;
  correctionSeq: number;
}

/** Anonymisation also erases whether these fields were filled, so every such entry shows the placeholder. */
const KINDS_WITH_CORRESPONDENTS: readonly LogEntryKind[] = ['manual', 'correction', 'report'];

export function toLogEntry(entry: StoredEntry, links: readonly CorrectionLink[]): LogEntry {
  const isAnonymised = entry.personal_salt === null && KINDS_WITH_CORRESPONDENTS.includes(entry.kind);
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
    sender: isAnonymised ? ANONYMISED_PLACEHOLDER : entry.sender,
    recipient: isAnonymised ? ANONYMISED_PLACEHOLDER : entry.recipient,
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
