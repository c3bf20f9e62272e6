import { listEquivalentKeys } from '../check-in/callsign-designators';
import { PREFIX_BY_ABBREVIATION, toCallsignKey } from '../check-in/callsign-key';
import { toBaseLetters, toCompactKey } from '../input/text';
import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { hasCommonItem, type Agreement } from './agreement';

/** "Fl. Sinzig 01/44-1" has the prefix "florian", the name "sinzig" and the digit groups 01, 44 and 1. */
export interface CallsignIdentity {
  prefix: string | null;
  /** The possible interpretations of the letters after the prefix. `['']` if there are none. */
  names: string[];
  digitGroups: string[];
}

/** Bergwacht or Bundeswehr. */
const AMBIGUOUS_ABBREVIATION = 'bw';

/** An organization's name or abbreviation maps to its usual radio prefix: "DRK Bonn" is "Rotkreuz Bonn". */
const PREFIX_BY_SPELLING = new Map<string, string>([
  ...PREFIX_BY_ABBREVIATION,
  ...SEEDED_ORGANIZATIONS.flatMap(({ callsign_prefixes, name, abbreviation, aliases }) => {
    const prefixes = callsign_prefixes.flatMap((prefix: string) => toCallsignKey(prefix) ?? []);
    const [usualPrefix] = prefixes;
    if (!usualPrefix) return [];
    return [name.de, abbreviation, ...aliases, ...callsign_prefixes]
      .map(toCompactKey)
      .filter((spelling) => spelling !== AMBIGUOUS_ABBREVIATION)
      .map((spelling): [string, string] => [spelling, prefixes.includes(spelling) ? spelling : usualPrefix]);
  }),
]);
const PREFIX_SPELLINGS = [...PREFIX_BY_SPELLING.keys()];
const MAX_PREFIX_TOKEN_COUNT = 3;
/** A shorter number identifies no unit without its name, and is not read as several groups. */
const MIN_DISTINCT_DIGIT_COUNT = 3;

/**
 * A radio prefix can follow an organization's name, as in "DRK Rotkreuz Bonn". What follows
 * a radio prefix is a name, also if it is spelled like an organization: "Florian RD" is Rendsburg.
 */
function splitPrefix(tokens: string[]): { prefix: string | null; remainder: string } {
  for (let tokenCount = Math.min(MAX_PREFIX_TOKEN_COUNT, tokens.length - 1); tokenCount > 0; tokenCount--) {
    const prefix = PREFIX_BY_SPELLING.get(tokens.slice(0, tokenCount).join(''));
    if (!prefix) continue;
    const remainder = tokens.slice(tokenCount).join(' ');
    return { prefix, remainder: remainder.slice(remainder.startsWith(prefix) ? prefix.length : 0).trim() };
  }
  return { prefix: null, remainder: tokens.join(' ') };
}

/** "floriansinzig" can be a name, or a prefix and a name without a space. */
function listNameCandidates(name: string): string[] {
  const spellings = PREFIX_SPELLINGS.filter((spelling) => name.startsWith(spelling));
  return [name, ...spellings.map(({ length }) => name.slice(length))];
}

/** Null for an empty callsign or a placeholder. */
export function parseCallsign(callsign: string): CallsignIdentity | null {
  const key = toCallsignKey(callsign);
  if (!key) return null;
  const { prefix, remainder: typedKey } = splitPrefix(key.split(' '));
  const [canonicalKey = typedKey] = listEquivalentKeys(typedKey);
  const names = [...new Set([typedKey, canonicalKey])].map((text) => text.replace(/[\d ]/g, ''));
  return {
    prefix,
    names: prefix ? names : names.flatMap(listNameCandidates),
    digitGroups: callsign.normalize('NFKC').match(/\d+/g) ?? [],
  };
}

/** Whether `text` starts with a radio prefix such as "Florian", as opposed to an organization's name. */
export function hasRadioPrefix(text: string): boolean {
  const [firstToken = ''] = (toCallsignKey(text) ?? '').split(' ');
  return PREFIX_BY_SPELLING.get(firstToken) === firstToken;
}

function trimZeros(digits: string): string {
  return digits.replace(/^0+(?=\d)/, '');
}

/** Whether `digits` is `groups` typed without separators: "1441" or "014401" for 1/44-1. */
function isUnseparatedNumber([digits = '', ...otherGroups]: string[], groups: string[]): boolean {
  if (otherGroups.length > 0 || digits.length < MIN_DISTINCT_DIGIT_COUNT) return false;
  return [groups, groups.map(trimZeros), groups.map((group) => group.padStart(2, '0'))].some(
    (spelling) => trimZeros(spelling.join('')) === trimZeros(digits),
  );
}

function isSameNumber(first: string[], second: string[]): boolean {
  return (
    first.map(trimZeros).join() === second.map(trimZeros).join() ||
    isUnseparatedNumber(first, second) ||
    isUnseparatedNumber(second, first)
  );
}

/** The groups without the optional running number: 1/44 for 1/44-1. */
function getNumberStem(digitGroups: string[]): string[] | null {
  return digitGroups.length > 2 ? digitGroups.slice(0, -1) : null;
}

function isNumberStem(first: string[], second: string[]): boolean {
  const stem = getNumberStem(second);
  return stem !== null && isSameNumber(first, stem);
}

function hasDistinctNumber({ digitGroups }: CallsignIdentity): boolean {
  return digitGroups.join('').length >= MIN_DISTINCT_DIGIT_COUNT;
}

function isNumberOnly(callsign: CallsignIdentity): boolean {
  return callsign.names.includes('') && hasDistinctNumber(callsign);
}

/** `name` without its optional parts: "Bad" and umlaut dots. Münster and Munster are two towns, so it is no `equal`. */
function toBaseName(name: string): string {
  return toBaseLetters(name.replace(/^bad(?=...)/, ''));
}

/** `similar` if they differ only in the prefix, the grouping of digits or the name's spelling, or lack a name or running number. */
export function compareCallsigns(first: CallsignIdentity | null, second: CallsignIdentity | null): Agreement {
  if (!first || !second) return 'unknown';
  const [firstGroups, secondGroups] = [first.digitGroups, second.digitGroups];
  const hasOtherPrefix = Boolean(first.prefix && second.prefix && first.prefix !== second.prefix);
  // Every organization has a "1", so only a longer number suggests a mistyped prefix.
  if (hasOtherPrefix && !(hasDistinctNumber(first) && hasDistinctNumber(second))) return 'different';
  if (!hasCommonItem(first.names, second.names)) {
    const isNameMissing = isNumberOnly(first) || isNumberOnly(second);
    const hasSameBaseName = hasCommonItem(first.names.map(toBaseName), second.names.map(toBaseName));
    return (isNameMissing || hasSameBaseName) && isSameNumber(firstGroups, secondGroups)
      ? 'similar'
      : 'different';
  }
  if (isSameNumber(firstGroups, secondGroups)) return hasOtherPrefix ? 'similar' : 'equal';
  const isSimilar =
    firstGroups.join('') === secondGroups.join('') ||
    isNumberStem(firstGroups, secondGroups) ||
    isNumberStem(secondGroups, firstGroups);
  return isSimilar ? 'similar' : 'different';
}

const ANY_NAME = '*';

/** Without separators and zeros, so that every spelling of a number has the same key. */
function buildKeys(keyType: 'callsign' | 'stem', names: string[], digitGroups: string[] | null): string[] {
  if (!digitGroups) return [];
  const digits = digitGroups.join('').replaceAll('0', '');
  return names.map((name) => `${keyType}:${toBaseName(name)}:${digits}`);
}

export function listCallsignIndexKeys(callsign: CallsignIdentity): string[] {
  const { names, digitGroups } = callsign;
  return [
    ...buildKeys('callsign', hasDistinctNumber(callsign) ? [...names, ANY_NAME] : names, digitGroups),
    ...buildKeys('stem', names, getNumberStem(digitGroups)),
  ];
}

/** Every callsign that is equal or similar to `callsign` has one of these among its index keys. */
export function listCallsignQueryKeys(callsign: CallsignIdentity): string[] {
  const { names, digitGroups } = callsign;
  return [
    ...buildKeys('callsign', [...names, isNumberOnly(callsign) ? ANY_NAME : ''], digitGroups),
    ...buildKeys('callsign', names, getNumberStem(digitGroups)),
    ...buildKeys('stem', names, digitGroups),
  ];
}
