import * as z from 'zod';
import type { Unit } from '../../domain/entities/unit';
import { HistoryDraft } from '../../domain/history/history-draft';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { omitNullValues } from '../../domain/log/logged-fields';
import { buildSplitValues } from '../../domain/units/split-values';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { splitSchema, type SplitInput } from '../../domain/units/unit-schemas';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { createDuplicateError, findDuplicateUnit } from '../check-in/find-duplicate-unit';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { loadUnit } from '../history/load-draft';
import { resolveValidDraft } from '../history/resolve-draft';
import { addDatedFact, getDatedUnit } from './dated-units';
import { findNewDuplicate } from './find-new-duplicate';
import { getNextNumber } from './next-number';
import { resolveChangeTime, toEntryTime } from './unit-entries';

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

async function appendSplitEntry(scope: CommandScope, unitId: string, input: SplitInput): Promise<void> {
  const { transaction, language } = scope;
  const split = parseInput(splitSchema, input);
  const time = resolveChangeTime(scope, split.occurred_at);
  const draft = new HistoryDraft();
  const parent = getDatedUnit(await loadUnit(scope, draft, unitId), time);
  const unit = { ...parent.unit.row, ...parent.state };
  const { remainder, childValues } = buildSplitValues(unit, parent.state, split, parent.time);
  childValues.unit_number = await getNextNumber(scope, 'unit');
  const child = {
    ...unit,
    ...childValues,
    id: scope.createId(),
    previous_unit_id: null,
    checked_out_at: null,
  };

  // The plates only move, so the callsign alone can be a new duplicate, of the parent too, or a possible match.
  const duplicateUnit =
    (await findDuplicateUnit(transaction, { ...child, vehicles: [] })) ??
    (await findNewDuplicate(transaction, unit, child));
  if (duplicateUnit && !split.confirm_duplicate) throw createDuplicateError(duplicateUnit);

  addDatedFact(parent, 'force', { ...remainder, transfer: 'split', other_unit_id: child.id });
  draft.addUnit(child, []).setValues(omitNullValues(childValues));
  await resolveValidDraft(scope, draft, toEntryTime(time));
  await scope.appendLogEntry({
    subject: `${unitLogMessages[language].subjects.unit_split}: ${getUnitLabel(unit)}`,
    text: describeSplit(unit, { ...unit, ...remainder }, child, language),
    occurred_at: time.occurredAt,
    event: { type: 'unit_split', changes: [...draft.changes.values()] },
  });
}

/** Moves vehicles and strength into a new unit with the same status, waiting time and task. */
export const splitUnit = defineCommand({
  inputSchema: splitSchema.extend({ unit_id: z.string() }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { unit_id, ...input }) => appendSplitEntry(scope, unit_id, input),
});
