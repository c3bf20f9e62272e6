import { createTerm, deriveTerms, type Term } from '../../domain/anonymisation/derive-terms';
import type { TemplateMatcher } from '../../domain/anonymisation/template-matcher';
import { createTermMatcher, formatMatchExcerpt } from '../../domain/anonymisation/term-matcher';
import type { AnonymisationPreview, CountedTerm } from '../../domain/anonymisation/term-selection';
import { createTermSources } from '../../domain/anonymisation/term-sources';
import { createTimeSlicer, scaleProgress, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { listProfiles } from '../profiles/profile-queries';
import { createLogTemplateMatcher } from './log-templates';
import { collectLogTexts, listRemainingTexts, type LogText } from './log-texts';

const SCAN_PROGRESS_FRACTION = 0.7;

/** Returns a function that adds its occurrences outside template text to one of `terms`. */
async function createTermCounter(
  logTexts: readonly LogText[],
  terms: readonly Term[],
  templateMatcher: TemplateMatcher,
  options: ProgressOptions,
): Promise<(term: Term) => CountedTerm> {
  const { onProgress, signal } = scaleProgress(options, SCAN_PROGRESS_FRACTION, 1);
  const slicer = createTimeSlicer(signal);
  const { findMatches } = createTermMatcher(terms.map(({ key }) => key));
  const occurrencesByKey = new Map<string, { example: string; seqs: Set<number> }>();
  for (const [textIndex, { text, seqs, isGenerated }] of logTexts.entries()) {
    const matches = findMatches(text);
    const templateIndexes =
      isGenerated && matches.length > 0 ? templateMatcher.findWordIndexes(text, () => true) : null;
    for (const match of matches) {
      if (templateIndexes?.has(match.firstWordIndex) && templateIndexes.has(match.lastWordIndex)) continue;
      const occurrences = occurrencesByKey.get(match.termKey) ?? {
        example: formatMatchExcerpt(text, match),
        seqs: new Set(),
      };
      for (const seq of seqs) occurrences.seqs.add(seq);
      occurrencesByKey.set(match.termKey, occurrences);
    }
    if (!slicer.isExpired()) continue;
    onProgress?.(textIndex / logTexts.length);
    await slicer.yieldToEventLoop();
  }
  return (term) => {
    const { example = null, seqs } = occurrencesByKey.get(term.key) ?? {};
    return { ...term, entryCount: seqs?.size ?? 0, example };
  };
}

export async function countTerm(
  reader: DatabaseReader,
  deploymentId: string,
  text: string,
  options: ProgressOptions = {},
): Promise<CountedTerm> {
  const term = createTerm(text);
  const templateMatcher = createLogTemplateMatcher();
  const logTexts = await collectLogTexts(
    reader,
    deploymentId,
    templateMatcher,
    scaleProgress(options, 0, SCAN_PROGRESS_FRACTION),
  );
  return (await createTermCounter(logTexts, [term], templateMatcher, options))(term);
}

export async function previewAnonymisation(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions = {},
): Promise<AnonymisationPreview> {
  const sources = createTermSources();
  const templateMatcher = createLogTemplateMatcher();
  const logTexts = await collectLogTexts(
    reader,
    deploymentId,
    templateMatcher,
    scaleProgress(options, 0, SCAN_PROGRESS_FRACTION),
    sources,
  );
  for (const { name } of await listProfiles(reader)) sources.personNames.add(name);
  const { terms, correspondents } = await deriveTerms(sources, options.signal);
  const allTerms = terms.concat(correspondents.flatMap((correspondent) => correspondent.terms));
  const addOccurrences = await createTermCounter(logTexts, allTerms, templateMatcher, options);
  return {
    terms: terms.map(addOccurrences),
    correspondents: correspondents
      .map((correspondent) => ({ ...correspondent, terms: correspondent.terms.map(addOccurrences) }))
      .filter((correspondent) => correspondent.terms.some(({ entryCount }) => entryCount !== 0))
      .sort((first, second) => Number(first.isCertain) - Number(second.isCertain)),
    texts: await listRemainingTexts(logTexts, templateMatcher, options.signal),
  };
}
