import { successorSchema } from '../../domain/archive/archive-schemas';
import { buildContinuedUnit } from '../../domain/archive/continued-unit';
import { splitIntoChunks } from '../../domain/collections';
import { requireConfirmation } from '../../domain/commands/confirmations';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { joinTextParts } from '../../domain/join-text-parts';
import { omitNullValues } from '../../domain/log/logged-fields';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, HOUR_MS, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { statusMessages } from '../../i18n/status-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { appendCreationEntry } from '../deployments/deployment-commands';
import { getDeployment } from '../deployments/deployment-queries';
import { inheritLiveBackups } from '../live-backup/live-backup-rows';
import { copyOrganizationAliases } from '../transfer/organization-aliases';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { getUnitHistories } from '../units/unit-history-queries';
import { listContinuableUnits } from './successor-queries';

/** Up to this gap after the predecessor's end, its units' stays continue without a question. */
const MAX_UNCONFIRMED_GAP_MS = HOUR_MS;

function resolveContinuationTime(scope: CommandScope, ended_at: Timestamp): Timestamp {
  if (Date.parse(scope.now) - Date.parse(ended_at) <= MAX_UNCONFIRMED_GAP_MS) return ended_at;
  return requireConfirmation(scope, 'successor_gap', { ended_at }) === 'start_now' ? scope.now : ended_at;
}

async function appendContinuationEntry(
  scope: CommandScope,
  predecessorId: string,
  previousUnits: readonly Unit[],
  startedAt: Timestamp,
): Promise<void> {
  const { language } = scope;
  const unitIds = previousUnits.map(({ id }) => id);
  const histories = await getUnitHistories(scope.transaction, predecessorId, unitIds);
  const units = previousUnits.map((unit) => buildContinuedUnit(unit, histories.get(unit.id), startedAt));
  const lines = units.map((unit) =>
    joinTextParts([
      getUnitLabel(unit),
      unit.org_name,
      formatVehicles(unit.vehicles),
      checkInLogMessages[language].strength(formatStrength(unit)),
      statusMessages[language][unit.status],
    ]),
  );
  await scope.appendLogEntry({
    subject: archiveLogMessages[language].continuedUnits(units.length),
    text: lines.join('\n'),
    occurred_at: startedAt,
    event: {
      type: 'unit_checked_in',
      changes: units.map((unit) => ({
        entity_type: 'unit',
        entity_id: scope.createId(),
        field_values: omitNullValues(unit),
      })),
    },
  });
}

/** Opens and selects a deployment that cites the master hash of the archived predecessor, which stays unchanged. */
export const createSuccessorDeployment = defineCommand({
  inputSchema: successorSchema,
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand(
    { openCreationScope },
    { predecessor_id: predecessorId, name, includes_units, started_at },
  ) {
    const scope = await openCreationScope();
    const { transaction, now } = scope;
    const predecessor = await getDeployment(transaction, predecessorId);
    const { ended_at, master_hash } = predecessor;
    if (!ended_at || !master_hash) {
      throw new AppError('deployment_not_archived', `predecessorId=${predecessorId} has no master_hash`);
    }
    const occurredAt =
      started_at || !includes_units
        ? resolveEventTime(started_at, now, 'started_at')
        : resolveContinuationTime(scope, ended_at);
    assertNotBefore(
      { occurredAt, now },
      { time: ended_at, code: 'start_before_predecessor_end' },
      'started_at',
    );
    const startedAt = getLaterTimestamp(occurredAt, ended_at);

    const messages = archiveLogMessages[scope.language];
    await appendCreationEntry(scope, { ...predecessor, name, started_at: startedAt }, predecessor);
    await scope.appendLogEntry({
      subject: messages.successor,
      text: messages.predecessorHash(master_hash),
      event: { type: 'predecessor_cited', changes: [] },
    });
    await copyOrganizationAliases(transaction, predecessorId, scope.deploymentId);
    await inheritLiveBackups(transaction, predecessorId, scope.deploymentId);
    const units = includes_units ? await listContinuableUnits(transaction, predecessorId) : [];
    for (const chunk of splitIntoChunks(units, MAX_UNITS_PER_ENTRY)) {
      await appendContinuationEntry(scope, predecessorId, chunk, startedAt);
    }
  },
});
