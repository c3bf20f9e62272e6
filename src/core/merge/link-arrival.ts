import type { Unit } from '../../domain/entities/unit';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { appendFulfillmentEntry } from '../announced-units/fulfill-announcement';
import type { CommandScope } from '../commands/command-transaction';
import { findUnitMatches } from '../identity/find-unit-matches';

/**
 * Links `unit` to its announcement and to its earlier stay, as its check-in would have done. `unsyncedIds` are the
 * entities that its device did not know as expected or departed.
 */
export async function linkArrival(
  scope: CommandScope,
  unit: Unit,
  unsyncedIds: ReadonlySet<string>,
): Promise<void> {
  if (unit.voided_at || unit.split_from_unit_id) return;
  const { announced, departed } = await findUnitMatches(scope.transaction, scope.deploymentId, unit);
  const isUnsyncedMatch = (match: { verdict: string; unit: { id: string } }): boolean =>
    match.verdict === 'match' && match.unit.id !== unit.id && unsyncedIds.has(match.unit.id);

  const announcement = announced.find(isUnsyncedMatch)?.unit;
  if (announcement) await appendFulfillmentEntry(scope, announcement, unit);
  const stay = departed.find(isUnsyncedMatch)?.unit;
  if (
    unit.previous_unit_id ||
    !stay?.checked_out_at ||
    Date.parse(stay.checked_out_at) > Date.parse(unit.checked_in_at)
  )
    return;
  await scope.appendLogEntry({
    subject: `${unitLogMessages[scope.language].subjects.unit_corrected}: ${getUnitLabel(unit)}`,
    text: transferLogMessages[scope.language].earlierStay(getUnitLabel(stay)),
    event: {
      type: 'unit_corrected',
      changes: [
        { entity_type: 'unit', entity_id: unit.id, field_values: { previous_unit_id: stay.id }, facts: [] },
      ],
    },
  });
}
