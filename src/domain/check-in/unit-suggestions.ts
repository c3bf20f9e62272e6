import type { AnnouncedUnitFields } from '../entities/unit';
import { toPlateKey } from '../identity/plate-identity';
import { MAX_SHORT_TEXT_LENGTH } from '../input/field-schemas';
import { matchesSearchTerms, splitSearchTerms, toCompactKey, toSearchText } from '../input/text';
import { ANONYMISED_PLACEHOLDER } from '../log/log-entry';
import { listDesignatorSpellings, listEquivalentKeys } from './callsign-designators';
import { toCallsignKey } from './callsign-key';

export type SuggestedFields = Pick<
  AnnouncedUnitFields,
  'org_name' | 'callsign' | 'vehicles' | 'leaders' | 'subleaders' | 'crew' | 'home_station' | 'formation'
>;

/** Holds no contact and no notes, so it may go to the terminal. */
export interface UnitSuggestion extends SuggestedFields {
  /** The id of the announced unit, or of the earlier unit. */
  id: string;
  source: 'announced' | 'earlier';
}

const MIN_QUERY_LENGTH = 2;

function omitAnonymised(text: string | null): string | null {
  return text?.includes(ANONYMISED_PLACEHOLDER) ? null : text;
}

export function toUnitSuggestion(
  unit: SuggestedFields & { id: string },
  source: UnitSuggestion['source'],
): UnitSuggestion {
  return {
    id: unit.id,
    source,
    org_name: omitAnonymised(unit.org_name),
    callsign: omitAnonymised(unit.callsign),
    vehicles: unit.vehicles
      .map(({ type, plate, is_trailer }) => ({
        type: omitAnonymised(type) ?? '',
        plate: omitAnonymised(plate) ?? '',
        is_trailer,
      }))
      .filter(({ type, plate }) => type || plate),
    leaders: unit.leaders,
    subleaders: unit.subleaders,
    crew: unit.crew,
    home_station: omitAnonymised(unit.home_station),
    // A formation is assembled for one deployment.
    formation: source === 'announced' ? omitAnonymised(unit.formation) : null,
  };
}

/** One folded value a line, with a line break at both ends, so that a whole key can be matched as `\nkey\n`. */
export function buildSuggestionSearchText(unit: SuggestedFields): string {
  const values = [
    unit.callsign,
    toCallsignKey(unit.callsign ?? ''),
    unit.org_name,
    unit.home_station,
    unit.formation,
    ...unit.vehicles.flatMap(({ type, plate }) => [type, toCompactKey(type), plate, toPlateKey(plate)]),
  ];
  return toSearchText(`\n${values.filter(Boolean).join('\n')}\n`);
}

/** A search text matches if it contains every term of one alternative. Empty for a query that is too short or long. */
export function listQueryAlternatives(query: string): string[][] {
  const compactKey = toCompactKey(query);
  if (compactKey.length < MIN_QUERY_LENGTH || query.length > MAX_SHORT_TEXT_LENGTH) return [];
  const callsignKey = toCallsignKey(query) ?? compactKey;
  const spellings = /^[a-z]+ \d+$/.test(callsignKey) ? listDesignatorSpellings(callsignKey) : [];
  const callsignTerms = spellings.length > 0 ? spellings : listEquivalentKeys(callsignKey);
  return [splitSearchTerms(query), [compactKey], ...callsignTerms.map((term) => [term])];
}

/** The first `limit` suggestions that match a typed callsign, plate or home station. */
export function matchSuggestions(
  query: string,
  suggestions: readonly UnitSuggestion[],
  limit = 3,
): UnitSuggestion[] {
  const alternatives = listQueryAlternatives(query);
  return suggestions
    .filter((suggestion) => {
      const searchText = buildSuggestionSearchText(suggestion);
      return alternatives.some((terms) => matchesSearchTerms(searchText, terms));
    })
    .slice(0, limit);
}
