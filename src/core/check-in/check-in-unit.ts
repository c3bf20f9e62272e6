import { checkInCommandSchema, type CheckIn } from '../../domain/check-in/check-in-schema';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { EntityChange } from '../../domain/log/log-entry';
import { omitNullValues } from '../../domain/log/logged-fields';
import { resolveEventTime } from '../../domain/time/event-time';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { assertAfterPreviousStay } from '../units/adjacent-stays';
import { getNextNumber } from '../units/next-number';
import { createDuplicateError } from './find-duplicate-unit';
import { resolveCheckInLinks } from './resolve-check-in-links';
import { resolveUnitDetails } from './resolve-unit-details';

export async function findUnitByIdempotencyKey(
  reader: DatabaseReader,
  deploymentId: string,
  idempotencyKey: string,
): Promise<Unit | null> {
  const row = await reader
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  return row ? toUnit(row) : null;
}

/** `checkInUnit` inside another command. */
export async function appendCheckInEntry(scope: CommandScope, input: CheckIn): Promise<void> {
  const { previous_unit_id, announced_unit_id, distinct_unit_ids, is_prefilled, ...checkIn } = input;
  const { idempotency_key, occurred_at, confirm_duplicate, station_name, ...details } = checkIn;
  const { transaction, deploymentId } = scope;
  if (idempotency_key && (await findUnitByIdempotencyKey(transaction, deploymentId, idempotency_key))) return;

  const unitId = scope.createId();
  const arrivedAt = resolveEventTime(occurred_at, scope.now);
  const links = await resolveCheckInLinks(scope, await resolveUnitDetails(scope, details), input);
  const { announcement, duplicateUnit } = links;
  if (duplicateUnit && !confirm_duplicate && !distinct_unit_ids.includes(duplicateUnit.id))
    throw createDuplicateError(duplicateUnit);
  const previousUnitId = links.previousStay?.id ?? null;
  await assertAfterPreviousStay(scope, previousUnitId, arrivedAt);
  const fields = {
    ...links.fields,
    unit_number: await getNextNumber(scope, 'unit'),
    status: 'resting' as const,
    status_since: arrivedAt,
    strength_since: arrivedAt,
    checked_in_at: arrivedAt,
    idempotency_key,
    previous_unit_id: previousUnitId,
  };
  const changes: EntityChange[] = [
    { entity_type: 'unit', entity_id: unitId, field_values: omitNullValues(fields) },
  ];
  if (announcement) {
    changes.push({
      entity_type: 'announced_unit',
      entity_id: announcement.id,
      field_values: { state: 'arrived', unit_id: unitId },
    });
  }
  const messages = checkInLogMessages[scope.language];
  await scope.appendLogEntry({
    subject: messages.subject(getUnitLabel(fields)),
    text: joinTextParts([
      fields.org_name,
      fields.home_station,
      formatVehicles(fields.vehicles),
      messages.strength(formatStrength(fields)),
      fields.formation,
      announcement && messages.announced,
      station_name && messages.station(station_name),
      duplicateUnit && messages.duplicateConfirmed(getUnitLabel(duplicateUnit)),
    ]),
    occurred_at: arrivedAt,
    event: { type: 'unit_checked_in', changes },
  });
}

/** The one check-in path of the form, the terminal, the scanner and the import. Throws `duplicate_unit` unless confirmed. */
export const checkInUnit = defineCommand({
  inputSchema: checkInCommandSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  handleCommand: appendCheckInEntry,
});
