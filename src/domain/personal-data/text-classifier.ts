import { deriveTerms } from '../anonymisation/derive-terms';
import { isSamePhoneNumber } from '../anonymisation/find-contact-details';
import { isPostToken } from '../anonymisation/name-words';
import { collectWordIndexes, createTermMatcher, listLetterTokens } from '../anonymisation/term-matcher';
import type { WordingMatcher } from '../anonymisation/wording-matcher';
import { createMentionFinder, type Mention } from './name-spellings';
import type { PersonalDataSearchResult } from './personal-data';

export interface TextClassifier {
  /** True if `text` has one of the person's spellings or phone numbers. */
  mentionsPerson: (text: string) => boolean;
  /** The words that name other people or are their contact details. */
  findOtherWordIndexes: (text: string, isGenerated: boolean) => Set<number>;
  /** True if `text` has only the app's wording and unit identifiers, and none of them is also another person's name. */
  isOperational: (text: string) => boolean;
}

export async function createTextClassifier(
  { name, spellings, termSources, recordedTokens }: PersonalDataSearchResult,
  spellingKeys: ReadonlySet<string>,
  wording: WordingMatcher,
  signal?: AbortSignal,
): Promise<TextClassifier> {
  const { findMentions } = createMentionFinder(name, recordedTokens);
  const isOwnMention = ({ key }: Pick<Mention, 'key'>): boolean => spellingKeys.has(key);
  const phoneNumbers = spellings.filter(isOwnMention).flatMap((spelling) => spelling.phoneNumbers);
  const { terms, correspondents } = await deriveTerms(termSources, signal);
  const ownNumberTerms = new Set(
    terms.filter(
      ({ kind, text }) => kind === 'number' && phoneNumbers.some((number) => isSamePhoneNumber(number, text)),
    ),
  );
  // Unlike anonymisation, this also hides a name that is a word of some callsign, except within that callsign.
  const otherTerms = [
    ...terms.filter((term) =>
      term.kind === 'name' ? !isPostToken(term.key) : term.isSelected && !ownNumberTerms.has(term),
    ),
    ...correspondents
      .filter(({ likelyType }) => likelyType === 'person')
      .flatMap((correspondent) => correspondent.terms.filter(({ isSelected }) => isSelected)),
  ];
  const ownNumberMatcher = createTermMatcher([...ownNumberTerms].map(({ key }) => key));
  const otherMatcher = createTermMatcher(otherTerms.map(({ key }) => key));
  const unitMatcher = createTermMatcher(
    [...termSources.unitIdentifiers].filter((text) => text.includes(' ')),
  );
  const unitTokens = new Set([...termSources.unitIdentifiers].flatMap(listLetterTokens));

  return {
    mentionsPerson: (text) =>
      findMentions(text).some(isOwnMention) ||
      (ownNumberTerms.size > 0 && /\d\d/.test(text) && ownNumberMatcher.findMatches(text).length > 0),
    findOtherWordIndexes(text, isGenerated) {
      const mentions = findMentions(text);
      const unitIndexes = collectWordIndexes(unitMatcher.findMatches(text));
      const indexes = collectWordIndexes(
        [...otherMatcher.findMatches(text), ...mentions.filter((mention) => !isOwnMention(mention))].filter(
          ({ firstWordIndex, lastWordIndex }) =>
            lastWordIndex > firstWordIndex || !unitIndexes.has(firstWordIndex),
        ),
      );
      const ownIndexes = collectWordIndexes([
        ...mentions.filter(isOwnMention),
        ...ownNumberMatcher.findMatches(text),
      ]);
      const wordingIndexes = isGenerated && indexes.size > 0 ? wording.findWordIndexes(text, () => true) : [];
      for (const index of [...ownIndexes, ...wordingIndexes]) indexes.delete(index);
      return indexes;
    },
    isOperational: (text) =>
      otherMatcher.findMatches(text).length === 0 &&
      listLetterTokens(text).every((token) => wording.tokens.has(token) || unitTokens.has(token)),
  };
}
