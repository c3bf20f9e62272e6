import type { UnitValues } from '../../domain/entities/unit';
import { HistoryDraft } from '../../domain/history/history-draft';
import { joinTextParts } from '../../domain/join-text-parts';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { formatStrength } from '../../domain/units/strength';
import { crewChangeSchema } from '../../domain/units/unit-schemas';
import { defineCommand } from '../commands/define-command';
import { loadUnit } from '../history/load-draft';
import { addDatedFact, getDatedUnit } from './dated-units';
import { describeUnitEdit } from './describe-unit-edit';
import { appendUnitEntry, resolveChangeTime, toEntryTime } from './unit-entries';

/** A new crew takes over the vehicles: the deployment timer restarts and a rest period ends. The unit stays on its task. */
export const changeCrew = defineCommand({
  inputSchema: crewChangeSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_id, occurred_at, strength, ...contact }) {
    const time = resolveChangeTime(scope, occurred_at);
    const draft = new HistoryDraft();
    const unit = await loadUnit(scope, draft, unit_id);
    const datedUnit = getDatedUnit(unit, time);
    addDatedFact(datedUnit, 'crew_change');
    if (strength && formatStrength(strength) !== formatStrength(datedUnit.state))
      addDatedFact(datedUnit, 'force', strength);
    const statedContact = Object.entries(contact).flatMap(([field, text]) =>
      text === undefined ? [] : [[field, text || null]],
    );
    const contactValues = pickChangedValues<UnitValues>(unit.row, Object.fromEntries(statedContact));
    unit.setValues(contactValues);

    const { leaders, subleaders, crew } = datedUnit.state;
    const previousRow = { ...unit.row, leaders, subleaders, crew };
    const remark = joinTextParts(
      describeUnitEdit(previousRow, { ...previousRow, ...strength, ...contactValues }, scope.language),
    );
    await appendUnitEntry(scope, draft, [unit], {
      type: 'unit_crew_changed',
      getRemark: (changedUnit) => (changedUnit === unit ? remark : null),
      ...toEntryTime(time),
    });
  },
});
