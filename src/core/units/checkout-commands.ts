import * as z from 'zod';
import type { Unit } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { EntityChange } from '../../domain/log/log-entry';
import type { Timestamp } from '../../domain/time/timestamp';
import { assertNotBeforeArrival } from '../../domain/units/change-times';
import { buildCheckoutValues, buildVoidValues } from '../../domain/units/status-transitions';
import { formatStrength } from '../../domain/units/strength';
import { unitSelectionSchema, voidSchema, type VoidInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getPresentUnits, getUnit } from './get-unit';
import { listVoidCorrections } from './period-corrections';
import { appendUnitEntries, resolveChangeTime, type ChangeReceipt } from './unit-entries';

/**
 * Checks out present `units`, as they are stored now, inside another command. A unit that arrived after `occurredAt`
 * departs at its arrival.
 */
export function appendCheckoutEntries(
  scope: CommandScope,
  units: readonly Unit[],
  occurredAt: Timestamp,
  remark?: string,
): Promise<ChangeReceipt> {
  const updates = units.map((unit) => ({
    unit,
    values: buildCheckoutValues(unit, { occurredAt, now: scope.now }),
    remark: joinTextParts([checkInLogMessages[scope.language].strength(formatStrength(unit)), remark]),
  }));
  return appendUnitEntries(scope, 'unit_checked_out', updates, occurredAt);
}

/** Releases the units from their tasks. */
export const checkOutUnits = defineCommand({
  inputSchema: unitSelectionSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { unit_ids, occurred_at }) {
    const time = resolveChangeTime(scope, occurred_at);
    const units = await getPresentUnits(scope.transaction, scope.deploymentId, unit_ids);
    for (const unit of units) assertNotBeforeArrival(unit, time);
    return appendCheckoutEntries(scope, units, time.occurredAt);
  },
});

async function buildAnnouncementResets(scope: CommandScope, unitId: string): Promise<EntityChange[]> {
  const rows = await scope.transaction
    .selectFrom('announced_units')
    .select('id')
    .where('deployment_id', '=', scope.deploymentId)
    .where('state', '=', 'arrived')
    .where('unit_id', '=', unitId)
    .execute();
  return rows.map(({ id }) => ({
    entity_type: 'announced_unit',
    entity_id: id,
    field_values: { state: 'expected', unit_id: null },
  }));
}

/** `voidUnit` inside another command. */
export async function appendVoidEntry(
  scope: CommandScope,
  unitId: string,
  input: VoidInput,
): Promise<ChangeReceipt> {
  const { reason, occurred_at } = parseInput(voidSchema, input);
  const { occurredAt } = resolveChangeTime(scope, occurred_at);
  const unit = await getUnit(scope.transaction, scope.deploymentId, unitId);
  if (unit.voided_at) return { seqs: [] };
  const values = buildVoidValues(unit, { occurredAt, now: scope.now });
  const update = {
    unit,
    values,
    corrections: await listVoidCorrections(scope.transaction, unit, values, scope.language),
    remark: joinTextParts([unitLogMessages[scope.language].voided, reason]),
  };
  return appendUnitEntries(
    scope,
    'unit_voided',
    [update],
    occurredAt,
    await buildAnnouncementResets(scope, unitId),
  );
}

/** Removes a mistaken check-in from every total and report. If the unit was announced, it is expected again. */
export const voidUnit = defineCommand({
  inputSchema: voidSchema.extend({ unit_id: z.string() }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_id, ...input }) => appendVoidEntry(scope, unit_id, input),
});
