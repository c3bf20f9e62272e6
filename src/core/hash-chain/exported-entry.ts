import * as z from 'zod';
import type { LogEntryKind } from '../../domain/log/log-entry';
import { toCanonicalHeader, toCanonicalJson } from './canonical-parts';
import { parseJsonColumn } from './json-columns';
import { type StoredEntry } from './stored-entries';

const optionalTextSchema = z.string().optional();
const optionalJsonSchema = z.unknown().optional();

/**
 * An entry in logbook.json and in a backup: each part exactly as hashed. It checks only what the columns need, so
 * that an altered entry can be read and reported. An unknown key is refused, because no hash would cover it.
 */
export const exportedEntrySchema = z.strictObject({
  header: z.strictObject({
    id: z.string(),
    deployment_id: z.string(),
    seq: z.int(),
    ts: z.string(),
    occurred_at: z.string(),
    kind: z.string(),
    corrects_id: optionalTextSchema,
    writer_number: z.int(),
    content_hash: z.string(),
    redactable_hash: z.string(),
    personal_data_hash: z.string(),
    prev_hash: z.string(),
  }),
  content: z.strictObject({
    salt: optionalTextSchema,
    subject: z.string(),
    text: z.string(),
    medium: optionalTextSchema,
    control_mark: optionalTextSchema,
    writer_role: optionalTextSchema,
    event: optionalJsonSchema,
    redaction_proofs: optionalJsonSchema,
  }),
  personal_data: z
    .strictObject({
      salt: z.string(),
      writer_id: optionalTextSchema,
      writer_name: optionalTextSchema,
      sender: optionalTextSchema,
      recipient: optionalTextSchema,
      flagged_names: optionalJsonSchema,
      changes: optionalJsonSchema,
    })
    .nullable(),
  hash: z.string(),
});

export type ExportedEntry = z.output<typeof exportedEntrySchema>;

/** A malformed column is exported as a string, which fails verification again. */
function exportJsonColumn(json: string | null): unknown {
  return json === null ? undefined : (parseJsonColumn(json) ?? json);
}

/** Absent values are undefined, which `JSON.stringify` omits. */
export function toExportedEntry(entry: StoredEntry): ExportedEntry {
  return {
    header: toCanonicalHeader(entry),
    content: {
      salt: entry.salt ?? undefined,
      subject: entry.subject,
      text: entry.text,
      medium: entry.medium ?? undefined,
      control_mark: entry.control_mark ?? undefined,
      writer_role: entry.writer_role ?? undefined,
      event: exportJsonColumn(entry.event),
      redaction_proofs: exportJsonColumn(entry.redaction_proofs),
    },
    personal_data:
      entry.personal_salt === null
        ? null
        : {
            salt: entry.personal_salt,
            writer_id: entry.writer_id ?? undefined,
            writer_name: entry.writer_name ?? undefined,
            sender: entry.sender ?? undefined,
            recipient: entry.recipient ?? undefined,
            flagged_names: exportJsonColumn(entry.flagged_names),
            changes: exportJsonColumn(entry.changes),
          },
    hash: entry.hash,
  };
}

/** A value with no canonical form, such as a lone surrogate, is stored as non-canonical JSON and fails verification. */
function importJsonValue(value: unknown): string | null {
  try {
    return toCanonicalJson(value ?? null);
  } catch {
    return JSON.stringify(value);
  }
}

export function toStoredEntry({
  header,
  content,
  personal_data: personalData,
  hash,
}: ExportedEntry): StoredEntry {
  return {
    ...header,
    kind: header.kind as LogEntryKind,
    corrects_id: header.corrects_id ?? null,
    hash,
    salt: content.salt ?? null,
    subject: content.subject,
    text: content.text,
    medium: content.medium ?? null,
    control_mark: content.control_mark ?? null,
    writer_role: content.writer_role ?? null,
    event: importJsonValue(content.event),
    redaction_proofs: importJsonValue(content.redaction_proofs),
    personal_salt: personalData?.salt ?? null,
    writer_id: personalData?.writer_id ?? null,
    writer_name: personalData?.writer_name ?? null,
    sender: personalData?.sender ?? null,
    recipient: personalData?.recipient ?? null,
    flagged_names: importJsonValue(personalData?.flagged_names),
    changes: importJsonValue(personalData?.changes),
  };
}
