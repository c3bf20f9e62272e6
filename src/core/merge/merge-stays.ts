import { checkInCommandSchema } from '../../domain/check-in/check-in-schema';
import type { UnitFields } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import type { Timestamp } from '../../domain/time/timestamp';
import { toUnitDetailsInput } from '../../domain/units/unit-schemas';
import { appendCheckInEntry } from '../check-in/check-in-unit';
import { appendCheckoutEntries, appendVoidEntry } from '../units/checkout-commands';
import { getUnit } from '../units/get-unit';
import { appendUnitEditEntry } from '../units/update-unit';
import { listChanges } from './branch-entry';
import { toDeviceId } from './merge-state';
import { appendWithDuplicateCheck, clampToNow, listChangedUnits, type MergeStep } from './merge-step';

/** Whether one of the file's earlier entries checked out or voided the unit. */
function hasLeftInFile({ state, entry: { seq } }: MergeStep, unitId: string): boolean {
  return state.file.entries
    .filter((entry) => entry.seq < seq && !state.file.inertSeqs.has(entry.seq))
    .flatMap((entry) => listChanges(entry, 'unit'))
    .some(
      ({ entity_id, field_values }) => field_values.checked_out_at && toDeviceId(state, entity_id) === unitId,
    );
}

/** A unit that was entered again by hand takes the earlier arrival. */
async function mergeArrival({ scope }: MergeStep, unitId: string, arrival: Timestamp): Promise<void> {
  const unit = await getUnit(scope.transaction, scope.deploymentId, unitId);
  if (Date.parse(arrival) < Date.parse(unit.checked_in_at))
    await appendUnitEditEntry(scope, unitId, { checked_in_at: arrival });
}

export async function mergeCheckIn(step: MergeStep): Promise<void> {
  const { scope, state, entry } = step;
  const [change] = listChanges(entry, 'unit');
  if (!change) return;
  const fields = change.field_values as UnitFields;
  const arrival = clampToNow(scope, fields.checked_in_at);
  const retypedUnitId = state.deviceIdByFileId.get(change.entity_id);
  if (retypedUnitId)
    return mergeArrival(
      step,
      retypedUnitId,
      state.file.valuesById.get(change.entity_id)?.checked_in_at ?? arrival,
    );

  // It keeps `idempotency_key`, because a terminal may deliver the same check-in to this device too.
  const input = parseInput(checkInCommandSchema, {
    ...toUnitDetailsInput(fields),
    occurred_at: arrival,
    previous_unit_id: fields.previous_unit_id && toDeviceId(state, fields.previous_unit_id),
    announced_unit_id: listChanges(entry, 'announced_unit')[0]?.entity_id,
    is_prefilled: true,
  });
  // A duplicate that has not left in the file is a later stay, or was confirmed on the other device.
  await appendWithDuplicateCheck(
    step,
    (confirm_duplicate) => appendCheckInEntry(scope, { ...input, confirm_duplicate }, { isReplay: true }),
    (duplicateId) => hasLeftInFile(step, duplicateId),
  );
}

/** A unit that this device checked out too takes the earlier departure. */
export async function mergeCheckout(step: MergeStep): Promise<void> {
  const { scope, state, occurredAt } = step;
  const departureMs = Date.parse(occurredAt);
  const presentUnitIds = [];
  for (const { unit } of await listChangedUnits(step)) {
    if ((state.device.lastSeenMsById.get(unit.id) ?? 0) > departureMs) step.reportConflict();
    else if (!unit.checked_out_at) presentUnitIds.push(unit.id);
    else if (Date.parse(unit.checked_out_at) > departureMs)
      await appendUnitEditEntry(scope, unit.id, { checked_out_at: occurredAt });
  }
  await appendCheckoutEntries(scope, presentUnitIds, occurredAt);
}

export async function mergeVoiding(step: MergeStep): Promise<void> {
  for (const { unit } of await listChangedUnits(step, 1)) {
    if (step.state.device.lastSeenMsById.has(unit.id)) step.reportConflict();
    else await appendVoidEntry(step.scope, unit.id, { occurred_at: step.occurredAt });
  }
}
