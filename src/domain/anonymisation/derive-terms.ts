import { listTextVariants } from '../language';
import { ANONYMISED_PLACEHOLDER } from '../log/log-entry';
import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { createTimeSlicer } from '../progress';
import { findPhoneNumbers } from './find-contact-details';
import { isPostToken, isTitleToken, listNameWords, listPersonTokens } from './name-words';
import { createTermMatcher, tokenizeText, toTermKey } from './term-matcher';
import type { TermSources } from './term-sources';

export interface Term {
  /** `toTermKey(text)`. */
  key: string;
  text: string;
  kind: 'name' | 'number';
  /** False for a name that also names a unit or a command post, and for a known number. */
  isSelected: boolean;
}

export type CorrespondentType = 'person' | 'post';

export interface Correspondent<CorrespondentTerm extends Term = Term> {
  key: string;
  text: string;
  likelyType: CorrespondentType;
  /** The log itself shows the type: the text is a recorded person, a unit, or consists of known post words. */
  isCertain: boolean;
  /** They apply only if the correspondent is a person. */
  terms: CorrespondentTerm[];
}

const CALLSIGN_PREFIXES = new Set(
  SEEDED_ORGANIZATIONS.flatMap(({ callsign_prefixes }) => callsign_prefixes.map(toTermKey)),
);
const DISTRICT_PATTERN = /\b(?:Landkreis|Kreis|Stadt|Gemeinde) \S+|\S+ County\b/g;

function listOrganizationNames(): string[] {
  return SEEDED_ORGANIZATIONS.flatMap(({ name, abbreviation, aliases }) => [
    ...listTextVariants(name),
    abbreviation,
    ...aliases,
  ]);
}

/** A known prefix and short digit groups, as in "Heros Bonn 22/51". "Florian Weber (S2)" is a person. */
function isCallsign(name: string): boolean {
  return CALLSIGN_PREFIXES.has(tokenizeText(name)[0] ?? '') && /\d[ /.-]\d/.test(name) && !/\d{4}/.test(name);
}

export function createTerm(text: string, isSelected = true): Term {
  return { key: toTermKey(text), text, kind: /^[+\d]|@/.test(text) ? 'number' : 'name', isSelected };
}

/** Adds the spellings that are separate tokens: the German genitive "Müllers", and "Muller" without umlaut dots. */
function listTermSpellings(term: Term): Term[] {
  if (!/^\p{L}{3,}$/u.test(term.text) || isPostToken(term.key)) return [term];
  return [...new Set([term.text, term.text.normalize('NFD').replaceAll('\u0308', '').normalize('NFC')])]
    .flatMap((text) => [text, `${text}s`])
    .map((text) => createTerm(text, term.isSelected));
}

const MAX_PAIRED_TOKEN_COUNT = 4;

/** Each two words of `name` in both orders, so that "Dr. Berg, Anna" is found in "Anna Berg". Empty for a numbered unit. */
function listNamePairs(name: string): string[] {
  if (/\b\d/.test(name) && findPhoneNumbers(name).length === 0) return [];
  const tokens = isCallsign(name) ? [] : listPersonTokens(name).slice(0, MAX_PAIRED_TOKEN_COUNT);
  return tokens.flatMap((first) =>
    tokens.filter((token) => token !== first).map((second) => `${first} ${second}`),
  );
}

/** One term for each key. It is selected if any of its spellings is. */
export function mergeTerms<MergedTerm extends Term>(terms: Iterable<MergedTerm>): MergedTerm[] {
  const termsByKey = new Map<string, MergedTerm>();
  for (const term of terms)
    if (term.key && !termsByKey.get(term.key)?.isSelected) termsByKey.set(term.key, term);
  return [...termsByKey.values()];
}

/** Each name, each word of it, and all numbers and email addresses. */
export async function deriveTerms(
  sources: TermSources,
  signal?: AbortSignal,
): Promise<{ terms: Term[]; correspondents: Correspondent[] }> {
  const slicer = createTimeSlicer(signal);

  async function mapTexts<Result>(
    texts: Iterable<string>,
    mapText: (text: string) => Result[],
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const text of texts) {
      results.push(...mapText(text));
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    return results;
  }

  // A person's full name that was typed into a callsign does not make its words operational.
  const { redactWords: redactFullNames } = createTermMatcher(
    await mapTexts(sources.personNames, listNamePairs),
  );
  const { redactWords: redactOrganizations } = createTermMatcher(listOrganizationNames());
  const listOperationalTokens = (text: string): string[] => tokenizeText(redactFullNames(text));
  const unitTokens = new Set(await mapTexts(sources.unitIdentifiers, listOperationalTokens));
  const contextTokens = new Set(await mapTexts(sources.contextNames, listOperationalTokens));
  const unitKeys = new Set(await mapTexts(sources.unitIdentifiers, (text) => [toTermKey(text)]));
  const personKeys = new Set(await mapTexts(sources.personNames, (name) => [toTermKey(name)]));
  const isPersonalToken = (token: string): boolean =>
    /\p{L}/u.test(token) && !isPostToken(token) && !unitTokens.has(token);

  function listNameTerms(name: string): Term[] {
    return [name, ...listNameWords(name)]
      .map((text) =>
        createTerm(
          text,
          !isCallsign(name) &&
            tokenizeText(text).some((token) => isTitleToken(token) || isPersonalToken(token)),
        ),
      )
      .flatMap(listTermSpellings);
  }

  function createCorrespondent(text: string): Correspondent {
    const key = toTermKey(text);
    const otherTokens = listPersonTokens(
      redactOrganizations(text.replace(DISTRICT_PATTERN, '')).replaceAll(ANONYMISED_PLACEHOLDER, ''),
    );
    const personalTokens = otherTokens.filter((token) => isPersonalToken(token) && !contextTokens.has(token));
    const isPost =
      unitKeys.has(key) || isCallsign(text) || (otherTokens.length === 0 && /[\p{L}\d]{2}/u.test(text));
    const isPerson = personKeys.has(key) && !isCallsign(text) && otherTokens.length > 0;
    return {
      key,
      text,
      likelyType:
        isPerson || (!isPost && (personalTokens.length > 0 || otherTokens.length === 0)) ? 'person' : 'post',
      isCertain: isPerson || isPost,
      terms: mergeTerms(
        [
          createTerm(text),
          ...listNameWords(text).map((word) => createTerm(word, personalTokens.includes(toTermKey(word)))),
        ].flatMap(listTermSpellings),
      ),
    };
  }

  const callsignNumbers = await mapTexts(sources.correspondents, (text) =>
    isCallsign(text) ? findPhoneNumbers(text) : [],
  );
  const knownNumbers = await mapTexts([...sources.knownNumbers, ...callsignNumbers], (text) => [
    createTerm(text, false),
  ]);
  const knownNumberKeys = new Set(knownNumbers.map(({ key }) => key));
  const correspondents = await mapTexts(sources.correspondents, (text) => [createCorrespondent(text)]);
  return {
    terms: mergeTerms([
      ...(await mapTexts(sources.personNames, listNameTerms)),
      ...(await mapTexts(sources.contactDetails, (text) => [createTerm(text)])),
      ...(await mapTexts(sources.otherNumbers, (text) => [
        createTerm(text, !knownNumberKeys.has(toTermKey(text))),
      ])),
      ...knownNumbers,
    ]),
    correspondents: [
      ...new Map(correspondents.map((correspondent) => [correspondent.key, correspondent])).values(),
    ],
  };
}
