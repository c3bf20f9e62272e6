import { deriveTerms, listGenitiveTerms, type Term } from '../../domain/anonymisation/derive-terms';
import { createTermMatcher, formatMatchExcerpt, toTermKey } from '../../domain/anonymisation/term-matcher';
import { addTermSource, createTermSources, type TermSources } from '../../domain/anonymisation/term-sources';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { listProfiles } from '../profiles/profile-queries';
import { scanEntryValues } from './entry-values';

export interface CountedTerm extends Term {
  /** The number of entries whose free text holds the term. */
  entryCount: number;
  example: string | null;
}

/** Each distinct text that anonymisation redacts instead of deleting it, in order of first occurrence. */
type SeqsByText = Map<string, number[]>;

const SCAN_PROGRESS_FRACTION = 0.8;

async function collectTexts(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions,
  sources?: TermSources,
): Promise<SeqsByText> {
  const seqsByText: SeqsByText = new Map();
  await scanEntryValues(
    reader,
    deploymentId,
    scaleProgress(options, 0, SCAN_PROGRESS_FRACTION),
    (values, { seq }) => {
      for (const { field, value, isPersonalData } of values) {
        if (sources) addTermSource(sources, field, value);
        if (isPersonalData) continue;
        const seqs = seqsByText.get(value);
        if (seqs) seqs.push(seq);
        else seqsByText.set(value, [seq]);
      }
    },
  );
  return seqsByText;
}

async function countTermsInTexts(
  seqsByText: SeqsByText,
  terms: readonly Term[],
  options: ProgressOptions,
): Promise<CountedTerm[]> {
  const { onProgress, signal } = scaleProgress(options, SCAN_PROGRESS_FRACTION, 1);
  const slicer = createTimeSlicer(signal);
  const termsByKey = new Map(terms.map((term) => [toTermKey(term.text), term]));
  const { findMatches } = createTermMatcher(termsByKey.keys());
  const occurrencesByKey = new Map<string, { example: string; seqs: Set<number> }>();
  let textCount = 0;
  for (const [text, seqs] of seqsByText) {
    for (const match of findMatches(text)) {
      const occurrences = occurrencesByKey.get(match.termKey) ?? {
        example: formatMatchExcerpt(text, match),
        seqs: new Set(),
      };
      for (const seq of seqs) occurrences.seqs.add(seq);
      occurrencesByKey.set(match.termKey, occurrences);
    }
    textCount++;
    if (!slicer.isExpired()) continue;
    onProgress?.(textCount / seqsByText.size);
    await slicer.yieldToEventLoop();
  }
  return [...termsByKey].map(([key, term]) => {
    const { example = null, seqs } = occurrencesByKey.get(key) ?? {};
    return { ...term, entryCount: seqs?.size ?? 0, example };
  });
}

export async function countTerms(
  reader: DatabaseReader,
  deploymentId: string,
  terms: readonly Term[],
  options: ProgressOptions = {},
): Promise<CountedTerm[]> {
  return countTermsInTexts(await collectTexts(reader, deploymentId, options), terms, options);
}

/** The proposed terms: those that need a decision first, then by frequency. */
export async function previewAnonymisation(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions = {},
): Promise<CountedTerm[]> {
  const sources = createTermSources();
  const seqsByText = await collectTexts(reader, deploymentId, options, sources);
  const recordedKeys = new Set(deriveTerms(sources).map(({ text }) => toTermKey(text)));
  // Writers who wrote nothing here, and genitives, are listed only if the text mentions them.
  for (const { name } of await listProfiles(reader)) sources.personNames.add(name);
  const terms = deriveTerms(sources);
  const countedTerms = await countTermsInTexts(seqsByText, [...listGenitiveTerms(terms), ...terms], options);
  const getRank = ({ entryCount, isSelected }: CountedTerm): number =>
    entryCount > 0 ? Number(isSelected) : 2;
  return countedTerms
    .filter(({ text, entryCount }) => entryCount > 0 || recordedKeys.has(toTermKey(text)))
    .sort((first, second) => getRank(first) - getRank(second) || second.entryCount - first.entryCount);
}
