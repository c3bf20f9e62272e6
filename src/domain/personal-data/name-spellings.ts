import { isParticleToken, isTitleToken, listPersonTokens } from '../anonymisation/name-words';
import { splitWords, tokenizeText, trimPunctuation, type WordRange } from '../anonymisation/term-matcher';
import { foldText, toBaseLetters } from '../input/text';
import { memoizeByText } from '../memoize-by-text';

/** Equal for two spellings with the same words in any order. Numbers are ignored. */
export function toSpellingKey(name: string): string {
  return tokenizeText(name.replace(/\d/g, ' ')).sort().join(' ');
}

/** True if `spelling` equals `name`, or adds only a title or a post to a full name. */
export function isSameName(spelling: string, name: string): boolean {
  const nameTokens = listPersonTokens(name).sort();
  return (
    toSpellingKey(spelling) === toSpellingKey(name) ||
    (nameTokens.length > 1 && nameTokens.join() === listPersonTokens(spelling).sort().join())
  );
}

const PERSON_SEPARATOR_PATTERN =
  /([/\\;&|(\n]|\+(?! ?\d)| (?:und|oder|sowie|bzw\.?|[uo]\.|i\. ?V\.|and|or|-|–) )/i;

/** The persons of a name field: "Eva Lang / Karl Roth" has two; "Lang, Eva (Zugführerin) / 0171 123" has one. */
export function splitPersons(value: string): string[] {
  const persons: string[] = [];
  let separator = '';
  value.split(PERSON_SEPARATOR_PATTERN).forEach((part, index) => {
    const hasPerson = (text: string): boolean => listPersonTokens(text).length > 0;
    if (index % 2 === 1) separator = part;
    else if (index === 0 || (hasPerson(part) && persons.some(hasPerson))) persons.push(part);
    else persons.push(persons.pop() + separator + part);
  });
  return persons
    .flatMap((person) => {
      const parts = person.split(',');
      return parts.some((part) => listPersonTokens(part).length > 1) &&
        parts.every((part) => listPersonTokens(part).length > 0)
        ? parts
        : person;
    })
    .map((person) => person.trim());
}

export interface Mention extends WordRange {
  text: string;
  key: string;
}

export interface MentionFinder {
  /** The number of the searched name's words in `text`. It ignores umlaut dots and a genitive "s". */
  countNameTokens: (text: string) => number;
  /** Each occurrence of a word of the searched name, with the adjacent words that can belong to the same name. */
  findMentions: (text: string) => Mention[];
}

const MAX_MIDDLE_NAME_COUNT = 2;

/** False if punctuation ends the name after `word`. A title and an initial end with a dot. */
function canContinueName(word: string): boolean {
  return (
    /[\p{L}\p{M}]$|^\p{L}\.$/u.test(word) || (word.endsWith('.') && tokenizeText(word).every(isTitleToken))
  );
}

/** `recordedTokens` are the words of all recorded names; they distinguish "Hans Peter Meier" from "Anruf Peter Meier". */
export function createMentionFinder(
  name: string,
  recordedTokens: ReadonlySet<string> = new Set(),
): MentionFinder {
  const nameTokens = [...new Set(tokenizeText(name).map(toBaseLetters))];
  const distinctiveTokens = nameTokens.filter(
    (token) => token.length > 1 && !isTitleToken(token) && !isParticleToken(token),
  );
  const searchedTokens = distinctiveTokens.length > 0 ? distinctiveTokens : nameTokens;

  const countNameTokens = memoizeByText((text) => {
    const baseText = toBaseLetters(foldText(text));
    // A substring search rejects most texts without splitting them.
    if (!searchedTokens.some((token) => baseText.includes(token))) return 0;
    const tokens = new Set([...tokenizeText(baseText), ...tokenizeText(baseText.replace(/\d/g, ' '))]);
    return searchedTokens.filter((token) => tokens.has(token) || tokens.has(`${token}s`)).length;
  });

  function findRange(words: readonly string[], startIndex: number): WordRange {
    const getWord = (index: number): string => words[index] ?? '';
    const isCapitalized = (index: number): boolean => /^\p{Lu}\D*$/u.test(getWord(index));
    const countTokensUpTo = (index: number): number =>
      countNameTokens(words.slice(startIndex, index + 1).join(' '));
    const hasPreviousWord = isCapitalized(startIndex - 1) && canContinueName(getWord(startIndex - 1));
    const hasNextWord = (index: number): boolean =>
      canContinueName(getWord(index)) && isCapitalized(index + 1);
    let lastWordIndex = startIndex;
    for (let index = startIndex + 1; index <= lastWordIndex + 1 + MAX_MIDDLE_NAME_COUNT; index++) {
      // "Müller, Anna" is one name, and "Peter Müller, Anna Schmidt" are two.
      const isInverted =
        index === startIndex + 1 &&
        getWord(startIndex).endsWith(',') &&
        !(hasPreviousWord && hasNextWord(index));
      if (!canContinueName(getWord(index - 1)) && !isInverted) break;
      if (countTokensUpTo(index) > countTokensUpTo(lastWordIndex)) lastWordIndex = index;
      else if (isInverted || !(isCapitalized(index) || /^(?:von|van|de|der|zu)$/.test(getWord(index)))) break;
    }
    const isFullName = countTokensUpTo(lastWordIndex) > 1;
    const isRecorded = (index: number): boolean =>
      tokenizeText(getWord(index)).some((token) => recordedTokens.has(token));
    const includesPrevious = hasPreviousWord && (!isFullName || isRecorded(startIndex - 1));
    const includesNext =
      hasNextWord(lastWordIndex) && (isRecorded(lastWordIndex + 1) || (!isFullName && !includesPrevious));
    return {
      firstWordIndex: startIndex - Number(includesPrevious),
      lastWordIndex: lastWordIndex + Number(includesNext),
    };
  }

  function findMentions(text: string): Mention[] {
    if (countNameTokens(text) === 0) return [];
    const mentions: Mention[] = [];
    let wordOffset = 0;
    for (const words of text.split('\n').map(splitWords)) {
      for (let index = 0; index < words.length; index++) {
        if (countNameTokens(words[index] as string) === 0) continue;
        const { firstWordIndex, lastWordIndex } = findRange(words, index);
        const spelling = trimPunctuation(words.slice(firstWordIndex, lastWordIndex + 1).join(' '));
        mentions.push({
          text: spelling,
          key: toSpellingKey(spelling),
          firstWordIndex: wordOffset + firstWordIndex,
          lastWordIndex: wordOffset + lastWordIndex,
        });
        index = lastWordIndex;
      }
      wordOffset += words.length;
    }
    return mentions;
  }

  return { countNameTokens, findMentions: memoizeByText(findMentions) };
}
