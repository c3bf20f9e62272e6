import type { Unit } from '../../domain/entities/unit';
import type { HistoryDraft, UnitDraft } from '../../domain/history/history-draft';
import type { LoggedChange } from '../../domain/history/logged-change';
import type { CommandScope } from '../commands/command-transaction';
import type { DatabaseReader } from '../database/schema';
import { getTasks } from '../tasks/task-queries';
import { listTaskUnitIds } from '../tasks/task-units';
import { findUnits, getUnit, getUnits } from '../units/get-unit';
import { readEntityChanges } from './read-entity-changes';

export type ReadScope = Pick<CommandScope, 'deploymentId'> & { transaction: DatabaseReader };

function listCounterpartIds(units: readonly UnitDraft[]): string[] {
  return units.flatMap(({ history }) => history.facts.flatMap(({ value }) => value.other_unit_id ?? []));
}

/** A broken log can lack a unit's check-in, which must not block commands. `row` is then the fallback. */
function ensureCreation(row: Unit, changes: LoggedChange[]): LoggedChange[] {
  if (changes.some(({ field_values }) => 'unit_number' in field_values)) return changes;
  const facts = row.checked_out_at
    ? [{ attribute: 'departure' as const, valid_from: row.checked_out_at }]
    : [];
  return [
    { entity_type: 'unit', entity_id: row.id, field_values: row, facts, seq: 0, event: { changes: [] } },
  ];
}

/** Adds `rows` to `draft`, with the units that splits and joins connect them to. */
export async function loadUnitRows(
  scope: ReadScope,
  draft: HistoryDraft,
  rows: readonly Unit[],
): Promise<UnitDraft[]> {
  const missingIds = rows.map(({ id }) => id).filter((id) => !draft.units.has(id));
  const changesByUnitId = await readEntityChanges(scope.transaction, scope.deploymentId, missingIds);
  const units = rows.map(
    (row) =>
      draft.units.get(row.id) ?? draft.addUnit(row, ensureCreation(row, changesByUnitId.get(row.id) ?? [])),
  );
  await loadRelatedUnits(scope, draft, listCounterpartIds(units));
  return units;
}

async function loadRelatedUnits(
  scope: ReadScope,
  draft: HistoryDraft,
  unitIds: readonly string[],
): Promise<void> {
  const missingIds = [...new Set(unitIds)].filter((id) => !draft.units.has(id));
  if (missingIds.length > 0)
    await loadUnitRows(scope, draft, await findUnits(scope.transaction, scope.deploymentId, missingIds));
}

/** Ordered by `unit_number`. Throws `not_found` for an unknown id. */
export async function loadUnits(
  scope: ReadScope,
  draft: HistoryDraft,
  unitIds: readonly string[],
): Promise<UnitDraft[]> {
  return loadUnitRows(scope, draft, await getUnits(scope.transaction, scope.deploymentId, unitIds));
}

export async function loadUnit(scope: ReadScope, draft: HistoryDraft, unitId: string): Promise<UnitDraft> {
  const [unit] = await loadUnitRows(scope, draft, [
    await getUnit(scope.transaction, scope.deploymentId, unitId),
  ]);
  return unit as UnitDraft;
}

/** The units that were ever on the task or reserved for it, also by a fact that was reverted. */
export async function loadTaskUnits(
  scope: ReadScope,
  draft: HistoryDraft,
  taskId: string,
): Promise<UnitDraft[]> {
  const unitIds = await listTaskUnitIds(scope.transaction, scope.deploymentId, taskId);
  await loadRelatedUnits(scope, draft, unitIds);
  return unitIds.flatMap((unitId) => draft.units.get(unitId) ?? []);
}

function hasStayChanged({ history, storedHistory }: UnitDraft): boolean {
  return (
    history.transitions[0]?.time !== storedHistory.transitions[0]?.time ||
    history.departure?.timeMs !== storedHistory.departure?.timeMs
  );
}

async function listLinkedStayIds({ transaction }: ReadScope, units: readonly UnitDraft[]): Promise<string[]> {
  if (units.length === 0) return [];
  const unitIds = units.map(({ row }) => row.id);
  const nextStays = await transaction
    .selectFrom('units')
    .select('id')
    .where('previous_unit_id', 'in', unitIds)
    .execute();
  return [...nextStays.map(({ id }) => id), ...units.flatMap(({ row }) => row.previous_unit_id ?? [])];
}

/** Adds every unit and task that the draft's changes can affect, or that can forbid them. */
export async function loadAffectedEntities(scope: ReadScope, draft: HistoryDraft): Promise<void> {
  const taskIds = new Set<string>();
  for (const { entity_type, entity_id, field_values } of draft.changes.values()) {
    if (entity_type !== 'task') continue;
    taskIds.add(entity_id);
    if (!('task_number' in field_values) && ('done_at' in field_values || 'created_at' in field_values))
      await loadTaskUnits(scope, draft, entity_id);
  }
  const changedUnits = draft.listUnits().filter(({ change }) => change);
  const stayIds = await listLinkedStayIds(scope, changedUnits.filter(hasStayChanged));
  await loadRelatedUnits(scope, draft, [...stayIds, ...listCounterpartIds(changedUnits)]);
  for (const { history, storedHistory } of draft.units.values())
    for (const { value } of [...history.facts, ...storedHistory.facts])
      for (const taskId of [value.task_id, value.reserved_task_id]) if (taskId) taskIds.add(taskId);
  const missingIds = [...taskIds].filter((taskId) => !draft.storedTasks.has(taskId));
  for (const task of await getTasks(scope.transaction, scope.deploymentId, missingIds))
    draft.storedTasks.set(task.id, task);
}
