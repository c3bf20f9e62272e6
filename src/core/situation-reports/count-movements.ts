import { sql } from 'kysely';
import { UNDO_EVENT_TYPE } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';

export interface Movements {
  arrivalCount: number;
  dispatchCount: number;
  departureCount: number;
}

interface StatusChange {
  unitId: string;
  eventType: string;
  status: string | null;
  /** Set only by a change that starts a deployed period, not by a new task for a unit that is already out. */
  deployedSince: string | null;
}

/**
 * Counts what was recorded after `afterSeq`, so a backdated arrival appears in exactly one report. Undone changes and
 * voided units do not count.
 */
export async function countMovements(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq: number,
): Promise<Movements> {
  const { rows } = await sql<StatusChange>`
    SELECT units.id AS unitId, event ->> 'type' AS eventType, change.value ->> '$.field_values.status' AS status,
      change.value ->> '$.field_values.deployed_since' AS deployedSince
    FROM log_entries
    CROSS JOIN json_each(event, '$.changes') AS change
    CROSS JOIN units ON units.id = change.value ->> 'entity_id'
    WHERE log_entries.deployment_id = ${deploymentId} AND seq > ${afterSeq}
      AND instr(event, '"status":') AND json_valid(event) AND change.type = 'object' AND voided_at IS NULL
    ORDER BY seq`.execute(reader);

  const changesByUnitId = new Map<string, StatusChange[]>();
  for (const change of rows.filter(({ status }) => status)) {
    const unitChanges = changesByUnitId.get(change.unitId) ?? [];
    if (change.eventType === UNDO_EVENT_TYPE) unitChanges.pop();
    else unitChanges.push(change);
    changesByUnitId.set(change.unitId, unitChanges);
  }
  const changes = [...changesByUnitId.values()].flat().filter(({ eventType }) => eventType !== 'unit_split');
  return {
    arrivalCount: changes.filter(({ eventType }) => eventType === 'unit_checked_in').length,
    dispatchCount: changes.filter(({ deployedSince }) => deployedSince).length,
    departureCount: changes.filter(({ status }) => status === 'checked_out').length,
  };
}
