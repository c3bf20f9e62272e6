import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { createTermMatcher, tokenizeText, toTermKey } from './term-matcher';
import type { TermSources } from './term-sources';

export interface Term {
  text: string;
  /** False for a term that also names a unit, an organization or a command post. */
  isSelected: boolean;
}

const COMMAND_POST_WORDS = `Leitstelle ILS Lagezentrum Einsatzleitung Einsatzleiter Einsatzabschnitt Abschnitt
  Abschnittsleitung Abschnittsleiter Führungsstelle Stab Krisenstab Bereitstellungsraum Meldekopf Einfahrt Technische
  Örtliche Zugführer Gruppenführer Logistik EL TEL ÖEL EA EAL BR Nord Süd Ost alle Einheiten dispatch control incident
  command commander post headquarters HQ EOC ICP operations logistics staging area sector division entrance all units`;
const TITLES_AND_PARTICLES =
  'Herr Frau Hr Fr Dr Prof Mr Mrs Ms von vom van der den die das de zu zur am im in und and of the';

const NON_PERSONAL_TOKENS = new Set(tokenizeText(`${COMMAND_POST_WORDS} ${TITLES_AND_PARTICLES}`));

function listOrganizationNames(): string[] {
  return SEEDED_ORGANIZATIONS.flatMap(({ name, abbreviation, aliases }) => [
    name.de,
    name.en,
    abbreviation,
    ...aliases,
  ]);
}

/** Adds "Schmitz/ 0171 1234567" for "Schmitz/0171 1234567", where the name is not a word of its own. */
function includeSeparatedNames(names: Iterable<string>): Set<string> {
  return new Set([...names].flatMap((name) => [name, name.replace(/(?<![\d ])(?=\+\d|0\d{3})/g, ' ')]));
}

/** Words with a digit, initials and the parts of an email address would also match strengths, dates and plates. */
function listNameWords(name: string): string[] {
  const words = name.replace(/\S*[@\d]\S*/g, ' ').match(/[\p{L}\p{M}'’]+/gu) ?? [];
  return words.filter((word) => word.length > 1);
}

const CALLSIGN_PREFIXES = new Set(
  SEEDED_ORGANIZATIONS.flatMap(({ callsign_prefixes }) => callsign_prefixes.map(toTermKey)),
);

/** A known prefix and short numbers, as in "Heros Bonn 22/51". */
function isCallsign(name: string): boolean {
  return CALLSIGN_PREFIXES.has(tokenizeText(name)[0] ?? '') && /\d/.test(name) && !/\d{4}/.test(name);
}

function isFullName(name: string): boolean {
  const words = listNameWords(name).filter((word) => !NON_PERSONAL_TOKENS.has(toTermKey(word)));
  return words.length > 1 && !/\d/.test(name);
}

/** Each name, each word of it, and all contact details. */
export function deriveTerms(sources: TermSources): Term[] {
  // A person's full name that was typed into a callsign does not make its words operational.
  const { hideWords: hideFullNames } = createTermMatcher([...sources.personNames].filter(isFullName));
  const listTokens = (texts: Iterable<string>): string[] =>
    [...texts].flatMap((text) => tokenizeText(hideFullNames(text)));
  const unitTokens = new Set([...NON_PERSONAL_TOKENS, ...listTokens(sources.unitIdentifiers)]);
  const contextTokens = new Set([...unitTokens, ...listTokens(sources.contextNames)]);
  const { hideWords: hideOrganizations } = createTermMatcher(listOrganizationNames());
  const termsByKey = new Map<string, Term>();

  function addTerm(text: string, isSelected: boolean): void {
    const key = toTermKey(text);
    if (key && !termsByKey.get(key)?.isSelected) termsByKey.set(key, { text, isSelected });
  }

  function addName(name: string, personalTokens: readonly string[]): void {
    for (const text of [name, ...listNameWords(name)]) {
      addTerm(
        text,
        !isCallsign(name) &&
          tokenizeText(text).some((token) => /\p{L}/u.test(token) && personalTokens.includes(token)),
      );
    }
  }

  for (const name of includeSeparatedNames(sources.personNames))
    addName(
      name,
      tokenizeText(name).filter((token) => !unitTokens.has(token)),
    );
  for (const name of includeSeparatedNames(sources.correspondents))
    addName(
      name,
      tokenizeText(hideOrganizations(name)).filter((token) => !contextTokens.has(token)),
    );
  for (const detail of sources.contactDetails) addTerm(detail, true);
  return [...termsByKey.values()];
}

/** The German genitive has no apostrophe, so "Müllers" is a token of its own. */
export function listGenitiveTerms(terms: readonly Term[]): Term[] {
  return terms
    .filter(({ text, isSelected }) => isSelected && /^\p{L}{3,}$/u.test(text))
    .map((term) => ({ ...term, text: `${term.text}s` }));
}
