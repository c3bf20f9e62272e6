import type * as z from 'zod';
import type { ExtraEntry } from '../../domain/backup/restore-plan';
import { checkInSchema, listVehicles, type CheckInInput } from '../../domain/check-in/check-in-schema';
import type { Unit, UnitFields } from '../../domain/entities/unit';
import type { Timestamp } from '../../domain/time/timestamp';
import { toUnitDetailsInput } from '../../domain/units/unit-schemas';
import { findUnitByIdempotencyKey, type CheckInOptions } from '../check-in/check-in-unit';
import { findDuplicateUnit } from '../check-in/find-duplicate-unit';
import type { CoreContext } from '../context';
import { parseEvent } from '../hash-chain/json-columns';
import { createReplay, replayEntry, type Replay } from '../hash-chain/replay';
import { readEntryPages, type StoredEntry } from '../hash-chain/stored-entries';
import { isEntryIntact } from './compare-logs';

interface CheckInRequest {
  originalUnitId: string;
  input: CheckInInput;
  options: CheckInOptions;
}

export type MergeDecision =
  | { mergeAction: Exclude<ExtraEntry['mergeAction'], 'check_in' | 'check_in_and_out'> }
  | ({ mergeAction: 'check_in' } & CheckInRequest)
  | ({ mergeAction: 'check_in_and_out'; checkedOutAt: Timestamp } & CheckInRequest);

const HASH_LENGTH = 64;

/** A merged entry's text ends with the hash of its original. */
function getCitedHash({ text }: StoredEntry): string {
  return text.slice(-HASH_LENGTH);
}

/** The logged fields of the unit that `entry` checks in, with the personal values and without the null ones. */
function findCheckedInUnit(entry: StoredEntry): Unit | undefined {
  const event = parseEvent(entry.event);
  if (event?.type !== 'unit_checked_in') return undefined;
  const replay = createReplay();
  replayEntry(replay, entry, event);
  const [unit, ...otherUnits] = [...replay.entities.units].map(([id, { fieldValues }]) => ({
    ...(fieldValues as UnitFields),
    id,
    deployment_id: entry.deployment_id,
  }));
  return otherUnits.length === 0 && Array.isArray(unit?.vehicles) ? unit : undefined;
}

function toMergeInput(unit: UnitFields): z.output<typeof checkInSchema> | undefined {
  return checkInSchema.safeParse({ ...toUnitDetailsInput(unit), occurred_at: unit.checked_in_at }).data;
}

async function decideCheckIn(
  { database }: CoreContext,
  entry: StoredEntry,
  unit: Unit,
): Promise<MergeDecision> {
  const { deployment_id } = entry;
  const input = toMergeInput(unit);
  if (!input) return { mergeAction: 'text' };
  // A terminal's key is kept, because the terminal may deliver the same check-in to this device too.
  const idempotencyKey = unit.idempotency_key ?? entry.id;
  if (await findUnitByIdempotencyKey(database, deployment_id, idempotencyKey))
    return { mergeAction: 'merged' };
  const candidate = {
    ...input,
    id: unit.id,
    deployment_id,
    org_id: unit.org_id,
    vehicles: listVehicles(input),
  };
  if (await findDuplicateUnit(database, candidate)) return { mergeAction: 'duplicate_check_in' };
  return {
    mergeAction: 'check_in',
    originalUnitId: unit.id,
    input,
    options: { idempotencyKey, sheetKey: unit.sheet_key ?? undefined },
  };
}

/** Returns the function that decides what merging an extra entry would do, given the device's current data. */
export async function createMergeClassifier(
  context: CoreContext,
  deploymentId: string,
  firstDifferingSeq: number,
): Promise<(entry: StoredEntry) => Promise<MergeDecision>> {
  const deviceHashes = new Set<string>();
  const citedHashes = new Set<string>();
  for await (const page of readEntryPages(context.database, deploymentId, firstDifferingSeq - 1)) {
    for (const entry of page) {
      deviceHashes.add(entry.hash);
      citedHashes.add(getCitedHash(entry));
    }
  }
  return async (entry) => {
    if (!isEntryIntact(context, entry)) return { mergeAction: 'altered' };
    // The second condition finds the other device's copies of this device's entries.
    if (citedHashes.has(entry.hash) || deviceHashes.has(getCitedHash(entry)))
      return { mergeAction: 'merged' };
    const unit = findCheckedInUnit(entry);
    return unit ? decideCheckIn(context, entry, unit) : { mergeAction: 'text' };
  };
}

/** Undefined for a unit that was split: the split is not merged, so its original strength must stay whole. */
function getEditedInput(unit: UnitFields, unitId: string, replay: Replay): CheckInInput | undefined {
  for (const { fieldValues } of replay.entities.units.values()) {
    if ((fieldValues as Partial<UnitFields>).split_from_unit_id === unitId) return undefined;
  }
  return toMergeInput(unit);
}

/** Applies the edits, the checkout or the voiding that followed on the other device. `replay` covers the extra entries. */
export function applyLaterChanges(decision: MergeDecision, replay: Replay): MergeDecision {
  if (decision.mergeAction !== 'check_in') return decision;
  const unit = replay.entities.units.get(decision.originalUnitId)?.fieldValues as UnitFields;
  if (unit.voided_at) return { mergeAction: 'text' };
  const input = getEditedInput(unit, decision.originalUnitId, replay) ?? decision.input;
  return unit.checked_out_at
    ? { ...decision, input, mergeAction: 'check_in_and_out', checkedOutAt: unit.checked_out_at }
    : { ...decision, input };
}
