import type { Unit } from '../../domain/entities/unit';
import { createFieldError } from '../../domain/input/parse-input';
import { resolveEventTime } from '../../domain/time/event-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore, type ChangeTime } from '../../domain/units/change-times';
import {
  buildArrivalValues,
  buildDepartureValues,
  buildStatusStartValues,
  getStrengthStart,
  isTimeEdited,
} from '../../domain/units/edit-times';
import type { UnitValues } from '../../domain/units/status-transitions';
import { hasInitialStrength } from '../../domain/units/unit-history';
import type { UnitEdit } from '../../domain/units/unit-schemas';
import type { CommandScope } from '../commands/command-transaction';
import { getTask } from '../tasks/task-queries';
import { assertAfterPreviousStay, assertBeforeNextStay } from './adjacent-stays';
import { assertUnitPresent } from './get-unit';
import { getUnitHistory, listUnitChanges } from './unit-history-queries';

async function findLastSplitTime(
  { transaction, deploymentId }: CommandScope,
  unit: Unit,
): Promise<Timestamp | null> {
  const child = await transaction
    .selectFrom('units')
    .select('checked_in_at')
    .where('deployment_id', '=', deploymentId)
    .where('unit_number', '>', unit.unit_number)
    .where('split_from_unit_id', '=', unit.id)
    .where('voided_at', 'is', null)
    .orderBy('unit_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return child?.checked_in_at ?? null;
}

async function resolveStayValues(scope: CommandScope, unit: Unit, edit: UnitEdit): Promise<UnitValues> {
  // Each of the two times is validated against the other's new value.
  const departureValues = isTimeEdited(edit.checked_out_at, unit.checked_out_at)
    ? buildDepartureValues(
        { ...unit, checked_in_at: edit.checked_in_at ?? unit.checked_in_at },
        edit.checked_out_at,
        scope.now,
      )
    : {};
  if (!isTimeEdited(edit.checked_in_at, unit.checked_in_at)) return departureValues;
  const changes = await listUnitChanges(scope.transaction, scope.deploymentId, unit.id);
  return {
    ...departureValues,
    ...buildArrivalValues(
      { ...unit, ...departureValues },
      edit.checked_in_at,
      scope.now,
      hasInitialStrength(changes),
    ),
  };
}

async function resolveStatusStartValues(
  scope: CommandScope,
  unit: Unit,
  statedTime: Timestamp,
): Promise<UnitValues> {
  const { transaction, deploymentId, now } = scope;
  assertUnitPresent(unit);
  const time = { occurredAt: resolveEventTime(statedTime, now, 'status_since'), now };
  if (unit.task_id) {
    const task = await getTask(transaction, deploymentId, unit.task_id);
    assertNotBefore(time, { time: task.created_at, code: 'time_before_task' }, 'status_since');
  }
  const { statusPeriods } = await getUnitHistory(transaction, deploymentId, unit.id);
  return buildStatusStartValues(unit, time, statusPeriods.at(-2)?.start ?? unit.checked_in_at);
}

/** The timestamps that `edit` changes. `strengthChangeTime` is set if the edit starts a new strength period. */
export async function resolveEditTimes(
  scope: CommandScope,
  unit: Unit,
  edit: UnitEdit,
  strengthChangeTime: ChangeTime | null,
): Promise<UnitValues> {
  const { now } = scope;
  const values = await resolveStayValues(scope, unit, edit);
  if (values.checked_in_at)
    await assertAfterPreviousStay(scope, unit.previous_unit_id, values.checked_in_at, 'checked_in_at');
  if (values.checked_out_at) await assertBeforeNextStay(scope, unit.id, values.checked_out_at);
  const editedUnit = { ...unit, ...values };
  if (isTimeEdited(edit.status_since, unit.status_since)) {
    Object.assign(values, await resolveStatusStartValues(scope, editedUnit, edit.status_since));
  }
  if (strengthChangeTime) {
    values.strength_since = getStrengthStart(
      editedUnit,
      strengthChangeTime,
      await findLastSplitTime(scope, unit),
    );
  } else if (isTimeEdited(edit.strength_since, unit.strength_since)) {
    const lastSplitAt = await findLastSplitTime(scope, unit);
    if (lastSplitAt === unit.strength_since) throw createFieldError('strength_since', 'time_fixed_by_split');
    const occurredAt = resolveEventTime(edit.strength_since, now, 'strength_since');
    values.strength_since = getStrengthStart(editedUnit, { occurredAt, now }, lastSplitAt, 'strength_since');
  }
  return values;
}
