import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WORD_PATTERN } from '../log/log-entry';
import { createTermMatcher, tokenizeText, toTermKey } from './term-matcher';

const FRAGMENTS = ['Müller', 'MUELLER', 'Mu\u0308l\u00adler', 'von', 'ΟΔΟΣ', '7', '[anonymised]', '\u0301'];
const SEPARATORS = [' ', ' ', '\n', '-', ', ', ''];

function createTextArbitrary(maxLength) {
  return fc
    .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...SEPARATORS)), { maxLength })
    .map((parts) => parts.flat().join(''));
}

function listTokens(text) {
  return (text.match(WORD_PATTERN) ?? []).flatMap((word, wordIndex) =>
    tokenizeText(word).map((token) => ({ token, wordIndex })),
  );
}

test('findMatches returns each run of tokens that equals a term', () => {
  const termsArbitrary = fc.array(createTextArbitrary(3), { minLength: 3 });
  const property = fc.property(termsArbitrary, createTextArbitrary(10), (terms, text) => {
    const tokens = listTokens(text);
    const runs = tokens.flatMap((last, lastIndex) =>
      tokens.slice(0, lastIndex + 1).map((first, firstIndex) => ({
        termKey: tokens
          .slice(firstIndex, lastIndex + 1)
          .map(({ token }) => token)
          .join(' '),
        firstWordIndex: first.wordIndex,
        lastWordIndex: last.wordIndex,
      })),
    );
    const termKeys = terms.map(toTermKey);
    expect(createTermMatcher(terms).findMatches(text)).toEqual(
      runs.filter(({ termKey }) => termKeys.includes(termKey)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
