import type { DeskList, DeskTask } from '../../domain/desk/desk-queries';
import { getUnitLabel } from '../../domain/units/unit-labels';
import type { DatabaseReader } from '../database/schema';
import { listPendingTasks } from '../tasks/pending-tasks';
import { countOpenTasks, listTasks } from '../tasks/task-queries';
import { getUnits } from '../units/get-unit';

/** The open tasks, with the requests and reservations first. */
export async function listDeskTasks(
  reader: DatabaseReader,
  deploymentId: string,
  limit: number,
): Promise<DeskList<DeskTask>> {
  const pendingTasks = await listPendingTasks(reader, deploymentId);
  const pendingIds = new Set(pendingTasks.map(({ task }) => task.id));
  const otherTasks = (await listTasks(reader, deploymentId, { state: 'open', limit }))
    .filter(({ id }) => !pendingIds.has(id))
    .map((task) => ({ task, missingCount: 0, reservedUnits: [] }));
  const listedTasks = [...pendingTasks, ...otherTasks].slice(0, limit);
  const units = await getUnits(
    reader,
    deploymentId,
    listedTasks.flatMap(({ task }) => task.unit_ids),
  );
  const labelsByUnitId = new Map(units.map((unit) => [unit.id, getUnitLabel(unit)]));
  const total_count = await countOpenTasks(reader, deploymentId);
  const items = listedTasks.map(
    ({ task: { unit_ids, dispatched_unit_ids: _, ...task }, missingCount, reservedUnits }) => ({
      ...task,
      unit_labels: unit_ids.flatMap((unitId) => labelsByUnitId.get(unitId) ?? []),
      reserved_unit_labels: reservedUnits.map(getUnitLabel),
      missing_count: missingCount,
    }),
  );
  return { items, total_count };
}
