import { findPhoneNumbers } from '../../domain/anonymisation/find-contact-details';
import { findNamesInPhoneField, listPersonTokens } from '../../domain/anonymisation/name-words';
import { formatMatchExcerpt } from '../../domain/anonymisation/term-matcher';
import { addTermSource, createTermSources, isNameField } from '../../domain/anonymisation/term-sources';
import { parseInput } from '../../domain/input/parse-input';
import {
  createMentionFinder,
  isSameName,
  splitPersons,
  toSpellingKey,
} from '../../domain/personal-data/name-spellings';
import {
  personalDataQuerySchema,
  type NameSpelling,
  type PersonalDataSearchResult,
} from '../../domain/personal-data/personal-data';
import { createTimeSlicer, scaleStepProgress, type ProgressOptions } from '../../domain/progress';
import { scanEntryValues, type EntryValue } from '../anonymisation/entry-values';
import type { DatabaseReader } from '../database/schema';
import { listDeployments } from '../deployments/deployment-queries';
import { listProfiles } from '../profiles/profile-queries';

/** A value with a word of the searched name, or the phone number of a contact with one. */
interface Occurrence extends Pick<EntryValue, 'field' | 'value' | 'contactName'> {
  entry?: { id: string; subject: string };
}

/** True if the phone field can hold the number of someone other than `contactName`'s only person. */
export function isSharedPhoneField({
  value,
  contactName = '',
}: Pick<EntryValue, 'value' | 'contactName'>): boolean {
  return splitPersons(contactName).length > 1 || findNamesInPhoneField(value).length > 0;
}

async function listSpellings(
  name: string,
  occurrences: readonly Occurrence[],
  recordedTokens: ReadonlySet<string>,
  signal?: AbortSignal,
): Promise<NameSpelling[]> {
  const { countNameTokens, findMentions } = createMentionFinder(name, recordedTokens);
  const spellingsByKey = new Map<string, NameSpelling>();
  const lastEntryByKey = new Map<string, Occurrence['entry']>();

  function addSpelling(text: string, { entry }: Occurrence, example: string | null, phoneText = ''): void {
    if (countNameTokens(text) === 0) return;
    const key = toSpellingKey(text);
    const spelling: NameSpelling = spellingsByKey.get(key) ?? {
      key,
      text,
      entryCount: 0,
      example,
      phoneNumbers: [],
      isFullMatch: countNameTokens(text) === countNameTokens(name),
      isProposed: isSameName(text, name),
    };
    if (entry && lastEntryByKey.get(key)?.id !== entry.id) spelling.entryCount++;
    spelling.phoneNumbers.push(
      ...findPhoneNumbers(phoneText).filter((phoneNumber) => !spelling.phoneNumbers.includes(phoneNumber)),
    );
    spellingsByKey.set(key, spelling);
    lastEntryByKey.set(key, entry);
  }

  const slicer = createTimeSlicer(signal);
  for (const occurrence of occurrences) {
    const { field, value, contactName, entry } = occurrence;
    const subject = field === 'writer_name' ? null : (entry?.subject ?? null);
    if (isNameField(field))
      for (const person of splitPersons(value)) addSpelling(person, occurrence, subject, person);
    else
      for (const mention of findMentions(value))
        addSpelling(mention.text, occurrence, formatMatchExcerpt(value, mention));
    if (field === 'contact_phone' && contactName && !isSharedPhoneField(occurrence))
      addSpelling(contactName, occurrence, subject, value);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const getRank = ({ isProposed, isFullMatch, text }: NameSpelling): number =>
    // "Frau Koch" has no word that contradicts "Sabine Koch", and "Peter Koch" has one.
    isProposed ? 0 : isFullMatch ? 1 : 2 + listPersonTokens(text).length - countNameTokens(text);
  return [...spellingsByKey.values()]
    .map((spelling) => ({ spelling, rank: getRank(spelling) }))
    .sort(
      (first, second) => first.rank - second.rank || second.spelling.entryCount - first.spelling.entryCount,
    )
    .map(({ spelling }) => spelling);
}

/** Lists the spellings, in every log and the writer profiles, that can be the person. The user decides which are. */
export async function searchPersonalData(
  reader: DatabaseReader,
  nameInput: string,
  options: ProgressOptions = {},
): Promise<PersonalDataSearchResult> {
  const { name } = parseInput(personalDataQuerySchema, { name: nameInput });
  const { countNameTokens } = createMentionFinder(name);
  const termSources = createTermSources();
  const occurrences: Occurrence[] = [];
  for (const profile of await listProfiles(reader)) {
    termSources.personNames.add(profile.name);
    occurrences.push({ field: 'writer_name', value: profile.name });
  }
  const deployments = await listDeployments(reader);
  for (const [index, { id }] of deployments.entries()) {
    await scanEntryValues(
      reader,
      id,
      scaleStepProgress(options, index, deployments.length),
      (values, { seq, subject }) => {
        for (const { field, value, contactName, isGenerated } of values) {
          addTermSource(termSources, field, value, isGenerated);
          if (countNameTokens(value) > 0 || (contactName && countNameTokens(contactName) > 0))
            occurrences.push({ field, value, contactName, entry: { id: `${id}:${seq}`, subject } });
        }
      },
    );
  }
  const recordedTokens = new Set<string>();
  const slicer = createTimeSlicer(options.signal);
  for (const personName of termSources.personNames) {
    for (const token of listPersonTokens(personName)) recordedTokens.add(token);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const spellings = await listSpellings(name, occurrences, recordedTokens, options.signal);
  return { name, spellings, termSources, recordedTokens };
}
