import { createFieldError } from '../../domain/input/parse-input';
import { restPeriodSchema, statusChangeSchema } from '../../domain/units/unit-schemas';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { defineCommand } from '../commands/define-command';
import { addDatedFact, confirmAvailability, getDatedUnit, resolveLaterFacts } from './dated-units';
import { appendUnitEntries, resolveChangeTime, toEntryTime } from './unit-entries';

/** Releases the units from their tasks and ends their rest periods. Skips those that already have the status. */
export const changeUnitStatus = defineCommand({
  inputSchema: statusChangeSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { unit_ids, status, occurred_at, ...input }) {
    const time = resolveChangeTime(scope, occurred_at);
    const status_reason = (status === 'not_operational' && input.status_reason) || undefined;
    return appendUnitEntries(
      scope,
      unit_ids,
      { type: 'unit_status_changed', ...toEntryTime(time) },
      (units) => {
        const datedUnits = units.map((unit) => getDatedUnit(unit, time));
        const changedUnits = datedUnits.filter(
          ({ state }) => state.status !== status || (status_reason && status_reason !== state.status_reason),
        );
        if (status === 'deployed') confirmAvailability(scope, changedUnits);
        for (const unit of changedUnits) addDatedFact(unit, 'status', { status, status_reason });
        for (const unit of datedUnits) resolveLaterFacts(scope, unit, (state) => state.status === status);
      },
    );
  },
});

/** Sets the units to Resting and keeps them unavailable until `rest_until`; null ends the rest period. */
export const setRestPeriod = defineCommand({
  inputSchema: restPeriodSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { unit_ids, rest_until, occurred_at }) {
    const time = resolveChangeTime(scope, occurred_at);
    if (rest_until && Date.parse(rest_until) <= Date.parse(time.occurredAt)) {
      throw createFieldError('rest_until', 'rest_end_in_past');
    }
    const getRemark = (): string | null => (rest_until ? null : unitLogMessages[scope.language].restEnded);
    return appendUnitEntries(
      scope,
      unit_ids,
      { type: 'unit_rest_changed', getRemark, ...toEntryTime(time) },
      (units) => {
        for (const datedUnit of units.map((unit) => getDatedUnit(unit, time))) {
          const { state } = datedUnit;
          if (state.rest_until !== rest_until || (rest_until && state.status !== 'resting'))
            addDatedFact(datedUnit, 'rest_period', { rest_until });
          if (rest_until) resolveLaterFacts(scope, datedUnit, ({ status }) => status === 'resting');
        }
      },
    );
  },
});
