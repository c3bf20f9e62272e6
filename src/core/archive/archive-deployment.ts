import { sql } from 'kysely';
import { archiveSchema } from '../../domain/archive/archive-schemas';
import { requireConfirmation } from '../../domain/commands/confirmations';
import type { Task } from '../../domain/entities/task';
import { joinTextParts } from '../../domain/join-text-parts';
import { ARCHIVE_EVENT_TYPE, type EntityChange } from '../../domain/log/log-entry';
import { createTimeSlicer } from '../../domain/progress';
import { formatDateTime } from '../../domain/time/format-time';
import { HOUR_MS, type Timestamp } from '../../domain/time/timestamp';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { appendTaskClosingEntry } from '../tasks/closing-commands';
import { listTasks } from '../tasks/task-queries';
import { appendCheckoutEntries } from '../units/checkout-commands';
import { listUnitIds } from '../units/list-units';
import { resolveEndTime } from './resolve-end-time';

const MAX_UNCONFIRMED_LEAD_MS = 12 * HOUR_MS;

/** A clock that was behind leaves no future time, only an early arrival. */
async function confirmEarlyArrival(scope: CommandScope, startedAt: Timestamp): Promise<void> {
  const arrivalSeconds = sql<number>`unixepoch(checked_in_at)`;
  const arrival = await scope.transaction
    .selectFrom('units')
    .select(['unit_number', 'checked_in_at as time'])
    .where('deployment_id', '=', scope.deploymentId)
    .where('voided_at', 'is', null)
    .where(arrivalSeconds, '<', (Date.parse(startedAt) - MAX_UNCONFIRMED_LEAD_MS) / 1000)
    .orderBy(arrivalSeconds)
    .limit(1)
    .executeTakeFirst();
  if (arrival) requireConfirmation(scope, 'arrival_before_start', arrival);
}

/** A task that a unit served is completed, and any other is cancelled. */
async function closeOpenTasks(scope: CommandScope, occurredAt: Timestamp): Promise<Task[]> {
  const tasks = await listTasks(scope.transaction, scope.deploymentId, { state: 'open' });
  const reason = archiveLogMessages[scope.language].onArchiving;
  const slicer = createTimeSlicer();
  for (const task of tasks) {
    const state = task.dispatched_unit_ids.length > 0 ? 'done' : 'cancelled';
    await appendTaskClosingEntry(
      scope,
      task,
      { occurredAt, now: scope.now },
      { state, reason, is_back: false, fieldPath: 'ended_at' },
    );
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return tasks;
}

/** Closes the open tasks and checks out the present units at the end time, then seals the log. */
export const archiveDeployment = defineCommand({
  inputSchema: archiveSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { ended_at }, deployment) {
    const messages = archiveLogMessages[scope.language];
    const endedAt = await resolveEndTime(scope.transaction, deployment, ended_at, scope.now);
    await confirmEarlyArrival(scope, deployment.started_at);
    const tasks = await closeOpenTasks(scope, endedAt);
    const unitIds = await listUnitIds(scope.transaction, scope.deploymentId, new Date(scope.now), {});
    await appendCheckoutEntries(scope, unitIds, endedAt, {
      remark: messages.onArchiving,
      fieldPath: 'ended_at',
    });
    const changes: EntityChange[] = [
      {
        entity_type: 'deployment',
        entity_id: scope.deploymentId,
        field_values: { status: 'archived', ended_at: endedAt },
      },
      // Empty changes name the units and tasks that archiving ended, for `createSuccessorDeployment`.
      ...tasks.map(({ id }) => ({ entity_type: 'task' as const, entity_id: id, field_values: {} })),
      ...unitIds.map((id) => ({ entity_type: 'unit' as const, entity_id: id, field_values: {} })),
    ];
    await scope.appendLogEntry({
      subject: messages.archived,
      text: joinTextParts([
        messages.end(formatDateTime(endedAt, scope.language)),
        unitIds.length > 0 && messages.checkedOutUnits(unitIds.length),
        tasks.length > 0 && messages.closedTasks(tasks.length),
      ]),
      event: { type: ARCHIVE_EVENT_TYPE, changes },
    });
  },
});
