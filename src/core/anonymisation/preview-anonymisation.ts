import { deriveTerms, listGenitiveTerms, type Term } from '../../domain/anonymisation/derive-terms';
import { createTermMatcher, formatMatchExcerpt, toTermKey } from '../../domain/anonymisation/term-matcher';
import { addTermSource, createTermSources } from '../../domain/anonymisation/term-sources';
import { scaleProgress, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { listProfiles } from '../profiles/profile-queries';
import { scanEntryValues } from './entry-values';

export interface CountedTerm extends Term {
  /** The number of entries whose free text holds the term. */
  entryCount: number;
  example: string | null;
}

export async function countTerms(
  reader: DatabaseReader,
  deploymentId: string,
  terms: readonly Term[],
  options: ProgressOptions = {},
): Promise<CountedTerm[]> {
  const termsByKey = new Map<string, CountedTerm>(
    terms.map((term) => [toTermKey(term.text), { ...term, entryCount: 0, example: null }]),
  );
  const { findMatches } = createTermMatcher(termsByKey.keys());
  await scanEntryValues(reader, deploymentId, options, (values) => {
    const matchedTerms = new Set<CountedTerm>();
    for (const { value, isPersonalData } of values) {
      for (const match of isPersonalData ? [] : findMatches(value)) {
        const term = termsByKey.get(match.termKey) as CountedTerm;
        term.example ??= formatMatchExcerpt(value, match);
        matchedTerms.add(term);
      }
    }
    for (const term of matchedTerms) term.entryCount++;
  });
  return [...termsByKey.values()];
}

/** The proposed terms: those that need a decision first, then by frequency. */
export async function previewAnonymisation(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions = {},
): Promise<CountedTerm[]> {
  const sources = createTermSources();
  await scanEntryValues(reader, deploymentId, scaleProgress(options, 0, 0.5), (values) => {
    for (const { field, value } of values) addTermSource(sources, field, value);
  });
  const recordedKeys = new Set(deriveTerms(sources).map(({ text }) => toTermKey(text)));
  // Writers who wrote nothing here, and genitives, are listed only if the text mentions them.
  for (const { name } of await listProfiles(reader)) sources.personNames.add(name);
  const terms = deriveTerms(sources);
  const countedTerms = await countTerms(
    reader,
    deploymentId,
    [...listGenitiveTerms(terms), ...terms],
    scaleProgress(options, 0.5, 1),
  );
  const getRank = ({ entryCount, isSelected }: CountedTerm): number =>
    entryCount > 0 ? Number(isSelected) : 2;
  return countedTerms
    .filter(({ text, entryCount }) => entryCount > 0 || recordedKeys.has(toTermKey(text)))
    .sort((first, second) => getRank(first) - getRank(second) || second.entryCount - first.entryCount);
}
