import { OPTIONAL_COUNT_FIELDS } from '../../domain/check-in/form-values';
import type { Unit, UnitValues } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { formatValueChange } from '../../domain/log/log-text';
import { getLaterTimestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { formatStrength, sumStrengths } from '../../domain/units/strength';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { joinSchema } from '../../domain/units/unit-schemas';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import type { DatabaseReader } from '../database/schema';
import { loadUnit } from '../history/load-draft';
import { confirmForUnits, getDatedUnit } from './dated-units';
import { getUnits } from './get-unit';
import { appendUnitEntry, resolveChangeTime, toEntryTime } from './unit-entries';

function sumSupplyNeeds(target: Unit, part: Unit): UnitValues {
  const fields = OPTIONAL_COUNT_FIELDS.filter((field) => part[field]);
  return Object.fromEntries(fields.map((field) => [field, (target[field] ?? 0) + (part[field] ?? 0)]));
}

/** The other present parts of the unit that `unitId` was split from or into. */
export async function listJoinableUnits(
  reader: DatabaseReader,
  deploymentId: string,
  unitId: string,
): Promise<Unit[]> {
  const { draft } = await loadUnit({ transaction: reader, deploymentId }, new HistoryDraft(), unitId);
  return draft
    .listUnits()
    .map(({ row }) => row)
    .filter(({ id, status }) => id !== unitId && status !== 'checked_out');
}

async function appendJoinEntry(
  scope: CommandScope,
  targetId: string,
  partId: string,
  time: ChangeTime,
): Promise<void> {
  const draft = new HistoryDraft();
  const target = getDatedUnit(await loadUnit(scope, draft, targetId), time);
  const partUnit = draft.units.get(partId);
  if (!partUnit)
    throw new AppError('units_not_split', `No split connects unit ids ${targetId} and ${partId}`);
  const part = getDatedUnit(partUnit, time);
  if (target.state.status !== part.state.status || target.state.task_id !== part.state.task_id)
    confirmForUnits(scope, 'join_differing_status', [target]);

  const valid_from = getLaterTimestamp(target.time, part.time);
  const force = {
    ...sumStrengths([target.state, part.state]),
    vehicles: [...target.state.vehicles, ...part.state.vehicles],
  };
  target.unit.addFact({
    attribute: 'force',
    valid_from,
    field_values: { ...force, transfer: 'join', other_unit_id: partId },
  });
  target.unit.setValues(sumSupplyNeeds(target.unit.row, partUnit.row));
  partUnit.addFact({
    attribute: 'departure',
    valid_from,
    field_values: { transfer: 'join', other_unit_id: targetId },
  });

  const messages = unitLogMessages[scope.language];
  const remarks = new Map([
    [
      target.unit,
      formatValueChange(messages.fields.strength, formatStrength(target.state), formatStrength(force)),
    ],
    [partUnit, messages.joinedInto(getUnitLabel(target.unit.row))],
  ]);
  const getRemark = (unit: UnitDraft): string | undefined => remarks.get(unit);
  await appendUnitEntry(scope, draft, [target.unit], {
    type: 'units_joined',
    getRemark,
    ...toEntryTime(time),
  });
}

/** Joins parts of a split unit from `occurred_at` on. The one with the lowest number remains, with its status and task. */
export const joinUnits = defineCommand({
  inputSchema: joinSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_ids, occurred_at }) {
    const time = resolveChangeTime(scope, occurred_at);
    const [target, ...parts] = await getUnits(scope.transaction, scope.deploymentId, unit_ids);
    for (const part of parts) await appendJoinEntry(scope, (target as Unit).id, part.id, time);
  },
});
