import { successorSchema, type SuccessorInput } from '../../domain/archive/archive-schemas';
import { buildContinuedUnit } from '../../domain/archive/continued-unit';
import { splitIntoChunks } from '../../domain/collections';
import type { Deployment } from '../../domain/entities/deployment';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { omitNullValues } from '../../domain/log/logged-fields';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { statusMessages } from '../../i18n/status-messages';
import type { CoreContext } from '../context';
import { runCreationCommand, type CommandScope } from '../database/run-command';
import { appendCreationEntry } from '../deployments/deployment-commands';
import { getDeployment } from '../deployments/deployment-queries';
import { copyOrganizationAliases } from '../transfer/organization-aliases';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { getUnitHistories } from '../units/unit-history-queries';
import { listContinuableUnits } from './successor-queries';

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

/** Opens and selects a deployment that cites the master hash of the archived `predecessorId`, which stays unchanged. */
export function createSuccessorDeployment(
  context: CoreContext,
  predecessorId: string,
  input: SuccessorInput,
): Promise<Deployment> {
  return runCreationCommand(context, context.ports.cryptoProvider.createUuid(), async (scope) => {
    const { transaction, now } = scope;
    const { name, includes_units, started_at } = parseInput(successorSchema, input);
    const predecessor = await getDeployment(transaction, predecessorId);
    const { ended_at, master_hash } = predecessor;
    if (!ended_at || !master_hash) {
      throw new AppError('deployment_not_archived', `predecessorId=${predecessorId} has no master_hash`);
    }
    const occurredAt =
      started_at || !includes_units ? resolveEventTime(started_at, now, 'started_at') : ended_at;
    assertNotBefore(
      { occurredAt, now },
      { time: ended_at, code: 'start_before_predecessor_end' },
      'started_at',
    );
    const startedAt = getLaterTimestamp(occurredAt, ended_at);

    const messages = archiveLogMessages[scope.language];
    await appendCreationEntry(scope, { ...predecessor, name, started_at: startedAt }, predecessor);
    await scope.appendLogEntry({ subject: messages.successor, text: messages.predecessorHash(master_hash) });
    await copyOrganizationAliases(transaction, predecessorId, scope.deploymentId);
    const units = includes_units ? await listContinuableUnits(transaction, predecessorId) : [];
    for (const chunk of splitIntoChunks(units, MAX_UNITS_PER_ENTRY)) {
      await appendContinuationEntry(scope, predecessorId, chunk, startedAt);
    }
    return getDeployment(transaction, scope.deploymentId);
  });
}
