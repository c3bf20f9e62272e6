import * as z from 'zod';
import { createTermMatcher, tokenizeText } from '../anonymisation/term-matcher';
import type { TermSources } from '../anonymisation/term-sources';
import { requiredShortTextSchema } from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { foldText } from '../input/text';
import { memoizeByText } from '../memoize-by-text';
import type { WriterProfile } from '../profiles/writer-profile';
import type { Timestamp } from '../time/timestamp';

export const personalDataQuerySchema = z.object({
  name: requiredShortTextSchema.refine(
    (name) => tokenizeText(name).length > 0,
    createIssueOptions('value_invalid'),
  ),
});

export type PersonRole = 'writer' | 'sender' | 'recipient' | 'contact' | 'mentioned';

interface PersonalDataField {
  field: string;
  value: string;
  /** Set for a unit's contact fields: whose they are. */
  contactName?: string;
}

/** A log entry that concerns the person. */
export interface PersonalDataRecord {
  seq: number;
  occurred_at: Timestamp;
  roles: PersonRole[];
  subject: string;
  text: string;
  /** The entry's other values that name the person or belong to them. */
  fields: PersonalDataField[];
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
}

export interface PersonalDataSearchResult extends PersonalData {
  /** The recorded names that contain `name`. More than one can mean several people. */
  matchingNames: string[];
  termSources: TermSources;
}

export function countRecords({ deployments }: PersonalData): number {
  return deployments.reduce((recordCount, { records }) => recordCount + records.length, 0);
}

/** Allows for middle names. Words that are further apart belong to two people. */
const MAX_INTERVENING_WORD_COUNT = 2;

/** True if `text` holds all words of `name` close together, in any order, so that "Test, Mara" finds "Mara Test". */
export function createNameMatcher(name: string): (text: string) => boolean {
  const nameTokens = new Set(tokenizeText(name));
  const { findMatches } = createTermMatcher(nameTokens);
  const [firstToken = ''] = nameTokens;
  return memoizeByText((text) => {
    // A substring search rejects most texts without splitting them into words.
    if (!foldText(text).includes(firstToken)) return false;
    const matches = findMatches(text);
    return matches.some(({ firstWordIndex: startIndex }) => {
      const endIndex = startIndex + nameTokens.size + MAX_INTERVENING_WORD_COUNT;
      const nearbyMatches = matches.filter(
        ({ firstWordIndex }) => firstWordIndex >= startIndex && firstWordIndex < endIndex,
      );
      return new Set(nearbyMatches.map(({ termKey }) => termKey)).size === nameTokens.size;
    });
  });
}

/** Equal for two names with the same words. */
export function toPersonKey(name: string): string {
  return tokenizeText(name).sort().join(' ');
}
