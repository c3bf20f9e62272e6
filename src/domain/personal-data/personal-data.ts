import * as z from 'zod';
import type { TermSources } from '../anonymisation/term-sources';
import { requiredShortTextSchema } from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import type { WriterProfile } from '../profiles/writer-profile';
import type { Timestamp } from '../time/timestamp';
import { toSpellingKey } from './name-spellings';

export const personalDataQuerySchema = z.object({
  name: requiredShortTextSchema.refine(
    (name) => toSpellingKey(name) !== '',
    createIssueOptions('value_invalid'),
  ),
});

/** A recorded name, or a name in a text, that shares a word with the searched one. */
export interface NameSpelling {
  key: string;
  text: string;
  entryCount: number;
  /** The subject of its first entry, or the words around it. Null for a writer or a profile. */
  example: string | null;
  /** Those that are recorded for this name alone. */
  phoneNumbers: string[];
  /** It has every word of the searched name. */
  isFullMatch: boolean;
  isProposed: boolean;
}

export interface PersonalDataSearchResult {
  name: string;
  /** The closest matches first. */
  spellings: NameSpelling[];
  termSources: TermSources;
  /** The folded words of all recorded names. */
  recordedTokens: Set<string>;
}

export type PersonRole = 'writer' | 'sender' | 'recipient' | 'contact' | 'mentioned';

/** A log entry that concerns the person, as it is exported. */
export interface PersonalDataRecord {
  seq: number;
  occurred_at: Timestamp;
  roles: PersonRole[];
  /** This and `text` are empty if the person only wrote the entry. */
  subject: string;
  text: string;
  /** The entry's other values that name the person or belong to them. */
  fields: { field: string; value: string }[];
}

export interface DeploymentRecords {
  id: string;
  name: string;
  started_at: Timestamp;
  records: PersonalDataRecord[];
}

export interface PersonalData {
  name: string;
  profiles: WriterProfile[];
  deployments: DeploymentRecords[];
  /** The records that the user excluded or did not review. */
  omitted_record_count: number;
}

export function countRecords({ deployments }: PersonalData): number {
  return deployments.reduce((recordCount, { records }) => recordCount + records.length, 0);
}
