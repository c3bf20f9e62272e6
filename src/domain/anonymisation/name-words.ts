import { tokenizeText, toTermKey } from './term-matcher';

const POST_WORDS = `Leitstelle ILS Lagezentrum Lage Einsatz Einsatzleitung Einsatzleiter Einsatzleiterin Einsatzabschnitt
  Abschnitt Abschnittsleitung Abschnittsleiter Abschnittsleiterin Führungsstelle Stab Krisenstab Sachgebiet
  Bereitstellungsraum Meldekopf Einfahrt Technische Örtliche Integrierte Zugführer Zugführerin Gruppenführer
  Gruppenführerin Fachberater Logistik Versorgung Personal Presse Landkreis Kreis Stadt Gemeinde EL TEL ÖEL EA EAL BR
  Nord Süd Ost alle Einheiten dispatch control incident command commander post headquarters HQ EOC ICP operations
  logistics planning staging area sector section branch division entrance task force strike team county city all units
  north south east`;
const TITLES =
  `Herr Herrn Herren Frau Hr Hrn Fr Familie Fam Ehepaar Eheleute Kamerad Kameradin Kollege Kollegin Dr Prof Mr
  Mrs Ms Mx Miss Capt Captain Lieutenant Sgt Sergeant`.split(/\s+/);
const PARTICLES = 'von vom van der den die das de zu zur am im in und and of the';

const POST_TOKENS = new Set(tokenizeText(POST_WORDS));
const TITLE_TOKENS = new Set(TITLES.map(toTermKey));
const PARTICLE_TOKENS = new Set(tokenizeText(PARTICLES));

export function isPostToken(token: string): boolean {
  return POST_TOKENS.has(token);
}

export function isTitleToken(token: string): boolean {
  return TITLE_TOKENS.has(token);
}

export function isParticleToken(token: string): boolean {
  return PARTICLE_TOKENS.has(token);
}

/**
 * The words of `name` without titles and particles. Words with a digit, initials and the parts of an email address
 * would also match strengths, dates and plates; but "Schmitz/0171 1234567" gives "Schmitz".
 */
export function listNameWords(name: string): string[] {
  const separatedName = name.replace(/(?<![\d ])(?=\+\d|0\d{3})/g, ' ');
  const words =
    separatedName.replace(/\S*[@\d]\S*|['’]s(?!\p{L})/gu, ' ').match(/[\p{L}\p{M}'’]{2,}/gu) ?? [];
  return words.filter((word) => !isTitleToken(toTermKey(word)) && !isParticleToken(toTermKey(word)));
}

/** The folded words that can name a person: "Zugführer Dr. Tom Berg" gives `['tom', 'berg']`. */
export function listPersonTokens(name: string): string[] {
  return listNameWords(name)
    .map(toTermKey)
    .filter((token) => !isPostToken(token));
}

function createTitledNamePattern(titles: readonly string[], name: string): RegExp {
  const title = String.raw`(?:${titles.join('|')})(?:\.[ \u00a0]*|[ \u00a0]+)`;
  const particle = '(?:von|vom|van|de|der|den|zu|al|el|da|di|le|la)[ -]';
  return new RegExp(String.raw`\b(?:${title})+["„“(]?(?:${particle})*${name}`, 'gu');
}

/** In capitals or in lower case, these are plate prefixes, vehicle types and ordinary words. */
const CASE_SENSITIVE_TITLES = ['Hr', 'Fr', 'Ms', 'Miss'];
const TITLE_SPELLINGS = TITLES.flatMap((title) =>
  CASE_SENSITIVE_TITLES.includes(title)
    ? [title, String.raw`(?:${title.toUpperCase()}|${title.toLowerCase()})(?=\.)`]
    : [title, title.toUpperCase(), title.toLowerCase()],
);
/** Excludes the rest of a plate, as in "MR AB 123". */
const CAPITALIZED_NAME = String.raw`(?![A-Z]{2} ?\d)\p{Lu}[\p{L}'’-]+`;
const LOWERCASE_NAME = String.raw`\p{Ll}[\p{L}-]+`;
const TITLED_NAME_PATTERNS = [
  createTitledNamePattern(
    TITLE_SPELLINGS,
    String.raw`(?:\p{Lu}\.[ -]?){0,2}${CAPITALIZED_NAME}(?: (?:\p{Lu}\. |von |van |de )?${CAPITALIZED_NAME}){0,2}`,
  ),
  createTitledNamePattern(['herr', 'herrn', 'frau', 'dr', 'mr', 'mrs', 'Mr', 'Mrs'], LOWERCASE_NAME),
];
const UNCERTAIN_NAME_PATTERN = createTitledNamePattern(
  ['Herr', 'Herrn', 'Frau', 'Hr', 'Fr', 'hr', 'fr', 'Dr', 'Fam'],
  LOWERCASE_NAME,
);

/** Names with their title, such as "Frau Dr. Lenz". */
export function findTitledNames(text: string): string[] {
  return TITLED_NAME_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
}

/** A title before a word in lower case, which is a name in "Frau lenz" and a verb in "eine Frau meldet". */
export function findUncertainNames(text: string): string[] {
  return text.match(UNCERTAIN_NAME_PATTERN) ?? [];
}

/** A capitalized word that is no label of a phone number. */
const NAME_IN_PHONE_PATTERN =
  /(?<!\p{L})(?!(?:Tel|Telefon|Handy|Mobile?|Festnetz|Funk|Kanal|Privat|Wache|Keine?|Unbekannt|Phone|Cell|Radio|Office|Ext|None|Unknown)(?!\p{L}))\p{Lu}\p{Ll}{2,}/gu;

export function findNamesInPhoneField(value: string): string[] {
  return value.match(NAME_IN_PHONE_PATTERN) ?? [];
}
