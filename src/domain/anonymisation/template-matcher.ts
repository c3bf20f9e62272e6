import { createTermMatcher, splitWords, tokenizeText, toTermKey } from './term-matcher';

/** Distinguishes the template text of a generated entry from its interpolated values. */
export interface TemplateMatcher {
  tokens: ReadonlySet<string>;
  /** `isTypedValue` is true for the key of a value that the text may quote, such as a requester named "High". */
  findWordIndexes: (text: string, isTypedValue: (termKey: string) => boolean) => Set<number>;
}

const SEPARATORS = new Set<string | undefined>(['·', '→', '–', undefined]);
/** `formatCount` joins a count and its noun into one word. */
const COUNT_PREFIX_PATTERN = /^\(?\d{1,5}\u00a0/;
/** Counts stay below 20,000; a larger number can be a phone number. */
const COUNT_OR_STRENGTH_PATTERN = /^(?:[1-9]\d{0,3}|1\d{4}|\d{1,4}(?:\/\d{1,4}){3})[,:]?$/;
const SEQ_PATTERN = /^[1-9]\d{0,5},?$/;

/**
 * A phrase of several words is template text at any position. A single word can also be a name, so it is template
 * text only at a template's positions: as a label, before or after a count, or as a whole value.
 */
export function createTemplateMatcher(phrases: readonly string[]): TemplateMatcher {
  const { findMatches } = createTermMatcher(phrases);

  function findLineIndexes(line: string, isTypedValue: (termKey: string) => boolean): Set<number> {
    const words = splitWords(line);
    const indexes = new Set<number>();
    for (const { termKey, firstWordIndex, lastWordIndex } of findMatches(line)) {
      const phrase = words.slice(firstWordIndex, lastWordIndex + 1).join(' ');
      if (toTermKey(phrase.replace(COUNT_PREFIX_PATTERN, '')) !== termKey) continue;
      const nextWord = words[lastWordIndex + 1];
      const hasSeveralWords = lastWordIndex > firstWordIndex;
      const isAtStart = SEPARATORS.has(words[firstWordIndex - 1]) || indexes.has(firstWordIndex - 1);
      const numberPattern = hasSeveralWords && phrase.endsWith('.') ? SEQ_PATTERN : COUNT_OR_STRENGTH_PATTERN;
      const hasNumber = numberPattern.test(nextWord ?? '');
      const isLabel = isAtStart && (hasNumber || phrase.endsWith(':'));
      const isValue = (nextWord === '→' || (isAtStart && SEPARATORS.has(nextWord))) && !isTypedValue(termKey);
      if (!hasSeveralWords && !isLabel && !isValue && !COUNT_PREFIX_PATTERN.test(phrase)) continue;
      for (let index = firstWordIndex; index <= lastWordIndex + Number(hasNumber); index++)
        indexes.add(index);
    }
    return indexes;
  }

  return {
    tokens: new Set(phrases.flatMap(tokenizeText)),
    findWordIndexes(text, isTypedValue) {
      const indexes = new Set<number>();
      let wordOffset = 0;
      for (const line of text.split('\n')) {
        for (const index of findLineIndexes(line, isTypedValue)) indexes.add(wordOffset + index);
        wordOffset += splitWords(line).length;
      }
      return indexes;
    },
  };
}
