import * as z from 'zod';
import type { Unit } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { EntityChange } from '../../domain/log/log-entry';
import { formatValueChange } from '../../domain/log/log-text';
import { omitNullValues } from '../../domain/log/logged-fields';
import { buildSplitValues } from '../../domain/units/split-values';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { splitSchema, type SplitInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { getNextUnitNumber } from '../check-in/check-in-unit';
import { createDuplicateError, findDuplicateUnit } from '../check-in/find-duplicate-unit';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getTask } from '../tasks/task-queries';
import { assertUnitPresent, getUnit } from './get-unit';
import { resolveChangeTime, type ChangeReceipt } from './unit-entries';

function describeSplit(unit: Unit, remainder: Unit, child: Unit, language: Language): string {
  const messages = unitLogMessages[language];
  const childLine = joinTextParts([
    messages.splitOff(getUnitLabel(child)),
    formatVehicles(child.vehicles),
    checkInLogMessages[language].strength(formatStrength(child)),
  ]);
  const remainderLine = joinTextParts([
    getUnitLabel(remainder),
    formatValueChange(messages.fields.strength, formatStrength(unit), formatStrength(remainder)),
  ]);
  return `${childLine}\n${remainderLine}`;
}

/** `splitUnit` inside another command. */
export async function appendSplitEntry(
  scope: CommandScope,
  unitId: string,
  input: SplitInput,
): Promise<ChangeReceipt & { newUnit: Unit }> {
  const { transaction, language, deploymentId } = scope;
  const split = parseInput(splitSchema, input);
  const unit = await getUnit(transaction, deploymentId, unitId);
  assertUnitPresent(unit);
  const time = resolveChangeTime(scope, split.occurred_at);
  const { parentValues, childValues } = buildSplitValues(unit, split, time);
  childValues.unit_number = await getNextUnitNumber(scope);
  const child = { ...unit, ...childValues, id: scope.createId() };

  // The plates only move, so the callsign alone can be a new duplicate.
  const duplicateUnit = await findDuplicateUnit(transaction, { ...child, vehicles: [] });
  if (duplicateUnit && !split.confirm_duplicate) throw createDuplicateError(duplicateUnit);

  const changes: EntityChange[] = [
    { entity_type: 'unit', entity_id: unit.id, field_values: parentValues },
    { entity_type: 'unit', entity_id: child.id, field_values: omitNullValues(childValues) },
  ];
  if (unit.task_id) {
    const { id, unit_ids } = await getTask(transaction, deploymentId, unit.task_id);
    changes.push({
      entity_type: 'task',
      entity_id: id,
      field_values: { unit_ids: [...unit_ids, child.id] },
    });
  }
  const { seq } = await scope.appendLogEntry({
    subject: `${unitLogMessages[language].subjects.unit_split}: ${getUnitLabel(unit)}`,
    text: describeSplit(unit, { ...unit, ...parentValues }, child, language),
    occurred_at: time.occurredAt,
    event: { type: 'unit_split', changes },
  });
  return { seqs: [seq], newUnit: await getUnit(transaction, deploymentId, child.id) };
}

/** Moves vehicles and strength into a new unit with the same status, waiting time and task. */
export const splitUnit = defineCommand({
  inputSchema: splitSchema.extend({ unit_id: z.string() }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_id, ...input }) => appendSplitEntry(scope, unit_id, input),
});
