import type { Unit } from '../../domain/entities/unit';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { LoggedChange } from '../../domain/history/logged-change';
import type { Timestamp } from '../../domain/time/timestamp';
import type { CommandScope } from '../commands/command-transaction';
import { findUnits } from '../units/get-unit';
import { toLoggedChanges, type BranchEntry } from './branch-entry';
import { toDeviceId, type MergeState } from './merge-state';

/** The merge of one of the file's entries. */
export interface MergeStep {
  /** Each entry appended through it cites the original. */
  scope: CommandScope;
  state: MergeState;
  entry: BranchEntry;
  occurredAt: Timestamp;
  /** Records that a part of the entry is left out, because it contradicts this device's data. */
  reportConflict: () => void;
}

/** The other device's clock may be ahead of this one's. */
export function clampToNow({ now }: CommandScope, time: Timestamp): Timestamp {
  return Date.parse(time) < Date.parse(now) ? time : now;
}

/** Calls `appendEntry`, and again with the confirmation if it finds a duplicate for which `isConflict` is false. */
export async function appendWithDuplicateCheck(
  step: MergeStep,
  appendEntry: (confirm_duplicate: boolean) => Promise<unknown>,
  isConflict: (duplicateId: string) => boolean,
): Promise<void> {
  try {
    await appendEntry(false);
  } catch (error) {
    if (!hasErrorCode(error, 'duplicate_unit')) throw error;
    if (isConflict(String(error.parameters.unit_id))) step.reportConflict();
    else await appendEntry(true);
  }
}

/**
 * This device's units that the entry changes, without voided ones. A missing unit is a conflict. An edit or a voiding
 * passes a `maxCount` of 1, because its further changes are derived again.
 */
export async function listChangedUnits(
  step: MergeStep,
  maxCount?: number,
): Promise<{ unit: Unit; change: LoggedChange }[]> {
  const { scope, state, entry } = step;
  const changes = toLoggedChanges(entry)
    .filter(({ entity_type }) => entity_type === 'unit')
    .slice(0, maxCount);
  const unitIds = changes.map(({ entity_id }) => toDeviceId(state, entity_id));
  const units = await findUnits(scope.transaction, scope.deploymentId, unitIds);
  if (units.length < unitIds.length) step.reportConflict();
  return units
    .filter(({ voided_at }) => !voided_at)
    .map((unit) => ({ unit, change: changes[unitIds.indexOf(unit.id)] as LoggedChange }));
}
