import * as z from 'zod';
import { recalculateAfterVoiding } from '../../domain/history/fact-corrections';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { blocksEarlierDeparture } from '../../domain/history/invariants';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Timestamp } from '../../domain/time/timestamp';
import { formatStrength } from '../../domain/units/strength';
import { unitSelectionSchema, voidSchema, type VoidInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { loadUnit } from '../history/load-draft';
import type { BlockerErrorOptions } from '../history/resolve-draft';
import { addDatedFact, confirmForUnits, findDatedUnit, type DatedUnit } from './dated-units';
import { appendUnitEntries, appendUnitEntry, resolveChangeTime, toEntryTime } from './unit-entries';

interface CheckoutOptions extends BlockerErrorOptions {
  remark?: string;
  /** If only some units have a later change, requires a confirmation to skip them instead of throwing. */
  canSkipUnits?: boolean;
}

function skipChangedUnits(scope: CommandScope, units: DatedUnit[]): DatedUnit[] {
  const changedUnits = units.filter(({ unit, time }) =>
    unit.history.facts.some(
      (fact) =>
        fact.timeMs > Date.parse(time) && (fact.attribute === 'arrival' || blocksEarlierDeparture(fact)),
    ),
  );
  if (changedUnits.length === units.length) return units;
  confirmForUnits(scope, 'skip_changed_units', changedUnits);
  return units.filter((unit) => !changedUnits.includes(unit));
}

/** `checkOutUnits` inside another command. */
export function appendCheckoutEntries(
  scope: CommandScope,
  unitIds: readonly string[],
  occurredAt: Timestamp,
  { remark, canSkipUnits, ...errorOptions }: CheckoutOptions = {},
): Promise<void> {
  const time = { occurredAt, now: scope.now };
  const getRemark = ({ row }: UnitDraft): string =>
    joinTextParts([checkInLogMessages[scope.language].strength(formatStrength(row)), remark]);
  const entry = { type: 'unit_checked_out', getRemark, ...toEntryTime(time), ...errorOptions } as const;
  return appendUnitEntries(scope, unitIds, entry, (units) => {
    const datedUnits = units.flatMap((unit) => findDatedUnit(unit, time) ?? []);
    for (const datedUnit of canSkipUnits ? skipChangedUnits(scope, datedUnits) : datedUnits)
      addDatedFact(datedUnit, 'departure');
  });
}

/** Releases the units from their tasks. A unit that is checked out twice keeps the earlier time. */
export const checkOutUnits = defineCommand({
  inputSchema: unitSelectionSchema.extend({ station_name: z.string().nullish() }),
  scope: 'deployment',
  accessLevel: 'terminal',
  handleCommand: (scope, { unit_ids, occurred_at, station_name }) =>
    appendCheckoutEntries(scope, unit_ids, resolveChangeTime(scope, occurred_at).occurredAt, {
      // A station cannot change the selection or the time of a queued checkout.
      canSkipUnits: !!station_name,
    }),
});

async function resetAnnouncements(scope: CommandScope, draft: HistoryDraft, unitId: string): Promise<void> {
  const rows = await scope.transaction
    .selectFrom('announced_units')
    .select('id')
    .where('deployment_id', '=', scope.deploymentId)
    .where('state', '=', 'arrived')
    .where('unit_id', '=', unitId)
    .execute();
  for (const { id } of rows)
    draft.addChange({
      entity_type: 'announced_unit',
      entity_id: id,
      field_values: { state: 'expected', unit_id: null },
    });
}

async function appendVoidEntry(scope: CommandScope, unitId: string, input: VoidInput): Promise<void> {
  const { reason, occurred_at } = parseInput(voidSchema, input);
  const { occurredAt } = resolveChangeTime(scope, occurred_at);
  const draft = new HistoryDraft();
  const unit = await loadUnit(scope, draft, unitId);
  if (unit.row.voided_at) return;
  unit.setValues({ voided_at: occurredAt });
  recalculateAfterVoiding(unit);
  await resetAnnouncements(scope, draft, unitId);
  const remark = joinTextParts([unitLogMessages[scope.language].voided, reason]);
  await appendUnitEntry(scope, draft, [unit], {
    type: 'unit_voided',
    occurred_at: occurredAt,
    getRemark: (changedUnit) => (changedUnit === unit ? remark : null),
  });
}

/** Removes a mistaken check-in from every total and report. If the unit was announced, it is expected again. */
export const voidUnit = defineCommand({
  inputSchema: voidSchema.extend({ unit_id: z.string() }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_id, ...input }) => appendVoidEntry(scope, unit_id, input),
});
