import type { Unit, UnitFields, UnitValues } from '../../domain/entities/unit';
import { FORCE_FIELDS } from '../../domain/history/arrival-fact';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { formatVehicles } from '../../domain/units/unit-labels';
import { toUnitDetailsInput, type UnitEditInput } from '../../domain/units/unit-schemas';
import { getUnit } from '../units/get-unit';
import { appendSplitEntry } from '../units/split-unit';
import { appendUnitEditEntry } from '../units/update-unit';
import { listChanges } from './branch-entry';
import { hasOwnChange } from './device-branch';
import { toDeviceId } from './merge-state';
import { appendWithDuplicateCheck, listChangedUnits, type MergeStep } from './merge-step';

/** After a split that this device lacks, the file's strength and vehicles describe only a part of `unit`. */
function lacksEarlierSplit({ state, entry }: MergeStep, unit: Unit): boolean {
  return state.file.entries.some(
    ({ seq, eventType, changes: [parent, child] }) =>
      eventType === 'unit_split' &&
      seq < entry.seq &&
      parent &&
      child &&
      toDeviceId(state, parent.entity_id) === unit.id &&
      !state.deviceIdByFileId.has(child.entity_id) &&
      !state.file.inertSeqs.has(seq),
  );
}

function isFieldConflicting(step: MergeStep, unit: Unit, field: string): boolean {
  const { device } = step.state;
  if (!['strength_since', ...FORCE_FIELDS].includes(field)) return hasOwnChange(device, unit.id, [field]);
  return hasOwnChange(device, unit.id, FORCE_FIELDS) || lacksEarlierSplit(step, unit);
}

/** A field that this device has set too keeps its value. */
export async function mergeUnitEdit(step: MergeStep): Promise<void> {
  const isCorrection = step.entry.eventType === 'unit_corrected';
  for (const { unit, change } of await listChangedUnits(step, 1)) {
    const forceFact = change.facts?.find((fact) => fact.attribute === 'force' && !fact.supersedes_seq);
    const loggedValues = { ...change.field_values, ...forceFact?.field_values } as UnitValues;
    if (!isCorrection) delete loggedValues.strength_since;
    const stayTimes: unknown[] = [loggedValues.checked_in_at, loggedValues.checked_out_at];
    // A start that only followed the arrival or the departure is derived again.
    const changedFields = Object.entries(pickChangedValues<UnitValues>(unit, loggedValues)).filter(
      ([field, value]) => !(field.endsWith('_since') && stayTimes.includes(value)),
    );
    const mergedFields = changedFields.filter(([field]) => !isFieldConflicting(step, unit, field));
    if (mergedFields.length < changedFields.length) step.reportConflict();
    const input: UnitEditInput = {
      ...toUnitDetailsInput({ ...unit, ...Object.fromEntries(mergedFields) }),
      mode: isCorrection ? 'correction' : 'change',
      occurred_at: step.occurredAt,
    };
    await appendWithDuplicateCheck(
      step,
      (confirm_duplicate) => appendUnitEditEntry(step.scope, unit.id, { ...input, confirm_duplicate }),
      (duplicateId) => hasOwnChange(step.state.device, duplicateId, ['callsign', 'vehicles']),
    );
  }
}

export async function mergeSplit(step: MergeStep): Promise<void> {
  const { scope, state, entry } = step;
  const [parentChange, childChange] = listChanges(entry, 'unit');
  if (!parentChange || !childChange) return;
  const parent = await getUnit(
    scope.transaction,
    scope.deploymentId,
    toDeviceId(state, parentChange.entity_id),
  );
  if (state.retypedIds.has(childChange.entity_id) || isFieldConflicting(step, parent, 'strength_since'))
    return step.reportConflict();
  const child = childChange.field_values as UnitFields;
  const vehicleLabels: (string | null)[] = parent.vehicles.map((vehicle) => formatVehicles([vehicle]));
  const vehicle_indexes = child.vehicles.map((vehicle) => {
    const index = vehicleLabels.indexOf(formatVehicles([vehicle]));
    if (index >= 0) vehicleLabels[index] = null;
    return index;
  });
  await appendSplitEntry(scope, parent.id, {
    ...child,
    vehicle_indexes,
    occurred_at: step.occurredAt,
    confirm_duplicate: true,
  });
}
