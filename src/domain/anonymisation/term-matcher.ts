import { foldText } from '../input/text';
import { ANONYMISED_PLACEHOLDER, WORD_PATTERN } from '../log/log-entry';

/** The folded runs of letters and digits: "Müller," and "(MUELLER)" both give `['mueller']`. */
export function tokenizeText(text: string): string[] {
  return foldText(text.replaceAll(ANONYMISED_PLACEHOLDER, ' ')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Equal for two spellings of one term. */
export function toTermKey(term: string): string {
  return tokenizeText(term).join(' ');
}

export interface TermMatch {
  termKey: string;
  firstWordIndex: number;
  lastWordIndex: number;
}

export interface TermMatcher {
  findMatches: (text: string) => TermMatch[];
  /** Replaces each word that holds part of a term with the placeholder, one for one. */
  hideWords: (text: string) => string;
}

/** A term matches where its tokens follow each other, whatever separates them, and never inside a longer token. */
export function createTermMatcher(terms: Iterable<string>): TermMatcher {
  const isCompleteByPrefix = new Map<string, boolean>();
  for (const term of terms) {
    const tokens = tokenizeText(term);
    for (let tokenCount = 1; tokenCount <= tokens.length; tokenCount++) {
      const prefix = tokens.slice(0, tokenCount).join(' ');
      isCompleteByPrefix.set(prefix, isCompleteByPrefix.get(prefix) === true || tokenCount === tokens.length);
    }
  }
  // A log repeats few distinct words, and folding dominates the cost.
  const tokensByWord = new Map<string, string[]>();

  function findMatches(text: string): TermMatch[] {
    const matches: TermMatch[] = [];
    let partialMatches: TermMatch[] = [];
    text.match(WORD_PATTERN)?.forEach((word, wordIndex) => {
      let tokens = tokensByWord.get(word);
      if (!tokens) tokensByWord.set(word, (tokens = tokenizeText(word)));
      for (const token of tokens) {
        if (partialMatches.length === 0 && !isCompleteByPrefix.has(token)) continue;
        partialMatches = partialMatches
          .map((match) => ({ ...match, termKey: `${match.termKey} ${token}`, lastWordIndex: wordIndex }))
          .concat({ termKey: token, firstWordIndex: wordIndex, lastWordIndex: wordIndex })
          .filter(({ termKey }) => isCompleteByPrefix.has(termKey));
        matches.push(...partialMatches.filter(({ termKey }) => isCompleteByPrefix.get(termKey)));
      }
    });
    return matches;
  }

  function hideWords(text: string): string {
    const matches = findMatches(text);
    if (matches.length === 0) return text;
    const hiddenIndexes = new Set<number>();
    for (const match of matches) {
      for (let index = match.firstWordIndex; index <= match.lastWordIndex; index++) hiddenIndexes.add(index);
    }
    let wordIndex = 0;
    return text.replace(WORD_PATTERN, (word) =>
      hiddenIndexes.has(wordIndex++) ? ANONYMISED_PLACEHOLDER : word,
    );
  }

  return { findMatches, hideWords };
}

const CONTEXT_WORD_COUNT = 4;

/** The match with a few words on each side. */
export function formatMatchExcerpt(text: string, match: TermMatch): string {
  const words = text.match(WORD_PATTERN) ?? [];
  const start = Math.max(0, match.firstWordIndex - CONTEXT_WORD_COUNT);
  const end = match.lastWordIndex + 1 + CONTEXT_WORD_COUNT;
  return [start > 0 && '…', ...words.slice(start, end), end < words.length && '…'].filter(Boolean).join(' ');
}
