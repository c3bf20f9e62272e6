import { sql } from 'kysely';
import { listEquivalentKeys } from '../../domain/check-in/callsign-designators';
import { listDuplicateKeys } from '../../domain/check-in/duplicate-keys';
import {
  listQueryAlternatives,
  matchSuggestions,
  toUnitSuggestion,
  type UnitSuggestion,
} from '../../domain/check-in/unit-suggestions';
import { listExpectedUnits } from '../announced-units/announced-unit-queries';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { buildAlternativesCondition } from '../database/search-conditions';

const TERMINAL_LIMIT_PER_SOURCE = 300;
const SUGGESTION_COUNT = 5;
/** Several rows can be stays of the same unit. */
const CANDIDATE_ROW_COUNT = 30;

/** The latest stay of each identifiable unit that is not present in the deployment, newest first. */
async function listEarlierSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
  alternatives: string[][] | undefined,
  rowLimit: number,
): Promise<UnitSuggestion[]> {
  const rows = await reader
    .selectFrom('units')
    .selectAll('units')
    .where('voided_at', 'is', null)
    .where((eb) => eb('units.deployment_id', '!=', deploymentId).or('status', '=', 'checked_out'))
    .$if(alternatives !== undefined, (builder) =>
      builder.where('id', 'in', (eb) =>
        eb
          .selectFrom('unit_search')
          .select('unit_id')
          .where(buildAlternativesCondition(alternatives ?? [])),
      ),
    )
    .orderBy(sql`units.rowid`, 'desc')
    .limit(rowLimit)
    .execute();
  const candidates = rows.map(toUnit).map((unit) => {
    const suggestion = toUnitSuggestion(unit, 'earlier');
    return {
      suggestion,
      keys: listDuplicateKeys({ ...suggestion, org_id: unit.org_id }).flatMap(listEquivalentKeys),
    };
  });
  const presentKeys = await reader
    .selectFrom('unit_keys')
    .select('key')
    .where('deployment_id', '=', deploymentId)
    .where(
      'key',
      'in',
      candidates.flatMap(({ keys }) => keys),
    )
    .execute();
  const seenKeys = new Set(presentKeys.map(({ key }) => key));
  return candidates.flatMap(({ suggestion, keys }) => {
    if (keys.length === 0 || keys.some((key) => seenKeys.has(key))) return [];
    for (const key of keys) seenKeys.add(key);
    return suggestion;
  });
}

async function listAnnouncedSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
  alternatives: string[][] | undefined,
  limit: number,
): Promise<UnitSuggestion[]> {
  const { items } = await listExpectedUnits(reader, deploymentId, { alternatives, limit });
  return items.map((unit) => toUnitSuggestion(unit, 'announced'));
}

/** The expected units, then the earlier ones, that match a partly typed callsign or plate. */
export async function searchUnitSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
  query: string,
): Promise<UnitSuggestion[]> {
  const alternatives = listQueryAlternatives(query);
  if (alternatives.length === 0) return [];
  const candidates = [
    ...(await listAnnouncedSuggestions(reader, deploymentId, alternatives, SUGGESTION_COUNT)),
    ...(await listEarlierSuggestions(reader, deploymentId, alternatives, CANDIDATE_ROW_COUNT)),
  ];
  // `unit_search` also matches contacts and notes, which a suggestion does not show.
  return matchSuggestions(query, candidates, SUGGESTION_COUNT);
}

/** What the terminal matches locally with `matchSuggestions`: expected units, then the newest earlier ones. */
export async function listTerminalSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<UnitSuggestion[]> {
  return [
    ...(await listAnnouncedSuggestions(reader, deploymentId, undefined, TERMINAL_LIMIT_PER_SOURCE)),
    ...(await listEarlierSuggestions(reader, deploymentId, undefined, TERMINAL_LIMIT_PER_SOURCE)),
  ];
}
