import type { Unit, UnitFields } from '../entities/unit';
import { ANONYMISED_PLACEHOLDER } from '../log/log-entry';
import type { Timestamp } from '../time/timestamp';
import type { UnitHistory } from '../units/unit-history';

function omitPlaceholder(value: string | null): string | null {
  return value === ANONYMISED_PLACEHOLDER ? null : value;
}

/**
 * The stay that continues `previousUnit` in a successor deployment. It keeps its last status, except that a deployed
 * unit is resting after a gap between the two stays.
 */
export function buildContinuedUnit(
  previousUnit: Unit,
  history: UnitHistory | undefined,
  startedAt: Timestamp,
): UnitFields {
  const { id, deployment_id, ...fields } = previousUnit;
  const lastPeriod = history?.statusPeriods.at(-1);
  const hasGap = Date.parse(startedAt) > Date.parse(previousUnit.checked_out_at ?? startedAt);
  const status = !lastPeriod || (hasGap && lastPeriod.status === 'deployed') ? 'resting' : lastPeriod.status;
  return {
    ...fields,
    status,
    status_since: startedAt,
    // Keeps the deployment-time warning running; hours are counted from `checked_in_at`.
    deployed_since: lastPeriod && status === 'deployed' ? lastPeriod.start : null,
    rest_until: status === 'resting' ? (history?.lastRestUntil ?? null) : null,
    strength_since: startedAt,
    checked_in_at: startedAt,
    checked_out_at: null,
    idempotency_key: null,
    previous_unit_id: id,
    split_from_unit_id: null,
    contact_name: omitPlaceholder(fields.contact_name),
    contact_phone: omitPlaceholder(fields.contact_phone),
    notes: omitPlaceholder(fields.notes),
  };
}
