import { createFieldError } from '../../domain/input/parse-input';
import { assertNotBeforeStatusStart } from '../../domain/units/change-times';
import { buildRestValues, buildStatusValues } from '../../domain/units/status-transitions';
import { restPeriodSchema, statusChangeSchema } from '../../domain/units/unit-schemas';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { defineCommand } from '../commands/define-command';
import { getPresentUnits } from './get-unit';
import { appendUnitEntries, resolveChangeTime } from './unit-entries';

/** Releases the units from their tasks and ends their rest periods. Skips those that already have the status. */
export const changeUnitStatus = defineCommand({
  inputSchema: statusChangeSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_ids, status, occurred_at }) {
    const time = resolveChangeTime(scope, occurred_at);
    const selectedUnits = await getPresentUnits(scope.transaction, scope.deploymentId, unit_ids);
    const units = selectedUnits.filter((unit) => unit.status !== status);
    for (const unit of units) assertNotBeforeStatusStart(unit, time);
    const updates = units.map((unit) => ({ unit, values: buildStatusValues(unit, status, time) }));
    return appendUnitEntries(scope, 'unit_status_changed', updates, time.occurredAt);
  },
});

/** Sets the units to Resting and keeps them unavailable until `rest_until`; null ends the rest period. */
export const setRestPeriod = defineCommand({
  inputSchema: restPeriodSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { unit_ids, rest_until, occurred_at }) {
    const time = resolveChangeTime(scope, occurred_at);
    if (rest_until && Date.parse(rest_until) <= Date.parse(time.occurredAt)) {
      throw createFieldError('rest_until', 'rest_end_in_past');
    }
    const selectedUnits = await getPresentUnits(scope.transaction, scope.deploymentId, unit_ids);
    const units = selectedUnits.filter(
      (unit) => unit.rest_until !== rest_until || (rest_until !== null && unit.status !== 'resting'),
    );
    for (const unit of units) assertNotBeforeStatusStart(unit, time);
    const remark = rest_until ? undefined : unitLogMessages[scope.language].restEnded;
    const updates = units.map((unit) => ({ unit, values: buildRestValues(unit, rest_until, time), remark }));
    return appendUnitEntries(scope, 'unit_rest_changed', updates, time.occurredAt);
  },
});
