import type { Unit } from '../../domain/entities/unit';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import type { CommandScope } from '../commands/command-transaction';

// Two stays of one unit must not overlap, or the force report would count the same hours twice.

type StayTimes = Pick<Unit, 'unit_number' | 'checked_in_at' | 'checked_out_at'>;

function findStay(
  { transaction, deploymentId }: CommandScope,
  column: 'id' | 'previous_unit_id',
  unitId: string,
): Promise<StayTimes | undefined> {
  return transaction
    .selectFrom('units')
    .select(['unit_number', 'checked_in_at', 'checked_out_at'])
    .where(column, '=', unitId)
    .where('deployment_id', '=', deploymentId)
    .where('voided_at', 'is', null)
    .executeTakeFirst();
}

export async function assertAfterPreviousStay(
  scope: CommandScope,
  previousUnitId: string | null,
  arrival: Timestamp,
  fieldPath?: string,
): Promise<void> {
  const stay = previousUnitId === null ? undefined : await findStay(scope, 'id', previousUnitId);
  if (!stay?.checked_out_at) return;
  const parameters = { unit_number: stay.unit_number };
  assertNotBefore(
    { occurredAt: arrival, now: scope.now },
    { time: stay.checked_out_at, code: 'stays_overlap', parameters },
    fieldPath,
  );
}

export async function assertBeforeNextStay(
  scope: CommandScope,
  unitId: string,
  departure: Timestamp,
): Promise<void> {
  const stay = await findStay(scope, 'previous_unit_id', unitId);
  if (!stay) return;
  const parameters = { unit_number: stay.unit_number };
  assertNotBefore(
    { occurredAt: stay.checked_in_at, now: scope.now },
    { time: departure, code: 'stays_overlap', parameters },
    'checked_out_at',
  );
}
