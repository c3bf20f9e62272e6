import { sql } from 'kysely';
import {
  listQueryAlternatives,
  matchSuggestions,
  toUnitSuggestion,
  type UnitSuggestion,
} from '../../domain/check-in/unit-suggestions';
import { matchUnit } from '../../domain/identity/match-unit';
import { listQueryKeys, parseUnitIdentity, type UnitRecord } from '../../domain/identity/unit-identity';
import { createUnitIndex } from '../../domain/identity/unit-match-index';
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
  const candidates = rows
    .map(toUnit)
    .map((unit) => ({ ...toUnitSuggestion(unit, 'earlier'), org_id: unit.org_id }))
    .map((record) => ({ record, keys: listQueryKeys(parseUnitIdentity(record)) }))
    .filter(({ keys }) => keys.length > 0);
  if (candidates.length === 0) return [];
  const presentRows = await reader
    .selectFrom('units')
    .selectAll()
    .where('status', '!=', 'checked_out')
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('unit_keys')
        .select('unit_id')
        .where('unit_keys.deployment_id', '=', deploymentId)
        .where('key', 'in', [...new Set(candidates.flatMap(({ keys }) => keys))]),
    )
    .execute();
  const seenUnits = createUnitIndex<UnitRecord>(presentRows.map(toUnit));
  return candidates.flatMap(({ record }) => {
    if (matchUnit(record, seenUnits).verdict === 'match') return [];
    seenUnits.addUnit(record);
    const { org_id, ...suggestion } = record;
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
    ...(await listAnnouncedSuggestions(reader, deploymentId, alternatives, CANDIDATE_ROW_COUNT)),
    ...(await listEarlierSuggestions(reader, deploymentId, alternatives, CANDIDATE_ROW_COUNT)),
  ];
  // The search tables also match capabilities, contacts and notes, which a suggestion does not show.
  return matchSuggestions(query, candidates, SUGGESTION_COUNT);
}

/**
 * The suggestions that the terminal matches locally with `matchSuggestions`: expected units, then the newest earlier
 * ones.
 */
export async function listTerminalSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<UnitSuggestion[]> {
  return [
    ...(await listAnnouncedSuggestions(reader, deploymentId, undefined, TERMINAL_LIMIT_PER_SOURCE)),
    ...(await listEarlierSuggestions(reader, deploymentId, undefined, TERMINAL_LIMIT_PER_SOURCE)),
  ];
}
