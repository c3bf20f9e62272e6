import { foldText } from '../input/text';
import { ANONYMISED_PLACEHOLDER, WORD_PATTERN } from '../log/log-entry';
import { memoizeByText } from '../memoize-by-text';

/** The folded runs of letters and digits: "Müller," and "(MUELLER)" both give `['mueller']`. */
export function tokenizeText(text: string): string[] {
  return foldText(text.replaceAll(ANONYMISED_PLACEHOLDER, ' ')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Equal for two spellings of one term. */
export function toTermKey(term: string): string {
  return tokenizeText(term).join(' ');
}

/** The tokens that can be a name or part of one. */
export function listLetterTokens(text: string): string[] {
  return tokenizeText(text).filter((token) => !/\d/.test(token));
}

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function trimPunctuation(text: string): string {
  return text.match(/[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/u)?.[0] ?? '';
}

/** Indexes into `splitWords`, both inclusive. */
export interface WordRange {
  firstWordIndex: number;
  lastWordIndex: number;
}

export function collectWordIndexes(ranges: readonly WordRange[]): Set<number> {
  const indexes = new Set<number>();
  for (const { firstWordIndex, lastWordIndex } of ranges)
    for (let index = firstWordIndex; index <= lastWordIndex; index++) indexes.add(index);
  return indexes;
}

/** Replaces the words at `wordIndexes` with the placeholder, one for one. */
export function replaceWords(text: string, wordIndexes: ReadonlySet<number>): string {
  if (wordIndexes.size === 0) return text;
  let wordIndex = 0;
  return text.replace(WORD_PATTERN, (word) => (wordIndexes.has(wordIndex++) ? ANONYMISED_PLACEHOLDER : word));
}

interface TermMatch extends WordRange {
  termKey: string;
}

export interface TermMatcher {
  findMatches: (text: string) => TermMatch[];
  /** Replaces each word that holds part of a term with the placeholder, one for one. */
  redactWords: (text: string) => string;
}

/** A trie of tokens. `termKey` is set where a term ends. */
interface TermNode {
  termKey?: string;
  children: Map<string, TermNode>;
}

function buildTermTrie(terms: Iterable<string>): TermNode {
  const root: TermNode = { children: new Map() };
  for (const term of terms) {
    const tokens = tokenizeText(term);
    let node = root;
    for (const token of tokens) {
      const child = node.children.get(token) ?? { children: new Map() };
      node.children.set(token, child);
      node = child;
    }
    node.termKey = tokens.join(' ');
  }
  return root;
}

/** A term matches where its tokens follow each other, whatever separates them, and never inside a longer token. */
export function createTermMatcher(terms: Iterable<string>): TermMatcher {
  const root = buildTermTrie(terms);
  // A log repeats few distinct words, and folding dominates the cost.
  const tokenizeWord = memoizeByText(tokenizeText);

  function findMatches(text: string): TermMatch[] {
    const matches: TermMatch[] = [];
    const words = splitWords(text);
    let partialMatches: { node: TermNode; firstWordIndex: number }[] = [];
    // Index loops: in an interpreter, `for...of` allocates an iterator for each word.
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const tokens = tokenizeWord(words[wordIndex] as string);
      for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex++) {
        const token = tokens[tokenIndex] as string;
        if (partialMatches.length === 0 && !root.children.has(token)) continue;
        const candidates = partialMatches;
        candidates.push({ node: root, firstWordIndex: wordIndex });
        partialMatches = [];
        for (const { node: parent, firstWordIndex } of candidates) {
          const node = parent.children.get(token);
          if (!node) continue;
          if (node.termKey) matches.push({ termKey: node.termKey, firstWordIndex, lastWordIndex: wordIndex });
          if (node.children.size > 0) partialMatches.push({ node, firstWordIndex });
        }
      }
    }
    return matches;
  }

  return {
    findMatches,
    redactWords: memoizeByText((text) => replaceWords(text, collectWordIndexes(findMatches(text)))),
  };
}

const CONTEXT_WORD_COUNT = 4;

/** The match with a few words on each side. */
export function formatMatchExcerpt(text: string, match: WordRange): string {
  const words = splitWords(text);
  const start = Math.max(0, match.firstWordIndex - CONTEXT_WORD_COUNT);
  const end = match.lastWordIndex + 1 + CONTEXT_WORD_COUNT;
  return [start > 0 && '…', ...words.slice(start, end), end < words.length && '…'].filter(Boolean).join(' ');
}
