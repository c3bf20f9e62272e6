import {
  createTerm,
  mergeTerms,
  type Correspondent,
  type CorrespondentType,
  type Term,
} from './derive-terms';
import { createTermMatcher, splitWords, trimPunctuation, type TermMatcher } from './term-matcher';

export interface CountedTerm extends Term {
  /** The number of entries whose free text holds the term; null for a word that the user tapped. */
  entryCount: number | null;
  example: string | null;
}

/** A typed text, or a typed part of a generated one, which anonymisation redacts instead of deleting it. */
export interface RemainingText {
  text: string;
  /** Of its first occurrence. */
  seq: number;
  /** True if no earlier text has one of its words. Terms apply to the whole log, so only such texts need a review. */
  hasNewWord: boolean;
}

export interface AnonymisationPreview {
  terms: CountedTerm[];
  /** Those whose type changes a remaining text, with the uncertain ones first. */
  correspondents: Correspondent<CountedTerm>[];
  texts: RemainingText[];
}

/** The user's decisions. Both records are by key. */
export interface TermSelection {
  correspondentTypes: Record<string, CorrespondentType>;
  overrides: Record<string, boolean>;
  addedTerms: CountedTerm[];
}

export const EMPTY_SELECTION: TermSelection = { correspondentTypes: {}, overrides: {}, addedTerms: [] };

function getOwnValue<Value>(values: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(values, key) ? values[key] : undefined;
}

/** Null while the user has yet to answer. */
export function getCorrespondentType(
  { key, isCertain, likelyType }: Correspondent,
  selection: TermSelection,
): CorrespondentType | null {
  return getOwnValue(selection.correspondentTypes, key) ?? (isCertain ? likelyType : null);
}

/** The terms as proposed, before `overrides`. An unanswered correspondent counts as its `likelyType`. */
export function listOfferedTerms(preview: AnonymisationPreview, selection: TermSelection): CountedTerm[] {
  const persons = preview.correspondents.filter(
    (correspondent) =>
      (getCorrespondentType(correspondent, selection) ?? correspondent.likelyType) === 'person',
  );
  const getRank = ({ kind, isSelected }: Term): number =>
    kind === 'name' ? Number(isSelected) : 3 - Number(isSelected);
  const proposedTerms = mergeTerms([...preview.terms, ...persons.flatMap(({ terms }) => terms)]).sort(
    (first, second) =>
      getRank(first) - getRank(second) || Number(second.entryCount) - Number(first.entryCount),
  );
  return mergeTerms([...selection.addedTerms, ...proposedTerms]);
}

export function isTermSelected(term: Term, selection: TermSelection): boolean {
  return getOwnValue(selection.overrides, term.key) ?? term.isSelected;
}

export function listSelectedTerms(preview: AnonymisationPreview, selection = EMPTY_SELECTION): CountedTerm[] {
  return listOfferedTerms(preview, selection).filter((term) => isTermSelected(term, selection));
}

export function setTermsSelected(
  selection: TermSelection,
  keys: readonly string[],
  isSelected: boolean,
): TermSelection {
  return {
    ...selection,
    overrides: { ...selection.overrides, ...Object.fromEntries(keys.map((key) => [key, isSelected])) },
  };
}

export function addTerm(selection: TermSelection, term: CountedTerm): TermSelection {
  return {
    ...setTermsSelected(selection, [term.key], true),
    addedTerms: mergeTerms([term, ...selection.addedTerms]),
  };
}

/** Deselects the terms that cover the word at `wordIndex` of `text`, or else adds a term that redacts it. */
export function toggleWord(
  selection: TermSelection,
  matcher: TermMatcher,
  text: string,
  wordIndex: number,
): TermSelection {
  const listCoveringKeys = ({ findMatches }: TermMatcher): string[] =>
    findMatches(text)
      .filter(
        ({ firstWordIndex, lastWordIndex }) => firstWordIndex <= wordIndex && wordIndex <= lastWordIndex,
      )
      .map(({ termKey }) => termKey);
  const selectedKeys = listCoveringKeys(matcher);
  if (selectedKeys.length > 0) return setTermsSelected(selection, selectedKeys, false);
  // A second tap restores the whole number or name that the first one deselected.
  const { overrides } = selection;
  const deselectedKeys = listCoveringKeys(
    createTermMatcher(Object.keys(overrides).filter((key) => !overrides[key])),
  );
  if (deselectedKeys.length > 0) return setTermsSelected(selection, deselectedKeys, true);
  const words = splitWords(text);
  // A house number or an initial alone would also redact times and strengths, so the term includes a neighbor.
  const isAmbiguous = /^(?:\d{1,4}[a-z]?|[a-z])$/i.test(trimPunctuation(words[wordIndex] ?? ''));
  const startIndex = isAmbiguous ? Math.max(0, wordIndex - 1) : wordIndex;
  const term = createTerm(
    trimPunctuation(words.slice(startIndex, startIndex + (isAmbiguous ? 2 : 1)).join(' ')),
  );
  return addTerm(selection, { ...term, entryCount: null, example: null });
}
