import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { listDuplicateKeys } from '../../domain/check-in/duplicate-keys';
import {
  listQueryAlternatives,
  toUnitSuggestion,
  type UnitSuggestion,
} from '../../domain/check-in/unit-suggestions';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

const TERMINAL_LIMIT_PER_SOURCE = 300;

function buildSearchCondition(query: string): RawBuilder<SqlBool> {
  const alternatives = listQueryAlternatives(query).map((terms) =>
    sql.join(
      terms.map((term) => sql`instr(search_text, ${term})`),
      sql` AND `,
    ),
  );
  return sql`(${sql.join([sql`FALSE`, ...alternatives], sql` OR `)})`;
}

/** The latest stay of each identifiable unit that is not present in the deployment, newest first. */
async function listEarlierSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
  query: string | null,
  rowLimit: number,
): Promise<UnitSuggestion[]> {
  const rows = await reader
    .selectFrom('units')
    .selectAll('units')
    .where('voided_at', 'is', null)
    .where((eb) => eb('units.deployment_id', '!=', deploymentId).or('status', '=', 'checked_out'))
    .$if(query !== null, (builder) =>
      builder.where('id', 'in', (eb) =>
        eb
          .selectFrom('unit_search')
          .select('unit_id')
          .where(buildSearchCondition(query ?? '')),
      ),
    )
    .orderBy(sql`units.rowid`, 'desc')
    .limit(rowLimit)
    .execute();
  const candidates = rows.map(toUnit).map((unit) => {
    const suggestion = toUnitSuggestion(unit, 'earlier');
    return { suggestion, keys: listDuplicateKeys({ ...suggestion, org_id: unit.org_id }) };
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

/** What the terminal matches locally with `matchSuggestions`: expected units, then the newest earlier ones. */
export async function listTerminalSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<UnitSuggestion[]> {
  const announcedRows = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .limit(TERMINAL_LIMIT_PER_SOURCE)
    .execute();
  return [
    ...announcedRows.map((row) => toUnitSuggestion(toAnnouncedUnit(row), 'announced')),
    ...(await listEarlierSuggestions(reader, deploymentId, null, TERMINAL_LIMIT_PER_SOURCE)),
  ];
}
