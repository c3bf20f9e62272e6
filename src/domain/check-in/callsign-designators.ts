// A designator is the vehicle type before the number of a callsign, as "Engine" in "Engine 12" and "E" in "E12".
// Stored keys keep it as typed, and lookups add its other spellings.

/** The folded spellings of each vehicle type. */
const DESIGNATOR_GROUPS = [
  ['engine', 'eng', 'e'],
  ['ladder', 'lad', 'l'],
  ['truck', 'trk', 't'],
  ['tower', 'twr', 't'],
  ['tanker', 'tkr', 't'],
  ['water tender', 'tender', 'wt', 't'],
  ['quint', 'q'],
  ['rescue', 'res', 'r'],
  ['squad', 'sqd', 'sq'],
  ['medic', 'med', 'm'],
  ['ambulance', 'amb', 'a'],
  ['battalion chief', 'battalion', 'batt', 'bc', 'b'],
  ['brush', 'br', 'b'],
  ['boat', 'b'],
  ['hazmat', 'haz mat', 'hm'],
  ['utility', 'u'],
  ['rettungswagen', 'rtw'],
  ['krankentransportwagen', 'ktw'],
  ['notarzteinsatzfahrzeug', 'nef'],
  ['einsatzleitwagen', 'elw'],
  ['kommandowagen', 'kdow'],
  ['loeschgruppenfahrzeug', 'loeschfahrzeug', 'lf'],
  ['tankloeschfahrzeug', 'tlf'],
  ['drehleiter', 'dlk', 'dl'],
  ['ruestwagen', 'rw'],
  ['geraetewagen', 'gw'],
  ['geraetekraftwagen', 'gkw'],
  ['mannschaftstransportwagen', 'mtw'],
];

const DESIGNATOR_PATTERN = new RegExp(`(?<![^ :])(${DESIGNATOR_GROUPS.flat().join('|')})(?= \\d)`);
const CALLSIGN_PATTERN = new RegExp(`\\b(${DESIGNATOR_GROUPS.flat().join('|')})[ -]?0*(\\d+)`, 'g');
const QUERY_PATTERN = /^([a-z]+)[ .-]*0*(\d+)/;

function listGroups(designator: string | undefined): string[][] {
  return designator ? DESIGNATOR_GROUPS.filter((group) => group.includes(designator)) : [];
}

/**
 * `key`, which is or ends with a callsign key, with each spelling of its designator. An ambiguous one equals only
 * itself: "T1" may be Truck 1 or Tanker 1.
 */
export function listEquivalentKeys(key: string): string[] {
  const [group, otherGroup] = listGroups(DESIGNATOR_PATTERN.exec(key)?.[0]);
  if (!group || otherGroup) return [key];
  return group
    .filter((designator) => listGroups(designator).length === 1)
    .map((designator) => key.replace(DESIGNATOR_PATTERN, designator));
}

/**
 * The substrings that find the callsign at the start of the folded `query` with another designator, including ambiguous
 * ones. An abbreviation starts with a separator, so that "e 12" does not find "rescue 12".
 */
export function listDesignatorSpellings(query: string): string[] {
  const [, typedDesignator, number] = QUERY_PATTERN.exec(query) ?? [];
  return [...new Set(listGroups(typedDesignator).flat())]
    .flatMap((designator) => (designator.length > 3 ? designator : [` ${designator}`, `\n${designator}`]))
    .flatMap((prefix) => ['', ' ', '-'].map((separator) => prefix + separator + number));
}

/** For each search term, itself and the other spellings of a callsign that starts with it. */
export function expandDesignatorTerms(terms: readonly string[]): [term: string, ...spellings: string[]][] {
  return terms.map((term, index) => [term, ...listDesignatorSpellings(`${term} ${terms[index + 1] ?? ''}`)]);
}

function listDesignatorKeys(designator: string | undefined, number: string | undefined): string[] {
  return listGroups(designator).map(([name]) => `,${name}${number}`);
}

/** The callsigns in `foldedText`, each under the first spelling of its designator: "e-12" gives ",engine12". */
export function buildDesignatorKeys(foldedText: string): string | null {
  const keys = [...foldedText.matchAll(CALLSIGN_PATTERN)].flatMap(([, designator, number]) =>
    listDesignatorKeys(designator, number),
  );
  return [...new Set(keys)].join('') || null;
}

/** The substrings of `buildDesignatorKeys` that find the callsign at the start of the folded `query`. */
export function listQueryDesignatorKeys(query: string): string[] {
  const [, designator, number] = QUERY_PATTERN.exec(query) ?? [];
  return listDesignatorKeys(designator, number);
}
