import * as z from 'zod';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { joinTextParts } from '../../domain/join-text-parts';
import type { EntityChange } from '../../domain/log/log-entry';
import { buildVoidValues } from '../../domain/units/status-transitions';
import { UNDO_EVENT_TYPE } from '../../domain/units/unit-history';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { findDuplicateUnit } from '../check-in/find-duplicate-unit';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { parseEvent } from '../hash-chain/json-columns';
import { getChainHead } from '../hash-chain/stored-entries';
import { describeUnitEdit } from './describe-unit-edit';
import { listEntityEvents, type SequencedEvent } from './entity-events';
import { getUnits } from './get-unit';
import { describeUnitUpdate, toUnitChange, type UnitUpdate } from './unit-entries';

const EDIT_EVENT_TYPES = ['unit_corrected', 'unit_updated'];
const UNDOABLE_EVENT_TYPES: ReadonlySet<string> = new Set([
  ...EDIT_EVENT_TYPES,
  'unit_status_changed',
  'unit_rest_changed',
  'unit_checked_out',
  'unit_voided',
  'unit_split',
  'task_created',
  'task_units_assigned',
  'task_units_released',
  'task_completed',
  'task_cancelled',
]);

interface UndoableEntry extends SequencedEvent {
  subject: string;
  units: Unit[];
  previousValues: Map<string, object>;
}

async function getUndoableEntry(scope: CommandScope, seq: number): Promise<UndoableEntry> {
  const { transaction, deploymentId } = scope;
  const row = await transaction
    .selectFrom('log_entries')
    .select(['subject', 'event'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  const event = parseEvent(row?.event ?? null);
  if (!row || !event || !UNDOABLE_EVENT_TYPES.has(event.type)) {
    throw new AppError('undo_conflict', `Entry seq=${seq} with event type=${event?.type} cannot be undone`);
  }
  const unitIds = event.changes
    .filter(({ entity_type }) => entity_type === 'unit')
    .map(({ entity_id }) => entity_id);
  const units = await getUnits(transaction, deploymentId, unitIds);
  const previousValues = await readPreviousValues(scope, { ...event, seq });
  return { ...event, seq, subject: row.subject, units, previousValues };
}

/** A unit has also changed if another now has the plate or callsign that it released: the undo would count it twice. */
async function assertUnchangedSince(
  scope: CommandScope,
  entry: UndoableEntry,
  lastSeq: number,
): Promise<void> {
  const entityIds = entry.changes.map(({ entity_id }) => entity_id);
  for (const unit of entry.units) {
    if (unit.status !== 'checked_out' && !EDIT_EVENT_TYPES.includes(entry.type)) continue;
    const duplicateUnit = await findDuplicateUnit(scope.transaction, {
      ...unit,
      ...entry.previousValues.get(unit.id),
    });
    if (duplicateUnit) entityIds.push(duplicateUnit.id);
  }
  const successors = await scope.transaction
    .selectFrom('units')
    .select('id')
    .where('deployment_id', '=', scope.deploymentId)
    .where('previous_unit_id', 'in', entityIds)
    .where('voided_at', 'is', null)
    .execute();
  const laterChange = await scope.transaction
    .selectFrom('log_entry_entities')
    .select('seq')
    .where('deployment_id', '=', scope.deploymentId)
    .where('entity_id', 'in', [...entityIds, ...successors.map(({ id }) => id)])
    .where('seq', '>', lastSeq)
    .limit(1)
    .executeTakeFirst();
  if (laterChange)
    throw new AppError('undo_conflict', `Entry seq=${entry.seq} is superseded by seq=${laterChange.seq}`);
}

/** By entity id, the values that the fields changed by `entry` had before it. An entity that it created is missing. */
async function readPreviousValues(scope: CommandScope, entry: SequencedEvent): Promise<Map<string, object>> {
  const fieldsByEntityId = new Map(
    entry.changes.map((change) => [change.entity_id, Object.keys(change.field_values)]),
  );
  const events = await listEntityEvents(scope.transaction, scope.deploymentId, [...fieldsByEntityId.keys()], {
    isUnmasked: true,
  });
  const valuesByEntityId = new Map<string, object>();
  for (const { entity_id, field_values } of events
    .filter(({ seq }) => seq < entry.seq)
    .flatMap(({ changes }) => changes)) {
    const fields = fieldsByEntityId.get(entity_id);
    if (!fields) continue;
    const values: Record<string, unknown> = { ...valuesByEntityId.get(entity_id), ...field_values };
    valuesByEntityId.set(
      entity_id,
      Object.fromEntries(fields.map((field) => [field, values[field] ?? null])),
    );
  }
  return valuesByEntityId;
}

async function appendUndoEntry(scope: CommandScope, entry: UndoableEntry): Promise<void> {
  const messages = unitLogMessages[scope.language];
  const { previousValues } = entry;
  const updates = entry.units.map((unit): UnitUpdate => {
    const values = previousValues.get(unit.id);
    if (EDIT_EVENT_TYPES.includes(entry.type) && values)
      return {
        unit,
        values,
        remark: joinTextParts(describeUnitEdit(unit, { ...unit, ...values }, scope.language)),
      };
    return values
      ? { unit, values }
      : {
          unit,
          values: buildVoidValues(unit, { occurredAt: scope.now, now: scope.now }),
          remark: messages.voided,
        };
  });
  // Only the creation of a task has no previous values.
  const cancellation = { state: 'cancelled', done_at: scope.now, unit_ids: [] };
  const otherChanges = entry.changes
    .filter(({ entity_type }) => entity_type !== 'unit')
    .map((change): EntityChange => ({
      ...change,
      field_values: previousValues.get(change.entity_id) ?? cancellation,
    }));
  await scope.appendLogEntry({
    subject: messages.undone(entry.subject),
    text: [
      messages.undoneEntry(entry.seq),
      ...updates.map((update) => describeUnitUpdate(update, scope.language)),
    ].join('\n'),
    event: { type: UNDO_EVENT_TYPE, changes: [...updates.map(toUnitChange), ...otherChanges] },
  });
}

/** Appends a compensating entry for each entry of `receipt`. Throws `undo_conflict` if a unit or task has changed since. */
export const undoChange = defineCommand({
  inputSchema: z.object({ seqs: z.array(z.int()) }),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, receipt) {
    const entries: UndoableEntry[] = [];
    for (const seq of receipt.seqs) entries.push(await getUndoableEntry(scope, seq));
    const lastSeq = Math.max(...receipt.seqs);
    const head = await getChainHead(scope.transaction, scope.deploymentId);
    if (head.seq > lastSeq) for (const entry of entries) await assertUnchangedSince(scope, entry, lastSeq);
    for (const entry of entries.toReversed()) await appendUndoEntry(scope, entry);
  },
});
