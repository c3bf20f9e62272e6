import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import type { UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { getTasks } from '../tasks/task-queries';
import { getUnit } from './get-unit';
import { getUnitHistory } from './unit-history-queries';

export interface UnitDetail {
  unit: Unit;
  history: UnitHistory;
  /** The tasks that the unit is or was on, or reserved for. */
  tasks: Task[];
  /** The unit that it was split from. */
  parentUnit: Unit | null;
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
  return {
    unit,
    history,
    tasks: await getTasks(reader, deploymentId, [...new Set(taskIds)]),
    parentUnit: unit.split_from_unit_id ? await getUnit(reader, deploymentId, unit.split_from_unit_id) : null,
  };
}
