import { successorSchema } from '../../domain/archive/archive-schemas';
import { requireConfirmation } from '../../domain/commands/confirmations';
import { AppError } from '../../domain/errors/app-error';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, HOUR_MS, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { appendCreationEntry } from '../deployments/deployment-commands';
import { getDeployment } from '../deployments/deployment-queries';
import { inheritLiveBackups } from '../live-backup/live-backup-rows';
import { copyOrganizationAliases } from '../transfer/organization-aliases';
import { getNextNumber } from '../units/next-number';
import { continueRecords } from './continue-records';
import { listSuccessors } from './successor-queries';

/** Up to this gap after the predecessor's end, its units' stays continue without a question. */
const MAX_UNCONFIRMED_GAP_MS = HOUR_MS;

function resolveContinuationTime(scope: CommandScope, ended_at: Timestamp): Timestamp {
  if (Date.parse(scope.now) - Date.parse(ended_at) <= MAX_UNCONFIRMED_GAP_MS) return ended_at;
  return requireConfirmation(scope, 'successor_gap', { ended_at }) === 'start_now' ? scope.now : ended_at;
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
    const isFirstSuccessor = (await listSuccessors(transaction, predecessorId)).length === 0;
    const field_values = {
      unit_number_offset: (await getNextNumber({ transaction, deploymentId: predecessorId }, 'unit')) - 1,
      task_number_offset: (await getNextNumber({ transaction, deploymentId: predecessorId }, 'task')) - 1,
    };
    await appendCreationEntry(scope, { ...predecessor, name, started_at: startedAt }, predecessor);
    await scope.appendLogEntry({
      subject: messages.successor,
      text: messages.predecessorHash(master_hash),
      event: {
        type: 'predecessor_cited',
        changes: [{ entity_type: 'deployment', entity_id: scope.deploymentId, field_values }],
      },
    });
    await copyOrganizationAliases(transaction, predecessorId, scope.deploymentId);
    await inheritLiveBackups(transaction, predecessorId, scope.deploymentId);
    await continueRecords({ scope, predecessorId, startedAt }, includes_units, isFirstSuccessor);
  },
});
