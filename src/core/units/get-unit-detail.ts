import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import type { UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { findLastChangeSeq } from '../history/read-entity-changes';
import { getTasks } from '../tasks/task-queries';
import { findUnits, getUnit } from './get-unit';
import { listJoinableUnits } from './join-units';
import { getUnitHistory } from './unit-history-queries';

export interface UnitDetail {
  unit: Unit;
  history: UnitHistory;
  /** The tasks that the unit is or was on, or reserved for. */
  tasks: Task[];
  /** The other sides of its splits and joins. */
  relatedUnits: Unit[];
  /** The other present parts of the same split unit. */
  joinableUnits: Unit[];
  /** The entry that voided it. */
  voidingSeq: number | null;
}

export async function getUnitDetail(
  reader: DatabaseReader,
  deploymentId: string,
  unitId: string,
): Promise<UnitDetail> {
  const unit = await getUnit(reader, deploymentId, unitId);
  const history = await getUnitHistory(reader, deploymentId, unitId);
  const taskIds = history.facts.flatMap(({ value }) =>
    [value.task_id ?? [], value.reserved_task_id ?? []].flat(),
  );
  const relatedIds = history.facts.flatMap(({ value }) => value.other_unit_id ?? []);
  const hasParts = relatedIds.length > 0;
  return {
    unit,
    history,
    tasks: await getTasks(reader, deploymentId, [...new Set(taskIds)]),
    relatedUnits: hasParts ? await findUnits(reader, deploymentId, relatedIds) : [],
    joinableUnits:
      hasParts && unit.status !== 'checked_out' ? await listJoinableUnits(reader, deploymentId, unitId) : [],
    voidingSeq: unit.voided_at ? await findLastChangeSeq(reader, deploymentId, unitId, ['voided_at']) : null,
  };
}
