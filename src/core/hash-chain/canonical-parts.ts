import canonicalize from 'canonicalize';
import type { LogHeader } from '../../domain/log/log-entry';
import type { StoredEntry } from './stored-entries';

// The three parts of an entry in RFC 8785 form. Their keys are fixed and listed in sorted order, and their nested
// values are stored in canonical form, so verification concatenates strings instead of sorting each entry's keys.

export type ContentColumns = Pick<
  StoredEntry,
  'control_mark' | 'event' | 'medium' | 'salt' | 'subject' | 'text' | 'writer_role'
>;
type PersonalColumns = Pick<
  StoredEntry,
  'changes' | 'flagged_names' | 'recipient' | 'personal_salt' | 'sender' | 'writer_id' | 'writer_name'
>;

/** Null stays null, because a part omits such a key. */
export function toCanonicalJson(value: unknown): string | null {
  return value === null ? null : (canonicalize(value) ?? null);
}

function serializeMember(key: string, value: string | number | null): string {
  return value === null ? '' : `,"${key}":${JSON.stringify(value)}`;
}

function serializeJsonMember(key: string, json: string | null): string {
  return json === null ? '' : `,"${key}":${json}`;
}

/** `JSON.stringify` keeps this key order and omits undefined values. */
export function toCanonicalHeader(
  header: LogHeader,
): Omit<LogHeader, 'corrects_id'> & { corrects_id?: string } {
  return {
    content_hash: header.content_hash,
    corrects_id: header.corrects_id ?? undefined,
    deployment_id: header.deployment_id,
    id: header.id,
    kind: header.kind,
    occurred_at: header.occurred_at,
    personal_data_hash: header.personal_data_hash,
    prev_hash: header.prev_hash,
    redactable_hash: header.redactable_hash,
    seq: header.seq,
    ts: header.ts,
    writer_number: header.writer_number,
  };
}

export function serializeHeader(header: LogHeader): string {
  return JSON.stringify(toCanonicalHeader(header));
}

export function serializeContent(content: ContentColumns): string {
  const members =
    serializeMember('control_mark', content.control_mark) +
    serializeJsonMember('event', content.event) +
    serializeMember('medium', content.medium) +
    serializeMember('salt', content.salt) +
    serializeMember('subject', content.subject) +
    serializeMember('text', content.text) +
    serializeMember('writer_role', content.writer_role);
  return `{${members.slice(1)}}`;
}

export function serializePersonalData(personalData: PersonalColumns): string {
  const members =
    serializeJsonMember('changes', personalData.changes) +
    serializeJsonMember('flagged_names', personalData.flagged_names) +
    serializeMember('recipient', personalData.recipient) +
    serializeMember('salt', personalData.personal_salt) +
    serializeMember('sender', personalData.sender) +
    serializeMember('writer_id', personalData.writer_id) +
    serializeMember('writer_name', personalData.writer_name);
  return `{${members.slice(1)}}`;
}
