import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { sql } from 'kysely';
import { normalizeText } from '../../domain/input/text';
import {
  ANONYMISED_PLACEHOLDER,
  ARCHIVE_EVENT_TYPE,
  type ChainHead,
  type EntityChange,
  type LogEntryKind,
  type LogEvent,
  type LogHeader,
} from '../../domain/log/log-entry';
import { PERSONAL_FIELDS } from '../../domain/log/logged-fields';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { Timestamp } from '../../domain/time/timestamp';
import { applyChanges } from '../database/entity-rows';
import type { DatabaseReader, DatabaseTransaction } from '../database/schema';
import type { CryptoProvider } from '../ports/crypto-provider';
import { serializeContent, serializeHeader, serializePersonalData, toCanonicalJson } from './canonical-parts';
import { computeRedactableHash } from './redaction';
import { getChainHead, type StoredEntry } from './stored-entries';
import { indexEntries, insertEntries } from './write-entries';

export type EntryAuthor = Pick<WriterProfile, 'id' | 'name' | 'role'>;

export interface LogEntryDraft {
  /** Defaults to `auto`. */
  kind?: LogEntryKind;
  /** Automatic text never quotes `contact_name`, `contact_phone` or `notes`. */
  subject: string;
  text: string;
  /** With the real values: personal ones are moved to `personal_data.changes`. */
  event: LogEvent;
  /** Defaults to the time of recording. */
  occurred_at?: Timestamp;
  sender?: string | null;
  recipient?: string | null;
  medium?: string | null;
  control_mark?: string | null;
  corrects_id?: string | null;
  flagged_names?: readonly string[];
  /** Defaults to the active writer. */
  writer?: EntryAuthor;
}

export interface AppendedEntry extends ChainHead {
  id: string;
}

interface AppendTarget {
  transaction: DatabaseTransaction;
  cryptoProvider: CryptoProvider;
  deploymentId: string;
  now: Timestamp;
  writer: EntryAuthor;
  previous: ChainHead;
}

const SALT_BYTE_COUNT = 16;

/**
 * The chain head that the next entry links to. If the log lacks the checkpoint, that is the checkpoint, so the break
 * stays visible.
 */
export async function findAppendPosition(
  reader: DatabaseReader,
  deploymentId: string,
  checkpoint: ChainHead | undefined,
): Promise<ChainHead> {
  const head = await getChainHead(reader, deploymentId);
  if (!checkpoint || (checkpoint.hash === head.hash && checkpoint.seq === head.seq)) return head;
  const checkpointEntry = await reader
    .selectFrom('log_entries')
    .select('hash')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', checkpoint.seq)
    .executeTakeFirst();
  return checkpointEntry?.hash === checkpoint.hash
    ? head
    : { seq: Math.max(head.seq, checkpoint.seq), hash: checkpoint.hash };
}

async function getWriterNumber(
  reader: DatabaseReader,
  deploymentId: string,
  writerId: string,
): Promise<number> {
  const { rows } = await sql<{ writer_number: number }>`
    SELECT coalesce(
      (SELECT writer_number FROM log_entries WHERE deployment_id = ${deploymentId} AND seq =
        (SELECT min(seq) FROM log_personal_data WHERE deployment_id = ${deploymentId} AND writer_id = ${writerId})),
      (SELECT max(writer_number) + 1 FROM log_entries WHERE deployment_id = ${deploymentId})
    ) AS writer_number`.execute(reader);
  return rows[0]?.writer_number ?? 1;
}

function splitPersonalValues(changes: readonly EntityChange[]): {
  maskedChanges: object[];
  personalChanges: object[];
} {
  const personalChanges: object[] = [];
  const maskedChanges = changes.map((change) => {
    const personalValues = Object.entries(change.field_values).filter(
      ([field, value]) => PERSONAL_FIELDS.has(field) && value !== null,
    );
    if (personalValues.length === 0) return change;
    const { entity_type, entity_id } = change;
    personalChanges.push({ entity_type, entity_id, field_values: Object.fromEntries(personalValues) });
    const placeholders = Object.fromEntries(personalValues.map(([field]) => [field, ANONYMISED_PLACEHOLDER]));
    return { ...change, field_values: { ...change.field_values, ...placeholders } };
  });
  return { maskedChanges, personalChanges };
}

function buildEntry(
  target: AppendTarget,
  draft: LogEntryDraft,
  writer: EntryAuthor,
  writerNumber: number,
): StoredEntry {
  const { computeSha256, createRandomBytes, createUuid } = target.cryptoProvider;
  const { maskedChanges, personalChanges } = splitPersonalValues(draft.event.changes);
  const correspondentFields = (['sender', 'recipient'] as const).filter((field) => draft[field]);
  const content = {
    salt: bytesToHex(createRandomBytes(SALT_BYTE_COUNT)),
    subject: draft.subject,
    text: draft.text,
    medium: draft.medium ?? null,
    control_mark: draft.control_mark ?? null,
    writer_role: writer.role,
    event: toCanonicalJson({
      ...draft.event,
      changes: maskedChanges,
      correspondent_fields: correspondentFields.length > 0 ? correspondentFields : undefined,
    }),
  };
  const personalData = {
    personal_salt: bytesToHex(createRandomBytes(SALT_BYTE_COUNT)),
    writer_id: writer.id,
    writer_name: writer.name,
    sender: draft.sender ?? null,
    recipient: draft.recipient ?? null,
    flagged_names: toCanonicalJson(draft.flagged_names?.length ? draft.flagged_names : null),
    changes: toCanonicalJson(personalChanges.length > 0 ? personalChanges : null),
  };
  const header: LogHeader = {
    id: createUuid(),
    deployment_id: target.deploymentId,
    seq: target.previous.seq + 1,
    ts: target.now,
    occurred_at: draft.occurred_at ?? target.now,
    kind: draft.kind ?? 'auto',
    corrects_id: draft.corrects_id ?? null,
    writer_number: writerNumber,
    content_hash: computeSha256(serializeContent(content)),
    redactable_hash: computeRedactableHash(content, computeSha256),
    personal_data_hash: computeSha256(serializePersonalData(personalData)),
    prev_hash: target.previous.hash,
  };
  // noble computes this hash and the provider verifies it, so two implementations must agree on every entry.
  const hash = bytesToHex(sha256(utf8ToBytes(header.prev_hash + serializeHeader(header))));
  return { ...header, ...content, ...personalData, hash, redaction_proofs: null };
}

/** Sorts keys, omits undefined values and normalizes text, so that the rows equal what a replay of the entry gives. */
function normalizeDraft(draft: LogEntryDraft): LogEntryDraft {
  const json = JSON.stringify(draft, (_key, value: unknown) =>
    typeof value === 'string' ? normalizeText(value) : value,
  );
  return JSON.parse(toCanonicalJson(JSON.parse(json)) as string);
}

/** Called by `runCommandTransaction` only. */
export async function appendLogEntry(target: AppendTarget, rawDraft: LogEntryDraft): Promise<AppendedEntry> {
  const { transaction, deploymentId } = target;
  const draft = normalizeDraft(rawDraft);
  const writer = draft.writer ?? target.writer;
  const entry = buildEntry(
    target,
    draft,
    writer,
    await getWriterNumber(transaction, deploymentId, writer.id),
  );
  await insertEntries(transaction, [entry]);
  await indexEntries(transaction, [entry]);
  await applyChanges(transaction, deploymentId, draft.event.changes);
  if (draft.event.type === ARCHIVE_EVENT_TYPE) {
    await transaction
      .updateTable('deployments')
      .set({ master_hash: entry.hash })
      .where('id', '=', deploymentId)
      .execute();
  }
  return { id: entry.id, seq: entry.seq, hash: entry.hash };
}
