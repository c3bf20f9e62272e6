import { listAssignments } from '../../domain/history/assignments';
import { correctFactTime } from '../../domain/history/fact-corrections';
import type { UnitDraft } from '../../domain/history/history-draft';
import { listRepeatedFacts } from '../../domain/history/list-repeated-facts';
import { roundUpWithinMinute } from '../../domain/history/resolve-backdated-change';
import type { UnitFact } from '../../domain/history/unit-fact';
import { createFieldError } from '../../domain/input/parse-input';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import type { CommandScope } from '../commands/command-transaction';
import { getTasks } from '../tasks/task-queries';

/** A release that precedes its assignment has no effect, so the unit would be on the task again. */
function assertAssignmentOrder(unit: UnitDraft, fact: UnitFact, timeMs: number, fieldPath: string): void {
  const isMoved = (other: UnitFact): boolean => other.seq === fact.seq && other.attribute === fact.attribute;
  for (const { start, end } of listAssignments(unit.history)) {
    if (end?.fact.attribute !== 'release') continue;
    const isTooEarly = isMoved(end.fact) && timeMs < Date.parse(start.time);
    const isTooLate = isMoved(start.fact) && !end.fact.value.is_task_end && timeMs > end.fact.timeMs;
    if (!isTooEarly && !isTooLate) continue;
    const { seq, valid_from: time } = isTooEarly ? start.fact : end.fact;
    const code = isTooEarly ? 'time_before_last_change' : 'time_after_return';
    throw createFieldError(fieldPath, code, { seq, time, unit_number: unit.row.unit_number });
  }
}

/** The invariants compare stays within one deployment only. */
async function assertAfterArchivedStay(
  { transaction, deploymentId, now }: CommandScope,
  previousUnitId: string,
  occurredAt: Timestamp,
  fieldPath: string,
): Promise<void> {
  const stay = await transaction
    .selectFrom('units')
    .select('checked_out_at')
    .where('id', '=', previousUnitId)
    .where('deployment_id', '!=', deploymentId)
    .executeTakeFirst();
  if (stay?.checked_out_at)
    assertNotBefore(
      { occurredAt, now },
      { time: stay.checked_out_at, code: 'start_before_predecessor_end' },
      fieldPath,
    );
}

/**
 * Moves `fact` to the typed `time`, with each repetition that would otherwise take effect earlier. A unit that returned
 * before its task ended no longer follows that end.
 */
export async function correctTypedTime(
  scope: CommandScope,
  unit: UnitDraft,
  fact: UnitFact,
  time: Timestamp,
  fieldPath: string,
): Promise<void> {
  const { task_id, is_task_end } = fact.value;
  const tasks = await getTasks(scope.transaction, scope.deploymentId, task_id ? [task_id] : []);
  const earlierFacts = unit.history.facts.filter(({ timeMs }) => timeMs <= fact.timeMs);
  const validFrom = roundUpWithinMinute(time, [
    ...earlierFacts.map(({ valid_from }) => valid_from),
    ...tasks.map(({ created_at }) => created_at),
  ]);
  const timeMs = Date.parse(validFrom);
  assertAssignmentOrder(unit, fact, timeMs, fieldPath);
  if (fact.attribute === 'arrival' && unit.row.previous_unit_id)
    await assertAfterArchivedStay(scope, unit.row.previous_unit_id, validFrom, fieldPath);
  const repeatedFacts = listRepeatedFacts(unit.history, fact).filter((other) => other.timeMs < timeMs);
  for (const movedFact of [fact, ...repeatedFacts]) correctFactTime(unit, movedFact, validFrom);
  if (is_task_end && timeMs < fact.timeMs) unit.correctFact(fact, { field_values: { is_task_end: false } });
}
