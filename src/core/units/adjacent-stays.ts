import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import type { CommandScope } from '../commands/command-transaction';
import { getUnitHistory } from './unit-history-queries';

/** For a check-in. Two stays of one unit must not overlap, or the force report would count the same hours twice. */
export async function assertAfterPreviousStay(
  { transaction, deploymentId, now }: CommandScope,
  previousUnitId: string | null,
  arrival: Timestamp,
): Promise<void> {
  if (!previousUnitId) return;
  const { unit, departure } = await getUnitHistory(transaction, deploymentId, previousUnitId);
  if (!departure || unit.voided_at) return;
  const parameters = { unit_number: unit.unit_number, seq: departure.seq };
  assertNotBefore(
    { occurredAt: arrival, now },
    { time: departure.valid_from, code: 'stays_overlap', parameters },
  );
}
