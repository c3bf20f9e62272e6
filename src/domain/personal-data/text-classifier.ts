import { deriveTerms } from '../anonymisation/derive-terms';
import { isSamePhoneNumber } from '../anonymisation/find-contact-details';
import { isPostToken } from '../anonymisation/name-words';
import type { TemplateMatcher } from '../anonymisation/template-matcher';
import { collectWordIndexes, createTermMatcher, listLetterTokens } from '../anonymisation/term-matcher';
import { createMentionFinder, type Mention } from './name-spellings';
import type { PersonalDataSearchResult } from './personal-data';

export interface TextClassifier {
  /** True if `text` has one of the person's spellings or phone numbers. */
  mentionsPerson: (text: string) => boolean;
  /** The indexes of the words in `text` that are names or contact details of third parties. */
  findThirdPartyWordIndexes: (text: string, isGenerated: boolean) => Set<number>;
  /** True if `text` has only template text and unit identifiers, and none of them is also another person's name. */
  isOperational: (text: string) => boolean;
}

export async function createTextClassifier(
  { name, spellings, termSources, recordedTokens }: PersonalDataSearchResult,
  spellingKeys: ReadonlySet<string>,
  templateMatcher: TemplateMatcher,
  signal?: AbortSignal,
): Promise<TextClassifier> {
  const { findMentions } = createMentionFinder(name, recordedTokens);
  const isDataSubjectMention = ({ key }: Pick<Mention, 'key'>): boolean => spellingKeys.has(key);
  const phoneNumbers = spellings.filter(isDataSubjectMention).flatMap((spelling) => spelling.phoneNumbers);
  const { terms, correspondents } = await deriveTerms(termSources, signal);
  const subjectNumberTerms = new Set(
    terms.filter(
      ({ kind, text }) =>
        kind === 'number' && phoneNumbers.some((phoneNumber) => isSamePhoneNumber(phoneNumber, text)),
    ),
  );
  // Unlike anonymisation, this also redacts a name that is a word of some callsign, except within that callsign.
  const thirdPartyTerms = [
    ...terms.filter((term) =>
      term.kind === 'name' ? !isPostToken(term.key) : term.isSelected && !subjectNumberTerms.has(term),
    ),
    ...correspondents
      .filter(({ likelyType }) => likelyType === 'person')
      .flatMap((correspondent) => correspondent.terms.filter(({ isSelected }) => isSelected)),
  ];
  const subjectNumberMatcher = createTermMatcher([...subjectNumberTerms].map(({ key }) => key));
  const thirdPartyMatcher = createTermMatcher(thirdPartyTerms.map(({ key }) => key));
  const unitMatcher = createTermMatcher(
    [...termSources.unitIdentifiers].filter((text) => text.includes(' ')),
  );
  const unitTokens = new Set([...termSources.unitIdentifiers].flatMap(listLetterTokens));

  return {
    mentionsPerson: (text) =>
      findMentions(text).some(isDataSubjectMention) ||
      (subjectNumberTerms.size > 0 && /\d\d/.test(text) && subjectNumberMatcher.findMatches(text).length > 0),
    findThirdPartyWordIndexes(text, isGenerated) {
      const mentions = findMentions(text);
      const unitIndexes = collectWordIndexes(unitMatcher.findMatches(text));
      const indexes = collectWordIndexes(
        [
          ...thirdPartyMatcher.findMatches(text),
          ...mentions.filter((mention) => !isDataSubjectMention(mention)),
        ].filter(
          ({ firstWordIndex, lastWordIndex }) =>
            lastWordIndex > firstWordIndex || !unitIndexes.has(firstWordIndex),
        ),
      );
      const subjectIndexes = collectWordIndexes([
        ...mentions.filter(isDataSubjectMention),
        ...subjectNumberMatcher.findMatches(text),
      ]);
      const templateIndexes =
        isGenerated && indexes.size > 0 ? templateMatcher.findWordIndexes(text, () => true) : [];
      for (const index of [...subjectIndexes, ...templateIndexes]) indexes.delete(index);
      return indexes;
    },
    isOperational: (text) =>
      thirdPartyMatcher.findMatches(text).length === 0 &&
      listLetterTokens(text).every((token) => templateMatcher.tokens.has(token) || unitTokens.has(token)),
  };
}
