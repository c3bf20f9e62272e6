import { sql, type RawBuilder } from 'kysely';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { toGateDescription, type GateRecord } from '../../domain/gate/gate-roster';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

function toUnitRecord(unit: Unit): GateRecord {
  const { id, status, unit_number, org_id, task_id, reserved_task_id, previous_unit_id, idempotency_key } =
    unit;
  const references = { org_id, task_id, reserved_task_id, previous_unit_id, idempotency_key };
  return {
    kind: 'unit',
    id,
    state: status,
    unit_number,
    rest_until: unit.rest_until,
    ...references,
    ...toGateDescription(unit),
  };
}

function toAnnouncementRecord(announcedUnit: AnnouncedUnit): GateRecord {
  const { id, state, unit_id } = announcedUnit;
  return state === 'arrived' && unit_id
    ? { kind: 'arrival', id, unit_id }
    : { kind: 'unit', id, state: 'expected', ...toGateDescription(announcedUnit) };
}

/** Uses one parameter, because an import can change more entities than a statement has parameters. */
export function buildIdCondition(entityIds: readonly string[]): RawBuilder<boolean> {
  return sql`id IN (SELECT value FROM json_each(${JSON.stringify(entityIds)}))`;
}

/** Omits a voided unit, a cancelled announcement, a closed task and any other kind of entity. */
export async function listGateRecords(
  reader: DatabaseReader,
  entityIds: readonly string[],
): Promise<GateRecord[]> {
  const isListed = buildIdCondition(entityIds);
  const units = await reader
    .selectFrom('units')
    .selectAll()
    .where(isListed)
    .where('voided_at', 'is', null)
    .execute();
  const announcedUnits = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where(isListed)
    .where('state', '!=', 'cancelled')
    .execute();
  const tasks = await reader
    .selectFrom('tasks')
    .select(['id', 'task_number', 'destination', 'radio_channel'])
    .where(isListed)
    .where('state', '=', 'open')
    .execute();
  return [
    ...units.map(toUnit).map(toUnitRecord),
    ...announcedUnits.map(toAnnouncedUnit).map(toAnnouncementRecord),
    ...tasks.map((task): GateRecord => ({ kind: 'task', ...task })),
  ];
}
