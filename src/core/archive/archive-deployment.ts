import { sql } from 'kysely';
import { archiveSchema, type ArchiveInput } from '../../domain/archive/archive-schemas';
import type { Deployment } from '../../domain/entities/deployment';
import type { Unit } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import { ARCHIVE_EVENT_TYPE, type EntityChange } from '../../domain/log/log-entry';
import { joinLogText } from '../../domain/log/log-text';
import { resolveEventTime } from '../../domain/time/event-time';
import { formatDateTime } from '../../domain/time/format-time';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
import { getDeployment } from '../deployments/deployment-queries';
import { appendTaskClosingEntry } from '../tasks/closing-commands';
import { listTasks } from '../tasks/task-queries';
import { appendCheckoutEntries } from '../units/checkout-commands';
import { listUnits } from '../units/list-units';

/** Every stay must lie before the end, or the force report would claim hours outside the deployment. */
async function resolveEndTime(
  scope: CommandScope,
  deployment: Deployment,
  statedTime: Timestamp | null | undefined,
): Promise<Timestamp> {
  const time = { occurredAt: resolveEventTime(statedTime, scope.now, 'ended_at'), now: scope.now };
  assertNotBefore(time, { time: deployment.started_at, code: 'end_before_start' }, 'ended_at');
  const endedAt = getLaterTimestamp(time.occurredAt, deployment.started_at);
  const lastMovement = await scope.transaction
    .selectFrom('units')
    .select(({ fn }) => ['unit_number', fn.coalesce('checked_out_at', 'checked_in_at').as('time')])
    .where('deployment_id', '=', deployment.id)
    .where('voided_at', 'is', null)
    .orderBy(sql`unixepoch(time)`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastMovement) return endedAt;
  const bound = { time: lastMovement.time, code: 'end_before_movement', parameters: lastMovement } as const;
  assertNotBefore(time, bound, 'ended_at');
  return getLaterTimestamp(endedAt, lastMovement.time);
}

/** A task with units is completed; a request that no unit served is cancelled. Returns their count. */
async function closeOpenTasks(scope: CommandScope, occurredAt: Timestamp): Promise<number> {
  const tasks = await listTasks(scope.transaction, scope.deploymentId, { state: 'open' });
  const reason = archiveLogMessages[scope.language].onArchiving;
  for (const task of tasks) {
    const state = task.unit_ids.length > 0 ? 'done' : 'cancelled';
    await appendTaskClosingEntry(scope, task, { state, occurredAt, reason });
  }
  return tasks.length;
}

async function checkOutPresentUnits(scope: CommandScope, occurredAt: Timestamp): Promise<Unit[]> {
  const { units } = await listUnits(scope.transaction, scope.deploymentId, new Date(scope.now));
  await appendCheckoutEntries(scope, units, occurredAt, archiveLogMessages[scope.language].onArchiving);
  return units;
}

/** Closes the open tasks and checks out the present units at the end time, then seals the log. */
export function archiveDeployment(
  context: CoreContext,
  deploymentId: string,
  input: ArchiveInput = {},
): Promise<Deployment> {
  return runCommand(context, deploymentId, async (scope, deployment) => {
    const messages = archiveLogMessages[scope.language];
    const endedAt = await resolveEndTime(scope, deployment, parseInput(archiveSchema, input).ended_at);
    const taskCount = await closeOpenTasks(scope, endedAt);
    const units = await checkOutPresentUnits(scope, endedAt);
    const changes: EntityChange[] = [
      {
        entity_type: 'deployment',
        entity_id: deploymentId,
        field_values: { status: 'archived', ended_at: endedAt },
      },
      // Empty changes name the units that archiving checked out, for `createSuccessorDeployment`.
      ...units.map(({ id }) => ({ entity_type: 'unit' as const, entity_id: id, field_values: {} })),
    ];
    await scope.appendLogEntry({
      subject: messages.archived,
      text: joinLogText([
        messages.end(formatDateTime(endedAt, scope.language)),
        units.length > 0 && messages.checkedOutUnits(units.length),
        taskCount > 0 && messages.closedTasks(taskCount),
      ]),
      event: { type: ARCHIVE_EVENT_TYPE, changes },
    });
    return getDeployment(scope.transaction, deploymentId);
  });
}
